import { test, type Page } from '@playwright/test';

import { dragBy, longPress, openPreview } from '../preview';
import { captureScreen } from './captureScreen';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function chooseMenuAction(page: Page, name: string) {
  // The menu offers a selection only once the rows have loaded.
  await page.getByRole('checkbox').first().waitFor();
  await getButton(page, 'List menu').click();
  await getButton(page, name).click();
}

test('a checklist with its menus', async ({ page }) => {
  await openPreview(page, '/lists/sample-standard?sampleData');
  await captureScreen(page, 'list-detail-checklist');

  await getButton(page, /^Sort by/).click();
  await captureScreen(page, 'list-detail-sort');
  await page.getByRole('radio', { name: 'Title' }).click();

  await getButton(page, 'List menu').click();
  await captureScreen(page, 'list-detail-menu');
  await getButton(page, 'Select and reorder').click();
  await captureScreen(page, 'list-detail-select-sorted');
});

test('an outline with its row actions', async ({ page }) => {
  await openPreview(page, '/lists/sample-outline?sampleData');
  await captureScreen(page, 'list-detail-outline');

  await dragBy(getButton(page, '1.1, Permits and fees'), -160);
  await captureScreen(page, 'list-detail-swipe');
  await getButton(page, 'Indent').last().click();
  await captureScreen(page, 'list-detail-refused-indent');

  await longPress(getButton(page, '1.2, Weather windows'));
  await captureScreen(page, 'list-detail-row-actions');
  await getButton(page, 'Add row below').click();
  await page.getByRole('textbox', { name: 'Add a row' }).fill('Road closures');
  await captureScreen(page, 'list-detail-add-below');
});

test('an outline with bullets and a long row', async ({ page }) => {
  await openPreview(page, '/lists/sample-outline?sampleData');
  await chooseMenuAction(page, 'Edit list');
  await page.getByRole('radio', { name: 'Bullets' }).click();
  await getButton(page, 'Save').click();
  await page.getByRole('checkbox', { name: 'Wildlife, not completed' }).click();
  await page
    .getByRole('textbox', { name: 'Add a row' })
    .fill('Write down what worked, what stayed in the pack all week, and what to buy\n');
  await getButton(page, /Write down what worked/).waitFor();
  await captureScreen(page, 'list-detail-outline-bullets');
});

test('search', async ({ page }) => {
  await openPreview(page, '/lists/sample-outline?sampleData');
  await getButton(page, 'Search').click();
  await page.getByLabel('Search this list').fill('spring');
  await captureScreen(page, 'list-detail-search');

  await page.getByLabel('Search this list').fill('zeppelin');
  await captureScreen(page, 'list-detail-no-matches');
});

test('selecting and deleting', async ({ page }) => {
  await openPreview(page, '/lists/sample-outline?sampleData');
  await chooseMenuAction(page, 'Select and reorder');
  await page.getByRole('checkbox', { name: 'Permits and fees' }).click();
  await page.getByRole('checkbox', { name: 'Weather windows' }).click();
  await captureScreen(page, 'list-detail-select');

  await getButton(page, 'Select all').click();
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'list-detail-empty');
});
