import { formatDay } from '@/lib/dates/formatDate';
import type { FormatContext } from '@/lib/i18n/formatContext';

import type { ItemRowDescription } from './describeItemRow';

/** The title, then everything else that the row's main area shows. */
export function describeRowForScreenReader(
  row: ItemRowDescription,
  context: FormatContext,
): string {
  const { leading, timeline, badge, amount } = row;
  return [
    row.title,
    row.overline,
    leading?.kind === 'date' && leading.date && formatDay(leading.date, context),
    timeline?.iconLabel,
    timeline?.dayText,
    timeline?.timeText,
    row.detail,
    ...(row.pairs ?? []).map(({ label, text }) => `${label}: ${text}`),
    ...row.pills.map(({ label, text }) => label ?? text),
    badge?.label ?? badge?.text,
    amount?.text,
    amount?.detail,
  ]
    .filter(Boolean)
    .join(', ');
}
