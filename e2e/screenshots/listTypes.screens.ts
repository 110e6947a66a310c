import { test } from '@playwright/test';

import { LIST_TYPE_IDS } from '@/lib/model/list';

import { openPreview } from '../preview';
import { captureScreen } from './captureScreen';

for (const type of LIST_TYPE_IDS) {
  test(`the sample ${type} list`, async ({ page }) => {
    await openPreview(page, `/lists/sample-${type}?sampleData`);
    const expandButtons = page.getByRole('button', { name: /^Expand / });
    if (type !== 'outline' && (await expandButtons.count()) > 0)
      await expandButtons.first().click();
    await captureScreen(page, `types-${type}`);
  });
}

test('the shopping add field with a preview and suggestions', async ({ page }) => {
  await openPreview(page, '/lists/sample-shopping?sampleData');
  await page.getByRole('textbox').fill('500 g rice, 2 ch');
  await captureScreen(page, 'types-shopping-entry');
});
