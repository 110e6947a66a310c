import { commonFields } from '@/lib/fields/commonFields';
import type { FieldDefinition } from '@/lib/fields/fieldDefinition';
import type { List, ListTypeId } from '@/lib/model/list';

import { toColumnField } from './columnTotals';
import { account } from './definitions/account';
import { business } from './definitions/business';
import { catalog } from './definitions/catalog';
import { contacts } from './definitions/contacts';
import { data } from './definitions/data';
import { diary } from './definitions/diary';
import { expenditures } from './definitions/expenditures';
import { faq } from './definitions/faq';
import { faq2 } from './definitions/faq2';
import { itinerary } from './definitions/itinerary';
import { mileage } from './definitions/mileage';
import { miniList } from './definitions/miniList';
import { multiList } from './definitions/multiList';
import { outline } from './definitions/outline';
import { packWeight } from './definitions/packWeight';
import { shopping } from './definitions/shopping';
import { standard } from './definitions/standard';
import { todo } from './definitions/todo';
import { waypoints } from './definitions/waypoints';
import type { ListTypeDefinition } from './listTypeDefinition';

export const listTypes: Record<ListTypeId, ListTypeDefinition> = {
  standard,
  outline,
  todo,
  shopping,
  miniList,
  multiList,
  itinerary,
  packWeight,
  waypoints,
  mileage,
  expenditures,
  account,
  contacts,
  business,
  diary,
  catalog,
  faq,
  faq2,
  data,
};

type ListShape = Pick<List, 'type' | 'columns'>;

/** The fields that are particular to the list: its type's, then its user-defined columns. */
export function getTypeFields({ type, columns }: ListShape): readonly FieldDefinition[] {
  const { fields, hasColumns } = listTypes[type];
  if (!hasColumns) return fields;
  return [...fields, ...columns.map(toColumnField)];
}

/** Every field of the list's items: the type's fields, then the remaining common fields. */
export function getItemFields(list: ListShape): readonly FieldDefinition[] {
  const typeFields = getTypeFields(list);
  const remainingFields = Object.values(commonFields).filter(({ property }) =>
    typeFields.every((field) => field.property !== property),
  );
  return [...typeFields, ...remainingFields];
}

/** The signed amount of a type whose items are transactions. Undefined for any other type. */
export function findTransactionAmountField(type: ListTypeId): FieldDefinition | undefined {
  return listTypes[type].fields.find(({ kind, signChoice }) => kind === 'money' && signChoice);
}
