import type { TFunction } from 'i18next';

import type { BackupOverview } from '@/lib/backups/deviceBackup';

/** Formats as "8 lists · 214 items". */
export function describeOverview({ listCount, itemCount }: BackupOverview, t: TFunction): string {
  const listCountText = t('common.listCount', { count: listCount });
  return `${listCountText} · ${t('common.itemCount', { count: itemCount })}`;
}
