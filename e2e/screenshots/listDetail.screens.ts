import { test, type Page } from '@playwright/test';

import { dragBy, longPress, openPreview } from '../preview';
import { getButton, pressButton } from './buttons';
import { captureScreen, waitForNoticeTimeout } from './captureScreen';

/** The tint of a new row fades out over this time. */
const HIGHLIGHT_DURATION_MS = 2000;

async function chooseMenuAction(page: Page, name: string) {
  // The menu offers a selection only once the rows have loaded.
  await page.getByRole('checkbox').first().waitFor();
  await pressButton(page, 'List menu');
  await pressButton(page, name);
}

test('a checklist with its menus', async ({ page }) => {
  await openPreview(page, '/lists/sample-standard?sampleData');
  await captureScreen(page, 'list-detail-checklist');

  await pressButton(page, /^Sort by/);
  await captureScreen(page, 'list-detail-sort');
  await page.getByRole('radio', { name: 'Title' }).click();

  await pressButton(page, 'List menu');
  await captureScreen(page, 'list-detail-menu');
  await pressButton(page, 'Select and reorder');
  await captureScreen(page, 'list-detail-select-sorted');
});

test('an outline with its row actions', async ({ page }) => {
  await openPreview(page, '/lists/sample-outline?sampleData');
  await captureScreen(page, 'list-detail-outline');

  await dragBy(getButton(page, '1.1, Permits and fees'), -160);
  await captureScreen(page, 'list-detail-swipe');
  await pressButton(page, 'Indent');
  await captureScreen(page, 'list-detail-refused-indent');
  await waitForNoticeTimeout(page, /^A row can only/);

  await longPress(getButton(page, '1.2, Weather windows'));
  await captureScreen(page, 'list-detail-row-actions');
  await pressButton(page, 'Add row below');
  await page.getByRole('textbox', { name: 'Add a row' }).fill('Road closures');
  await captureScreen(page, 'list-detail-add-below');
});

test('an outline with bullets and a long row', async ({ page }) => {
  await openPreview(page, '/lists/sample-outline?sampleData');
  await chooseMenuAction(page, 'Edit list');
  await page.getByRole('radio', { name: 'Bullets' }).click();
  await pressButton(page, 'Save');
  await page.getByRole('checkbox', { name: 'Wildlife, not completed' }).click();
  await page
    .getByRole('textbox', { name: 'Add a row' })
    .fill('Write down what worked, what stayed in the pack all week, and what to buy\n');
  await getButton(page, /Write down what worked/).waitFor();
  await page.waitForTimeout(HIGHLIGHT_DURATION_MS);
  await captureScreen(page, 'list-detail-outline-bullets');
});

test('search', async ({ page }) => {
  await openPreview(page, '/lists/sample-outline?sampleData');
  await pressButton(page, 'Search');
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

  await pressButton(page, 'Select all');
  await pressButton(page, 'Delete');
  await page.getByText(/^No items — /).waitFor();
  await captureScreen(page, 'list-detail-empty');
});

test('moving an item to a list that hides its values', async ({ page }) => {
  await openPreview(page, '/lists/sample-shopping?sampleData');
  await longPress(getButton(page, /^Avocados/));
  await pressButton(page, 'Move to list');
  await captureScreen(page, 'list-detail-move-destinations');
  await pressButton(page, 'Camping trip');
  await captureScreen(page, 'list-detail-move-warning');
});

test('the menu of a section', async ({ page }) => {
  await openPreview(page, '/lists/sample-standard?sampleData');
  await pressButton(page, 'Actions for Gear');
  await captureScreen(page, 'list-detail-section-menu');
  await pressButton(page, 'Rename');
  await captureScreen(page, 'list-detail-section-rename');
});

test('a new shopping list', async ({ page }) => {
  await openPreview(page, '/lists/new?type=shopping');
  await page.getByLabel('List name').fill('Farmers market');
  await pressButton(page, 'Save');
  await getButton(page, 'List menu').waitFor();
  await captureScreen(page, 'list-detail-new');
});

test('a list whose only item is inactive and hidden', async ({ page }) => {
  await openPreview(page, '/lists/new');
  await page.getByLabel('List name').fill('Winter gear');
  await page.getByRole('switch', { name: 'Three states' }).click();
  await page.getByRole('switch', { name: 'Hide inactive items' }).click();
  await pressButton(page, 'Save');
  await page.getByRole('textbox', { name: 'Add an item' }).fill('Snowshoes\n');
  await longPress(getButton(page, /^Snowshoes/));
  await pressButton(page, 'Mark inactive');
  await getButton(page, 'Show inactive items').waitFor();
  await waitForNoticeTimeout(page, /^Marked/);
  await captureScreen(page, 'list-detail-all-hidden');
});
