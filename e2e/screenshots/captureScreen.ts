import { test, type Page } from '@playwright/test';

/** Longer than any transition, sheet or theme change. */
const ANIMATION_DURATION_MS = 400;

/** Writes `screenshots/<viewport>/<name>-light.png` and `…-dark.png` of the current state. */
export async function captureScreen(page: Page, name: string) {
  const viewportName = test.info().project.name.replace('screenshots-', '');
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `screenshots/${viewportName}/${name}-${colorScheme}.png` });
  }
}
