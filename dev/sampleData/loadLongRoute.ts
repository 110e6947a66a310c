import { insertRow } from '@/lib/changes/changeSet';
import { createList } from '@/lib/lists/createList';
import { createItem } from '@/lib/model/item';
import { ORDER_GAP } from '@/lib/ordering/order';
import type { Services } from '@/services/services';
import { startApp } from '@/stores/actions/startApp';
import { createAppStore } from '@/stores/appStore';
import { runOperation } from '@/stores/runOperation';

const LIST_ID = 'long-route';
const WAYPOINT_COUNT = 500;

/** Stores a waypoint list that winds from Spain to Poland, to try the map at scale. */
export async function loadLongRoute(services: Services): Promise<void> {
  const store = createAppStore(services);
  await startApp(store);
  const createdAt = services.getNow().toISOString();
  const list = createList({
    id: LIST_ID,
    name: 'Grand tour',
    type: 'waypoints',
    order: 0,
    createdAt,
  });
  const items = Array.from({ length: WAYPOINT_COUNT }, (_, index) =>
    createItem({
      id: `${LIST_ID}-${index}`,
      listId: LIST_ID,
      order: index * ORDER_GAP,
      createdAt,
      title: `Stop ${index + 1}`,
      coordinate: {
        latitude: 40 + index * 0.026,
        longitude: -3 + index * 0.04 + 3 * Math.sin(index / 18),
      },
    }),
  );
  await runOperation(store, {
    computeChanges: ({ lists }) =>
      lists.has(LIST_ID) ? {} : { lists: [insertRow(list)], items: items.map(insertRow) },
  });
}
