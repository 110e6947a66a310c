import { test, type Page } from '@playwright/test';

import { MAX_ATTACHMENT_BYTE_COUNT } from '@/lib/media/limits';

import { openPreview } from '../preview';
import { getButton, pressButton } from './buttons';
import { captureScreen } from './captureScreen';

/** Chromium's PDF viewer has no event for its first paint. */
const PDF_RENDER_DURATION_MS = 2000;
const BAKERY_URL = '/lists/sample-business/items/sample-business-1';
const NEW_ITEM_URL = '/lists/sample-standard/items/new?sampleData';

async function captureEditor(page: Page, name: string) {
  await page.getByText(/^Up to 20\sMB each/).evaluate((element) => element.scrollIntoView());
  await captureScreen(page, name);
}

async function attachPdf(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'PDF');
  await (await fileChooser).setFiles({ name: 'Tickets.pdf', mimeType: 'application/pdf', buffer });
}

test('the gallery and the photo viewer', async ({ page }) => {
  await openPreview(page, `${BAKERY_URL}?sampleData`);
  await page.getByRole('slider').click();
  await captureScreen(page, 'attachments-gallery');
  await pressButton(page, 'Open Photo');
  await captureScreen(page, 'attachments-photo-viewer');
  await pressButton(page, 'Close');
  await pressButton(page, 'Open Menu.pdf');
  await page.waitForTimeout(PDF_RENDER_DURATION_MS);
  await captureScreen(page, 'attachments-pdf-viewer');
});

test('the editor, the recorder and a refused file', async ({ page }) => {
  await openPreview(page, `${BAKERY_URL}/edit?sampleData`);
  await captureEditor(page, 'attachments-editor');
  await pressButton(page, 'Audio');
  await page
    .getByRole('timer')
    .filter({ hasNotText: /^0:0[0-2]$/ })
    .waitFor();
  await captureScreen(page, 'attachments-recorder');
  await pressButton(page, 'Stop and attach');
  await pressButton(page, 'Camera');
  await getButton(page, 'Open Photo, 2 of 2').waitFor();

  await attachPdf(page, Buffer.from('Not a PDF'));
  await captureEditor(page, 'attachments-editor-refused');
});

test('a denied camera', async ({ page }) => {
  await openPreview(page, `${NEW_ITEM_URL}&camera=denied`);
  await pressButton(page, 'Camera');
  await captureEditor(page, 'attachments-editor-denied');
});

test('an oversized PDF', async ({ page }) => {
  await openPreview(page, NEW_ITEM_URL);
  await attachPdf(page, Buffer.alloc(MAX_ATTACHMENT_BYTE_COUNT + 1, '%PDF-1.4\n'));
  await page.getByText(/is too large/).waitFor();
  await captureEditor(page, 'attachments-editor-oversized');
});

test('an interrupted recording and its player', async ({ page }) => {
  await openPreview(page, `${NEW_ITEM_URL}&microphone=interrupted`);
  await pressButton(page, 'Audio');
  await page.getByText(/^The recording was interrupted/).waitFor();
  await captureEditor(page, 'attachments-editor-interrupted');
  await pressButton(page, 'Open Recording');
  await captureScreen(page, 'attachments-player');
});

test('a recording on a full disk', async ({ page }) => {
  await openPreview(page, `${NEW_ITEM_URL}&microphone=interrupted&fault=diskFull`);
  // The daily backup fails too, and its notice would cover the editor.
  await page.getByRole('alert').waitFor();
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await pressButton(page, 'Audio');
  await getButton(page, 'Try again').waitFor();
  await captureEditor(page, 'attachments-editor-disk-full');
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
  await pressButton(page, 'Remove Menu.pdf');
  await pressButton(page, 'Save');
  await getButton(page, 'Save').waitFor({ state: 'hidden' });
  await page.getByRole('tab', { name: 'Files' }).click();
  await page.getByRole('radio', { name: 'Media' }).click();
  await captureScreen(page, 'media');
  await pressButton(page, 'Remove unused');
  await captureScreen(page, 'media-confirm');
  await pressButton(page, 'Remove');
  await pressButton(page, /^Photo, /);
  await captureScreen(page, 'media-details');
});

test('Media when empty', async ({ page }) => {
  await openPreview(page, '/files?area=media');
  await captureScreen(page, 'media-empty');
});
