import { listTypes } from '@/lib/listTypes/listTypes';
import { NO_CATEGORY } from '@/lib/model/item';
import type { List, ListOptions, ListTypeId } from '@/lib/model/list';

export function getDefaultListOptions(type: ListTypeId): ListOptions {
  return {
    cellLayout: 'titleAndContent',
    marker: 'checkbox',
    threeState: false,
    hideInactive: false,
    completedSection: false,
    condensed: false,
    categories: [NO_CATEGORY],
    sortMode: 'manual',
    outlineShownLevel: 3,
    columns: [],
    fields: {},
    ...listTypes[type].defaultOptions,
  };
}

export function createList(
  values: Pick<List, 'id' | 'name' | 'type' | 'order' | 'createdAt'> & Partial<List>,
): List {
  return { ...getDefaultListOptions(values.type), collapsedGroupKeys: [], ...values };
}
