import type { CommonProperty, FieldDefinition, FieldKindId } from './fieldDefinition';

function defineCommonField(property: CommonProperty, kind: FieldKindId): FieldDefinition {
  return { key: property, kind, label: `fields.labels.${property}`, property };
}

/** The fields of every item. A list type may restate one with its own key, label and position. */
export const commonFields = {
  title: defineCommonField('title', 'text'),
  content: defineCommonField('content', 'multilineText'),
  date: defineCommonField('date', 'date'),
  phone: defineCommonField('phone', 'phone'),
  url: defineCommonField('url', 'url'),
  address: defineCommonField('address', 'address'),
  coordinate: defineCommonField('coordinate', 'coordinate'),
} satisfies Record<CommonProperty, FieldDefinition>;
