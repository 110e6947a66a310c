import { useCallback, useState } from 'react';
import { useWindowDimensions, type ViewToken } from 'react-native';

import { spacing } from '@/lib/design/metrics';
import { textStyles } from '@/lib/design/typography';

const LINES_PER_ROW = 2;

/** Gives all rows one height, so that a list of any length can open at `initialRowIndex`. */
export function useRowPositions(
  rowCount: number,
  initialRowIndex: number,
  onTopRowChange: (rowIndex: number) => void,
) {
  const { height, fontScale } = useWindowDimensions();
  const textHeight = LINES_PER_ROW * textStyles.body.lineHeight * Math.max(fontScale, 1);
  const rowHeight = Math.ceil(textHeight) + spacing.sm;
  // FlatList renders the rows above its initial index only after a scroll, which needs overflow.
  const isScrollable = rowCount * rowHeight > height;
  const [initialScrollIndex] = useState(
    isScrollable ? Math.min(Math.max(initialRowIndex, 0), rowCount - 1) : 0,
  );

  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) =>
      onTopRowChange(viewableItems[0]?.index ?? 0),
    [onTopRowChange],
  );
  const getItemLayout = (_rows: unknown, index: number) => ({
    index,
    length: rowHeight,
    offset: index * rowHeight,
  });

  return { rowHeight, listProps: { initialScrollIndex, getItemLayout, onViewableItemsChanged } };
}
