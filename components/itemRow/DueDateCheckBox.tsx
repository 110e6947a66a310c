import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '@/contexts/StoreContext';
import { useTheme } from '@/contexts/ThemeContext';
import { radii, sizes, spacing } from '@/lib/design/metrics';
import type { RowDueDate } from '@/lib/listTypes/rowDescription';
import type { Item } from '@/lib/model/item';
import { toggleDueDone } from '@/stores/actions/itemRow';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { RowControl } from './RowControl';

interface DueDateCheckBoxProps {
  item: Item;
  title: string;
  dueDate: RowDueDate;
  isReadOnly?: boolean;
}

export function DueDateCheckBox({ item, title, dueDate, isReadOnly }: DueDateCheckBoxProps) {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const store = useAppStore();
  const { text, timeText, tint, isOverdue, isMet } = dueDate;
  const labelKey = isOverdue ? 'listTypes.row.overdueDateOf' : 'listTypes.row.dueDateOf';

  return (
    <RowControl
      isReadOnly={isReadOnly}
      role="checkbox"
      aria-checked={isMet}
      aria-label={t(labelKey, { title, date: timeText ? `${text} ${timeText}` : text })}
      onPress={() => void toggleDueDone(store, item)}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: tints[tint].fill }]}>
        <Icon name={isMet ? 'checkbox-marked' : 'checkbox-blank-outline'} size={16} tint={tint} />
        <View style={styles.texts}>
          <AppText variant="captionStrong" tint={tint}>
            {text}
          </AppText>
          {(isOverdue || timeText) && (
            <AppText variant="caption" tint={tint}>
              {isOverdue ? t('listTypes.row.overdue') : timeText}
            </AppText>
          )}
        </View>
      </View>
    </RowControl>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  texts: { flexShrink: 1 },
});
