import type { Network } from '@/services/network/network';

/** Follows the browser's connection, unless `isForcedOffline`. */
export function createBrowserNetwork(isForcedOffline: boolean): Network {
  return {
    isOnline: () => !isForcedOffline && navigator.onLine,
    subscribe(listener) {
      const controller = new AbortController();
      window.addEventListener('online', listener, { signal: controller.signal });
      window.addEventListener('offline', listener, { signal: controller.signal });
      return () => controller.abort();
    },
  };
}
