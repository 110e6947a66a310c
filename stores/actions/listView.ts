import { updateRow } from '@/lib/changes/changeSet';
import type { List } from '@/lib/model/list';
import type { HeaderRow } from '@/lib/rows/row';
import { changeSection } from '@/lib/sections/sectionChanges';

import type { AppStore } from '../appStore';
import { runOperation } from '../runOperation';

export function updateListView(
  store: AppStore,
  listId: string,
  changedValues: Partial<Pick<List, 'sortMode' | 'hideInactive'>>,
) {
  return runOperation(store, {
    computeChanges({ lists }) {
      const list = lists.get(listId);
      return list ? { lists: [updateRow(list, changedValues)] } : {};
    },
  });
}

/** A section stores its own collapsed state, and the list stores that of its automatic groups. */
export function setGroupCollapsed(
  store: AppStore,
  listId: string,
  { id: groupKey, heading }: HeaderRow,
  collapsed: boolean,
) {
  return runOperation(store, {
    computeChanges(context) {
      if (heading.kind === 'section') {
        return changeSection(context, heading.section.id, { collapsed });
      }
      const list = context.lists.get(listId);
      if (!list) return {};
      const otherKeys = list.collapsedGroupKeys.filter((key) => key !== groupKey);
      const collapsedGroupKeys = collapsed ? [...otherKeys, groupKey] : otherKeys;
      return { lists: [updateRow(list, { collapsedGroupKeys })] };
    },
  });
}
