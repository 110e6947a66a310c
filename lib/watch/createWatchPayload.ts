import { indexById } from '@/lib/collections/indexById';
import { getItemLabel } from '@/lib/items/itemLabel';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import type { Section } from '@/lib/model/section';
import { groupItems } from '@/lib/rows/groupItems';
import { createItemSorter } from '@/lib/rows/sortItems';
import type { Totals } from '@/lib/totals/totals';

import { MAX_WATCH_ITEM_COUNT, MAX_WATCH_TEXT_LENGTH, type WatchPayload } from './protocol';

export function isChecklist({ marker }: List): boolean {
  return marker === 'checkbox';
}

export function isTooLongForWatch(totals: Totals | undefined): boolean {
  return (totals?.activeCount ?? 0) > MAX_WATCH_ITEM_COUNT;
}

/** Takes `sections` and `manualItems` in manual order, and orders the items as List Detail does. */
export function sortItemsForWatch(
  list: List,
  sections: readonly Section[],
  manualItems: readonly Item[],
  languageTag: string,
): Item[] {
  const sortedItems = createItemSorter(list, languageTag)(manualItems);
  const itemsById = indexById(manualItems);
  return groupItems({ list, sections, manualItems, sortedItems })
    .flatMap(({ entries }) => entries)
    .flatMap(({ id }) => itemsById.get(id) ?? []);
}

/** Inactive items stay on the phone. */
export function createWatchPayload(list: List, items: readonly Item[], now: Date): WatchPayload {
  return {
    listId: list.id,
    name: truncateForWatch(list.name),
    tint: list.tint,
    sentAt: now.toISOString(),
    items: items
      .filter(({ state }) => state !== 'inactive')
      .map((item) => ({
        id: item.id,
        title: truncateForWatch(getItemLabel(item) ?? ''),
        state: item.state,
        revision: item.revision,
      })),
  };
}

function truncateForWatch(text: string): string {
  if (text.length <= MAX_WATCH_TEXT_LENGTH) return text;
  // The cut must not leave the first half of a surrogate pair.
  return `${text.slice(0, MAX_WATCH_TEXT_LENGTH - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}
