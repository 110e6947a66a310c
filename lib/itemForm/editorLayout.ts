import { commonFields } from '@/lib/fields/commonFields';
import type { FieldDefinition, FieldKindId } from '@/lib/fields/fieldDefinition';
import { getItemFields, getTypeFields } from '@/lib/listTypes/listTypes';
import type { List } from '@/lib/model/list';

/** The kinds that are chosen and not typed. */
const PICKED_KINDS: readonly FieldKindId[] = ['date', 'boolean', 'choice'];

export interface EditorLayout {
  titleField: FieldDefinition;
  contentField: FieldDefinition;
  /** The type's own fields, without the title and the content. */
  typeFields: readonly FieldDefinition[];
  /** The common fields that the type does not use. They are folded away while empty. */
  extraFields: readonly FieldDefinition[];
}

function isMainText({ property }: FieldDefinition): boolean {
  return property === 'title' || property === 'content';
}

export function getEditorLayout(list: List): EditorLayout {
  const fields = getItemFields(list);
  const typeFieldCount = getTypeFields(list).length;
  return {
    titleField: fields.find(({ property }) => property === 'title') ?? commonFields.title,
    contentField: fields.find(({ property }) => property === 'content') ?? commonFields.content,
    typeFields: fields.slice(0, typeFieldCount).filter((field) => !isMainText(field)),
    extraFields: fields.slice(typeFieldCount).filter((field) => !isMainText(field)),
  };
}

/** Returns the first typed field of `fields` after `field`, or the first of all without `field`. */
export function getNextTypedField(
  fields: readonly FieldDefinition[],
  field?: FieldDefinition,
): FieldDefinition | undefined {
  const startIndex = field ? fields.indexOf(field) + 1 : 0;
  return fields.slice(startIndex).find(({ kind }) => !PICKED_KINDS.includes(kind));
}
