import type { Refusal } from './protocol';

export type LinkFailure = Refusal | 'unreachable' | 'bluetoothOff' | 'permissionDenied';

export class LinkError extends Error {
  constructor(readonly failure: LinkFailure) {
    super(`The watch link failed with reason "${failure}"`);
  }
}

/** The reason of a `LinkError`. Any other error counts as a lost connection. */
export function getLinkFailure(error: unknown): LinkFailure {
  return error instanceof LinkError ? error.failure : 'unreachable';
}
