import { commonFields } from '@/lib/fields/commonFields';
import type { FieldDefinition } from '@/lib/fields/fieldDefinition';
import type { List, ListTypeId } from '@/lib/model/list';

import { outline } from './definitions/outline';
import { standard } from './definitions/standard';
import type { ListTypeDefinition } from './listTypeDefinition';

export const listTypes: Record<ListTypeId, ListTypeDefinition> = { standard, outline };

type ListShape = Pick<List, 'type' | 'columns'>;

/** The fields that are particular to the list: its type's, then its user-defined columns. */
export function getTypeFields({ type, columns }: ListShape): readonly FieldDefinition[] {
  const { fields, hasColumns } = listTypes[type];
  if (!hasColumns) return fields;
  const columnFields = columns.map(({ id, name, kind }) => ({
    key: id,
    kind,
    label: { userText: name },
  }));
  return [...fields, ...columnFields];
}

/** Every field of the list's items: the type's fields, then the remaining common fields. */
export function getItemFields(list: ListShape): readonly FieldDefinition[] {
  const typeFields = getTypeFields(list);
  const remainingFields = Object.values(commonFields).filter(({ property }) =>
    typeFields.every((field) => field.property !== property),
  );
  return [...typeFields, ...remainingFields];
}
