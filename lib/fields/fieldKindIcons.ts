import type { IconName } from '@/lib/design/iconName';

import type { FieldKindId } from './fieldDefinition';

export const FIELD_KIND_ICONS: Record<FieldKindId, IconName> = {
  text: 'text-short',
  multilineText: 'text-long',
  integer: 'numeric',
  decimal: 'decimal',
  money: 'cash',
  weight: 'weight',
  distance: 'ruler',
  date: 'calendar-blank-outline',
  boolean: 'toggle-switch-outline',
  choice: 'form-select',
  phone: 'phone-outline',
  email: 'email-outline',
  url: 'web',
  address: 'home-outline',
  coordinate: 'map-marker-outline',
};
