import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import type { Item } from '@/lib/model/item';
import { buildItem, buildList, buildSection } from '@/test/builders';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { advanceTime, renderApp } from '@/test/renderApp';

const SPRING = { title: 'Spring', coordinate: { latitude: 40.01, longitude: -105 } };
const POSITION = { coordinate: { latitude: 40, longitude: -105 }, accuracyMeters: 8 };

async function openWaypoint(
  page: 'map' | 'editor',
  values: Partial<Item>,
  services = createFakeServices(),
) {
  const list = buildList({ type: 'waypoints' });
  const item = buildItem(list, values);
  const url = `/lists/${list.id}/${page === 'map' ? 'map' : `items/${item.id}/edit`}`;
  const { user } = await renderApp({ data: { lists: [list], items: [item] }, url, services });
  const pressButton = async (name: string) =>
    user.press(await screen.findByRole('button', { name }));
  await screen.findByRole('button', { name: 'Get GPS' });

  return {
    services,
    pressButton,
    async acquireFix() {
      await pressButton('Get GPS');
      await act(async () => services.gps.source.reportPosition(POSITION));
    },
    loadCoordinate: async () => (await services.repository.loadItems(list.id))[0]?.coordinate,
  };
}

/** Jest has no layout, and the map draws nothing until it has a size. */
async function layOutMap() {
  const layout = { width: 390, height: 560 };
  fireEvent(await screen.findByTestId('mapArea'), 'layout', { nativeEvent: { layout } });
  await advanceTime(0);
}

describe('Get GPS in the editor', () => {
  test('a fix fills in the location and shows its accuracy', async () => {
    const { acquireFix } = await openWaypoint('editor', { title: 'Spring' });

    await acquireFix();

    expect(screen.getByLabelText('Location')).toHaveDisplayValue('40, -105');
    expect(screen.getByText('Accurate to about 8 m')).toBeOnTheScreen();
  });

  test('5 s without a position shows that there is no signal', async () => {
    const { pressButton } = await openWaypoint('editor', SPRING);

    await pressButton('Get GPS');
    await advanceTime(5000);

    expect(screen.getByText(/^No GPS signal/)).toBeOnTheScreen();
  });

  test('closing the editor stops the receiver', async () => {
    const { services, pressButton } = await openWaypoint('editor', SPRING);
    await pressButton('Get GPS');

    await pressButton('Close');

    expect(services.gps.source.isReceiverRunning()).toBe(false);
  });

  test('moving to the background stops the receiver', async () => {
    const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
    const { services, pressButton } = await openWaypoint('editor', SPRING);
    await pressButton('Get GPS');

    await act(async () =>
      addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
    );

    expect(services.gps.source.isReceiverRunning()).toBe(false);
  });
});

describe('the map page', () => {
  test('opening it does not ask for location', async () => {
    const { services } = await openWaypoint('map', SPRING);

    expect(screen.getByText('Tap Get GPS for the distance and direction.')).toBeOnTheScreen();
    expect(services.gps.source.accessRequestCount).toBe(0);
  });

  test('a fix 0.01° south of the waypoint shows 1.1 km due north', async () => {
    const { acquireFix } = await openWaypoint('map', SPRING);

    await acquireFix();

    expect(screen.getByText('1.1 km')).toBeOnTheScreen();
    expect(screen.getByText('0° N')).toBeOnTheScreen();
  });

  test('a fix does not move a waypoint that has a coordinate', async () => {
    const { acquireFix, loadCoordinate } = await openWaypoint('map', SPRING);

    await acquireFix();

    expect(await loadCoordinate()).toEqual(SPRING.coordinate);
  });

  test('a fix is stored for a waypoint without a coordinate', async () => {
    const { acquireFix, loadCoordinate } = await openWaypoint('map', { title: 'Spring' });

    await acquireFix();

    expect(await loadCoordinate()).toEqual(POSITION.coordinate);
  });

  test('magnetic north in Colorado shows as a true heading of 8°', async () => {
    const { services } = await openWaypoint('map', SPRING);

    act(() => services.compass.reportHeading(0));

    expect(screen.getByText('Heading 8°')).toBeOnTheScreen();
  });

  test('a device without the sensor says that north is up', async () => {
    const services = createFakeServices();
    services.compass.hasSensor = false;

    await openWaypoint('map', SPRING, services);

    expect(await screen.findByText('No compass on this device, so north is up.')).toBeOnTheScreen();
  });

  test('Undo after placing the edited waypoint restores the text of its form', async () => {
    const { pressButton } = await openWaypoint('editor', { title: 'Spring' });
    fireEvent.changeText(screen.getByLabelText('Location'), '40.');
    await pressButton('Map & Compass');
    await layOutMap();
    await pressButton('Drop pin here');

    await pressButton('Undo');
    await pressButton('Close');

    expect(screen.getByLabelText('Location')).toHaveDisplayValue('40.');
  });
});

test('a waypoint that was added later to an earlier section has the lower number', async () => {
  const list = buildList({ type: 'waypoints' });
  const sections = [buildSection(list.id), buildSection(list.id)];
  const items = [
    buildItem(list, { title: 'Camp', sectionId: sections[1].id }),
    buildItem(list, { title: 'Trailhead', sectionId: sections[0].id }),
  ];

  await renderApp({ data: { lists: [list], sections, items }, url: `/lists/${list.id}/map` });

  expect(await screen.findByText(/^1\W+Trailhead/)).toBeOnTheScreen();
});
