import type { ItemReference } from '@/lib/items/sectionItems';
import { updateItem } from '@/lib/items/updateItem';
import type { Coordinate } from '@/lib/model/values';

import type { AppStore } from '../appStore';
import { runOperation } from '../runOperation';

export function moveWaypoint(
  store: AppStore,
  item: ItemReference,
  coordinate: Coordinate,
  undoMessage: string,
) {
  return runOperation(store, {
    listIds: [item.listId],
    computeChanges: (context) => updateItem(context, item, () => ({ coordinate })),
    undoMessage,
  });
}
