import { expect, test } from '@playwright/test';

import { openPreview } from '../preview';
import { captureScreen } from './captureScreen';

const CELEBRATION_ELAPSED_MS = 700;

test('a link that leads nowhere', async ({ page }) => {
  await openPreview(page, '/nowhere');
  await captureScreen(page, 'root-not-found');
});

test('a render error', async ({ page }) => {
  await openPreview(page, '/?sampleData&fault=render');
  await captureScreen(page, 'root-render-error');
});

test('a failed save', async ({ page }) => {
  await openPreview(page, '/lists/sample-todo?sampleData&fault=save');
  await page.getByRole('checkbox', { name: 'Clear out the shed, not completed' }).click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'root-save-failed');
});

test('the celebration of a finished list', async ({ page }) => {
  await openPreview(page, '/lists/sample-shopping?sampleData=longText');
  const openCheckBoxes = page.getByRole('checkbox', { checked: false });
  await openCheckBoxes.first().click();
  await expect(openCheckBoxes).toHaveCount(1);
  // The burst ends sooner than two screenshots take, so its clock stops in the middle.
  await page.evaluate((elapsedLimitMs) => {
    const getNow = Date.now;
    new MutationObserver((_records, observer) => {
      if (!document.body.textContent.includes('All done')) return;
      observer.disconnect();
      const limit = getNow() + elapsedLimitMs;
      Date.now = () => Math.min(getNow(), limit);
    }).observe(document.body, { childList: true, subtree: true });
  }, CELEBRATION_ELAPSED_MS);
  await openCheckBoxes.click();
  await page.getByText('All done').waitFor();
  await page.waitForTimeout(CELEBRATION_ELAPSED_MS);
  await captureScreen(page, 'root-celebration');
});

for (const subject of ['list', 'bundle']) {
  test(`a link to a deleted ${subject}`, async ({ page }) => {
    await openPreview(page, `/${subject}s/deleted`);
    await captureScreen(page, `root-${subject}-not-found`);
  });
}
