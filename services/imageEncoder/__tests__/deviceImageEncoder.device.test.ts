import { deviceImageEncoder } from '../deviceImageEncoder';

const mockContext = { renderAsync: jest.fn(), resize: jest.fn(), release: jest.fn() };
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

function offerImage(width: number, height: number) {
  const saveAsync = async ({ format }: { format: string }) => ({ uri: `${width}.${format}` });
  mockContext.renderAsync.mockResolvedValueOnce({ width, height, saveAsync, release: jest.fn() });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockContext.resize.mockReturnValue(mockContext);
});

test('a small image is encoded again although it needs no resizing', async () => {
  offerImage(800, 600);

  expect(await deviceImageEncoder.encodeWithoutMetadata('a.png', 'png')).toBe('800.png');
});

test('a large image is saved at its fitted size', async () => {
  offerImage(3024, 4032);
  offerImage(2304, 3072);

  expect(await deviceImageEncoder.encodeWithoutMetadata('a.heic', 'jpeg')).toBe('2304.jpeg');
  expect(mockContext.resize).toHaveBeenCalledWith({ width: 2304, height: 3072 });
});

test('an undecodable image rejects and never falls back to the original', async () => {
  mockContext.renderAsync.mockRejectedValueOnce(new Error('Could not load'));

  await expect(deviceImageEncoder.encodeWithoutMetadata('a.heic', 'jpeg')).rejects.toThrow();
});
