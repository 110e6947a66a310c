import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import type { Section } from '@/lib/model/section';

/** One list with all of its rows, as files hold it. Sections and items are in manual order. */
export interface ListContents {
  list: List;
  sections: readonly Section[];
  items: readonly Item[];
}
