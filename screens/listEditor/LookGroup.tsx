import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { ChipOption } from '@/components/ChipGroup';
import { ChipRow } from '@/components/form/ChipRow';
import { FormGroup } from '@/components/form/FormGroup';
import { SwitchRow } from '@/components/form/SwitchRow';
import { ItemRow } from '@/components/itemRow/ItemRow';
import { useFormatContext } from '@/contexts/FormatContext';
import type { ListFormValues } from '@/lib/lists/listForm';
import { createPreviewItems } from '@/lib/lists/previewItems';
import { listTypes } from '@/lib/listTypes/listTypes';
import { CELL_LAYOUTS, type List, type Marker } from '@/lib/model/list';

/** The live row preview and the options that change it. */
export function LookGroup({ list }: { list: List }) {
  const context = useFormatContext(list);
  const { t } = context;
  const { setValue } = useFormContext<ListFormValues>();
  const { markers, hasCellLayouts, hasCondensedMode } = listTypes[list.type];

  const markerSamples: Record<Marker, Partial<ChipOption<Marker>>> = {
    checkbox: { icon: 'checkbox-marked-outline', isIconOnly: true },
    bullet: { icon: 'circle-medium', isIconOnly: true },
    dash: { icon: 'minus', isIconOnly: true },
    number: { text: t('listEditor.look.markerSamples.number') },
    plain: { text: t('listEditor.look.markerSamples.plain') },
  };

  return (
    <FormGroup title={t('listEditor.look.title')}>
      <View accessible role="img" aria-label={t('listEditor.look.preview')} style={styles.preview}>
        {createPreviewItems(list, context).map((item, index) => (
          <ItemRow
            key={item.id}
            isReadOnly
            list={list}
            item={item}
            number={index + 1}
            background="mutedFill"
          />
        ))}
      </View>
      {markers.length > 1 && (
        <ChipRow
          label={t('listEditor.look.marker')}
          options={markers.map((value) => ({
            ...markerSamples[value],
            value,
            label: t(`listEditor.look.markers.${value}`),
          }))}
          value={list.marker}
          onChange={(marker) => setValue('marker', marker)}
        />
      )}
      {hasCellLayouts && (
        <ChipRow
          label={t('listEditor.look.layout')}
          options={CELL_LAYOUTS.map((value) => ({
            value,
            label: t(`listEditor.look.layouts.${value}`),
          }))}
          value={list.cellLayout}
          onChange={(cellLayout) => setValue('cellLayout', cellLayout)}
        />
      )}
      {hasCondensedMode && (
        <SwitchRow
          label={t('listEditor.look.condensed')}
          detail={t('listEditor.look.condensedDetail')}
          value={list.condensed}
          onChange={(condensed) => setValue('condensed', condensed)}
        />
      )}
    </FormGroup>
  );
}

const styles = StyleSheet.create({
  // The group's own hairline replaces the divider of the last row.
  preview: { marginBottom: -1, pointerEvents: 'none' },
});
