import { test, type Page } from '@playwright/test';

import { LIST_TYPE_IDS, type ListTypeId } from '@/lib/model/list';

import { openPreview } from '../preview';
import { pressButton } from './buttons';
import { captureScreen } from './captureScreen';

function openFirstItem(page: Page, type: ListTypeId) {
  return openPreview(page, `/lists/sample-${type}/items/sample-${type}-1?sampleData`);
}

for (const type of LIST_TYPE_IDS) {
  test(`Quick Look and the editor of a ${type} item`, async ({ page }) => {
    await openFirstItem(page, type);
    await captureScreen(page, `quick-look-${type}`);
    await pressButton(page, 'Edit');
    await captureScreen(page, `editor-${type}`);
  });
}

test('a new item with all fields, its pickers and its draft', async ({ page }) => {
  await openPreview(page, '/lists/sample-standard/items/new?sampleData');
  await pressButton(page, 'Save');
  await captureScreen(page, 'editor-state-empty');

  await page
    .getByRole('textbox', { name: 'Title' })
    .fill('Pick up the repaired tent from the outdoor shop by the harbor');
  await pressButton(page, /^Add phone/);
  await pressButton(page, 'Date, Add a date');
  await captureScreen(page, 'editor-state-date-picker');
  await pressButton(page, 'Done');
  await pressButton(page, 'Time, Add a time');
  await captureScreen(page, 'editor-state-time-picker');
  await pressButton(page, 'Done');
  await pressButton(page, 'Category, None');
  await captureScreen(page, 'editor-state-categories');
  await pressButton(page, 'New category…');
  await captureScreen(page, 'editor-state-new-category');
  await pressButton(page, 'Cancel');
  await page.getByRole('textbox', { name: 'Location' }).fill('95, 10');
  await pressButton(page, 'Save');
  await captureScreen(page, 'editor-state-invalid');

  await page.reload();
  await page.getByText('Your unsaved changes are back.').waitFor();
  await captureScreen(page, 'editor-state-restored');
  await pressButton(page, 'Close');
  await captureScreen(page, 'editor-state-discard');
});

test('the reminder and the repeat of a task', async ({ page }) => {
  await openPreview(page, '/lists/sample-todo/items/sample-todo-3?sampleData&notifications=denied');
  await captureScreen(page, 'quick-look-state-repeating');
  await pressButton(page, 'Edit');
  await pressButton(page, /^Reminder/);
  await captureScreen(page, 'editor-state-reminder-sheet');
  await page.getByRole('radio', { name: 'At the time' }).click();
  await captureScreen(page, 'editor-state-notifications-off');
  await pressButton(page, /^Repeat/);
  await captureScreen(page, 'editor-state-repeat-sheet');
});

test('a refused outline level', async ({ page }) => {
  await openFirstItem(page, 'outline');
  await pressButton(page, 'Edit');
  await page.getByRole('radio', { name: 'Level 3' }).click();
  await captureScreen(page, 'editor-state-level-refused');
});

test('a deleted item', async ({ page }) => {
  await openPreview(page, '/lists/sample-standard/items/deleted?sampleData');
  await captureScreen(page, 'quick-look-state-not-found');
});

test('the menus of an item and of a step', async ({ page }) => {
  await openFirstItem(page, 'multiList');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'quick-look-state-menu');
  await pressButton(page, 'Edit');
  await pressButton(page, /^Move .*Sand the walls|^Move Step 2/);
  await captureScreen(page, 'editor-state-step-menu');
});
