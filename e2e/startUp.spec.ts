import { expect, test } from '@playwright/test';

test('the chosen appearance survives a reload', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();

  await page.reload();

  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('a second tab says that the preview is already open', async ({ page, context }) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Lists', exact: true })).toBeVisible();

  const secondPage = await context.newPage();
  await secondPage.goto('/');

  await expect(secondPage.getByText('Puffling is open in another tab')).toBeVisible();
});
