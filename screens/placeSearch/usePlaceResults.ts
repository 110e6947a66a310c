import { useEffect, useState } from 'react';
import { useDebounce } from 'use-debounce';

import { useServices } from '@/contexts/ServicesContext';
import type { Place } from '@/lib/places/place';
import { isSearchableQuery } from '@/lib/places/searchWords';

const DEBOUNCE_MS = 120;

export type PlaceResults =
  | { status: 'idle' | 'loading' | 'failed' }
  | { status: 'found'; query: string; places: readonly Place[] };

/** The previous results stay while the next ones load, so the list does not flash. */
export function usePlaceResults(query: string): { results: PlaceResults; retry(): void } {
  const { places: placeSearch } = useServices();
  const [debouncedQuery] = useDebounce(query, DEBOUNCE_MS);
  const [results, setResults] = useState<PlaceResults>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isSearchableQuery(debouncedQuery)) return;
    let isCurrent = true;
    placeSearch.searchPlaces(debouncedQuery).then(
      (places) => isCurrent && setResults({ status: 'found', query: debouncedQuery, places }),
      (error: unknown) => {
        console.warn('Searching the place file failed', error);
        if (isCurrent) setResults({ status: 'failed' });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [placeSearch, debouncedQuery, retryCount]);

  useEffect(
    () => () => {
      placeSearch
        .close()
        .catch((error: unknown) => console.warn('Closing the place file failed', error));
    },
    [placeSearch],
  );

  return {
    results: isSearchableQuery(query) ? results : { status: 'idle' },
    retry() {
      setResults({ status: 'loading' });
      setRetryCount((count) => count + 1);
    },
  };
}
