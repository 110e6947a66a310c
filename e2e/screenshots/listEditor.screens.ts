import { test } from '@playwright/test';

import { openPreview } from '../preview';
import { pressButton } from './buttons';
import { captureScreen } from './captureScreen';

test('a new list', async ({ page }) => {
  await openPreview(page, '/lists/new');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'list-editor-name-refused');
  await page.getByLabel('List name').fill('Camping trip');
  await page.getByRole('button', { name: 'Icon & color' }).click();
  await page.getByRole('radio', { name: 'Green' }).click();
  await page.getByRole('radio', { name: 'Camping' }).click();
  await captureScreen(page, 'list-editor-icons');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('switch', { name: 'Three states' }).click();
  await page.getByLabel('Categories').fill('Food, Shelter');
  await captureScreen(page, 'list-editor');
  await page.getByRole('button', { name: 'Type, Standard' }).click();
  await captureScreen(page, 'list-editor-types');
  await page.getByRole('radio', { name: 'Account' }).click();
  await captureScreen(page, 'list-editor-account');
  await page.getByRole('button', { name: 'Type, Account' }).click();
  await page.getByRole('radio', { name: 'Outline' }).click();
  await captureScreen(page, 'list-editor-outline');
});

test('changing the type of a pack list', async ({ page }) => {
  await openPreview(page, '/lists/sample-packWeight/edit?sampleData');
  await page.getByRole('button', { name: /^Type/ }).click();
  await page.getByRole('radio', { name: 'Shopping' }).click();
  await captureScreen(page, 'list-editor-hidden-fields');
});

test('changing the kind of a column', async ({ page }) => {
  await openPreview(page, '/lists/sample-data/edit?sampleData');
  await page.getByRole('button', { name: /^Kind of column 1/ }).click();
  await captureScreen(page, 'list-editor-column-kinds');
  await page.getByRole('radio', { name: 'Email' }).click();
  await captureScreen(page, 'list-editor-columns');
});

test('removing a column', async ({ page }) => {
  await openPreview(page, '/lists/sample-data/edit?sampleData');
  await pressButton(page, /^Remove /);
  await captureScreen(page, 'list-editor-column-remove');
});

test('the currency of a list', async ({ page }) => {
  await openPreview(page, '/lists/sample-account/edit?sampleData');
  await pressButton(page, /^Currency/);
  await page.getByRole('searchbox').fill('euro');
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'list-editor-money');
  await pressButton(page, /^Currency/);
  await captureScreen(page, 'list-editor-currency');
});
