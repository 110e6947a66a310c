import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useCommitListener } from '@/hooks/useCommitListener';
import { isToggleChange } from '@/lib/changes/itemChanges';
import { indexById } from '@/lib/collections/indexById';
import type { Item } from '@/lib/model/item';
import { normalizeQuery } from '@/lib/search/normalizeSearchText';

export const MAX_RESULT_COUNT = 200;

export interface ItemSearchResult {
  /** The query that `items` match. It lags behind the hook's argument while a search runs. */
  query: string;
  items: readonly Item[];
  status: 'complete' | 'truncated' | 'failed';
}

/** Searches the items of all lists, and keeps the result current as they change. */
export function useItemSearch(query: string): { result?: ItemSearchResult; retry(): void } {
  const { repository } = useServices();
  const [result, setResult] = useState<ItemSearchResult>();
  const [refreshCount, setRefreshCount] = useState(0);
  const refresh = () => setRefreshCount((count) => count + 1);

  useEffect(() => {
    let isStale = false;
    repository.searchItems(normalizeQuery(query), MAX_RESULT_COUNT + 1).then(
      (items) => {
        const status = items.length > MAX_RESULT_COUNT ? 'truncated' : 'complete';
        if (!isStale) setResult({ query, items: items.slice(0, MAX_RESULT_COUNT), status });
      },
      (error: unknown) => {
        console.warn('Searching all lists failed', error);
        if (!isStale) setResult({ query, items: [], status: 'failed' });
      },
    );
    return () => {
      isStale = true;
    };
  }, [repository, query, refreshCount]);

  useCommitListener(({ items: changes = [] }) => {
    if (changes.length === 0) return;
    if (!changes.every(isToggleChange)) return refresh();
    // A tick changes no text, so it updates the result without scanning all items again.
    const changesById = indexById(changes);
    setResult((current) => {
      if (!current?.items.some(({ id }) => changesById.has(id))) return current;
      const items = current.items.map((item) => changesById.get(item.id)?.after ?? item);
      return { ...current, items };
    });
  });

  return { result, retry: refresh };
}
