import { expect, test } from '@playwright/test';

import { openPreview } from './preview';

test('picking Portland, Maine from the bundled file fills in its address', async ({ page }) => {
  await openPreview(page, '/lists/sample-business/items/new?sampleData');
  await page.getByRole('button', { name: 'Lookup' }).click();
  await page.getByRole('searchbox').fill('portland maine');
  await page.getByRole('button', { name: /^Portland, Place, Maine/ }).click();

  await expect(page.getByRole('textbox', { name: 'Address', exact: true })).toHaveValue(
    'Portland, Maine, United States',
  );
});
