import type { TFunction } from 'i18next';

import type { IconName } from '@/lib/design/iconName';
import type { FieldKindId } from '@/lib/fields/fieldDefinition';
import type { ImportChoice } from '@/lib/import/importTypes';

import {
  DATA_COLUMN_TARGET_KEY,
  LABELLED_TARGET_KEY,
  SKIPPED_TARGET_KEY,
  type ColumnTarget,
} from './columnTargets';

const KIND_ICONS: Record<FieldKindId, IconName> = {
  text: 'text-short',
  multilineText: 'text-long',
  integer: 'numeric',
  decimal: 'numeric',
  money: 'cash',
  weight: 'weight',
  distance: 'map-marker-distance',
  date: 'calendar-outline',
  boolean: 'checkbox-marked-outline',
  choice: 'format-list-bulleted',
  phone: 'phone-outline',
  email: 'email-outline',
  url: 'web',
  address: 'home-outline',
  coordinate: 'map-marker-outline',
};

/** What Review offers for a column. */
export function createTargetChoices(
  targets: readonly ColumnTarget[],
  hasColumns: boolean,
  t: TFunction,
): ImportChoice[] {
  const dataColumnChoice: ImportChoice = {
    value: DATA_COLUMN_TARGET_KEY,
    label: t('fileImport.targets.dataColumn'),
    icon: 'table-column-plus-after',
  };
  return [
    ...(hasColumns ? [dataColumnChoice] : []),
    {
      value: LABELLED_TARGET_KEY,
      label: t('fileImport.targets.labelledContent'),
      icon: 'note-plus-outline',
    },
    { value: SKIPPED_TARGET_KEY, label: t('fileImport.targets.skipped'), icon: 'cancel' },
    ...targets.map(({ field, label }) => ({
      value: field.key,
      label,
      icon: KIND_ICONS[field.kind],
    })),
  ];
}
