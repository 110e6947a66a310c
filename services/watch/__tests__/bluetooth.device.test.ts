import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';

import {
  acceptBluetoothStream,
  CONNECTION_POLL_INTERVAL_MS,
  createBluetoothConnector,
} from '../bluetooth';

// The library's own JavaScript runs, on a mock of its native module.
jest.mock('react-native-bluetooth-classic', () => {
  require('react-native').NativeModules.RNBluetoothClassic = {};
  return jest.requireActual('react-native-bluetooth-classic');
});

const nativeModule = NativeModules.RNBluetoothClassic;
const ADDRESS = '00:11:22:33:44:55';
const NATIVE_DEVICE = { address: ADDRESS, name: 'Pixel Watch', type: 'DUAL' };

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  NativeModules.RNBluetoothClassic = Object.assign(nativeModule, {
    isBluetoothEnabled: jest.fn().mockResolvedValue(true),
    getBondedDevices: jest.fn().mockResolvedValue([NATIVE_DEVICE]),
    connectToDevice: jest.fn().mockResolvedValue(NATIVE_DEVICE),
    accept: jest.fn().mockResolvedValue(NATIVE_DEVICE),
    cancelAccept: jest.fn().mockResolvedValue(true),
    isDeviceConnected: jest.fn().mockResolvedValue(true),
    disconnectFromDevice: jest.fn().mockResolvedValue(true),
    readFromDevice: jest.fn().mockResolvedValue(''),
    writeToDevice: jest.fn().mockResolvedValue(true),
    addListener: jest.fn(),
    removeListener: jest.fn(),
  });
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

async function connectAndListen() {
  const stream = await createBluetoothConnector().connect(ADDRESS);
  const onChunk = jest.fn();
  const onClose = jest.fn();
  stream.listen(onChunk, onClose);
  await jest.advanceTimersByTimeAsync(0);
  return { stream, onChunk, onClose };
}

test('a build without the native module is unsupported', () => {
  NativeModules.RNBluetoothClassic = undefined;

  expect(createBluetoothConnector().isSupported).toBe(false);
});

test('findDevices requests BLUETOOTH_CONNECT and returns the bonded devices', async () => {
  const devices = await createBluetoothConnector().findDevices();

  expect(PermissionsAndroid.request).toHaveBeenCalledWith('android.permission.BLUETOOTH_CONNECT');
  expect(devices).toEqual([{ id: ADDRESS, name: 'Pixel Watch' }]);
});

test('connect without the permission rejects without asking or calling the module', async () => {
  jest.mocked(PermissionsAndroid.check).mockResolvedValue(false);

  await expect(connectAndListen()).rejects.toMatchObject({ failure: 'permissionDenied' });
  expect(PermissionsAndroid.request).not.toHaveBeenCalled();
  expect(nativeModule.connectToDevice).not.toHaveBeenCalled();
});

test('connect with Bluetooth off rejects with bluetoothOff', async () => {
  nativeModule.isBluetoothEnabled.mockResolvedValue(false);

  await expect(connectAndListen()).rejects.toMatchObject({ failure: 'bluetoothOff' });
});

test('connect opens an undelimited ASCII connection', async () => {
  await connectAndListen();

  expect(nativeModule.connectToDevice).toHaveBeenCalledWith(ADDRESS, {
    delimiter: '',
    charset: 'ascii',
  });
});

test('write passes the bytes to the module unchanged', async () => {
  const { stream } = await connectAndListen();

  await stream.write('{}\n');

  expect(nativeModule.writeToDevice).toHaveBeenCalledWith(ADDRESS, btoa('{}\n'));
});

test('bytes buffered before the subscription arrive ahead of later chunks', async () => {
  nativeModule.readFromDevice.mockResolvedValue('early');
  const { onChunk } = await connectAndListen();

  DeviceEventEmitter.emit(`DEVICE_READ@${ADDRESS}`, { data: 'late' });

  expect(onChunk.mock.calls).toEqual([['early'], ['late']]);
});

test('a socket that the peer has closed is reported at the next poll', async () => {
  const { onClose } = await connectAndListen();

  nativeModule.isDeviceConnected.mockResolvedValue(false);
  await jest.advanceTimersByTimeAsync(CONNECTION_POLL_INTERVAL_MS);

  expect(onClose).toHaveBeenCalled();
});

test('close removes the read listener and disconnects', async () => {
  const { stream } = await connectAndListen();

  stream.close();

  expect(nativeModule.removeListener).toHaveBeenCalledWith(`DEVICE_READ@${ADDRESS}`);
  expect(nativeModule.disconnectFromDevice).toHaveBeenCalledWith(ADDRESS);
});

test('accepting first cancels the acceptor that a failure has left registered', async () => {
  await acceptBluetoothStream();

  expect(nativeModule.cancelAccept.mock.invocationCallOrder[0]).toBeLessThan(
    nativeModule.accept.mock.invocationCallOrder[0],
  );
});
