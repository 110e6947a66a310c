import { useFormContext } from 'react-hook-form';

import { ButtonRow } from '@/components/form/ButtonRow';
import { OverlayPage } from '@/components/overlays/OverlayPage';
import { useFormatContext } from '@/contexts/FormatContext';
import { useOverlays } from '@/contexts/OverlayContext';
import type { EditorTarget } from '@/lib/itemForm/editedItem';
import { toFormValues, type ItemFormValues } from '@/lib/itemForm/itemFormValues';
import { parseItemForm } from '@/lib/itemForm/parseItemForm';
import type { List } from '@/lib/model/list';
import type { Coordinate } from '@/lib/model/values';
import { MapPage } from '@/screens/map/MapPage';

import { useLocationTexts } from './useLocationTexts';

/** Opens the list's map, on which this item has the editor's unsaved values. */
export function MapRow({ list, target }: { list: List; target: EditorTarget }) {
  const context = useFormatContext(list);
  const { showOverlay } = useOverlays();
  const { getValues } = useFormContext<ItemFormValues>();
  const { writeText, formatCoordinate } = useLocationTexts();

  function writeCoordinate(coordinate: Coordinate) {
    const previousText = getValues('texts').coordinate ?? '';
    writeText({ property: 'coordinate', text: formatCoordinate(coordinate) });
    return () => writeText({ property: 'coordinate', text: previousText });
  }

  function openMap() {
    const { initialItem, position } = target;
    const initialValues = toFormValues(initialItem, list, context);
    const { item } = parseItemForm(
      initialItem,
      list,
      { initialValues, values: getValues() },
      context,
    );
    const editor = { item, afterItemId: position.afterItemId, writeCoordinate };
    showOverlay((close) => (
      <OverlayPage onClose={close}>
        <MapPage listId={list.id} editor={editor} onClose={close} />
      </OverlayPage>
    ));
  }

  return (
    <ButtonRow
      variant="action"
      icon="compass-outline"
      label={context.t('map.title')}
      onPress={openMap}
    />
  );
}
