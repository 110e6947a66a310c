import type { Place } from '@/lib/places/place';
import { normalizeQuery, normalizeSearchText } from '@/lib/search/normalizeSearchText';
import type { PlaceSearch } from '@/services/places/placeSearch';

const PLACES: readonly Place[] = [
  {
    id: 1,
    kind: 'town',
    name: 'Denver',
    description: 'Colorado, United States',
    address: 'Denver, Colorado, United States',
    coordinate: { latitude: 39.7392, longitude: -104.9903 },
    url: 'https://en.wikipedia.org/wiki/Denver',
  },
  {
    id: 2,
    kind: 'business',
    name: 'Starbucks',
    description: 'American multinational coffee company',
    url: 'https://www.starbucks.com/',
  },
  {
    id: 3,
    kind: 'encyclopedia',
    name: 'Colorado',
    description: 'United States',
    url: 'https://en.wikipedia.org/wiki/Colorado',
  },
];

/** Searches three fixed records. With `isFailing`, it acts as if the place file did not load. */
export function createFixedPlaceSearch({ isFailing = false } = {}) {
  const placeSearch = {
    isFailing,
    async searchPlaces(query: string) {
      if (placeSearch.isFailing) throw new Error('The place file failed to load');
      return PLACES.filter(({ name }) => normalizeSearchText(name).includes(normalizeQuery(query)));
    },
    close: async () => undefined,
  };
  return placeSearch satisfies PlaceSearch;
}
