import { test } from '@playwright/test';

import { openPreview } from '../preview';
import { getButton } from './buttons';
import { captureScreen } from './captureScreen';

const URLS_BY_NAME = {
  list: '/lists/sample-shopping?sampleData',
  item: '/lists/sample-shopping/items/sample-shopping-1?sampleData',
  map: '/lists/sample-waypoints/map?sampleData',
  documents: '/files?area=documents',
  'shared-files': '/files?area=shared',
  media: '/files?area=media',
  backups: '/files/backups?sampleData',
  trash: '/files/trash?sampleData',
};

for (const [name, url] of Object.entries(URLS_BY_NAME)) {
  test(`a failed load at ${url}`, async ({ page }) => {
    await openPreview(page, `${url}&fault=load`);
    await getButton(page, 'Try again').waitFor();
    await captureScreen(page, `load-failed-${name}`);
  });
}

test('a failed search', async ({ page }) => {
  await openPreview(page, '/?sampleData&fault=load');
  await page.getByRole('searchbox').fill('tent');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'load-failed-search');
});

test('a failed load of Today and of the reminders', async ({ page }) => {
  await openPreview(page, '/today?sampleData&fault=datedItems');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'load-failed-today');
});
