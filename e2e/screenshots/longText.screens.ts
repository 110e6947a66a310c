import { test } from '@playwright/test';

import { openPreview } from '../preview';
import { captureScreen } from './captureScreen';

const PATHS_BY_NAME = {
  lists: '/',
  today: '/today',
  'mini-list': '/lists/sample-miniList',
  todo: '/lists/sample-todo',
  shopping: '/lists/sample-shopping',
  'list-editor': '/lists/sample-miniList/edit',
  'quick-look': '/lists/sample-miniList/items/sample-miniList-1',
  'item-editor': '/lists/sample-miniList/items/sample-miniList-1/edit',
};

for (const [name, path] of Object.entries(PATHS_BY_NAME)) {
  test(`long words, emoji and Arabic at ${path}`, async ({ page }) => {
    await openPreview(page, `${path}?sampleData=longText`);
    await captureScreen(page, `long-text-${name}`);
  });
}
