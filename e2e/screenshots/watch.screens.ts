import { test, type Page } from '@playwright/test';

import { openPreview } from '../preview';
import { openWatchTab, sendListToWatch, setUpWatch } from '../watchPreview';
import { captureScreen } from './captureScreen';

/** The watch app is black in both colour schemes, so one picture is enough. */
async function captureWatchScreen(watchPage: Page, name: string) {
  await watchPage.screenshot({ path: `screenshots/watch/${name}-dark.png` });
}

test('Settings → Watch before a watch is set up', async ({ page }) => {
  await openPreview(page, '/settings/watch?watch=unsupported');
  await captureScreen(page, 'watch-unsupported');
  await openPreview(page, '/settings/watch?watch=denied');
  await captureScreen(page, 'watch-intro');
  await page.getByRole('button', { name: 'Choose your watch' }).click();
  await captureScreen(page, 'watch-denied');
  await openPreview(page, '/settings/watch?watch=bluetoothOff');
  await page.getByRole('button', { name: 'Choose your watch' }).click();
  await captureScreen(page, 'watch-bluetooth-off');
});

test('Settings → Watch with a queue', async ({ page }) => {
  await openPreview(page, '/?sampleData&watch=unreachable');
  await sendListToWatch(page, 'Groceries');
  await captureScreen(page, 'watch-queued-notice');
  await page.getByRole('button', { name: 'Set up' }).click();
  await page.getByRole('button', { name: 'Choose your watch' }).click();
  await captureScreen(page, 'watch-picker');
  await page.getByRole('radio', { name: 'Preview watch' }).click();
  await captureScreen(page, 'watch-unreachable');
  await page.getByRole('button', { name: 'Forget this watch' }).click();
  await captureScreen(page, 'watch-forget');
});

for (const shape of ['round', 'square']) {
  test(`a connected ${shape} watch`, async ({ page, context }) => {
    const watchPage = await openWatchTab(context, shape);
    await captureWatchScreen(watchPage, `${shape}-empty`);
    await openPreview(page, '/?sampleData');
    await sendListToWatch(page, 'Dinner party');
    await sendListToWatch(page, 'Weekend jobs');
    await sendListToWatch(page, 'Groceries');
    await setUpWatch(page);
    await watchPage.getByRole('button', { name: /^Groceries/ }).waitFor();
    await captureScreen(page, 'watch-connected');

    await watchPage.bringToFront();
    await captureWatchScreen(watchPage, `${shape}-lists`);
    await watchPage.getByRole('button', { name: /^Weekend jobs/ }).click();
    await watchPage.getByRole('checkbox', { name: 'Return the library books' }).click();
    await watchPage
      .getByRole('checkbox', { name: 'Return the library books', checked: true })
      .waitFor();
    await captureWatchScreen(watchPage, `${shape}-checklist`);
    await watchPage.getByText('Connected to phone').evaluate((text) => text.scrollIntoView());
    await captureWatchScreen(watchPage, `${shape}-checklist-end`);
  });
}
