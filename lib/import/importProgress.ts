import { yieldToEventLoop } from '@/lib/async/yieldToEventLoop';

import type { ImportContext } from './importTypes';

/** The rows that are read between two yields to the event loop. */
export const ROW_BATCH_SIZE = 1000;

/** Yields to the event loop, and throws if `signal` was aborted in the meantime. */
export async function reportProgress({ onProgress, signal }: ImportContext, fraction: number) {
  onProgress?.(fraction);
  await yieldToEventLoop();
  if (signal?.aborted) throw new Error('The import signal was aborted');
}

/** Visits `rows` in batches, and reports progress from `startFraction` to 1 between them. */
export async function visitInBatches<Row>(
  rows: readonly Row[],
  context: ImportContext,
  startFraction: number,
  visitRow: (row: Row, index: number) => void,
) {
  for (let start = 0; start < rows.length; start += ROW_BATCH_SIZE) {
    if (start > 0) {
      await reportProgress(context, startFraction + ((1 - startFraction) * start) / rows.length);
    }
    rows.slice(start, start + ROW_BATCH_SIZE).forEach((row, index) => visitRow(row, start + index));
  }
}
