import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemMarker } from '@/components/itemRow/ItemMarker';
import { RowContent } from '@/components/itemRow/RowContent';
import { MARKER_INSET } from '@/components/itemRow/rowMetrics';
import { SwipeableRow } from '@/components/SwipeableRow';
import { Touchable } from '@/components/Touchable';
import { useFormatContext } from '@/contexts/FormatContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useNavigator } from '@/hooks/useNavigator';
import { spacing } from '@/lib/design/metrics';
import { describeRowForScreenReader } from '@/lib/listTypes/describeRowForScreenReader';
import type { List } from '@/lib/model/list';
import type { DatedItem } from '@/lib/today/agendaItems';
import { describeAgendaRow } from '@/lib/today/describeAgendaRow';

import { useAgendaActions } from './useAgendaActions';

export const AgendaRow = memo(function AgendaRow({ item, list }: { item: DatedItem; list: List }) {
  const context = useFormatContext(list);
  const { colors } = useTheme();
  const { openQuickLook } = useNavigator();
  const actions = useAgendaActions(item, list);
  const row = describeAgendaRow(item, list, context);

  return (
    <SwipeableRow subjectId={item.id} title={row.title} actions={actions}>
      {(actionProps) => (
        <View style={[styles.row, { backgroundColor: colors.background }]}>
          <View style={styles.line}>
            <ItemMarker list={{ marker: 'checkbox', tint: list.tint }} item={item} />
            <Touchable
              {...actionProps}
              aria-label={describeRowForScreenReader(row, context)}
              onPress={() => openQuickLook(item)}
              style={styles.button}
            >
              <RowContent row={row} />
            </Touchable>
          </View>
          <View style={[styles.divider, { backgroundColor: colors.hairline }]} />
        </View>
      )}
    </SwipeableRow>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.gutter },
  line: { flexDirection: 'row', alignItems: 'center', marginLeft: -MARKER_INSET },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  divider: { height: 1 },
});
