import type { ByteStream } from '@/lib/watch/messageChannel';
import type { Haptics } from '@/services/haptics/haptics';

export interface WatchStorage {
  getItem(key: string): Promise<string | null>;
  /** Replaces the value as a whole, or rejects and leaves it as it was. */
  setItem(key: string, value: string): Promise<void>;
}

/** Everything that the watch app needs from outside JavaScript. An entry point supplies it. */
export interface WatchServices {
  storage: WatchStorage;
  haptics: Haptics;
  /** Rejects with a `LinkError` while the watch cannot listen for the phone. */
  ensureLinkReady(options: { requestsPermission: boolean }): Promise<void>;
  /** Resolves when the phone connects. */
  acceptStream(): Promise<ByteStream>;
}
