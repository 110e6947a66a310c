import { useCallback, useEffect } from 'react';
import { useDebounce } from 'use-debounce';

import { useServices } from '@/contexts/ServicesContext';
import { useLoadedValue } from '@/hooks/useLoadedValue';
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
  const searchPlaces = useCallback(() => {
    if (!isSearchableQuery(debouncedQuery)) return undefined;
    return placeSearch
      .searchPlaces(debouncedQuery)
      .then((places) => ({ query: debouncedQuery, places }));
  }, [placeSearch, debouncedQuery]);
  const { value, hasFailed, reload } = useLoadedValue(
    searchPlaces,
    'Searching the place file failed',
  );

  useEffect(
    () => () => {
      placeSearch
        .close()
        .catch((error: unknown) => console.warn('Closing the place file failed', error));
    },
    [placeSearch],
  );

  function getResults(): PlaceResults {
    if (!isSearchableQuery(query)) return { status: 'idle' };
    if (value) return { status: 'found', ...value };
    return { status: hasFailed ? 'failed' : 'loading' };
  }

  return { results: getResults(), retry: reload };
}
