import type { ItemReference } from '@/lib/items/sectionItems';
import { changeCoordinate } from '@/lib/map/waypoints';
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
    computeChanges: (context) => changeCoordinate(context, item, coordinate),
    undoMessage,
  });
}
