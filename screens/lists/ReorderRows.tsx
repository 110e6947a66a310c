import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { Touchable } from '@/components/Touchable';
import { useAppStore } from '@/contexts/StoreContext';
import { BUNDLE_ICON, BUNDLE_TINT } from '@/lib/bundles/bundleAppearance';
import { spacing } from '@/lib/design/metrics';
import type { EntryRow } from '@/lib/lists/listsTabRows';
import type { Section } from '@/lib/model/section';
import { moveSection } from '@/stores/actions/sections';

const HANDLE_SIZE = 56;

interface ReorderEntryRowProps {
  row: EntryRow;
  /** The screen reader's alternative to dragging. */
  onShift(offset: -1 | 1): void;
}

export function ReorderEntryRow({ row, onShift }: ReorderEntryRowProps) {
  const { t } = useTranslation();
  const { services } = useAppStore();
  const startDrag = useReorderableDrag();
  const { name, icon, tint } =
    row.kind === 'list' ? row.list : { ...row.bundle, icon: BUNDLE_ICON, tint: BUNDLE_TINT };

  return (
    <View style={styles.cell}>
      <Card style={[styles.row, styles.card]}>
        <IconTile icon={icon} tint={tint} size={36} />
        <AppText variant="cardTitle" numberOfLines={2} style={styles.title}>
          {name}
        </AppText>
        <Touchable
          aria-label={t('lists.reorder.handle', { name })}
          accessibilityActions={[
            { name: 'moveUp', label: t('sections.moveUp') },
            { name: 'moveDown', label: t('sections.moveDown') },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            onShift(nativeEvent.actionName === 'moveUp' ? -1 : 1)
          }
          onPressIn={() => {
            services.haptics.play('drag');
            startDrag();
          }}
          style={styles.handle}
        >
          <Icon name="drag-horizontal-variant" />
        </Touchable>
      </Card>
    </View>
  );
}

interface ReorderSectionRowProps {
  section: Section;
  isFirst: boolean;
  isLast: boolean;
}

export function ReorderSectionRow({ section, isFirst, isLast }: ReorderSectionRowProps) {
  const { t } = useTranslation();
  const store = useAppStore();
  const { id, title } = section;
  return (
    <View style={styles.row}>
      <AppText variant="groupLabel" color="secondaryText" role="heading" style={styles.title}>
        {title}
      </AppText>
      <IconButton
        icon="arrow-up"
        label={t('lists.reorder.sectionUp', { title })}
        disabled={isFirst}
        onPress={() => void moveSection(store, id, -1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('lists.reorder.sectionDown', { title })}
        disabled={isLast}
        onPress={() => void moveSection(store, id, 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  card: { gap: spacing.md, paddingStart: spacing.md },
  title: { flex: 1 },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
