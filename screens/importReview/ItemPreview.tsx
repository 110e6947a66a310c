import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ButtonRow } from '@/components/form/ButtonRow';
import { FormGroup } from '@/components/form/FormGroup';
import { ItemRow } from '@/components/itemRow/ItemRow';
import { PickerOverlay } from '@/components/overlays/PickerOverlay';
import { Pill } from '@/components/Pill';
import { VirtualList } from '@/components/VirtualList';
import { useOverlays } from '@/contexts/OverlayContext';
import { indexById } from '@/lib/collections/indexById';
import { spacing } from '@/lib/design/metrics';
import type { ColorRole } from '@/lib/design/theme';
import type { ListContents } from '@/lib/files/listContents';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { Item } from '@/lib/model/item';
import { sortByOrder } from '@/lib/ordering/order';

const SHOWN_ITEM_COUNT = 4;
const LEVEL_INDENT = 24;

interface ItemPreviewProps {
  contents: ListContents;
  duplicateIds: ReadonlySet<string>;
}

/** The first items as the list will draw them, in the order of the file. */
export function ItemPreview({ contents, duplicateIds }: ItemPreviewProps) {
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();
  const { list, sections, items } = contents;
  const { hasLevels, deriveValues } = listTypes[list.type];
  const sectionsById = useMemo(() => indexById(sections), [sections]);
  const derivedValues = useMemo(
    () => deriveValues?.(sortByOrder(items), list),
    [deriveValues, items, list],
  );
  // An outline's numbers come from its own row component, so the preview indents bullets instead.
  const shownList = useMemo(
    () => (hasLevels ? { ...list, marker: 'bullet' as const } : list),
    [hasLevels, list],
  );

  function renderItem(item: Item, index: number, background: ColorRole) {
    const startsSection = item.sectionId !== items[index - 1]?.sectionId;
    const section = startsSection ? sectionsById.get(item.sectionId ?? '') : undefined;
    return (
      <View key={item.id}>
        {section && (
          <AppText variant="groupLabel" color="secondaryText" style={styles.section}>
            {section.title}
          </AppText>
        )}
        {duplicateIds.has(item.id) && (
          <View style={styles.mark}>
            <Pill tint="yellow" icon="content-duplicate" text={t('importReview.duplicate')} />
          </View>
        )}
        <View style={{ paddingStart: (item.level - 1) * LEVEL_INDENT }}>
          <ItemRow
            isReadOnly
            list={shownList}
            item={item}
            number={index + 1}
            derived={derivedValues?.rowValuesByItemId.get(item.id)}
            background={background}
          />
        </View>
      </View>
    );
  }

  const showAllItems = () =>
    showOverlay((close) => (
      <PickerOverlay title={t('common.itemCount', { count: items.length })} onClose={close}>
        <VirtualList
          data={items}
          renderItem={({ item, index }) => renderItem(item, index, 'background')}
        />
      </PickerOverlay>
    ));

  if (items.length === 0) return null;
  return (
    <FormGroup title={t('importReview.previewTitle')}>
      <View style={styles.rows}>
        {items.slice(0, SHOWN_ITEM_COUNT).map((item, index) => renderItem(item, index, 'card'))}
      </View>
      {items.length > SHOWN_ITEM_COUNT && (
        <ButtonRow
          variant="action"
          label={t('importReview.showAll', { count: items.length })}
          onPress={showAllItems}
        />
      )}
    </FormGroup>
  );
}

const styles = StyleSheet.create({
  // Aligns the rows with the other groups, and hides the last row's divider.
  rows: { marginHorizontal: spacing.lg - spacing.gutter, marginBottom: -1 },
  section: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  mark: { alignItems: 'flex-start', paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
