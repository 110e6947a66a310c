import type { Item } from '@/lib/model/item';
import { addShoppingEntries } from '@/lib/shopping/addShoppingEntries';
import type { ShoppingEntry } from '@/lib/shopping/parseShoppingText';
import type { ShoppingHistory } from '@/lib/shopping/shoppingHistory';
import { t } from '@/locales/i18n';

import type { AppStore } from '../appStore';
import { runOptimisticOperation } from '../runOperation';

const MAX_HISTORY_DELETION_COUNT = 50;

export function addShoppingItems(
  store: AppStore,
  listId: string,
  entries: readonly ShoppingEntry[],
  history: ShoppingHistory,
) {
  store.services.haptics.play('add');
  const count = entries.length;
  return runOptimisticOperation(store, {
    listId,
    undoMessage: count > 1 ? t('listDetail.notices.added', { count }) : undefined,
    computeChanges(context) {
      const list = context.lists.get(listId);
      return list ? addShoppingEntries(context, list, entries, history) : {};
    },
  });
}

/** The list's items in Recently deleted, oldest deletion first. */
export async function loadDeletedItems(
  { services: { repository } }: AppStore,
  listId: string,
): Promise<Item[]> {
  const summaries = (await repository.loadTrashSummaries())
    .filter(({ sourceList }) => sourceList?.id === listId)
    .slice(0, MAX_HISTORY_DELETION_COUNT)
    .reverse();
  const entries = await Promise.all(summaries.map(({ id }) => repository.loadTrashEntry(id)));
  return entries.flatMap((entry) => entry?.rows.items ?? []);
}
