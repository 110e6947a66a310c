import { expect, test } from '@playwright/test';

import { importFiles } from './importFiles';
import { openPreview } from './preview';
import { shareAppFile } from './shareAppFile';

test('a shared bundle that is imported again loads as a second bundle', async ({ page }) => {
  await openPreview(page, '/?sampleData');
  const path = await shareAppFile(page, 'Iceland trip');

  await page.getByRole('tab', { name: 'Files' }).click();
  await importFiles(page, [path]);
  await page.getByRole('button', { name: 'Load Iceland trip' }).click();
  await page.getByRole('button', { name: 'Open', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Iceland trip (2)' })).toBeVisible();
});

test('an encrypted file waits in Shared Files across a reload and opens with its key', async ({
  page,
}) => {
  await openPreview(page, '/files');
  await importFiles(page, ['test/fixtures/version2-encrypted.puffling']);
  await page.getByRole('button', { name: /^Enter key/ }).waitFor();

  await page.reload();
  await page.getByRole('button', { name: /^Enter key/ }).click();
  await page.getByRole('textbox', { name: 'Key' }).fill('0011 2233 4455 6677 8899 aabb ccdd eeff');
  await page.getByRole('button', { name: 'Unlock' }).click();
  await page.getByRole('button', { name: 'Load Iceland in June' }).click();

  await expect(page.getByText('Loaded “Iceland in June”')).toBeVisible();
});

test('a file that arrives while a list is open leads to Shared Files', async ({ page }) => {
  await openPreview(page, '/?sampleData');
  await page.getByRole('button', { name: /^Groceries/ }).click();
  await page.getByRole('heading', { name: 'Groceries' }).waitFor();

  await page.evaluate(() => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File(['title\nMilk\nEggs'], 'shop.csv'));
    window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
  });

  await expect(page.getByText('2 items · loads as Standard')).toBeVisible();
});
