import { deviceImagePicker } from '../deviceImagePicker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
const picker = jest.requireMock('expo-image-picker');

const image = { uri: 'file:///cache/a.heic', mimeType: 'image/heic' };

test('a cancelled library resolves to no images', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceImagePicker.pickFromLibrary()).toEqual([]);
});

test('a refused permission does not open the camera', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await deviceImagePicker.takePhoto()).toBe('denied');
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test.each([
  [{ canceled: false, assets: [image] }, [image]],
  [{ code: 'ERR_FAILED', message: 'Failed' }, []],
  [null, []],
])('the pending result %j recovers %j', async (result, expectedImages) => {
  picker.getPendingResultAsync.mockResolvedValue(result);

  expect(await deviceImagePicker.recoverImages()).toEqual(expectedImages);
});
