import type { Item, Subitem } from '@/lib/model/item';
import type { List } from '@/lib/model/list';

import { listTypes } from './listTypes';

const MAX_COLLAPSED_CHECKBOX_COUNT = 8;
/** A row is not virtualized, so Quick Look shows the subitems beyond this count. */
const MAX_EXPANDED_COUNT = 50;

export interface SubitemSelection {
  shownSubitems: readonly Subitem[];
  isExpandable: boolean;
  /** The count of subitems that an expanded row leaves out. */
  overflowCount: number;
}

export function selectShownSubitems(item: Item, list: List, isExpanded: boolean): SubitemSelection {
  const subitems = listTypes[list.type].subitemStyle ? item.subitems : [];
  const collapsedSubitems = subitems.length > 0 ? selectCollapsedSubitems(item, list) : [];
  const shownSubitems = isExpanded ? subitems.slice(0, MAX_EXPANDED_COUNT) : collapsedSubitems;
  return {
    shownSubitems,
    isExpandable: collapsedSubitems.length < subitems.length,
    overflowCount: isExpanded ? subitems.length - shownSubitems.length : 0,
  };
}

function selectCollapsedSubitems({ state, subitems }: Item, list: List): readonly Subitem[] {
  if (state !== 'normal') return [];
  if (listTypes[list.type].subitemStyle === 'steps') {
    return subitems.filter(({ done }) => !done).slice(0, 1);
  }
  return list.condensed ? [] : subitems.slice(0, MAX_COLLAPSED_CHECKBOX_COUNT);
}
