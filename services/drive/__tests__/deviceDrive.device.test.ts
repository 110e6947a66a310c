import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { deviceDrive } from '../deviceDrive';

// jest-expo's in-memory file system stands in for a document provider.
const directory = new Directory(Paths.document, 'drive');
const source = new File(Paths.cache, 'Trip.puffling');

beforeEach(() => {
  if (directory.exists) directory.delete();
  directory.create();
  source.write('contents');
});
afterEach(() => jest.restoreAllMocks());

test('only Android remembers a directory', () => {
  expect(deviceDrive.canRememberDirectory).toBe(Platform.OS === 'android');
});

test.each([
  ['content://com.android.externalstorage.documents/tree/primary%3ADocuments%2FLists', 'Lists'],
  ['content://com.google.android.apps.docs.storage/tree/acc%3D1%3Bdoc%3Dencoded%3Dab', undefined],
])('the directory %s is named %s', async (uri, expectedName) => {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue({ uri } as Directory);

  expect(await deviceDrive.pickDirectory()).toEqual({ uri, name: expectedName });
});

test('a cancelled picker gives no directory', async () => {
  const error = Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(error);

  expect(await deviceDrive.pickDirectory()).toBeUndefined();
});

test('addFile returns the URI of the copy, not that of another file of its size', async () => {
  new File(directory, 'Other.puffling').write('12345678');

  const uri = await deviceDrive.addFile(directory.uri, source.uri);

  expect(await new File(uri).text()).toBe('contents');
});

test('addFile rejects if the copy is incomplete', async () => {
  jest
    .spyOn(File.prototype, 'copy')
    .mockImplementation(async () => new File(directory, source.name).write('con'));

  await expect(deviceDrive.addFile(directory.uri, source.uri)).rejects.toThrow('no new file');
});
