import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { setStringAsync } from 'expo-clipboard';
import { aesDecryptAsync, aesEncryptAsync, digest } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { deviceClipboard } from '../clipboard/deviceClipboard';
import { deviceCryptography } from '../cryptography/deviceCryptography';
import { deviceDocumentPicker } from '../documentPicker/deviceDocumentPicker';
import { createDeviceNetwork } from '../network/deviceNetwork';
import { deviceSharing } from '../sharing/deviceSharing';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  AESEncryptionKey: { import: async (bytes: Uint8Array) => ({ importedKey: bytes }) },
  AESSealedData: { fromCombined: (bytes: Uint8Array) => ({ sealed: bytes }) },
  aesEncryptAsync: jest.fn(),
  aesDecryptAsync: jest.fn(),
  digest: jest.fn(),
}));

const bytes = Uint8Array.of(1, 2);
const key = new Uint8Array(16);

test('a shared file goes to the share sheet with its type', async () => {
  await deviceSharing.shareFile({ uri: 'file:///a.csv', fileName: 'a.csv', mimeType: 'text/csv' });

  expect(shareAsync).toHaveBeenCalledWith('file:///a.csv', {
    mimeType: 'text/csv',
    dialogTitle: 'a.csv',
  });
});

test('a picked document gives its name, URI and size', async () => {
  const asset = { name: 'a.csv', uri: 'file:///a.csv', size: 3, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await deviceDocumentPicker.pickFiles()).toEqual([
    { name: 'a.csv', uri: 'file:///a.csv', byteCount: 3 },
  ]);
});

test('a cancelled picker gives no files', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceDocumentPicker.pickFiles()).toEqual([]);
});

test('text that the clipboard refuses rejects', async () => {
  jest.mocked(setStringAsync).mockResolvedValue(false);

  await expect(deviceClipboard.copyText('key')).rejects.toThrow('refused');
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected = %s gives isOnline = %s', (isConnected, expected) => {
  const network = createDeviceNetwork();

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);

  expect(network.isOnline()).toBe(expected);
});

test('the reachability request of NetInfo is turned off', () => {
  createDeviceNetwork();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

test('a checksum is the SHA-256 digest', async () => {
  await deviceCryptography.computeSha256(bytes);

  expect(digest).toHaveBeenCalledWith('SHA-256', bytes);
});

test('encryption gives the combined nonce, ciphertext and tag', async () => {
  const combinedBytes = Uint8Array.of(7);
  jest.mocked(aesEncryptAsync).mockResolvedValue({ combined: async () => combinedBytes } as never);

  expect(await deviceCryptography.encrypt(bytes, key)).toBe(combinedBytes);
});

test('decryption passes the combined bytes and the imported key', async () => {
  await deviceCryptography.decrypt(bytes, key);

  expect(aesDecryptAsync).toHaveBeenCalledWith({ sealed: bytes }, { importedKey: key });
});
