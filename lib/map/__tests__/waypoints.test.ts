import { buildItem, buildList } from '@/test/builders';

import { listWaypoints, type Waypoint } from '../waypoints';

const list = buildList({ type: 'waypoints' });
const trailhead = buildItem(list, { title: 'Trailhead' });
const camp = buildItem(list, { title: 'Camp' });

function formatWaypoints(waypoints: Waypoint[]) {
  return waypoints.map(({ number, item }) => `${number} ${item.title}`);
}

test('an inactive item is left out and the next one keeps its number', () => {
  const waypoints = listWaypoints([{ ...trailhead, state: 'inactive' }, camp], []);
  expect(formatWaypoints(waypoints)).toEqual(['2 Camp']);
});

test('the edited item replaces its stored version', () => {
  const waypoints = listWaypoints([trailhead, camp], [], {
    item: { ...trailhead, title: 'Start' },
  });
  expect(formatWaypoints(waypoints)).toEqual(['1 Start', '2 Camp']);
});

test('a new item follows the item that it was added after', () => {
  const edited = { item: buildItem(list, { title: 'Spring' }), afterItemId: trailhead.id };
  expect(formatWaypoints(listWaypoints([trailhead, camp], [], edited))).toEqual([
    '1 Trailhead',
    '2 Spring',
    '3 Camp',
  ]);
});
