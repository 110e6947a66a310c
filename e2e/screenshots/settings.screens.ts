import { test } from '@playwright/test';

import { openPreview } from '../preview';
import { captureScreen } from './captureScreen';

test('Settings and the currency picker', async ({ page }) => {
  await openPreview(page, '/settings');
  await captureScreen(page, 'settings');
  await page.getByRole('radio', { name: 'Custom' }).click();
  await captureScreen(page, 'settings-custom-units');
  await page.getByRole('button', { name: /^Currency/ }).click();
  await captureScreen(page, 'settings-currency');
  await page.getByRole('searchbox').fill('doubloon');
  await captureScreen(page, 'settings-currency-empty');
});

test('the end of Settings', async ({ page }) => {
  await openPreview(page, '/settings');
  await page.getByRole('button', { name: 'Open-source licenses' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-about');
});
