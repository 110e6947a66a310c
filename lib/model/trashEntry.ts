import type { Bundle } from './bundle';
import type { Item } from './item';
import type { List } from './list';
import type { Section } from './section';
import type { Instant } from './values';

export interface DeletedRows {
  bundles: readonly Bundle[];
  lists: readonly List[];
  sections: readonly Section[];
  items: readonly Item[];
}

/** What Recently deleted shows of one deletion, without its rows. */
export interface TrashSummary {
  id: string;
  kind: 'bundle' | 'list' | 'items';
  /** The name of the bundle or list, or the text of the first item. */
  name: string;
  /** The list that deleted items came from. */
  sourceList?: List;
  itemCount: number;
  mediaIds: readonly string[];
  deletedAt: Instant;
}

export interface TrashEntry extends TrashSummary {
  rows: DeletedRows;
}
