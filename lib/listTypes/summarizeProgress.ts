import type { FormatContext } from '@/lib/i18n/formatContext';
import type { List } from '@/lib/model/list';
import type { Totals } from '@/lib/totals/totals';

import type { ListSummary } from './listTypeDefinition';
import { summarizeNoActiveItems } from './summarizeNoActiveItems';

export function summarizeProgress(totals: Totals, _list: List, { t }: FormatContext): ListSummary {
  const { activeCount = 0, completedCount = 0 } = totals;
  if (activeCount === 0) return summarizeNoActiveItems(totals, t);
  return {
    text: t('listTypes.summary.progress', { completedCount, activeCount }),
    progress: completedCount / activeCount,
  };
}
