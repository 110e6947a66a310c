import { chromium } from '@playwright/test';

import { browserLaunchOptions } from './chromium';

const SWEEP_COUNT = 6;
const MOVES_PER_SWEEP = 50;

/** Reports the main thread's time for each pointer move of a pan over 500 waypoints. */
async function measureMapPanning(previewUrl: string): Promise<void> {
  const browser = await chromium.launch(browserLaunchOptions);
  const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
  // The simulated compass would add renders of its own.
  await page.goto(`${previewUrl}/lists/long-route/map?longRoute&compass=none`);
  await page.getByRole('button', { name: /^Pin 1,/ }).waitFor();
  const session = await page.context().newCDPSession(page);
  await session.send('Performance.enable', { timeDomain: 'threadTicks' });

  async function readBusyMs() {
    const { metrics } = await session.send('Performance.getMetrics');
    return 1000 * (metrics.find(({ name }) => name === 'TaskDuration')?.value ?? NaN);
  }

  const durations: number[] = [];
  await page.mouse.move(40, 100);
  await page.mouse.down();
  for (let move = 1; move <= SWEEP_COUNT * MOVES_PER_SWEEP; move++) {
    const startMs = await readBusyMs();
    await page.mouse.move(190 - 150 * Math.cos((Math.PI * move) / MOVES_PER_SWEEP), 100);
    await page.evaluate('new Promise(requestAnimationFrame)');
    durations.push((await readBusyMs()) - startMs);
  }
  await browser.close();

  durations.sort((first, second) => first - second);
  for (const percentile of [50, 95, 100]) {
    const duration = durations[Math.ceil((percentile / 100) * durations.length) - 1];
    console.log(`Percentile ${percentile}: ${duration?.toFixed(1)} ms`);
  }
}

void measureMapPanning(process.argv[2] ?? 'http://localhost:4173');
