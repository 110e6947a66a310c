import { test } from '@playwright/test';

import type { HelpTopicId } from '@/lib/help/helpTopics';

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

/** Every general topic, and two of the list types, which share one layout. */
const TOPIC_IDS: HelpTopicId[] = [
  'gettingStarted',
  'gestures',
  'listOptions',
  'threeStates',
  'search',
  'today',
  'attachments',
  'places',
  'watch',
  'tablets',
  'files',
  'backups',
  'privacy',
  'outline',
  'packWeight',
];

for (const topicId of TOPIC_IDS) {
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
