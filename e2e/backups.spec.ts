import { expect, test } from '@playwright/test';

import { importFiles } from './importFiles';
import { openPreview } from './preview';

test('Back up everything restores on another install', async ({ page, browser }) => {
  await openPreview(page, '/files/backups?sampleData');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Back up everything' }).click();
  const backupPath = await (await download).path();

  const newPage = await browser.newPage();
  await openPreview(newPage, '/files');
  await importFiles(newPage, backupPath);
  await newPage.getByRole('button', { name: /^Restore / }).click();
  await newPage.getByRole('button', { name: 'Restore this backup' }).click();
  await newPage.getByText(/^Restored the backup/).waitFor();
  await openPreview(newPage, '/');

  await expect(newPage.getByRole('button', { name: /^Groceries/ })).toBeVisible();
  await newPage.close();
});

test('an unreadable database is recovered from the daily backup', async ({ page }) => {
  await openPreview(page, '/files?sampleData');
  await page.getByText(/^Last backup today/).waitFor();

  await openPreview(page, '/?database=unreadable');
  await page.getByRole('button', { name: /^Today, / }).click();
  await page.getByRole('button', { name: 'Restore this backup' }).click();

  await expect(page.getByRole('button', { name: /^Groceries/ })).toBeVisible();
});
