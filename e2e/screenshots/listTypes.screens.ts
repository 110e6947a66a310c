import { test } from '@playwright/test';

import { LIST_TYPE_IDS } from '@/lib/model/list';

import { openPreview } from '../preview';
import { captureScreen } from './captureScreen';

const EXPANDABLE_TYPE_IDS = ['multiList', 'faq', 'faq2'];

for (const type of LIST_TYPE_IDS) {
  test(`the sample ${type} list`, async ({ page }) => {
    await openPreview(page, `/lists/sample-${type}?sampleData`);
    await page.getByRole('button', { name: /^Sort by/ }).waitFor();
    await page.getByRole('progressbar').waitFor({ state: 'hidden' });
    if (EXPANDABLE_TYPE_IDS.includes(type)) {
      await page
        .getByRole('button', { name: /^Expand / })
        .first()
        .click();
    }
    await captureScreen(page, `types-${type}`);
  });
}

test('the shopping add field with a preview and suggestions', async ({ page }) => {
  await openPreview(page, '/lists/sample-shopping?sampleData');
  await page.getByRole('textbox').fill('500 g rice, 2 ch');
  await captureScreen(page, 'types-shopping-entry');
});

test('the to-do add field with a date chip', async ({ page }) => {
  await openPreview(page, '/lists/sample-todo?sampleData');
  await page.getByRole('textbox').fill('Call the vet tomorrow at 3pm');
  await captureScreen(page, 'types-todo-entry');
});

test('the pack weight add field with its categories and a preview', async ({ page }) => {
  await openPreview(page, '/lists/sample-packWeight?sampleData');
  await page.getByRole('textbox').fill('Socks 1.6 oz x2 worn');
  await captureScreen(page, 'types-packWeight-entry');
});

test('the waypoint add field with a preview', async ({ page }) => {
  await openPreview(page, '/lists/sample-waypoints?sampleData');
  await page.getByRole('textbox').fill('Dream Lake 40.3093, -105.6590');
  await captureScreen(page, 'types-waypoints-entry');
});

test('a search that matches a field which the row does not show', async ({ page }) => {
  await openPreview(page, '/lists/sample-packWeight?sampleData');
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByLabel('Search this list').fill('food');
  await captureScreen(page, 'types-hidden-match');
});

for (const type of ['shopping', 'mileage']) {
  test(`the sample ${type} list in condensed mode`, async ({ page }) => {
    await openPreview(page, `/lists/sample-${type}?sampleData`);
    await page.getByRole('button', { name: 'List menu' }).click();
    await page.getByRole('button', { name: 'Edit list' }).click();
    await page.getByRole('switch', { name: /Condensed/ }).click();
    await page.getByRole('button', { name: 'Save' }).click();
    await page.getByRole('button', { name: 'Save' }).waitFor({ state: 'hidden' });
    await captureScreen(page, `types-${type}-condensed`);
  });
}
