import { formatField, getFieldLabel, getFieldValue } from '@/lib/fields/fieldAccess';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { createItem, type Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';

import { getTypeFields } from './listTypes';

/** One short text for each of `values`. A plain number has its label, and a switch only that. */
export function describeItemValues(
  values: Partial<Item>,
  list: List,
  context: FormatContext,
): string[] {
  const item = createItem({ id: '', listId: list.id, order: 0, createdAt: '', ...values });
  return getTypeFields(list).flatMap((field) => {
    const label = getFieldLabel(field, context);
    if (field.kind === 'boolean') return getFieldValue(item, field) ? label : [];
    const text = formatField(item, field, context);
    if (text === undefined) return [];
    return field.kind === 'integer' || field.kind === 'decimal' ? `${label} ${text}` : text;
  });
}
