import { expect, test } from '@playwright/test';

import { importFiles } from './importFiles';
import { openPreview } from './preview';

test('a windows-1252 statement is reviewed, loaded and still there after a reload', async ({
  page,
}) => {
  const buffer = Buffer.from(
    'Datum;Empfänger;Betrag;Währung\r\n14.01.2027;Bäckerei Süß;-1.234,50;EUR\r\n',
    'latin1',
  );
  await openPreview(page, '/files');
  await importFiles(page, { name: 'Konto.csv', mimeType: 'text/csv', buffer });

  await page.getByRole('button', { name: 'Review Konto.csv' }).click();
  await page.getByRole('button', { name: 'Load 1 item' }).click();
  await page.waitForURL(/\/lists\//);
  await page.reload();

  await expect(page.getByRole('button', { name: /^Bäckerei Süß.*−€1,234\.50/ })).toBeVisible();
});
