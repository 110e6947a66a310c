import type { TFunction } from 'i18next';

import type { Totals } from '@/lib/totals/totals';

import type { ListSummary } from './listTypeDefinition';

/** The summary of a list that is empty, or whose items are all inactive. */
export function summarizeNoActiveItems({ itemCount = 0 }: Totals, t: TFunction): ListSummary {
  return { text: t(itemCount === 0 ? 'listTypes.summary.empty' : 'listTypes.summary.allInactive') };
}
