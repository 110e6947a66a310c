import type { FormatContext } from '@/lib/i18n/formatContext';
import type { List } from '@/lib/model/list';
import type { Totals } from '@/lib/totals/totals';

import type { ListSummary } from './listTypeDefinition';

export function summarizeProgress(
  { activeCount = 0, completedCount = 0 }: Totals,
  _list: List,
  { t }: FormatContext,
): ListSummary {
  if (activeCount === 0) return { text: t('listTypes.summary.empty') };
  return {
    text: t('listTypes.summary.progress', { completedCount, activeCount }),
    progress: completedCount / activeCount,
  };
}
