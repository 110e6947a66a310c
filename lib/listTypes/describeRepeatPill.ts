import type { FormatContext } from '@/lib/i18n/formatContext';
import type { Repeat } from '@/lib/model/item';

import type { PillDescription } from './rowDescription';

export function describeRepeatPill({ frequency }: Repeat, { t }: FormatContext): PillDescription {
  return { text: t(`listTypes.row.repeat.${frequency}`), tint: 'yellow', icon: 'repeat' };
}
