import { test, type Page } from '@playwright/test';

import { openPreview } from '../preview';
import { captureScreen } from './captureScreen';

const BAKERY_URL = '/lists/sample-business/items/sample-business-1';

function findButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

async function captureEditor(page: Page, name: string) {
  await page.getByText(/^Up to 20\sMB each/).evaluate((element) => element.scrollIntoView());
  await captureScreen(page, name);
}

test('the gallery and the photo viewer', async ({ page }) => {
  await openPreview(page, `${BAKERY_URL}?sampleData`);
  await page.getByRole('slider').click();
  await captureScreen(page, 'attachments-gallery');
  await findButton(page, 'Open Photo').click();
  await captureScreen(page, 'attachments-photo-viewer');
  await findButton(page, 'Close').click();
  await findButton(page, 'Open Menu.pdf').click();
  await captureScreen(page, 'attachments-pdf-viewer');
});

test('the editor, the recorder and a refused file', async ({ page }) => {
  await openPreview(page, `${BAKERY_URL}/edit?sampleData`);
  await captureEditor(page, 'attachments-editor');
  await findButton(page, 'Audio').click();
  await page
    .getByRole('timer')
    .filter({ hasNotText: /^0:0[0-2]$/ })
    .waitFor();
  await captureScreen(page, 'attachments-recorder');
  await findButton(page, 'Stop and attach').click();
  await findButton(page, 'Camera').click();
  await findButton(page, 'Open Photo, 2 of 2').waitFor();

  const fileChooser = page.waitForEvent('filechooser');
  await findButton(page, 'PDF').click();
  const buffer = Buffer.from('Not a PDF');
  await (await fileChooser).setFiles({ name: 'Tickets.pdf', mimeType: 'application/pdf', buffer });
  await captureEditor(page, 'attachments-editor-refused');
});

test('a denied camera', async ({ page }) => {
  await openPreview(page, '/lists/sample-standard/items/new?sampleData&camera=denied');
  await findButton(page, 'Camera').click();
  await captureEditor(page, 'attachments-editor-denied');
});

test('a missing file', async ({ page }) => {
  await openPreview(page, `${BAKERY_URL}?sampleData`);
  await page.evaluate(async () => {
    await (await caches.open('puffling-files')).delete('/media/sample-photo.jpg');
  });
  await page.reload();
  await page.getByText('This file is no longer on your device.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'attachments-gallery-missing');
});

test('a row with a photo', async ({ page }) => {
  await openPreview(page, '/lists/sample-diary?sampleData');
  await captureScreen(page, 'attachments-row');
});

test('Media, a file’s items and the removal of unused files', async ({ page }) => {
  await openPreview(page, `${BAKERY_URL}/edit?sampleData`);
  await findButton(page, 'Remove Menu.pdf').click();
  await findButton(page, 'Save').click();
  await findButton(page, 'Save').waitFor({ state: 'hidden' });
  await page.getByRole('tab', { name: 'Files' }).click();
  await page.getByRole('radio', { name: 'Media' }).click();
  await captureScreen(page, 'media');
  await findButton(page, 'Remove unused').click();
  await captureScreen(page, 'media-confirm');
  await findButton(page, 'Remove').click();
  await findButton(page, /^Photo, /).click();
  await captureScreen(page, 'media-details');
});

test('Media when empty', async ({ page }) => {
  await openPreview(page, '/files?area=media');
  await captureScreen(page, 'media-empty');
});
