import { StyleSheet, View } from 'react-native';

import { useFormatContext } from '@/contexts/FormatContext';
import type { ColorRole } from '@/lib/design/theme';
import { createPreviewItems } from '@/lib/lists/previewItems';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';

import { ItemRow } from './itemRow/ItemRow';
import { OutlineRow } from './itemRow/OutlineRow';

/** Example rows with the type and options of `list`. */
export function ListPreview({ list, background }: { list: List; background: ColorRole }) {
  const context = useFormatContext(list);
  const { t } = context;
  const { hasLevels } = listTypes[list.type];
  const rowProps = { isReadOnly: true, list, background };
  return (
    <View accessible role="img" aria-label={t('listEditor.look.preview')} style={styles.preview}>
      {createPreviewItems(list, context).map((item, index) =>
        hasLevels ? (
          <OutlineRow key={item.id} {...rowProps} item={item} entry={createFirstEntry(item)} />
        ) : (
          <ItemRow key={item.id} {...rowProps} item={item} number={index + 1} />
        ),
      )}
    </View>
  );
}

/** The position of an item that is the first at its level, such as "1.1". */
function createFirstEntry({ level }: Item) {
  const outlineNumber = Array.from({ length: level }, () => 1).join('.');
  return { level, outlineNumber, descendantCount: 0, isCollapsed: false, isGrouped: false };
}

const styles = StyleSheet.create({
  // The group's own hairline replaces the divider of the last row.
  preview: { marginBottom: -1, pointerEvents: 'none' },
});
