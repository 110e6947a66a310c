import type { Size } from '@/lib/geometry/geometry';

const MIN_SPLIT_WIDTH = 768;
/** A phone in landscape is wide enough for two panes, but not tall enough. */
const MIN_SPLIT_HEIGHT = 480;
const MIN_DETAIL_WIDTH = 340;
const COMPACT_SIDEBAR_WIDTH = 344;

/** The width of a docked editor window with its margins, and of the sidebar in landscape. */
export const COLUMN_WIDTH = 376;

export function isSplitLayout({ width, height }: Size): boolean {
  return width >= MIN_SPLIT_WIDTH && height >= MIN_SPLIT_HEIGHT;
}

export function isLandscapeSplitLayout(appSize: Size): boolean {
  return isSplitLayout(appSize) && appSize.width > appSize.height;
}

export function getSidebarWidth(appSize: Size): number {
  return isLandscapeSplitLayout(appSize) ? COLUMN_WIDTH : COMPACT_SIDEBAR_WIDTH;
}

/** Whether the sidebar, the list and an editor window fit side by side. */
export function fitsThreeColumns(appSize: Size): boolean {
  return isSplitLayout(appSize) && appSize.width >= 2 * COLUMN_WIDTH + MIN_DETAIL_WIDTH;
}
