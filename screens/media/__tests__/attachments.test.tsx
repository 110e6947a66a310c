import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';

import type { Media } from '@/lib/model/media';
import { buildItem, buildList, buildMedia } from '@/test/builders';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { advanceTime, renderApp } from '@/test/renderApp';

const list = buildList();
const photo = buildMedia({ displayName: 'Photo' });
const recording = buildMedia({ kind: 'audio', displayName: 'Recording', durationMs: 20_000 });
const itemUrl = `/lists/${list.id}/items/receipt`;

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

/** Stores `media` with their files, and attaches `attachedMedia` to the item "Receipt". */
async function openApp(url: string, media: Media[] = [], attachedMedia = media) {
  const services = createFakeServices();
  for (const { fileName } of media) {
    await services.fileStore.writeFile('media', fileName, new Uint8Array(3));
  }
  const mediaIds = attachedMedia.map(({ id }) => id);
  const item = buildItem(list, { id: 'receipt', title: 'Receipt', mediaIds });
  return renderApp({ url, services, data: { lists: [list], items: [item], media } });
}

async function openRecorder() {
  const app = await openApp(itemUrl);
  await app.user.press(await findButton('Edit'));
  await app.user.press(await findButton('Audio'));
  app.services.audioRecorder.status.durationMs = 4000;
  await screen.findByText('0:04');
  return app;
}

test('two picked photos are saved with the item', async () => {
  const { services, user } = await openApp(`${itemUrl}/edit`);
  services.imagePicker.offerImage();
  services.imagePicker.offerImage();

  await user.press(await findButton('Photo'));
  await findButton('Open Photo, 2 of 2');
  await user.press(await findButton('Save'));
  await advanceTime(0);

  const [item] = await services.repository.loadItemsWithMedia();
  expect(item?.mediaIds).toHaveLength(2);
});

test('removing an attachment and saving leaves its file', async () => {
  const { services, user } = await openApp(`${itemUrl}/edit`, [photo]);

  await user.press(await findButton('Remove Photo'));
  await user.press(await findButton('Save'));
  await advanceTime(0);

  expect(await services.repository.loadItemsWithMedia()).toEqual([]);
  expect(await services.fileStore.listFiles('media')).toHaveLength(1);
});

test('a denied microphone offers Settings', async () => {
  const { services, user } = await openApp(`${itemUrl}/edit`);
  const openAppSettings = jest.spyOn(services.links, 'openAppSettings');
  services.audioRecorder.isDenied = true;

  await user.press(await findButton('Audio'));
  await user.press(await findButton('Settings'));

  expect(openAppSettings).toHaveBeenCalled();
});

test('moving to the background stops the recording and attaches it', async () => {
  await openRecorder();

  await act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      listener('background');
    }
  });

  expect(await screen.findByText(/^The recording was interrupted/)).toBeOnTheScreen();
  expect(await findButton('Open Recording')).toBeOnTheScreen();
});

test('a recording whose editor closes is there when it opens again', async () => {
  const { user } = await openRecorder();

  await act(async () => router.back());
  await screen.findByText(/^Your attachment is kept/);
  await user.press(await findButton('Edit'));

  expect(await findButton('Open Recording')).toBeOnTheScreen();
});

test('a recording that meets a full disk is attached on a second try', async () => {
  const { services, user } = await openRecorder();
  services.fileStore.isFull = true;
  await user.press(await findButton('Stop and attach'));
  const retryButton = await findButton('Try again');

  services.fileStore.isFull = false;
  await user.press(retryButton);

  expect(await findButton('Open Recording')).toBeOnTheScreen();
});

test('a screen reader’s increment starts a 20 s recording at 2 s', async () => {
  const { services, user } = await openApp(itemUrl, [recording]);

  fireEvent(await screen.findByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await user.press(await findButton('Play Recording'));

  expect(services.audioPlayer.getActivePlaybacks()).toMatchObject([{ startMs: 2000 }]);
});

test('Quick Look names an attachment that is missing', async () => {
  await openApp(itemUrl, [], [photo]);

  expect(await screen.findByText('File missing')).toBeOnTheScreen();
});

test('a file under Media leads to the item that uses it', async () => {
  const { user } = await openApp('/files?area=media', [photo]);

  await user.press(await findButton('Photo, 1 KB, Used by 1 item'));
  await user.press(await findButton('Receipt'));

  expect(await screen.findByRole('heading', { name: 'Receipt' })).toBeOnTheScreen();
});

test('"Remove unused" removes only the unused file, after confirmation', async () => {
  const { services, user } = await openApp('/files?area=media', [photo, recording], [photo]);

  await user.press(await findButton('Remove unused'));
  await user.press(await findButton('Remove'));
  await screen.findByText('Removed 1 file');

  expect(await services.fileStore.listFiles('media')).toMatchObject([{ fileName: photo.fileName }]);
});
