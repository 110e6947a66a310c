import { test } from '@playwright/test';

import { dragBy, longPress, openPreview } from '../preview';
import { getButton, pressButton } from './buttons';
import { captureScreen } from './captureScreen';

test('an empty Lists tab and a new bundle', async ({ page }) => {
  await openPreview(page);
  await captureScreen(page, 'lists-empty');
  await pressButton(page, 'Create a list or bundle');
  await captureScreen(page, 'lists-create');
  await pressButton(page, 'New bundle');
  await pressButton(page, 'Create');
  await captureScreen(page, 'lists-name-refused');
  await page
    .getByRole('textbox', { name: 'Name' })
    .fill('Everything for the long summer road trip');
  await pressButton(page, 'Create');
  await captureScreen(page, 'lists-bundle-empty');
});

test('the Lists tab and the actions of a list', async ({ page }) => {
  await openPreview(page, '/?sampleData');
  const card = getButton(page, /^Groceries/);
  await card.waitFor();
  await captureScreen(page, 'lists');
  await dragBy(card, 150);
  await captureScreen(page, 'lists-swipe');
  await pressButton(page, 'More');
  await captureScreen(page, 'lists-actions');
  await pressButton(page, 'Move to section');
  await captureScreen(page, 'lists-move');
});

for (const [name, actionLabel] of Object.entries({
  duplicate: 'Duplicate',
  'move-to-bundle': 'Move to bundle',
  delete: 'Delete',
})) {
  test(`the question after ${actionLabel} on a list`, async ({ page }) => {
    await openPreview(page, '/?sampleData');
    await longPress(getButton(page, /^Groceries/));
    await pressButton(page, actionLabel);
    await captureScreen(page, `lists-${name}`);
  });
}

test('reordering and searching', async ({ page }) => {
  await openPreview(page, '/?sampleData');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'lists-menu');
  await pressButton(page, 'Reorder');
  await captureScreen(page, 'lists-reorder');
  await pressButton(page, 'Done');
  await page.getByRole('searchbox').fill('ice');
  await captureScreen(page, 'lists-search');
  await page.getByRole('searchbox').fill('zeppelin');
  await captureScreen(page, 'lists-search-empty');
});

test('a bundle', async ({ page }) => {
  await openPreview(page, '/?sampleData');
  await page.getByRole('searchbox').fill('Iceland trip');
  await pressButton(page, /^Iceland trip, Bundle/);
  await captureScreen(page, 'lists-bundle');
  await pressButton(page, 'Add to this bundle');
  await captureScreen(page, 'lists-bundle-add');
  await pressButton(page, 'Add existing lists');
  await page.getByRole('checkbox', { name: 'Groceries' }).click();
  await captureScreen(page, 'lists-bundle-picker');
  await pressButton(page, 'Add');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'lists-bundle-menu');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'lists-bundle-delete');
});
