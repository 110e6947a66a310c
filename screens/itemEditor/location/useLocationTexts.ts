import { useFormContext } from 'react-hook-form';

import { useFormatContext } from '@/contexts/FormatContext';
import { commonFields } from '@/lib/fields/commonFields';
import { coordinateKind } from '@/lib/fields/kinds/coordinateKind';
import type { ItemFormValues } from '@/lib/itemForm/itemFormValues';
import type { Coordinate } from '@/lib/model/values';
import type { PlaceFieldText } from '@/lib/places/placeFields';

/** Writes to the item form as typing does, so the draft and the field's error follow. */
export function useLocationTexts() {
  const context = useFormatContext();
  const { setValue } = useFormContext<ItemFormValues>();

  function writeText({ property, text }: PlaceFieldText) {
    setValue(`texts.${property}`, text, { shouldDirty: true, shouldValidate: true });
  }

  function formatCoordinate(coordinate: Coordinate) {
    return coordinateKind.formatForEditing(coordinate, commonFields.coordinate, context);
  }

  return { writeText, formatCoordinate };
}
