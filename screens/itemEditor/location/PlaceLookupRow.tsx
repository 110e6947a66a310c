import { useFormContext } from 'react-hook-form';

import { ButtonRow } from '@/components/form/ButtonRow';
import { OverlayPage } from '@/components/overlays/OverlayPage';
import { useFormatContext } from '@/contexts/FormatContext';
import { useOverlays } from '@/contexts/OverlayContext';
import type { ItemFormValues } from '@/lib/itemForm/itemFormValues';
import type { Place } from '@/lib/places/place';
import { getPlaceFieldChanges, type PlaceFieldChanges } from '@/lib/places/placeFields';
import { PlaceSearchPage } from '@/screens/placeSearch/PlaceSearchPage';

import { useLocationTexts } from './useLocationTexts';

export function PlaceLookupRow() {
  const context = useFormatContext();
  const { t } = context;
  const { showOverlay, showDialog } = useOverlays();
  const { getValues } = useFormContext<ItemFormValues>();
  const { writeText } = useLocationTexts();

  /** Resolves to the texts that the user accepts, or to undefined on Cancel. */
  async function confirmChanges({ name }: Place, { additions, replacements }: PlaceFieldChanges) {
    if (replacements.length === 0) return additions;
    const fields = replacements
      .map(({ property }) => t(`fields.labels.${property}`).toLowerCase())
      .join(', ');
    const replaceButton = { label: t('places.replace'), value: [...additions, ...replacements] };
    const fillButton = { label: t('places.fillEmptyOnly'), value: additions };
    return showDialog({
      title: t('places.replaceTitle'),
      message: t('places.replaceMessage', { name, fields }),
      buttons: additions.length > 0 ? [replaceButton, fillButton] : [replaceButton],
    });
  }

  async function applyPlace(place: Place, closeSearch: () => void) {
    const changes = getPlaceFieldChanges(place, getValues('texts'), context);
    const acceptedTexts = await confirmChanges(place, changes);
    if (!acceptedTexts) return;
    acceptedTexts.forEach(writeText);
    closeSearch();
  }

  function openSearch() {
    showOverlay((close) => (
      <OverlayPage onClose={close}>
        <PlaceSearchPage
          initialQuery={getValues('texts').title?.trim() ?? ''}
          onPick={(place) => void applyPlace(place, close)}
          onClose={close}
        />
      </OverlayPage>
    ));
  }

  return (
    <ButtonRow
      variant="action"
      icon="map-search-outline"
      label={t('places.lookup')}
      onPress={openSearch}
    />
  );
}
