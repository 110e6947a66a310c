import type { Page } from '@playwright/test';

import { longPress } from './preview';

/** Shares a sample list or bundle from the Lists tab, and resolves to the path of the download. */
export async function shareAppFile(page: Page, name: string): Promise<string> {
  await page.getByRole('searchbox').fill(name);
  // The debounced results replace the cards, which would cancel a long press that has begun.
  await page.getByRole('button', { name: /^Groceries/ }).waitFor({ state: 'hidden' });
  await longPress(page.getByRole('button', { name: new RegExp(`^${name}`) }).first());
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Puffling file', exact: true }).click();
  return (await download).path();
}
