import type { WatchServices, WatchStorage } from '@/watch/services/watchServices';

export class InMemoryWatchStorage implements WatchStorage {
  /** Set this to make every call reject. */
  error?: Error;
  values = new Map<string, string>();

  async getItem(key: string) {
    if (this.error) throw this.error;
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    if (this.error) throw this.error;
    this.values.set(key, value);
  }
}

/** The services of the watch app. By default, no phone ever connects. */
export function createFakeWatchServices(values: Partial<WatchServices> = {}): WatchServices {
  return {
    storage: new InMemoryWatchStorage(),
    haptics: { play: () => undefined },
    ensureLinkReady: async () => undefined,
    acceptStream: () => new Promise(() => undefined),
    ...values,
  };
}
