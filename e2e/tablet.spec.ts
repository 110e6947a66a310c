import { expect, test, type Page } from '@playwright/test';

import { dragBy, longPress, openPreview } from './preview';

const LANDSCAPE = { width: 1194, height: 834 };
const PORTRAIT = { width: 834, height: 1194 };
const SPLIT_SCREEN = { width: 507, height: 834 };

test.use({ viewport: LANDSCAPE });

const getWindows = (page: Page) => page.getByRole('dialog', { name: 'Editor window' });

async function openNewItemWindow(page: Page) {
  await openPreview(page, '/lists/sample-business?sampleData');
  await page.getByRole('button', { name: 'New item' }).click();
  await getWindows(page).getByRole('textbox').first().fill('Harbor Books');
}

test('an editor window keeps its input through rotation and split screen', async ({ page }) => {
  await openNewItemWindow(page);
  const input = getWindows(page).getByRole('textbox').first();

  await page.setViewportSize(PORTRAIT);
  await page.setViewportSize(SPLIT_SCREEN);

  await expect.poll(() => getWindows(page).boundingBox()).toEqual({ x: 0, y: 0, ...SPLIT_SCREEN });
  await expect(input).toHaveValue('Harbor Books');
  await expect(input).toBeFocused();
});

test('a window dragged past the left edge stops at the margin', async ({ page }) => {
  await openNewItemWindow(page);

  await dragBy(getWindows(page).getByRole('heading', { name: 'New business' }), -900, 60);

  await expect.poll(async () => (await getWindows(page).boundingBox())?.x).toBe(8);
});

test('touching the window at the back brings it to the front', async ({ page }) => {
  await openNewItemWindow(page);
  await page.getByRole('button', { name: /^Groceries/ }).click();
  await page.getByRole('button', { name: 'New item' }).click();
  const firstWindow = getWindows(page).first();
  await expect(firstWindow).not.toHaveCSS('z-index', '1');

  await firstWindow.getByRole('textbox').first().click();

  await expect(firstWindow).toHaveCSS('z-index', '1');
});

test('Place Search opens above a window and fills in its form', async ({ page }) => {
  await openNewItemWindow(page);
  await page.getByRole('button', { name: 'Lookup' }).click();
  await page.getByRole('searchbox').last().fill('portland maine');

  await page.getByRole('button', { name: /^Portland, Place, Maine/ }).click();

  await expect(getWindows(page).getByRole('textbox', { name: 'Address', exact: true })).toHaveValue(
    /^Portland/,
  );
});

test('text in the add field survives resizing to the phone layout', async ({ page }) => {
  await openPreview(page, '/?sampleData');
  await page.getByRole('button', { name: /^Groceries/ }).click();
  const addField = page.getByRole('textbox', { name: /^Add/ });
  await addField.fill('Oat milk');

  await page.setViewportSize(SPLIT_SCREEN);

  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  await expect(addField).toHaveValue('Oat milk');
});

test('the sidebar scrolls to a list that was opened from a link', async ({ page }) => {
  await openPreview(page, '/lists/sample-faq?sampleData');

  await expect(page.getByRole('button', { name: /^Studio handbook/ })).toBeInViewport();
});

test('the sidebar scrolls to a list that was opened from Today', async ({ page }) => {
  await openPreview(page, '/today?sampleData');
  await longPress(page.getByRole('button', { name: /^Pick up the permit/ }));

  await page.getByRole('button', { name: 'Show in “Camping trip”' }).click();

  await expect(page.getByRole('button', { name: /^Camping trip/ })).toBeInViewport();
});
