import { readFileSync } from 'node:fs';

import { test, type Page } from '@playwright/test';

import { importFiles } from '../importFiles';
import { longPress, openPreview } from '../preview';
import { pressButton } from './buttons';
import { captureScreen } from './captureScreen';

const readFixture = (fileName: string) => readFileSync(`test/fixtures/${fileName}`);

function createFile(name: string, content: Buffer | string) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

async function openListActions(page: Page) {
  await page.getByRole('tab', { name: 'Lists' }).click();
  await page.getByRole('tab', { name: 'Lists', selected: true }).waitFor();
  await longPress(page.getByRole('button', { name: /^Groceries/ }));
}

test('Files when empty', async ({ page }) => {
  await openPreview(page, '/files');
  await page.getByText('No documents yet').waitFor();
  await captureScreen(page, 'files-documents-empty');
  await page.getByRole('radio', { name: 'Shared Files' }).click();
  await captureScreen(page, 'files-shared-empty');
});

test('Shared Files with a bundle and a statement', async ({ page }) => {
  const statement =
    'Date,Description,Amount,Balance\n2027-01-04,Bakery,-4.50,95.50\n2027-01-05,Ferry,12..40,\n2027-01-06,Salary,900.00,995.50';
  await openPreview(page, '/files');
  await importFiles(page, [
    createFile('statement.csv', statement),
    createFile('Iceland.puffling', readFixture('version2.puffling')),
  ]);
  await page.getByRole('button', { name: /^Review/ }).waitFor();
  await captureScreen(page, 'files-shared');
});

test('Shared Files with a truncated file and an encrypted one', async ({ page }) => {
  await openPreview(page, '/files');
  await importFiles(page, [
    createFile(
      'Everything for the long summer trip around the Westfjords.puffling',
      readFixture('version2.puffling').subarray(0, 900),
    ),
    createFile('Gift ideas.puffling', readFixture('version2-encrypted.puffling')),
  ]);
  await page.getByText(/incomplete/).waitFor();
  await captureScreen(page, 'files-shared-problems');
  await pressButton(page, /^Enter key/);
  await page.getByRole('textbox', { name: 'Key' }).fill('1A2B-3C4D-5E6F-7081-92A3-B4C5-D6E7-F809');
  await pressButton(page, 'Unlock');
  await page.getByText(/doesn’t open/).waitFor();
  await captureScreen(page, 'files-key-entry');
});

test('loading a long list', async ({ page }) => {
  const items = Array.from({ length: 100_000 }, (_, index) => ({ id: `i${index}`, listId: 'a' }));
  const file = { version: 1, lists: [{ id: 'a', name: 'Inventory', type: 'standard' }], items };
  await openPreview(page, '/files');
  await importFiles(page, [createFile('Inventory.puffling', JSON.stringify(file))]);
  await pressButton(page, 'Load Inventory');
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'files-progress');
});

test('sharing a list', async ({ page }) => {
  await openPreview(page, '/?sampleData');
  await openListActions(page);
  await pressButton(page, 'Share');
  await captureScreen(page, 'files-share');
  await pressButton(page, 'Encrypted Puffling file');
  await page.getByRole('button', { name: 'Copy key' }).waitFor();
  await captureScreen(page, 'files-key');
});

test('Documents', async ({ page }) => {
  await openPreview(page, '/?sampleData');
  for (const formatName of ['CSV', 'Puffling file']) {
    await openListActions(page);
    await pressButton(page, 'Save to Documents');
    await pressButton(page, formatName);
    await pressButton(page, 'Show');
  }
  await captureScreen(page, 'files-documents');
  await pressButton(page, /^Groceries, Puffling file/);
  await captureScreen(page, 'files-document-preview');
  await pressButton(page, 'Rename');
  await captureScreen(page, 'files-document-rename');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Groceries, Puffling file/);
  await pressButton(page, 'Delete');
  await captureScreen(page, 'files-document-delete');
});

test('saving a document on a full disk', async ({ page }) => {
  await openPreview(page, '/?sampleData&fault=diskFull');
  // The daily backup fails too, and its notice would replace the expected one.
  await page.getByRole('alert').waitFor();
  await openListActions(page);
  await pressButton(page, 'Save to Documents');
  await captureScreen(page, 'files-save-formats');
  await pressButton(page, 'CSV');
  await page.getByText(/out of storage/).waitFor();
  await captureScreen(page, 'files-disk-full');
});
