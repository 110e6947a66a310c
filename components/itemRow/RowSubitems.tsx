import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '@/contexts/StoreContext';
import { useTheme } from '@/contexts/ThemeContext';
import { radii, sizes, spacing } from '@/lib/design/metrics';
import type { Item, Subitem } from '@/lib/model/item';
import { toggleSubitem } from '@/stores/actions/itemRow';

import { AppText } from '../AppText';
import { CheckMark } from '../CheckMark';
import { HighlightedText } from '../HighlightedText';
import { RowControl } from './RowControl';
import { MARKER_INSET, TEXT_INDENT } from './rowMetrics';

interface RowSubitemsProps {
  item: Item;
  shownSubitems: readonly Subitem[];
  /** Steps are numbered and have a progress bar. */
  isSteps: boolean;
  /** The count of subitems that only Quick Look shows. */
  overflowCount: number;
  query?: string;
  isReadOnly?: boolean;
  onShowAll(): void;
}

export function RowSubitems({
  item,
  shownSubitems,
  isSteps,
  overflowCount,
  query,
  isReadOnly,
  onShowAll,
}: RowSubitemsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const store = useAppStore();

  return (
    <View style={styles.subitems}>
      {isSteps ? (
        <StepProgressBar steps={item.subitems} />
      ) : (
        <View style={[styles.connector, { backgroundColor: colors.hairline }]} />
      )}
      {shownSubitems.map((subitem) => {
        const state = subitem.done ? 'completed' : 'normal';
        return (
          <RowControl
            key={subitem.id}
            isReadOnly={isReadOnly}
            role="checkbox"
            aria-checked={subitem.done}
            aria-label={t(`listTypes.row.states.${state}`, { label: subitem.text })}
            onPress={() => void toggleSubitem(store, item, subitem.id)}
            style={styles.subitem}
          >
            <CheckMark state={state} subjectId={subitem.id} size={20} />
            {isSteps && (
              <AppText variant="secondaryStrong" tint="teal">
                {`${item.subitems.indexOf(subitem) + 1}.`}
              </AppText>
            )}
            <HighlightedText
              text={subitem.text}
              query={query}
              variant="secondary"
              color={subitem.done ? 'secondaryText' : 'text'}
              numberOfLines={2}
              style={[styles.text, subitem.done && styles.struckThrough]}
            />
          </RowControl>
        );
      })}
      {overflowCount > 0 && (
        <RowControl isReadOnly={isReadOnly} onPress={onShowAll} style={styles.subitem}>
          <AppText variant="secondaryStrong" color="link">
            {t('listTypes.row.moreSubitems', { overflowCount })}
          </AppText>
        </RowControl>
      )}
    </View>
  );
}

/** The row's badge gives the same progress as text. */
function StepProgressBar({ steps }: { steps: readonly Subitem[] }) {
  const { colors } = useTheme();
  const percentage = (100 * steps.filter(({ done }) => done).length) / steps.length;
  return (
    <View style={[styles.track, { backgroundColor: colors.progressTrack }]}>
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors.focus }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  subitems: { paddingLeft: TEXT_INDENT, paddingBottom: spacing.xs },
  connector: {
    position: 'absolute',
    top: 0,
    bottom: spacing.lg,
    left: MARKER_INSET - 1,
    width: 2,
    borderRadius: radii.round,
  },
  subitem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  text: { flex: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
  track: { height: 6, marginBottom: spacing.xs, borderRadius: radii.round },
  bar: { height: '100%', borderRadius: radii.round },
});
