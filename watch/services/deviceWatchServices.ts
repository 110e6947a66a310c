import Storage from 'expo-sqlite/kv-store';

import { deviceHaptics } from '@/services/haptics/deviceHaptics';
import { acceptBluetoothStream, ensureBluetoothReady } from '@/services/watch/bluetooth';

import type { WatchServices } from './watchServices';

export const deviceWatchServices: WatchServices = {
  storage: Storage,
  haptics: deviceHaptics,
  ensureLinkReady: ensureBluetoothReady,
  acceptStream: acceptBluetoothStream,
};
