import { decodeUtf8 } from '@/lib/files/bytes';
import { MAX_ATTACHMENT_BYTE_COUNT, MAX_RECORDING_MINUTES } from '@/lib/media/limits';
import { DiskFullError } from '@/services/fileStore/fileStore';
import { createTestStore } from '@/test/createTestStore';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { ENCODED_IMAGE_TEXT } from '@/test/fakes/fakeMediaServices';

import type { AppStore } from '../../appStore';
import { storeImage, storePdf } from '../attachFiles';
import { pickRecoverably, recoverPickedImages } from '../imagePickRecovery';
import { readPendingAttachments } from '../pendingAttachments';
import { startRecording } from '../recordAudio';
import { recoverRecordings } from '../unsavedRecordings';

async function setUp() {
  const services = createFakeServices();
  return { ...services, store: await createTestStore({}, services) };
}

afterEach(() => jest.useRealTimers());

test.each([
  ['image/jpeg', '.jpg'],
  ['image/heic', '.jpg'],
  ['image/png', '.png'],
])('an %s photo is stored as the encoder’s %s', async (mimeType, extension) => {
  const { store, fileStore } = await setUp();
  const { uri } = fileStore.addExternalFile('photo', 'pixels and GPS position');

  const mediaId = await storeImage(store, { uri, mimeType });

  const bytes = await fileStore.readFile('media', mediaId + extension);
  expect(decodeUtf8(bytes)).toBe(ENCODED_IMAGE_TEXT);
});

test('a PDF keeps its name for display, and its file is named after its id', async () => {
  const { store, fileStore } = await setUp();

  const id = await storePdf(store, fileStore.addExternalFile('../Menu.pdf', '%PDF-1.4'));

  expect(store.getState().media.get(id)).toMatchObject({
    displayName: '../Menu.pdf',
    fileName: `${id}.pdf`,
    byteCount: 8,
  });
});

test.each([
  ['notPdf', '<html>'],
  ['tooLarge', new Uint8Array(MAX_ATTACHMENT_BYTE_COUNT + 1)],
])('a file of unknown size that is refused as %s leaves no file', async (reason, content) => {
  const { store, fileStore } = await setUp();
  const { name, uri } = fileStore.addExternalFile('Menu.pdf', content);

  await expect(storePdf(store, { name, uri })).rejects.toMatchObject({ reason });

  expect(await fileStore.listFiles('media')).toEqual([]);
});

test('a full disk stores no row', async () => {
  const { store, fileStore } = await setUp();
  fileStore.isFull = true;

  const result = storePdf(store, fileStore.addExternalFile('Menu.pdf', '%PDF-1.4'));

  await expect(result).rejects.toBeInstanceOf(DiskFullError);
  expect(store.getState().media.size).toBe(0);
});

test('a photo taken while the app was ended waits for its editor', async () => {
  const { store, imagePicker } = await setUp();
  const editor = { listId: 'list', itemId: 'item' };
  void pickRecoverably(store, editor, () => new Promise(() => undefined));
  imagePicker.offerImage();

  expect(await recoverPickedImages(store)).toEqual(editor);
  expect(await readPendingAttachments(store, editor)).toHaveLength(1);
});

describe('a recording', () => {
  const editor = { listId: 'list', itemId: 'item' };
  const attach = async () => undefined;
  const getMedia = (store: AppStore) => [...store.getState().media.values()];

  async function recordFor(durationMs: number) {
    const { store, audioRecorder, fileStore } = await setUp();
    jest.useFakeTimers();
    const recording = await startRecording(store, editor);
    if (recording === 'denied') throw new Error('The fake recorder denied the permission');
    audioRecorder.status.durationMs = durationMs;
    jest.advanceTimersByTime(100);
    return { store, recording, audioRecorder, fileStore };
  }

  test('keeps its duration when the system stops it and reports 0', async () => {
    const { store, recording, audioRecorder } = await recordFor(4000);

    Object.assign(audioRecorder.status, { isRecording: false, durationMs: 0 });
    jest.advanceTimersByTime(100);

    await (await recording.finished).save(attach);
    expect(getMedia(store)[0].durationMs).toBeCloseTo(4000, -2);
  });

  test('stops at the maximum duration', async () => {
    const { recording } = await recordFor(MAX_RECORDING_MINUTES * 60_000);

    expect(await (await recording.finished).save(attach)).toBe('limitReached');
  });

  test('of 100 ms is too short', async () => {
    const { recording } = await recordFor(100);

    recording.stop('stopped');

    expect(await (await recording.finished).save(attach)).toBe('tooShort');
  });

  test('that was running when the app ended waits for its editor as an M4A file', async () => {
    const { store } = await recordFor(4000);

    expect(await recoverRecordings(store)).toEqual(editor);

    const [mediaId] = await readPendingAttachments(store, editor);
    expect(getMedia(store)).toMatchObject([{ id: mediaId, fileName: `${mediaId}.m4a` }]);
  });

  test('that a full disk refused is recovered at the next start', async () => {
    const { store, recording, fileStore } = await recordFor(4000);
    recording.stop('stopped');
    fileStore.isFull = true;
    await expect((await recording.finished).save(attach)).rejects.toBeInstanceOf(DiskFullError);
    fileStore.isFull = false;

    expect(await recoverRecordings(store)).toEqual(editor);
  });

  test('that was saved leaves nothing to recover', async () => {
    const { store, recording, audioRecorder } = await recordFor(4000);
    recording.stop('stopped');

    await (await recording.finished).save(attach);

    expect(await recoverRecordings(store)).toBeUndefined();
    expect(audioRecorder.filesByPath.size).toBe(0);
  });
});
