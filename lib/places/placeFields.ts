import { coordinateKind } from '@/lib/fields/kinds/coordinateKind';
import { commonFields } from '@/lib/fields/commonFields';
import type { FormatContext } from '@/lib/i18n/formatContext';

import type { Place } from './place';

export interface PlaceFieldText {
  property: 'title' | 'address' | 'coordinate' | 'url';
  text: string;
}

export interface PlaceFieldChanges {
  /** Texts for fields that are empty. */
  additions: PlaceFieldText[];
  /** Texts that differ from what a field holds. They need the user's consent. */
  replacements: PlaceFieldText[];
}

/** What picking `place` would write into an editor. It blanks no field and renames no item. */
export function getPlaceFieldChanges(
  { name, address, coordinate, url }: Place,
  currentTexts: Readonly<Record<string, string | undefined>>,
  context: FormatContext,
): PlaceFieldChanges {
  const coordinateText =
    coordinate && coordinateKind.formatForEditing(coordinate, commonFields.coordinate, context);
  const changes: PlaceFieldChanges = { additions: [], replacements: [] };

  for (const [property, text] of [
    ['title', name],
    ['address', address],
    ['coordinate', coordinateText],
    ['url', url],
  ] as const) {
    const currentText = currentTexts[property]?.trim();
    if (!text || text === currentText) continue;
    if (!currentText) changes.additions.push({ property, text });
    else if (property !== 'title') changes.replacements.push({ property, text });
  }
  return changes;
}
