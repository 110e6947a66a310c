import { expect, type BrowserContext, type Page } from '@playwright/test';

import { longPress } from './preview';

export async function openWatchTab(context: BrowserContext, shape = 'round') {
  const watchPage = await context.newPage();
  await watchPage.setViewportSize({ width: 240, height: 240 });
  await watchPage.goto(`/?device=watch&shape=${shape}`);
  await watchPage.getByRole('heading').waitFor();
  return watchPage;
}

/** Starts on the Lists tab. */
export async function sendListToWatch(page: Page, listName: string) {
  // A background tab draws so few frames that the sheet would take many seconds to open.
  await page.bringToFront();
  await longPress(page.getByRole('button', { name: new RegExp(`^${listName}`) }).first());
  await page.getByRole('button', { name: 'Send to watch' }).click();
}

/** Starts on the notice of a send without a watch, and ends in Settings → Watch. */
export async function setUpWatch(page: Page) {
  await page.getByRole('button', { name: 'Set up' }).click();
  await page.getByRole('button', { name: 'Choose your watch' }).click();
  await page.getByRole('radio', { name: 'Preview watch' }).click();
  await expect(page.getByRole('button', { name: 'Sync now' })).toBeVisible();
}
