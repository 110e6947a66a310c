import { act, screen } from '@testing-library/react-native';

import { CLOUD_SAVE_DELAY_MS } from '@/screens/cloud/useAutomaticCloudSave';
import { NewerDatabaseError } from '@/services/database/listRepository';
import { createFullBackup } from '@/test/backups';
import { buildItems, buildList } from '@/test/builders';
import { createTestStore } from '@/test/createTestStore';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { advanceTime, renderApp } from '@/test/renderApp';

import { BACKUP_DELAY_MS } from '../useDailyBackup';

const list = buildList({ name: 'Packing' });
const data = { lists: [list], items: buildItems(list, ['Tent']) };
const cloudData = { ...data, settings: { cloudSave: true } };

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

async function createBackupBytes() {
  return createFullBackup(await createTestStore(data));
}

function createUnopenableServices(openError: Error) {
  jest.spyOn(console, 'warn').mockImplementation();
  const services = createFakeServices();
  services.repository.openError = openError;
  return services;
}

afterEach(() => jest.restoreAllMocks());

test('Files shows the daily backup that follows start-up', async () => {
  await renderApp({ data, url: '/files' });
  await screen.findByText('No backup yet');

  await advanceTime(BACKUP_DELAY_MS);

  expect(await screen.findByText('Last backup today, 9:41 AM')).toBeVisible();
});

test('Files says so when the daily backup fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { services } = await renderApp({ data, url: '/files' });
  services.fileStore.isFull = true;

  await advanceTime(BACKUP_DELAY_MS);

  expect(await screen.findByText('Today’s backup failed')).toBeVisible();
});

test.each([
  ['Yes, I saved it', 'Saved today, 9:41 AM'],
  ['Not yet', 'None saved yet'],
])('answering “%s” after Back up everything shows “%s”', async (answer, expectedText) => {
  const { user } = await renderApp({ data, url: '/files/backups' });

  await user.press(await findButton('Back up everything'));
  await user.press(await findButton(answer));

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('a backup in Shared Files is restored after its preview', async () => {
  const services = createFakeServices();
  await services.fileStore.writeFile('inbox', 'Old phone.puffling', await createBackupBytes());
  const { user } = await renderApp({ services, url: '/files' });

  await user.press(await findButton('Restore Old phone'));
  await user.press(await findButton('Restore this backup'));

  expect(await screen.findByText(/^Restored the backup/)).toBeVisible();
  expect(await services.repository.loadItems(list.id)).toEqual(data.items);
});

test('the recovery screen restores a picked backup and opens the lists', async () => {
  const services = createUnopenableServices(new Error('not a database'));
  services.documentPicker.offerFile('Backup.puffling', await createBackupBytes());
  const { user } = await renderApp({ services });

  await user.press(await findButton('Restore from a file'));
  await user.press(await findButton('Restore this backup'));

  expect(await findButton(/^Packing/)).toBeVisible();
});

test('the recovery screen offers no replacement for a newer database', async () => {
  await renderApp({ services: createUnopenableServices(new NewerDatabaseError(2, 1)) });

  await screen.findByText('Update Puffling to continue');

  expect(screen.queryByText(/Restore|Start with no lists/)).toBeNull();
});

test('without a directory, one tap and a confirmation save the pending lists', async () => {
  const services = createFakeServices();
  services.drive.canRememberDirectory = false;
  const { user } = await renderApp({ services, data: cloudData, url: '/files' });

  await user.press(await findButton('Save to your drive'));
  await user.press(await findButton('Yes, I saved it'));

  expect(await screen.findByText('Last copy saved elsewhere today, 9:41 AM')).toBeVisible();
  expect(screen.queryByText('1 list to save')).toBeNull();
});

test('lists that were pending offline reach the directory once back online', async () => {
  const services = createFakeServices();
  services.network.setOnline(false);
  const { user } = await renderApp({ services, data, url: '/files/cloud' });
  await user.press(await screen.findByRole('switch', { name: 'Cloud save' }));
  await screen.findByText(/You’re offline/);

  act(() => services.network.setOnline(true));
  await advanceTime(CLOUD_SAVE_DELAY_MS);

  expect(await screen.findByText('Nothing is waiting')).toBeVisible();
  expect(services.drive.filesByUri.size).toBe(1);
});
