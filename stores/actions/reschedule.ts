import { updateRow } from '@/lib/changes/changeSet';
import { getTime, setTime } from '@/lib/dates/localDate';
import type { ItemReference } from '@/lib/items/sectionItems';
import type { LocalDate } from '@/lib/model/values';
import { moveToDate } from '@/lib/repeats/createNextOccurrence';
import { formatAgendaDay } from '@/lib/today/formatAgendaDay';
import { t } from '@/locales/i18n';

import type { AppStore } from '../appStore';
import { getFormatContext } from '../getFormatContext';
import { runOperation } from '../runOperation';

/** Moves one occurrence to `day` at the same time. Its series, if it repeats, stays as it is. */
export function rescheduleItem(store: AppStore, { id, listId }: ItemReference, day: LocalDate) {
  return runOperation(store, {
    listIds: [listId],
    computeChanges(context) {
      const item = context.getItemIndex(listId).itemsById.get(id);
      if (!item?.date) return {};
      return { items: [updateRow(item, moveToDate(item, setTime(day, getTime(item.date))))] };
    },
    undoMessage: t('today.rescheduled', { day: formatAgendaDay(day, getFormatContext(store)) }),
  });
}
