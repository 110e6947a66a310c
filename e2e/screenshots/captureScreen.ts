import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

/** Longer than any transition, sheet or theme change. */
const ANIMATION_DURATION_MS = 400;
const LAYOUT_SAMPLE_INTERVAL_MS = 50;
/** Roles, names and contrast are the same at every size, so axe runs at one. */
const AXE_VIEWPORT_NAME = 'phone';

/**
 * Writes `screenshots/<viewport>/<name>-light.png` and `…-dark.png` of the current state, and fails
 * the test if axe finds a serious or critical violation in it.
 */
export async function captureScreen(page: Page, name: string) {
  const viewportName = test.info().project.name.replace('screenshots-', '');
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page
      .getByRole('progressbar', { name: 'Loading', exact: true })
      .waitFor({ state: 'hidden' });
    await waitForStableLayout(page);
    await page.screenshot({ path: `screenshots/${viewportName}/${name}-${colorScheme}.png` });
    if (viewportName !== AXE_VIEWPORT_NAME) continue;
    expect.soft(await findSeriousViolations(page), `axe on ${name}-${colorScheme}`).toEqual([]);
  }
}

/** On a busy machine, a sheet or a row can start to slide after `ANIMATION_DURATION_MS`. */
async function waitForStableLayout(page: Page) {
  const measureButtons = () =>
    page
      .locator('button')
      .evaluateAll((buttons) => buttons.map((button) => button.getBoundingClientRect().top));
  await expect(async () => {
    const previousOffsets = await measureButtons();
    await page.waitForTimeout(LAYOUT_SAMPLE_INTERVAL_MS);
    expect(await measureButtons()).toEqual(previousOffsets);
  }).toPass();
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], iframes: false })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id} (${nodes.length}): ${nodes[0]?.html.slice(0, 200)}`);
}

/** Waits for the snackbar's timeout, so that the notice of an earlier step covers nothing. */
export async function waitForNoticeTimeout(page: Page, message: string | RegExp) {
  await page.getByRole('status').filter({ hasText: message }).waitFor({ state: 'hidden' });
}
