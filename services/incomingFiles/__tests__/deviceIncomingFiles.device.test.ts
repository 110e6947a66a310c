import { File, Paths } from 'expo-file-system';
import { getInitialURL } from 'expo-linking';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type ResolvedSharePayload,
} from 'expo-sharing';

import { yieldToEventLoop } from '@/lib/async/yieldToEventLoop';

import { deviceIncomingFiles } from '../deviceIncomingFiles';

jest.mock('expo-linking', () => ({ getInitialURL: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-sharing', () => ({
  getSharedPayloads: jest.fn(),
  getResolvedSharedPayloadsAsync: jest.fn(),
  clearSharedPayloads: jest.fn(),
}));

const SHARE_URL = 'puffling://expo-sharing';

async function launchWith(url: string) {
  const listener = { onFiles: jest.fn(), onError: jest.fn() };
  jest.mocked(getInitialURL).mockResolvedValue(url);
  deviceIncomingFiles.subscribe(listener);
  await yieldToEventLoop();
  return listener;
}

beforeEach(() => jest.clearAllMocks());

test('a document that launched the app is delivered with its name', async () => {
  const { onFiles } = await launchWith('content://downloads/My%20trip.csv');

  expect(onFiles).toHaveBeenCalledWith([
    { name: 'My trip.csv', uri: 'content://downloads/My%20trip.csv' },
  ]);
});

test('the copy that iOS made in its Inbox is deleted after delivery', async () => {
  const file = new File(Paths.cache, 'app.puffling-Inbox', 'Trip.puffling');
  file.create({ intermediates: true });

  await launchWith(file.uri);

  expect(file.exists).toBe(false);
});

test('a shared file is delivered before the payloads are cleared', async () => {
  const payload = { value: 'content://a/1', shareType: 'file' } as const;
  jest.mocked(getSharedPayloads).mockReturnValue([payload]);
  jest
    .mocked(getResolvedSharedPayloadsAsync)
    .mockResolvedValue([
      { ...payload, contentUri: 'file:///cache/1', originalName: 'a.csv' } as ResolvedSharePayload,
    ]);

  const { onFiles } = await launchWith(SHARE_URL);

  expect(onFiles).toHaveBeenCalledWith([{ name: 'a.csv', uri: 'file:///cache/1' }]);
  expect(onFiles.mock.invocationCallOrder[0]).toBeLessThan(
    jest.mocked(clearSharedPayloads).mock.invocationCallOrder[0] ?? 0,
  );
});

test('a CSV file that Android shares with the type "text" is delivered as a file', async () => {
  const payload = { value: 'content://a/1', shareType: 'text', mimeType: 'text/csv' } as const;
  jest.mocked(getSharedPayloads).mockReturnValue([payload]);
  jest
    .mocked(getResolvedSharedPayloadsAsync)
    .mockResolvedValue([
      { ...payload, contentUri: 'file:/cache/1', originalName: 'a.csv' } as ResolvedSharePayload,
    ]);

  const { onFiles } = await launchWith(SHARE_URL);

  expect(onFiles).toHaveBeenCalledWith([{ name: 'a.csv', uri: 'file:/cache/1' }]);
});

test('a shared web address is delivered as text and is not resolved', async () => {
  jest.mocked(getSharedPayloads).mockReturnValue([{ value: 'example.com', shareType: 'url' }]);

  const { onFiles } = await launchWith(SHARE_URL);

  expect(onFiles).toHaveBeenCalledWith([{ text: 'example.com' }]);
  expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});

test('a share without a payload is reported as an error', async () => {
  jest.mocked(getSharedPayloads).mockReturnValue([]);

  const { onError } = await launchWith(SHARE_URL);

  expect(onError).toHaveBeenCalled();
});
