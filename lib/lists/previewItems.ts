import { toLocalDay } from '@/lib/dates/localDate';
import type { FieldKindId } from '@/lib/fields/fieldDefinition';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { getTypeFields, listTypes } from '@/lib/listTypes/listTypes';
import { createItem, type Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import type { FieldValue } from '@/lib/model/values';

const SAMPLE_KEYS = ['first', 'second'] as const;

/** Values increase with the field's index, so that an end reading is above its start reading. */
function getSampleValue(
  kind: FieldKindId,
  itemIndex: number,
  fieldIndex: number,
): FieldValue | undefined {
  const values: Partial<Record<FieldKindId, FieldValue>> = {
    integer: 1 + itemIndex * 3,
    decimal: 1 + itemIndex,
    money: { minorUnits: 12 - itemIndex * 7, exponent: 0 },
    weight: 900 - itemIndex * 885,
    distance: (itemIndex + 1) * (fieldIndex + 1) * 18_000,
  };
  return values[kind];
}

/** Two invented items that show how the rows of `list` look. They are never stored. */
export function createPreviewItems(list: List, { t, now }: FormatContext): Item[] {
  const typeFields = getTypeFields(list);
  const hasDate = typeFields.some(({ property }) => property === 'date');

  return SAMPLE_KEYS.map((sampleKey, itemIndex) => {
    const isCompleted = itemIndex === 0 && list.marker === 'checkbox';
    return createItem({
      id: `preview-${sampleKey}`,
      listId: list.id,
      order: itemIndex,
      createdAt: now.toISOString(),
      level: listTypes[list.type].hasLevels && itemIndex > 0 ? 2 : 1,
      state: isCompleted ? 'completed' : 'normal',
      title: t(`listPreview.${list.type}.${sampleKey}Title`),
      content: t(`listPreview.${list.type}.${sampleKey}Content`),
      date: hasDate ? toLocalDay(now) : undefined,
      fields: Object.fromEntries(
        typeFields.map(({ key, kind }, fieldIndex) => [
          key,
          getSampleValue(kind, itemIndex, fieldIndex),
        ]),
      ),
      subitems: SAMPLE_KEYS.map((subitemKey, subitemIndex) => ({
        id: subitemKey,
        text: t(`listPreview.subitems.${subitemKey}`),
        done: subitemIndex === 0,
      })).filter(() => !isCompleted),
    });
  });
}
