import { test, type Page } from '@playwright/test';

import { openPreview } from '../preview';
import { captureScreen } from './captureScreen';

const VIEWPORTS = {
  landscape: { width: 1194, height: 834 },
  portrait: { width: 834, height: 1194 },
};

const SCREEN_URLS = {
  'no-lists': '/',
  'no-list-open': '/?sampleData',
  list: '/lists/sample-shopping?sampleData',
  'quick-look': '/lists/sample-business/items/sample-business-1?sampleData',
  bundle: '/bundles/sample-bundle?sampleData',
  map: '/lists/sample-waypoints/map?sampleData',
  'new-list': '/lists/new?sampleData',
  today: '/today?sampleData',
  files: '/files?sampleData',
  settings: '/settings?sampleData',
  help: '/help?sampleData',
};

const pressButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();

test.skip(({ viewport }) => viewport?.width !== VIEWPORTS.landscape.width, 'Tablets only');

for (const [orientation, viewport] of Object.entries(VIEWPORTS)) {
  test(`tabs and main screens in ${orientation}`, async ({ page }) => {
    test.slow();
    await page.setViewportSize(viewport);
    for (const [name, url] of Object.entries(SCREEN_URLS)) {
      await openPreview(page, url);
      await captureScreen(page, `tablet-${orientation}-${name}`);
    }
  });
}

test('editor windows', async ({ page }) => {
  await openPreview(page, '/lists/sample-business?sampleData');
  await pressButton(page, 'New item');
  await page.getByRole('dialog').getByRole('textbox').first().fill('Harbor Books');
  await captureScreen(page, 'tablet-window');

  await pressButton(page, 'Move window');
  await captureScreen(page, 'tablet-window-move');

  await openPreview(page, SCREEN_URLS['quick-look']);
  await pressButton(page, 'Edit');
  await page.getByRole('button', { name: /^Groceries/ }).click();
  await pressButton(page, 'New item');
  await captureScreen(page, 'tablet-window-pair');

  await page.setViewportSize(VIEWPORTS.portrait);
  await captureScreen(page, 'tablet-window-portrait');

  await page.setViewportSize({ width: 507, height: 834 });
  await captureScreen(page, 'tablet-window-split-screen');
});
