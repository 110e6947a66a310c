import { test, type Page } from '@playwright/test';

import { dragBy, openPreview } from '../preview';
import { captureScreen } from './captureScreen';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

test('an empty Lists tab and a new bundle', async ({ page }) => {
  await openPreview(page);
  await captureScreen(page, 'lists-empty');
  await getButton(page, 'Create a list or bundle').click();
  await captureScreen(page, 'lists-create');
  await getButton(page, 'New bundle').click();
  await getButton(page, 'Create').click();
  await captureScreen(page, 'lists-name-refused');
  await page
    .getByRole('textbox', { name: 'Name' })
    .fill('Everything for the long summer road trip');
  await getButton(page, 'Create').click();
  await captureScreen(page, 'lists-bundle-empty');
});

test('the Lists tab and the actions of a list', async ({ page }) => {
  await openPreview(page, '/?sampleData');
  const card = getButton(page, /^Groceries/);
  await card.waitFor();
  await captureScreen(page, 'lists');
  await dragBy(card, 150);
  await captureScreen(page, 'lists-swipe');
  await getButton(page, 'More').click();
  await captureScreen(page, 'lists-actions');
  await getButton(page, 'Move to section').click();
  await captureScreen(page, 'lists-move');
});

test('reordering and searching', async ({ page }) => {
  await openPreview(page, '/?sampleData');
  await getButton(page, 'More actions').click();
  await getButton(page, 'Reorder').click();
  await captureScreen(page, 'lists-reorder');
  await getButton(page, 'Done').click();
  await page.getByRole('searchbox').fill('ice');
  await captureScreen(page, 'lists-search');
  await page.getByRole('searchbox').fill('zeppelin');
  await captureScreen(page, 'lists-search-empty');
});

test('a bundle', async ({ page }) => {
  await openPreview(page, '/?sampleData');
  await page.getByRole('searchbox').fill('Iceland trip');
  await getButton(page, /^Iceland trip, Bundle/).click();
  await captureScreen(page, 'lists-bundle');
  await getButton(page, 'Add to this bundle').click();
  await getButton(page, 'Add existing lists').click();
  await page.getByRole('checkbox', { name: 'Groceries' }).click();
  await captureScreen(page, 'lists-bundle-picker');
  await getButton(page, 'Add').click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'lists-bundle-delete');
});
