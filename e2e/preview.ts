import { test, type Locator, type Page } from '@playwright/test';

const START_TIME = '2027-01-10T09:41';
const LONG_PRESS_DURATION_MS = 700;

/** Opens `url` with the clock at a fixed start time, and waits for the first screen. */
export async function openPreview(page: Page, url = '/') {
  const textScale = test.info().project.name === 'screenshots-largeText' ? '&textScale=2' : '';
  await page.goto(`${url}${url.includes('?') ? '&' : '?'}now=${START_TIME}${textScale}`);
  await page.getByRole('heading').first().waitFor();
}

export async function longPress(target: Locator) {
  await target.click({ delay: LONG_PRESS_DURATION_MS });
}

/** Drags from the centre of `target` by the offset, in points. */
export async function dragBy(target: Locator, offsetX: number, offsetY = 0) {
  const { mouse } = target.page();
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error('The drag target has no bounding box');
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + offsetX, box.y + box.height / 2 + offsetY, {
    steps: 20,
  });
  await mouse.up();
}
