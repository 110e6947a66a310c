import { test } from '@playwright/test';

import { openPreview } from '../preview';
import { captureScreen } from './captureScreen';

test('a link that leads nowhere', async ({ page }) => {
  await openPreview(page, '/nowhere');
  await captureScreen(page, 'root-not-found');
});
