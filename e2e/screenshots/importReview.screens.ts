import { expect, test, type Page } from '@playwright/test';

import { importFiles } from '../importFiles';
import { openPreview } from '../preview';
import { captureScreen } from './captureScreen';

const STATEMENT = `Date,Description,Withdrawal,Deposit,Balance,Branch
01/09/2027,Harbor Bakery,$12.40,,"$2,318.40",Downtown
01/08/2027,Salary,,"$1,850.00","$2,330.80",
01/06/2027,Northern Lights Electric Cooperative monthly bill,$84.15,,$480.80,
01/04/2027,Bookshop,$23.00,,$564.95,Downtown
01/03/2027,Ferry tickets,$46.00,,$587.95,
01/02/2027,Farmers market,$31.25,,$633.95,
`;
const FAILING_ROWS = ['Tea,12..40', 'Jam,n/a', 'Bus,€3.00', 'Hat,ten', 'Map,5,00'].map(
  (row) => `01/01/2027,${row},,,x\n`,
);

async function openReview(page: Page, name: string, content: string) {
  await importFiles(page, { name, mimeType: 'text/plain', buffer: Buffer.from(content) });
  await page.getByRole('button', { name: `Review ${name}` }).click();
  await page.getByRole('heading', { name: 'Preview' }).waitFor();
}

test('Review of a statement', async ({ page }) => {
  await openPreview(page, '/files');
  await openReview(page, 'Checking.csv', STATEMENT);
  await captureScreen(page, 'import-review');
  await page.getByRole('button', { name: /^Encoding/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-review-columns');
  await page.getByRole('button', { name: 'Branch, Add to note' }).click();
  await captureScreen(page, 'import-review-column-choices');
  await page.getByText('Leave out').click();
  await page.getByRole('button', { name: 'Load 6 items' }).click();
  await page.getByRole('button', { name: 'List menu' }).waitFor();
  await openPreview(page, '/files');

  await openReview(
    page,
    'February.csv',
    STATEMENT.replace('\n', '\n01/15/2027,Plumber,$90.00,,"$2,228.40",\n'),
  );
  await page.getByRole('button', { name: /^Add to, / }).click();
  await page.getByText('Checking', { exact: true }).last().click();
  await page.getByRole('switch', { name: /^Skip/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-review-append');
  await page.getByRole('button', { name: 'Show all 7' }).click();
  await captureScreen(page, 'import-review-all-items');
});

test('Review with failed rows', async ({ page }) => {
  await openPreview(page, '/files');
  await openReview(
    page,
    'Checking.csv',
    STATEMENT.replace('01/09', '01/19') + FAILING_ROWS.join(''),
  );
  await captureScreen(page, 'import-review-errors');
  await page.getByRole('button', { name: 'Show all 5' }).click();
  await captureScreen(page, 'import-review-all-errors');
});

test('Review of a gear sheet with headings', async ({ page }) => {
  await openPreview(page, '/files');
  await openReview(
    page,
    'Gear.csv',
    'Item,Weight\nShelter,\nTent,1 lb 4 oz\nStakes,1 1/2 oz\nSubtotal,21.5 oz\nKitchen,\nStove,3 oz\nSpoon,\nPot,¼ lb\n',
  );
  await captureScreen(page, 'import-review-headings');
});

test('Review of a statement with fees', async ({ page }) => {
  await openPreview(page, '/files');
  await openReview(
    page,
    'Travel card.csv',
    'Date,Description,Amount,Fee,State\n2027-01-02,Top-up,300,0,COMPLETED\n2027-01-03,Cash,-100,2,COMPLETED\n2027-01-04,Hotel,-900,0,DECLINED\n2027-01-05,Ferry,-46,0,PENDING\n',
  );
  await captureScreen(page, 'import-review-fees');
});

test('Review of an outline', async ({ page }) => {
  await openPreview(page, '/files');
  await openReview(
    page,
    'Talk.md',
    '# Seabirds\n\n## Opening\n- Auks\n  - Puffin\n    - Diet\n      - Sand eels\n- Gulls\n',
  );
  await captureScreen(page, 'import-review-outline');
});

test('Review of a file that is gone', async ({ page }) => {
  await openPreview(page, '/files/review?fileName=Checking.csv');
  await page.getByText('This file is gone').waitFor();
  await captureScreen(page, 'import-review-missing');
});

test('Review of a photo that is named like a CSV file', async ({ page }) => {
  const buffer = Buffer.from([0xff, 0xd8, 0xff, 0xe0, ...new Uint8Array(64)]);
  await openPreview(page, '/files');
  await importFiles(page, { name: 'Beach.csv', mimeType: 'text/csv', buffer });
  await page.getByRole('button', { name: 'Discard Beach.csv' }).waitFor();
  await openPreview(page, '/files/review?fileName=Beach.csv');
  await captureScreen(page, 'import-review-refused');
});

test('Printed page', async ({ page }) => {
  await openPreview(page, '/lists/sample-packWeight?sampleData');
  await page.getByRole('button', { name: 'List menu' }).click();
  await page.getByText('Share', { exact: true }).click();
  await page.getByText('Print or PDF').click();
  const frame = page.locator('iframe[name=print]');
  await expect(frame).toBeAttached();
  const html = (await frame.getAttribute('srcdoc')) ?? '';
  // The running app would paint its own background onto the page.
  await page.goto('about:blank');
  await page.setContent(html);
  // A printer adds the margins of the page's @page rule, and a screen does not.
  await page.addStyleTag({ content: 'body { margin: 24px; }' });
  await captureScreen(page, 'import-printed-page');
});
