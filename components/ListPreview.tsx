import { StyleSheet, View } from 'react-native';

import { useFormatContext } from '@/contexts/FormatContext';
import type { ColorRole } from '@/lib/design/theme';
import { createPreviewItems } from '@/lib/lists/previewItems';
import type { List } from '@/lib/model/list';

import { ItemRow } from './itemRow/ItemRow';

/** Example rows with the type and options of `list`. */
export function ListPreview({ list, background }: { list: List; background: ColorRole }) {
  const context = useFormatContext(list);
  const { t } = context;
  return (
    <View accessible role="img" aria-label={t('listEditor.look.preview')} style={styles.preview}>
      {createPreviewItems(list, context).map((item, index) => (
        <ItemRow
          key={item.id}
          isReadOnly
          list={list}
          item={item}
          number={index + 1}
          background={background}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The group's own hairline replaces the divider of the last row.
  preview: { marginBottom: -1, pointerEvents: 'none' },
});
