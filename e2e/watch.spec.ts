import { expect, test, type Page } from '@playwright/test';

import { openPreview } from './preview';
import { openWatchTab, sendListToWatch, setUpWatch } from './watchPreview';

/** Sends the list from the phone's `page`, and resolves to the watch's page. */
async function openGroceriesOnWatch(page: Page) {
  const watchPage = await openWatchTab(page.context());
  await openPreview(page, '/?sampleData');
  await sendListToWatch(page, 'Groceries');
  await setUpWatch(page);
  await watchPage.getByRole('button', { name: 'Groceries, 2 of 7 done' }).click();
  return watchPage;
}

test('check 10: two items ticked in the watch tab are completed in the phone tab', async ({
  page,
}) => {
  const watchPage = await openGroceriesOnWatch(page);

  await watchPage.getByRole('checkbox', { name: 'Avocados' }).click();
  await watchPage.getByRole('checkbox', { name: 'Limes' }).click();

  await expect(page.getByText('2 items completed on your watch')).toBeVisible();
  await openPreview(page, '/lists/sample-shopping');
  await expect(page.getByRole('checkbox', { name: /Avocados/ })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: /Limes/ })).toBeChecked();
});

test('a tick made while the phone is away survives a reload and arrives later', async ({
  page,
}) => {
  const watchPage = await openGroceriesOnWatch(page);
  await page.goto('about:blank');

  await watchPage.getByRole('checkbox', { name: 'Avocados' }).click();
  await expect(watchPage.getByText('Saved here until your phone connects')).toBeVisible();
  await watchPage.reload();
  await expect(watchPage.getByRole('button', { name: 'Groceries, 3 of 7 done' })).toBeVisible();
  await openPreview(page);

  await expect(page.getByText('1 item completed on your watch')).toBeVisible();
});
