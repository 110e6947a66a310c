import type { ItemReference } from '@/lib/items/sectionItems';
import { updateItem } from '@/lib/items/updateItem';
import type { LocalDate } from '@/lib/model/values';
import { rescheduleOccurrence } from '@/lib/repeats/moveToDate';
import { formatAgendaDay } from '@/lib/today/formatAgendaDay';
import { t } from '@/locales/i18n';

import type { AppStore } from '../appStore';
import { getFormatContext } from '../getFormatContext';
import { runOperation } from '../runOperation';

export function rescheduleItem(store: AppStore, item: ItemReference, day: LocalDate) {
  return runOperation(store, {
    listIds: [item.listId],
    computeChanges: (context) =>
      updateItem(context, item, (storedItem) => rescheduleOccurrence(storedItem, day)),
    undoMessage: t('today.rescheduled', { day: formatAgendaDay(day, getFormatContext(store)) }),
  });
}
