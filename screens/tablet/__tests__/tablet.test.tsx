import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler, Dimensions } from 'react-native';

import { stackNavigator } from '@/hooks/useNavigator';
import type { Size } from '@/lib/geometry/geometry';
import { buildBundle, buildItems, buildList } from '@/test/builders';
import { chooseRowAction } from '@/test/itemRows';
import { advanceTime, renderApp } from '@/test/renderApp';

const LANDSCAPE = { width: 1194, height: 834 };
const PORTRAIT = { width: 834, height: 1194 };

const bundle = buildBundle({ name: 'Trip' });
const packing = buildList({ name: 'Packing', marker: 'checkbox' });
const sights = buildList({ name: 'Sights', bundleId: bundle.id });
const items = buildItems(packing, ['Tent', 'Stove', 'Lamp']);

function resizeApp(size: Size) {
  act(() => Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } }));
}

async function openTablet(url = `/lists/${packing.id}`) {
  resizeApp(LANDSCAPE);
  const data = { bundles: [bundle], lists: [packing, sights], items };
  const app = await renderApp({ data, url });
  await screen.findByRole('tab', { name: 'Lists' });
  return {
    ...app,
    pressButton: async (name: string | RegExp) =>
      app.user.press(await screen.findByRole('button', { name })),
    async editItem(title: string) {
      await chooseRowAction(app.user, new RegExp(`^${title}`), 'Edit');
      await advanceTime(0);
    },
  };
}

const queryWindows = () => screen.queryAllByLabelText('Editor window');
const getSidebar = () => within(screen.getByLabelText('Sidebar'));

afterEach(() => jest.restoreAllMocks());

describe('the sidebar', () => {
  test('a pressed card is marked and its list opens beside it', async () => {
    const { pressButton } = await openTablet('/');

    await pressButton(/^Packing/);

    expect(await screen.findByText('Tent')).toBeOnTheScreen();
    expect(getSidebar().getByRole('button', { name: /^Packing/ })).toBeSelected();
  });

  test('a bundle opens inside it and the open list stays', async () => {
    const { pressButton } = await openTablet();

    await pressButton(/^Trip/);

    expect(getSidebar().getByText('Sights')).toBeOnTheScreen();
    expect(screen.getByText('Tent')).toBeOnTheScreen();
  });

  test('deleting the open list closes it and offers one Undo', async () => {
    const { user, pressButton } = await openTablet();

    await chooseRowAction(user, /^Packing/, 'Delete');
    await pressButton('Delete list');

    expect(await screen.findByText('No list open')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'Undo' })).toHaveLength(1);
  });

  test('returning from another tab reopens the list', async () => {
    const { user } = await openTablet();
    await user.press(screen.getByRole('tab', { name: 'Settings' }));
    expect(screen.queryByText('Tent')).not.toBeOnTheScreen();

    await user.press(screen.getByRole('tab', { name: 'Lists' }));

    expect(await screen.findByText('Tent')).toBeOnTheScreen();
  });

  test('returning from another tab with no list open shows the sidebar', async () => {
    const { user } = await openTablet('/');
    await user.press(screen.getByRole('tab', { name: 'Settings' }));

    await user.press(screen.getByRole('tab', { name: 'Lists' }));

    expect(await getSidebar().findByRole('button', { name: /^Packing/ })).toBeVisible();
  });

  test('a search result opens Quick Look beside it', async () => {
    const { user, pressButton } = await openTablet('/');
    await user.paste(screen.getByLabelText('Search everything'), 'stove');

    await pressButton('Stove');
    await pressButton('Back');

    expect(await screen.findByText('Tent')).toBeOnTheScreen();
    expect(getSidebar().getByDisplayValue('stove')).toBeOnTheScreen();
  });

  test('a list opened from another tab appears beside it', async () => {
    await openTablet('/today');

    act(() => stackNavigator.openList(packing.id));

    expect(await getSidebar().findByRole('button', { name: /^Packing/ })).toBeSelected();
  });

  test('a new list opens beside it after Save', async () => {
    const { pressButton } = await openTablet('/lists/new');
    fireEvent.changeText(await screen.findByLabelText('List name'), 'Books');

    await pressButton('Save');

    expect(await getSidebar().findByRole('button', { name: /^Books/ })).toBeSelected();
  });
});

describe('editor windows', () => {
  test('saving keeps a tick made in the list meanwhile', async () => {
    const { user, editItem, pressButton, services } = await openTablet();
    await editItem('Tent');
    fireEvent.changeText(screen.getByDisplayValue('Tent'), 'Tarp');
    await user.press(screen.getByRole('checkbox', { name: /Tent/ }));

    await pressButton('Save');

    expect(await services.repository.loadItems(packing.id)).toContainEqual(
      expect.objectContaining({ title: 'Tarp', state: 'completed' }),
    );
  });

  test('a third editor is refused and the open ones keep their text', async () => {
    const { editItem, pressButton } = await openTablet();
    await editItem('Tent');
    fireEvent.changeText(screen.getByDisplayValue('Tent'), 'Tarp');
    await editItem('Stove');

    await editItem('Lamp');
    expect(screen.getByText('Two editors are already open')).toBeOnTheScreen();
    await pressButton('OK');

    expect(queryWindows()).toHaveLength(2);
    expect(screen.getByDisplayValue('Tarp')).toBeOnTheScreen();
  });

  test('closing with unsaved changes asks first', async () => {
    const { editItem, pressButton } = await openTablet();
    await editItem('Tent');
    fireEvent.changeText(screen.getByDisplayValue('Tent'), 'Tarp');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Tarp')).toBeOnTheScreen();
  });

  test('hardware Back closes only the front window', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const { editItem } = await openTablet();
    await editItem('Tent');
    await editItem('Stove');

    await act(async () =>
      addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }),
    );

    expect(screen.queryByDisplayValue('Stove')).not.toBeOnTheScreen();
    expect(screen.getByDisplayValue('Tent')).toBeOnTheScreen();
  });

  test('the help link hides the window until Help is left', async () => {
    const { editItem, pressButton } = await openTablet();
    await editItem('Tent');

    await pressButton(/^Help/);
    expect(queryWindows()).toHaveLength(0);
    await pressButton('Back');

    expect(queryWindows()).toHaveLength(1);
  });

  test('in portrait the editor opens in the detail pane', async () => {
    const { editItem } = await openTablet();
    resizeApp(PORTRAIT);

    await editItem('Tent');

    expect(screen.getByDisplayValue('Tent')).toBeOnTheScreen();
    expect(queryWindows()).toHaveLength(0);
  });
});
