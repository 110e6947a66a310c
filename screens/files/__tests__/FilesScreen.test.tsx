import { screen, waitFor } from '@testing-library/react-native';

import { openAppFile } from '@/lib/appFile/openAppFile';
import { parseEncryptionKey } from '@/lib/files/encryptionKey';
import type { DirectoryName } from '@/services/fileStore/fileStore';
import { buildList } from '@/test/builders';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { FIXTURE_KEY_TEXT, readFixture, toByteSource } from '@/test/files';
import { renderApp } from '@/test/renderApp';

const bundleBytes = readFixture('version2.puffling');

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

async function renderWithFile(directory: DirectoryName, bytes: Uint8Array) {
  const services = createFakeServices();
  await services.fileStore.writeFile(directory, 'Trip.puffling', bytes);
  return renderApp({ services, url: '/files' });
}

async function renderListActions() {
  const app = await renderApp({ data: { lists: [buildList({ name: 'Packing' })] } });
  await app.user.longPress(await findButton(/^Packing/));
  return app;
}

test('"Import a file" on the empty Lists tab leads to the preview of the picked file', async () => {
  const { services, user } = await renderApp();
  services.documentPicker.offerFile('Trip.puffling', bundleBytes);

  await user.press(await findButton('Import a file'));

  expect(await screen.findByText('What to pack')).toBeOnTheScreen();
});

test('Undo brings back a discarded file', async () => {
  const { user } = await renderWithFile('inbox', bundleBytes);
  await user.press(await findButton('Discard Iceland in June'));
  await screen.findByText('Nothing is waiting');

  await user.press(await findButton('Undo'));

  expect(await findButton('Load Iceland in June')).toBeOnTheScreen();
});

test('a truncated file shows the cause and cannot be loaded', async () => {
  await renderWithFile('inbox', bundleBytes.slice(0, 400));

  expect(await screen.findByText(/This file is incomplete/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Load/ })).toBeNull();
});

test.each([
  ['a wrong key says so', '0'.repeat(32), /That key doesn’t open this file/],
  ['the right key shows the preview', FIXTURE_KEY_TEXT, /What to pack/],
])('for an encrypted file, %s', async (_name, keyText, expectedText) => {
  const { user } = await renderWithFile('inbox', readFixture('version2-encrypted.puffling'));
  await user.press(await findButton('Enter key Trip'));

  await user.paste(screen.getByLabelText('Key'), keyText);
  await user.press(await findButton('Unlock'));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('an encrypted share opens with the key that was copied', async () => {
  const { services, user } = await renderListActions();
  await user.press(await findButton('Share'));
  await user.press(await findButton('Encrypted Puffling file'));

  await user.press(await findButton('Copy key'));
  await user.press(await findButton('Share file'));

  const source = toByteSource(services.sharing.sharedFiles[0]?.bytes ?? new Uint8Array());
  const key = parseEncryptionKey(services.clipboard.copiedTexts[0] ?? '');
  const { summary } = await openAppFile(source, services.cryptography, key);
  expect(summary.lists).toMatchObject([{ list: { name: 'Packing' } }]);
});

test('a list shared as CSV goes to the share sheet as text/csv', async () => {
  const { services, user } = await renderListActions();
  await user.press(await findButton('Share'));

  await user.press(await findButton(/CSV/));

  await waitFor(() =>
    expect(services.sharing.sharedFiles).toMatchObject([
      { fileName: 'Packing.csv', mimeType: 'text/csv' },
    ]),
  );
});

test('a list saved to Documents is shown there', async () => {
  const { user } = await renderListActions();
  await user.press(await findButton('Save to Documents'));
  await user.press(await findButton('Puffling file'));

  await user.press(await findButton('Show'));

  expect(await findButton(/^Packing, Puffling file/)).toBeOnTheScreen();
});

test('a renamed document keeps its extension', async () => {
  const { services, user } = await renderWithFile('documents', bundleBytes);
  await user.press(await findButton(/^Trip,/));
  await user.press(await findButton('Rename'));

  await user.paste(screen.getByLabelText('Name'), 'Summer');
  await user.press(await findButton('Rename'));

  await findButton(/^Summer,/);
  expect(await services.fileStore.listFiles('documents')).toMatchObject([
    { fileName: 'Summer.puffling' },
  ]);
});

test('a document is deleted after confirmation', async () => {
  const { user } = await renderWithFile('documents', bundleBytes);
  await user.longPress(await findButton(/^Trip,/));
  await user.press(await findButton('Delete'));

  await user.press(await findButton('Delete document'));

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
});
