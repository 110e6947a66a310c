import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRowLimit } from '@/hooks/useRowLimit';
import { spacing } from '@/lib/design/metrics';

import { Button } from '../Button';
import type { Attachment } from './useAttachments';

const MIN_COLUMN_COUNT = 3;
const MAX_TILE_SIZE = 130;
const HALF_GAP = spacing.xs;

interface TileGridProps {
  attachments: readonly Attachment[];
  /** Must fill a square cell. */
  renderTile(attachment: Attachment): ReactNode;
}

export function TileGrid({ attachments, renderTile }: TileGridProps) {
  const { t } = useTranslation();
  const { rowLimit, showMoreRows } = useRowLimit();
  const [columnCount, setColumnCount] = useState(MIN_COLUMN_COUNT);
  // Rounding down keeps the last cell of a row from wrapping.
  const cellWidth = `${Math.floor(10_000 / columnCount) / 100}%` as const;

  return (
    <View>
      <View
        style={styles.grid}
        onLayout={({ nativeEvent: { layout } }) =>
          setColumnCount(Math.max(MIN_COLUMN_COUNT, Math.ceil(layout.width / MAX_TILE_SIZE)))
        }
      >
        {attachments.slice(0, rowLimit).map((attachment) => (
          <View key={attachment.id} style={[styles.cell, { width: cellWidth }]}>
            {renderTile(attachment)}
          </View>
        ))}
      </View>
      {attachments.length > rowLimit && (
        <Button variant="link" label={t('attachments.showMore')} onPress={showMoreRows} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { aspectRatio: 1, padding: HALF_GAP },
});
