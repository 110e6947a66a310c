import { toLocalDay } from '@/lib/dates/localDate';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { joinTexts } from '@/lib/i18n/joinTexts';
import { formatItemLabel } from '@/lib/items/itemLabel';
import type { ItemRowDescription } from '@/lib/listTypes/describeItemRow';
import { describeRepeatPill } from '@/lib/listTypes/describeRepeatPill';
import { listTypes } from '@/lib/listTypes/listTypes';
import { DATE_KIND_TINTS, formatTimeOfDate } from '@/lib/listTypes/rowDates';
import type { PillDescription } from '@/lib/listTypes/rowDescription';
import type { List } from '@/lib/model/list';

import type { DatedItem } from './agendaItems';
import { formatAgendaDay } from './formatAgendaDay';

/** A row of Today. Its header gives the day, so only an earlier day is repeated in the row. */
export function describeAgendaRow(
  item: DatedItem,
  list: List,
  context: FormatContext,
): ItemRowDescription {
  const { t, now } = context;
  const { date, dateKind, repeat } = item;
  const isCompleted = item.state === 'completed';
  const definition = listTypes[list.type];

  const pills: PillDescription[] = [
    {
      text: joinTexts(
        t(`fields.dateKinds.${dateKind}`),
        date < toLocalDay(now) ? formatAgendaDay(date, context) : undefined,
        formatTimeOfDate(date, context),
      ),
      tint: DATE_KIND_TINTS[dateKind],
      icon: item.reminderLeadMinutes === undefined ? 'calendar-blank-outline' : 'bell-outline',
    },
  ];
  if (repeat) pills.push(describeRepeatPill(repeat, context));
  pills.push({ text: list.name, tint: 'teal' });

  return {
    title: formatItemLabel(item, t),
    pills,
    badge: definition.subitemStyle && definition.describeRow(item, { list }, context).badge,
    isCompact: false,
    isStruckThrough: isCompleted,
    isDimmed: isCompleted,
  };
}
