import type { FlashListRef } from '@shopify/flash-list';

import { sizes } from '@/lib/design/metrics';
import type { Row } from '@/lib/rows/row';

const CORRECTION_FRAME_COUNT = 10;

/**
 * Jumps to the row at `index`, unless it is in view and clear of the add button. Row offsets are
 * estimates until the rows are measured, so the position is corrected in the following frames.
 * `scrollToIndex` would render three screens of rows on the way, and can miss in a long list.
 */
export function scrollIntoView(
  listRef: { current: FlashListRef<Row> | null },
  index: number,
  remainingFrameCount = CORRECTION_FRAME_COUNT,
): void {
  const list = listRef.current;
  const layout = list?.getLayout(index);
  if (!list || !layout) return;

  const rowOffset = list.getFirstItemOffset() + layout.y;
  const spareHeight = list.getWindowSize().height - layout.height;
  const distanceFromTop = Math.round(rowOffset - list.getAbsoluteLastScrollOffset());
  if (distanceFromTop < 0 || distanceFromTop > Math.ceil(spareHeight - sizes.addButtonClearance)) {
    const offset = Math.max(rowOffset - spareHeight / 2, 0);
    list.scrollToOffset({ offset, animated: false, skipFirstItemOffset: true });
  }
  if (remainingFrameCount === 0) return;
  requestAnimationFrame(() => scrollIntoView(listRef, index, remainingFrameCount - 1));
}
