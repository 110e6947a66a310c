import type { files as strings } from '@/locales/en/files';

export type RefusalReason = keyof typeof strings.refusals;

/** The file will not open. Each `reason` has a message for the user in `files.refusals`. */
export class FileRefusedError extends Error {
  constructor(
    readonly reason: RefusalReason,
    detail = '',
  ) {
    super(`File refused as ${reason}. ${detail}`.trim());
  }
}
