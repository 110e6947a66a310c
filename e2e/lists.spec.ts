import { expect, test, type Page } from '@playwright/test';

import { dragBy, openPreview } from './preview';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

async function createList(page: Page, name: string) {
  await getButton(page, 'Create a list or bundle').click();
  await getButton(page, 'New list').click();
  await page.getByLabel('List name').fill(name);
  await page.keyboard.press('Enter');
  await getButton(page, 'Back').click();
}

test('a list dragged below a section header is in that section after a reload', async ({
  page,
}) => {
  await openPreview(page);
  await createList(page, 'Packing');
  await getButton(page, 'More actions').click();
  await getButton(page, 'New section').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Trips');
  await getButton(page, 'Create').click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Reorder').click();

  await dragBy(getButton(page, 'Reorder Packing'), 0, 70);
  await page.getByText('Order changed').waitFor();
  await page.reload();

  await expect(getButton(page, 'Trips, 1 item')).toBeVisible();
});

test('Edit on a swiped card, then Save, leads to the renamed list', async ({ page }) => {
  await openPreview(page);
  await createList(page, 'Packing');

  await dragBy(getButton(page, /^Packing/), 160);
  await getButton(page, 'Edit').click();
  await page.getByLabel('List name').fill('Camping');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Camping' })).toBeVisible();
});

test('a currency found by its country changes the symbol of a balance', async ({ page }) => {
  await openPreview(page, '/settings?sampleData');
  await getButton(page, /^Currency/).click();

  await page.getByRole('searchbox').fill('portugal');
  await page.getByRole('radio', { name: 'Euro, EUR' }).click();
  await page.getByRole('tab', { name: 'Lists' }).click();

  await expect(getButton(page, /^Checking.*€/)).toBeVisible();
});
