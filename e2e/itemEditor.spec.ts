import { expect, test } from '@playwright/test';

import { dragBy, openPreview } from './preview';

test('text typed in the editor is back after leaving with Back', async ({ page }) => {
  await openPreview(page, '/lists/sample-business/items/sample-business-1?sampleData');
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('textbox', { name: 'Hours' }).fill('Closed in January');

  await page.goBack();
  await page.getByRole('button', { name: 'Edit' }).click();

  await expect(page.getByRole('textbox', { name: 'Hours' })).toHaveValue('Closed in January');
});

test('Return moves from the description to the amount', async ({ page }) => {
  await openPreview(page, '/lists/sample-account/items/new?sampleData');

  await page.getByRole('textbox', { name: 'Description' }).press('Enter');

  await expect(page.getByRole('textbox', { name: 'Amount' })).toBeFocused();
});

test('Save scrolls back to an invalid field and focuses it', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 400 });
  await openPreview(page, '/lists/sample-packWeight/items/new?sampleData');
  await page.getByRole('textbox', { name: 'Weight' }).fill('heavy');
  await page.getByRole('button', { name: /^Add phone/ }).click();
  await page.getByRole('textbox', { name: 'Address' }).fill('18 Pier Lane');

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('textbox', { name: 'Weight' })).toBeFocused();
  await expect(page.getByText('“heavy” is not a weight')).toBeInViewport();
});

test('steps typed with Return and reordered by dragging keep their text', async ({ page }) => {
  await openPreview(page, '/lists/sample-multiList/items/new?sampleData');
  const steps = page.getByRole('textbox', { name: /^Step/ });
  await page.getByRole('button', { name: 'Add step' }).click();
  await page.keyboard.type('Paint\nSand\nPrime');

  await dragBy(page.getByRole('button', { name: 'Move Paint' }), 0, 120);

  await expect(steps.first()).toHaveValue('Sand');
  await expect(steps.last()).toHaveValue('Paint');
});
