import { commonFields } from '@/lib/fields/commonFields';
import type { CommonProperty, FieldDefinition, FieldKindId } from '@/lib/fields/fieldDefinition';
import type { listTypes as strings } from '@/locales/en/listTypes';

type LabelName = keyof typeof strings.labels;

/** A field that is stored in `item.fields[key]`. */
export function defineField(
  key: LabelName,
  kind: FieldKindId,
  options?: Partial<FieldDefinition>,
): FieldDefinition {
  return { key, kind, label: `listTypes.labels.${key}`, ...options };
}

/** A common field under the type's own label. `key` is its CSV column name. */
export function relabelField(
  property: CommonProperty,
  labelName: LabelName,
  key: string = property,
): FieldDefinition {
  return { ...commonFields[property], key, label: `listTypes.labels.${labelName}` };
}
