import type { WatchChange, WatchPayload } from '@/lib/watch/protocol';

export interface WatchDevice {
  id: string;
  name: string;
}

/** Resolves to true once `changes` are stored. Only then may the watch discard them. */
export type ChangesListener = (changes: readonly WatchChange[]) => Promise<boolean>;

/** The phone's connection to a watch. Each promise rejects with a `LinkError`. */
export interface WatchLink {
  /** False if this build cannot reach a watch. No asynchronous method may be called then. */
  isSupported: boolean;
  /** The bonded devices. This is the only method that asks for a permission. */
  findDevices(): Promise<WatchDevice[]>;
  /** Sets the device that requests connect to, and closes any connection. */
  selectDevice(deviceId: string | undefined): void;
  /** Resolves once the watch has stored `payload`. */
  send(payload: WatchPayload): Promise<void>;
  /** Makes the watch delete all other lists and report its unacknowledged changes. */
  retainLists(listIds: readonly string[]): Promise<void>;
  /** Sets the one listener, and returns a function that removes it. */
  onChanges(listener: ChangesListener): () => void;
  /** Sets the one listener, and returns a function that removes it. */
  onDisconnect(listener: () => void): () => void;
}
