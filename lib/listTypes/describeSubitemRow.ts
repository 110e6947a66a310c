import type { FormatContext } from '@/lib/i18n/formatContext';
import type { Item } from '@/lib/model/item';

import type { RowDescription, RowOptions } from './rowDescription';

export function describeSubitemRow(
  { title, content, subitems }: Item,
  _options: RowOptions,
  { t }: FormatContext,
): RowDescription {
  const detail = title ? content : undefined;
  if (subitems.length === 0) return { detail };
  const completedCount = subitems.filter(({ done }) => done).length;
  return {
    detail,
    badge: {
      text: `${completedCount}/${subitems.length}`,
      label: t('listTypes.summary.progress', { completedCount, activeCount: subitems.length }),
      tint: completedCount === subitems.length ? 'green' : 'teal',
    },
  };
}
