import type { ChangeSet } from '@/lib/changes/changeSet';
import { formatDay } from '@/lib/dates/formatDate';
import { changeItemStates, getToggledState } from '@/lib/items/itemState';
import type { ItemReference } from '@/lib/items/sectionItems';
import { t } from '@/locales/i18n';

import type { AppStore } from '../appStore';
import { getFormatContext } from '../getFormatContext';
import { runOptimisticOperation } from '../runOperation';

export function toggleItem(store: AppStore, { id, listId }: ItemReference) {
  store.services.haptics.play('tick');
  return runOptimisticOperation(store, {
    listId,
    computeChanges(context) {
      const item = context.getItemIndex(listId).itemsById.get(id);
      return item ? changeItemStates(context, [item], getToggledState(item.state)) : {};
    },
    undoMessage: (changeSet) => describeNextOccurrence(store, changeSet),
  });
}

/** A plain tick is undone by another tick. One that created an occurrence needs an Undo button. */
function describeNextOccurrence(store: AppStore, { items }: ChangeSet): string | undefined {
  const nextDate = items?.find(({ before }) => !before)?.after?.date;
  return nextDate && t('today.repeat.next', { day: formatDay(nextDate, getFormatContext(store)) });
}
