import { test, type Page } from '@playwright/test';

import { openPreview } from '../preview';
import { pressButton } from './buttons';
import { captureScreen, waitForNoticeTimeout } from './captureScreen';

async function turnOnCloudSave(page: Page, parameters: string) {
  await openPreview(page, `/files/cloud?sampleData&${parameters}`);
  await page.getByRole('switch', { name: 'Cloud save' }).click();
}

test('Backups when empty', async ({ page }) => {
  await openPreview(page, '/files/backups');
  await page.getByText('No backups yet').waitFor();
  await captureScreen(page, 'backups-empty');
});

test('Backups and a restore', async ({ page }) => {
  await openPreview(page, '/files?sampleData');
  await page.getByText(/^Last backup today/).waitFor();
  await captureScreen(page, 'backups-files-tab');
  await pressButton(page, 'Backups');
  await pressButton(page, /^Today, /);
  await captureScreen(page, 'backups-preview');
  await pressButton(page, 'Restore this backup');
  await page.getByText(/^Before restore/).waitFor();
  await captureScreen(page, 'backups-restored');
  await waitForNoticeTimeout(page, /^Restored/);
  await pressButton(page, 'Back up everything');
  await page.getByText('Did you save the file?').waitFor();
  await captureScreen(page, 'backups-confirm-save');
  await pressButton(page, 'Yes, I saved it');
  await captureScreen(page, 'backups-saved');
  await pressButton(page, /Before restore/);
  await pressButton(page, 'Delete backup');
  await captureScreen(page, 'backups-delete');
});

test('a failed daily backup', async ({ page }) => {
  await openPreview(page, '/files/backups?sampleData&fault=diskFull');
  await page.getByText('Today’s backup failed').waitFor();
  await captureScreen(page, 'backups-failed');
});

test('recovery', async ({ page }) => {
  await openPreview(page, '/files?sampleData');
  await page.getByText(/^Last backup today/).waitFor();
  await openPreview(page, '/?database=newer');
  await captureScreen(page, 'recovery-newer');
  await openPreview(page, '/?database=unreadable');
  await captureScreen(page, 'recovery-unreadable');
  await pressButton(page, 'Start with no lists');
  await captureScreen(page, 'recovery-start-afresh');
});

test('Cloud save through the share sheet', async ({ page }) => {
  await turnOnCloudSave(page, 'drive=ios');
  await captureScreen(page, 'cloud-pending');
  await openPreview(page, '/files?offline');
  await captureScreen(page, 'cloud-offline');
  await openPreview(page, '/files?drive=android');
  await captureScreen(page, 'cloud-needs-directory');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Back up and restore' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'cloud-settings');
});

test('Cloud save to a directory', async ({ page }) => {
  await turnOnCloudSave(page, 'drive=android');
  await page.getByText('Nothing is waiting').waitFor();
  await captureScreen(page, 'cloud-saved');
});

test('Cloud save to a directory that refuses writes', async ({ page }) => {
  await turnOnCloudSave(page, 'drive=failing');
  await page.getByRole('button', { name: 'Try saving again' }).waitFor();
  await captureScreen(page, 'cloud-failed');
});
