import { test } from '@playwright/test';

import { dragBy, longPress, openPreview } from '../preview';
import { captureScreen } from './captureScreen';

test('Today when empty', async ({ page }) => {
  await openPreview(page, '/today');
  await page.getByText('Nothing coming up').waitFor();
  await captureScreen(page, 'today-empty');
});

test('Today with items, and their actions', async ({ page }) => {
  await openPreview(page, '/today?sampleData');
  const firstRow = page.getByRole('button', { name: /, Due/ }).first();
  await firstRow.waitFor();
  await captureScreen(page, 'today');
  await dragBy(firstRow, -170);
  await captureScreen(page, 'today-swiped');
  await page.getByRole('button', { name: 'More' }).last().click();
  await captureScreen(page, 'today-actions');
});

test('Recently deleted', async ({ page }) => {
  await openPreview(page, '/today?sampleData');
  for (const title of ['Return the library books', 'Water the plants']) {
    await longPress(page.getByRole('button', { name: `${title}, Due` }));
    await page.getByRole('button', { name: 'Delete', exact: true }).click();
    await page.getByText(`Deleted “${title}”`).waitFor();
  }
  await openPreview(page, '/files/trash');
  await captureScreen(page, 'trash');
  await page.getByRole('button', { name: 'Delete all forever' }).click();
  await captureScreen(page, 'trash-confirmation');
  await page.getByRole('button', { name: 'Delete forever', exact: true }).click();
  await page.getByText('Nothing deleted lately').waitFor();
  await captureScreen(page, 'trash-empty');
});
