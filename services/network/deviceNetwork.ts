import NetInfo from '@react-native-community/netinfo';

import type { Network } from './network';

export function createDeviceNetwork(): Network {
  let isOnline = true;
  const listeners = new Set<() => void>();

  // By default NetInfo polls a Google server to test reachability. The app contacts no server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    isOnline = isConnected !== false;
    for (const listener of listeners) listener();
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
