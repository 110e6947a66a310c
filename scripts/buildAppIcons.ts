/** Renders the app icons and the splash image from `assets/images/mascot.svg`. */
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { sceneDiscColors } from '@/lib/design/illustrationColors';

import { browserLaunchOptions } from './chromium';

const IMAGE_SIZE = 1024;
const { light, dark } = sceneDiscColors;

const mascot = readFileSync('assets/images/mascot.svg', 'utf8').replace(/<\/?svg[^>]*>/g, '');

function drawBackground(color: string): string {
  return `<rect x="-500" y="-500" width="1000" height="1000" fill="${color}"/>`;
}

function drawDisc(color: string): string {
  return `<circle cx="104" cy="114" r="118" fill="${color}"/>`;
}

/** Android tints this shape with one colour, so the dark parts are opaque and the light ones not. */
const silhouette = `
  <filter id="silhouette" color-interpolation-filters="sRGB">
    <feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  0 0 -2.5 2 0"/>
  </filter>
  <g filter="url(#silhouette)">${mascot}</g>`;

const PORTRAIT_VIEW_BOX = '26 -10 180 180';
// Android shows only the middle two thirds of an adaptive icon.
const ADAPTIVE_VIEW_BOX = '-26 -62 284 284';
const NOTIFICATION_VIEW_BOX = '-8 4 220 220';
const SPLASH_VIEW_BOX = '-16 -6 240 240';

const IMAGES = [
  ['icon', PORTRAIT_VIEW_BOX, drawBackground(light.yellow) + mascot],
  ['icon-dark', PORTRAIT_VIEW_BOX, drawBackground(dark.teal) + mascot],
  ['icon-foreground', ADAPTIVE_VIEW_BOX, mascot],
  ['icon-monochrome', ADAPTIVE_VIEW_BOX, silhouette],
  ['icon-notification', NOTIFICATION_VIEW_BOX, silhouette],
  ['splash', SPLASH_VIEW_BOX, drawDisc(light.yellow) + mascot],
  ['splash-dark', SPLASH_VIEW_BOX, drawDisc(dark.yellow) + mascot],
];

async function buildAppIcons() {
  const browser = await chromium.launch(browserLaunchOptions);
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [name, viewBox, content] of IMAGES) {
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="${viewBox}">${content}</svg>`,
    );
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void buildAppIcons();
