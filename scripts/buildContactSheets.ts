/** Joins the captured screenshots into sheets of two rows, per viewport and colour scheme. */
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { splitIntoBatches } from '@/lib/collections/splitIntoBatches';

import { browserLaunchOptions } from './chromium';

const SHEET_WIDTH = 2000;
const OUTPUT_DIRECTORY = 'screenshots/contact-sheets';

function renderFigure(filePath: string): string {
  const source = `data:image/png;base64,${readFileSync(filePath, 'base64')}`;
  return `<div>${path.basename(filePath, '.png')}<img src="${source}" style="width:100%"></div>`;
}

async function buildContactSheets() {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const browser = await chromium.launch(browserLaunchOptions);
  const page = await browser.newPage({ viewport: { width: SHEET_WIDTH, height: 100 } });

  for (const viewportName of readdirSync('screenshots')) {
    const directory = `screenshots/${viewportName}`;
    if (directory === OUTPUT_DIRECTORY) continue;
    const columnCount = viewportName === 'tablet' ? 3 : 6;

    for (const colorScheme of ['light', 'dark']) {
      const filePaths = readdirSync(directory)
        .filter((fileName) => fileName.endsWith(`-${colorScheme}.png`))
        .map((fileName) => path.join(directory, fileName));
      for (const [index, batch] of splitIntoBatches(filePaths, columnCount * 2).entries()) {
        await page.setContent(
          `<body style="display:grid;grid-template-columns:repeat(${columnCount},1fr);gap:12px;
            background:#999;font:15px sans-serif">${batch.map(renderFigure).join('')}`,
        );
        const fileName = `${viewportName}-${colorScheme}-${String(index + 1).padStart(2, '0')}.png`;
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), fullPage: true });
      }
    }
  }
  await browser.close();
}

void buildContactSheets();
