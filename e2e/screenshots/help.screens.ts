import { test } from '@playwright/test';

import { openPreview } from '../preview';
import { captureScreen } from './captureScreen';

test('the help topics and their search', async ({ page }) => {
  await openPreview(page, '/help');
  await captureScreen(page, 'help');
  await page.getByRole('searchbox').fill('share');
  await captureScreen(page, 'help-search');
  await page.getByRole('searchbox').fill('xylophone');
  await captureScreen(page, 'help-no-results');
});

for (const topicId of ['gettingStarted', 'gestures', 'outline', 'packWeight']) {
  test(`the help topic ${topicId}`, async ({ page }) => {
    await openPreview(page, `/help/${topicId}`);
    await captureScreen(page, `help-topic-${topicId}`);
  });
}

test('data credits and licenses', async ({ page }) => {
  await openPreview(page, '/settings/credits');
  await captureScreen(page, 'about-credits');
  await openPreview(page, '/settings/licenses');
  await captureScreen(page, 'about-licenses');
  await page.getByRole('button').nth(1).click();
  await captureScreen(page, 'about-license-text');
});
