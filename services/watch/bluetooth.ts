import { NativeModules, PermissionsAndroid, Platform } from 'react-native';
import Bluetooth, {
  type BluetoothDevice,
  type StandardOptions,
} from 'react-native-bluetooth-classic';

import { LinkError } from '@/lib/watch/linkError';
import type { ByteStream } from '@/lib/watch/messageChannel';

import type { WatchConnector } from './streamWatchLink';

/** Android 12, where Bluetooth became a runtime permission. */
const RUNTIME_PERMISSION_API_LEVEL = 31;
export const CONNECTION_POLL_INTERVAL_MS = 2000;

/**
 * With an empty delimiter the library passes on each chunk, instead of buffering a line without a
 * size limit. It decodes every chunk separately, which is correct only for a single-byte charset.
 */
const STREAM_OPTIONS: StandardOptions = { delimiter: '', charset: 'ascii' };

/** The native module throws outside its promises if it is called without the permission. */
export async function ensureBluetoothReady({
  requestsPermission,
}: {
  requestsPermission: boolean;
}) {
  if (Number(Platform.Version) >= RUNTIME_PERMISSION_API_LEVEL) {
    const permission = PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT;
    const isGranted = requestsPermission
      ? (await PermissionsAndroid.request(permission)) === PermissionsAndroid.RESULTS.GRANTED
      : await PermissionsAndroid.check(permission);
    if (!isGranted) throw new LinkError('permissionDenied');
  }
  if (!(await Bluetooth.isBluetoothEnabled())) throw new LinkError('bluetoothOff');
}

async function openStream(device: BluetoothDevice): Promise<ByteStream> {
  // Subscribing to a device that has already disconnected throws in native code.
  if (!(await device.isConnected())) throw new LinkError('unreachable');

  let stopListening: (() => void) | undefined;
  return {
    async write(text) {
      await device.write(text, 'ascii');
    },
    listen(onChunk, onClose) {
      const subscription = device.onDataReceived(({ data }) => onChunk(data));
      // Bytes that arrived before the subscription stay in the native buffer until they are read.
      device.read().then((data) => onChunk(String(data ?? '')), onClose);
      // onDeviceDisconnected reports the loss of the radio link only, and not a closed socket.
      const interval = setInterval(() => {
        device.isConnected().then((isConnected) => isConnected || onClose(), onClose);
      }, CONNECTION_POLL_INTERVAL_MS);
      stopListening = () => {
        clearInterval(interval);
        subscription.remove();
      };
    },
    close() {
      stopListening?.();
      // The call rejects if the connection is already closed or Bluetooth is off.
      device.disconnect().catch(() => undefined);
    },
  };
}

/** The phone's side of the RFCOMM connection. */
export function createBluetoothConnector(): WatchConnector {
  return {
    // The module is linked only in an Android build with PUFFLING_WATCH_LINK=1.
    isSupported: Boolean(NativeModules.RNBluetoothClassic),
    async findDevices() {
      await ensureBluetoothReady({ requestsPermission: true });
      const devices = await Bluetooth.getBondedDevices();
      return devices
        .filter(({ type }) => type !== 'LOW_ENERGY')
        .map(({ address, name }) => ({ id: address, name }));
    },
    async connect(address) {
      await ensureBluetoothReady({ requestsPermission: false });
      return openStream(await Bluetooth.connectToDevice(address, STREAM_OPTIONS));
    },
  };
}

/** The watch's side: resolves when a bonded device connects. Call `ensureBluetoothReady` first. */
export async function acceptBluetoothStream() {
  // A failed accept() stays registered and makes every later one reject, until it is cancelled.
  await Bluetooth.cancelAccept();
  return openStream(await Bluetooth.accept({ ...STREAM_OPTIONS, serviceName: 'Puffling' }));
}
