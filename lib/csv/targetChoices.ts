import type { TFunction } from 'i18next';

import { FIELD_KIND_ICONS } from '@/lib/fields/fieldKindIcons';
import type { ImportChoice } from '@/lib/import/importTypes';

import {
  DATA_COLUMN_TARGET_KEY,
  LABELLED_TARGET_KEY,
  SKIPPED_TARGET_KEY,
  type ColumnTarget,
} from './columnTargets';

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
      icon: FIELD_KIND_ICONS[field.kind],
    })),
  ];
}
