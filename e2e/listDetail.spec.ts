import { expect, test } from '@playwright/test';

import { dragBy, openPreview } from './preview';

test('the add field keeps the focus, and its items survive a reload', async ({ page }) => {
  await openPreview(page, '/lists/sample-standard?sampleData');
  const addField = page.getByRole('textbox', { name: 'Add an item' });

  await addField.click();
  await page.keyboard.type('Earplugs\nEye mask\n');

  await expect(page.getByRole('button', { name: 'Eye mask' })).toBeInViewport();
  await expect(addField).toBeFocused();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Earplugs' })).toBeAttached();
});

test('typing in the add field scrolls to where the item will appear', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 420 });
  await openPreview(page, '/lists/sample-outline?sampleData');
  await expect(page.getByRole('checkbox').first()).toBeInViewport();

  await page.getByRole('textbox', { name: 'Add a row' }).pressSequentially('P');

  await expect(page.getByRole('button', { name: '3, Coming home' })).toBeInViewport();
});

test('a swipe offers Indent, which renumbers the row', async ({ page }) => {
  await openPreview(page, '/lists/sample-outline?sampleData');

  await dragBy(page.getByRole('button', { name: '2.3, Wildlife' }), -200);
  await page.getByRole('button', { name: 'Indent', exact: true }).last().click();

  await expect(page.getByRole('button', { name: '2.2.1, Wildlife' })).toBeVisible();
});

test('dragging an outline row moves its children with it', async ({ page }) => {
  await openPreview(page, '/lists/sample-outline?sampleData');
  await page.getByRole('button', { name: 'List menu' }).click();
  await page.getByRole('button', { name: 'Select and reorder' }).click();

  await dragBy(page.getByRole('button', { name: 'Reorder Weather windows' }), 0, -60);
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByRole('button', { name: '1.1.2, Afternoon storms' })).toBeVisible();
});

test('a link to an item far down a list scrolls to it', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 420 });

  await openPreview(page, '/lists/sample-outline?sampleData&itemId=sample-outline-15');

  await expect(page.getByRole('button', { name: '3.2, Trip notes' })).toBeInViewport();
});

test('a link to the last item below a summary card scrolls to it', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 480 });

  await openPreview(page, '/lists/sample-packWeight?sampleData&itemId=sample-packWeight-13');

  await expect(page.getByRole('button', { name: /^Down jacket/ })).toBeInViewport();
});

test('entering and leaving the select mode keeps the scroll position', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 480 });
  await openPreview(page, '/lists/sample-packWeight?sampleData');
  await page.getByRole('button', { name: /^Two-person tent/ }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(page.getByRole('button', { name: /^Down jacket/ })).toBeInViewport({
      timeout: 500,
    });
  }).toPass();

  await page.getByRole('button', { name: 'List menu' }).click();
  await page.getByRole('button', { name: 'Select and reorder' }).click();
  await expect(page.getByRole('checkbox', { name: 'Sun hoodie' })).toBeInViewport();
  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByRole('button', { name: /^Sun hoodie/ })).toBeInViewport();
});
