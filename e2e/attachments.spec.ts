import { readFile } from 'node:fs/promises';

import { expect, test, type Page } from '@playwright/test';

import { importFiles } from './importFiles';
import { openPreview } from './preview';
import { shareAppFile } from './shareAppFile';

const LIST_NAME = 'Camping trip';
const GPS_MARKER = 'GPS-MAP-DATUM';

/**
 * A big-endian EXIF segment. Its orientation of 6 turns the picture by 90°, and its GPS directory
 * has one entry, whose text is `GPS_MARKER`.
 */
function createExifSegment(): Buffer {
  const tiff = Buffer.from(
    '4d4d002a00000008' +
      '0002 011200030000000100060000 882500040000000100000026 00000000'.replaceAll(' ', '') +
      '0001 001200020000000e00000038 00000000'.replaceAll(' ', ''),
    'hex',
  );
  const body = Buffer.concat([Buffer.from('Exif\0\0'), tiff, Buffer.from(`${GPS_MARKER}\0`)]);
  return Buffer.concat([Buffer.from([0xff, 0xe1, 0, body.length + 2]), body]);
}

/** Attaches a JPEG of 200 × 100 stored pixels with the EXIF segment to a new item, and saves it. */
async function saveItemWithPhoto(page: Page) {
  await openPreview(page, '/lists/sample-standard/items/new?sampleData');
  const clip = { x: 0, y: 0, width: 200, height: 100 };
  const jpeg = await page.screenshot({ type: 'jpeg', scale: 'css', clip });
  const buffer = Buffer.concat([jpeg.subarray(0, 2), createExifSegment(), jpeg.subarray(2)]);

  await page.getByRole('textbox', { name: 'Title' }).fill('Trailhead sign');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Photo', exact: true }).click();
  await (await fileChooser).setFiles({ name: 'sign.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('button', { name: 'Open Photo' }).waitFor();
  await page.getByRole('button', { name: 'Save' }).click();
}

test('a shared list shows its photo, upright, on an empty install', async ({ page, browser }) => {
  await saveItemWithPhoto(page);
  const buffer = await readFile(await shareAppFile(page, LIST_NAME));

  const otherPage = await browser.newPage();
  await openPreview(otherPage, '/files');
  await importFiles(otherPage, { name: 'list.puffling', mimeType: 'application/json', buffer });
  await otherPage.getByRole('button', { name: `Load ${LIST_NAME}` }).click();
  await otherPage.getByRole('button', { name: 'Open', exact: true }).click();
  await otherPage.getByRole('button', { name: /^Trailhead sign/ }).click();

  const photo = otherPage.getByRole('button', { name: 'Open Photo' }).locator('img');
  await expect(photo).toBeVisible();
  await expect(photo).toHaveJSProperty('naturalWidth', 100);
  await expect(photo).toHaveJSProperty('naturalHeight', 200);
  await otherPage.close();
});

test('a shared list holds no GPS data of its photo', async ({ page }) => {
  await saveItemWithPhoto(page);

  const path = await shareAppFile(page, LIST_NAME);

  const appFile = JSON.parse(await readFile(path, 'utf8')) as {
    content: { attachments: { base64: string }[] };
  };

  const photos = appFile.content.attachments.map(({ base64 }) => Buffer.from(base64, 'base64'));
  expect(photos.map((photo) => photo.includes(GPS_MARKER))).toEqual([false]);
});

test('a tap on the middle of a 12 s waveform plays from there', async ({ page }) => {
  await openPreview(page, '/lists/sample-business/items/sample-business-1?sampleData');
  const scrubber = page.getByRole('slider', { name: 'Position in Recording' });

  await scrubber.click();
  await expect(scrubber).toHaveAttribute('aria-valuenow', /^[56]$/);
  await page.getByRole('button', { name: 'Play Recording' }).click();

  await expect(scrubber).toHaveAttribute('aria-valuenow', /^[789]$/);
});

test('a recording that a reload interrupts is attached at the next start', async ({ page }) => {
  await openPreview(page, '/lists/sample-standard/items/new?sampleData');
  await page.getByRole('button', { name: 'Audio', exact: true }).click();
  await expect(page.getByRole('timer')).toHaveText(/0:0[1-9]/);

  await openPreview(page, '/');

  await expect(page.getByRole('button', { name: 'Open Recording' })).toBeVisible();
});
