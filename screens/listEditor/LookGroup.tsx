import { useFormContext } from 'react-hook-form';

import type { ChipOption } from '@/components/ChipGroup';
import { ChipRow } from '@/components/form/ChipRow';
import { FormGroup } from '@/components/form/FormGroup';
import { SwitchRow } from '@/components/form/SwitchRow';
import { ListPreview } from '@/components/ListPreview';
import { useFormatContext } from '@/contexts/FormatContext';
import type { ListFormValues } from '@/lib/lists/listForm';
import { listTypes } from '@/lib/listTypes/listTypes';
import { CELL_LAYOUTS, type List, type Marker } from '@/lib/model/list';

/** The live row preview and the options that change it. */
export function LookGroup({ list }: { list: List }) {
  const { t } = useFormatContext();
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
      <ListPreview list={list} background="mutedFill" />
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
