import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';

import { useFormatContext } from '@/contexts/FormatContext';
import { useAppState, useAppStore } from '@/contexts/StoreContext';
import { useCommitListener } from '@/hooks/useCommitListener';
import { applyRowChanges } from '@/lib/changes/changeSet';
import { indexById } from '@/lib/collections/indexById';
import { toLocalDay } from '@/lib/dates/localDate';
import type { Item } from '@/lib/model/item';
import { belongsOnAgenda, buildAgenda, type AgendaGroup } from '@/lib/today/buildAgenda';

export interface Agenda {
  /** Undefined until the first load has finished. */
  groups?: AgendaGroup[];
  hasFailed: boolean;
  retry(): void;
}

/** Loads the dated items when the tab gains focus and at midnight, and follows changes meanwhile. */
export function useAgenda(): Agenda {
  const store = useAppStore();
  const lists = useAppState((state) => state.lists);
  const { now } = useFormatContext();
  const today = toLocalDay(now);
  const isFocused = useIsFocused();
  const [itemsById, setItemsById] = useState<ReadonlyMap<string, Item>>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!isFocused || hasFailed) return;
    // In the queue, no commit falls between the query and its result.
    store
      .enqueue(async () => {
        const { repository, getNow } = store.services;
        const items = await repository.loadDatedItems(today);
        const loadTime = getNow();
        setItemsById(indexById(items.filter((item) => belongsOnAgenda(item, loadTime))));
      })
      .catch((error: unknown) => {
        console.warn(`Loading the dated items from ${today} failed`, error);
        setHasFailed(true);
      });
  }, [store, today, isFocused, hasFailed]);

  useCommitListener(({ items = [] }) => {
    if (!isFocused) return;
    setItemsById((shownItems) => {
      const changes = items.filter(
        ({ id, after }) => shownItems?.has(id) || (after && belongsOnAgenda(after, now)),
      );
      return shownItems && applyRowChanges(shownItems, changes);
    });
  });

  const groups = useMemo(
    () => itemsById && buildAgenda(itemsById.values(), lists, now),
    [itemsById, lists, now],
  );
  return { groups, hasFailed, retry: () => setHasFailed(false) };
}
