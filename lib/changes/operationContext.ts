import type { ItemIndex } from '@/lib/items/itemIndex';
import type { Bundle } from '@/lib/model/bundle';
import type { List } from '@/lib/model/list';
import type { Media } from '@/lib/model/media';
import type { Section } from '@/lib/model/section';
import type { Settings } from '@/lib/model/settings';
import { sortByOrder } from '@/lib/ordering/order';

/** The current data, from which a pure function computes a change set. */
export interface OperationContext {
  bundles: ReadonlyMap<string, Bundle>;
  lists: ReadonlyMap<string, List>;
  sections: ReadonlyMap<string, Section>;
  media: ReadonlyMap<string, Media>;
  settings: Settings;
  /** All items of a list that the operation named in `listIds`. A deleted list has none. */
  getItemIndex(listId: string): ItemIndex;
  now: Date;
  createId(): string;
}

export function getOwnedSections(
  sections: ReadonlyMap<string, Section>,
  ownerId: string,
): Section[] {
  return sortByOrder([...sections.values()].filter((section) => section.ownerId === ownerId));
}
