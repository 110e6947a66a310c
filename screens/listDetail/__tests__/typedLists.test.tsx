import { fireEvent, screen } from '@testing-library/react-native';

import { listTypes } from '@/lib/listTypes/listTypes';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import { buildItem, buildList } from '@/test/builders';
import { advanceTime, renderApp } from '@/test/renderApp';

async function openList(listValues: Partial<List>, itemValues: Partial<Item>[] = []) {
  const list = buildList(listValues);
  const items = itemValues.map((values) => buildItem(list, values));
  const { services } = await renderApp({
    data: { lists: [list], items },
    url: `/lists/${list.id}`,
  });
  return { services, loadItems: () => services.repository.loadItems(list.id) };
}

async function pressControl(role: 'button' | 'checkbox', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

afterEach(() => jest.restoreAllMocks());

test('gear typed into a pack list gets its weight and keeps the chosen category', async () => {
  const { loadItems } = await openList({ type: 'packWeight', categories: ['Shelter', 'None'] });
  await enterText('Add an item', 'Tent 540 g');
  fireEvent.press(screen.getByRole('radio', { name: 'Shelter' }));
  await pressControl('button', 'Add');

  await enterText('Add an item', 'Stakes 9 g x8');
  await pressControl('button', 'Add');

  expect(await loadItems()).toMatchObject([
    { title: 'Tent', category: 'Shelter', fields: { weight: 540, quantity: 1 } },
    { title: 'Stakes', category: 'Shelter', fields: { weight: 9, quantity: 8 } },
  ]);
});

describe('the shopping add field', () => {
  const type = 'shopping';

  test('adds "3 oranges, 500 g rice" as two items with quantities', async () => {
    const { loadItems } = await openList({ type });

    await enterText('Add an item', '3 oranges, 500 g rice');
    await pressControl('button', 'Add');

    expect(await loadItems()).toMatchObject([
      { title: 'oranges', fields: { quantity: 3 } },
      { title: 'rice', fields: { quantity: 500, unit: 'g' } },
    ]);
  });

  test('previews "7 Up" as a quantity, and keeps it as typed on one tap', async () => {
    const { loadItems } = await openList({ type });
    await enterText('Add an item', '7 Up');
    expect(screen.getByLabelText('Will add Up × 7')).toBeOnTheScreen();

    await pressControl('button', 'Keep as typed');

    expect(await loadItems()).toMatchObject([{ title: '7 Up' }]);
  });

  test('reopens a completed item when its suggestion is picked', async () => {
    const { loadItems } = await openList({ type }, [{ title: 'Cheddar', state: 'completed' }]);

    await enterText('Add an item', 'che');
    await pressControl('button', 'Add Cheddar again');

    expect(await loadItems()).toMatchObject([{ title: 'Cheddar', state: 'normal' }]);
  });

  test('suggests an item that was deleted', async () => {
    await openList({ type }, [{ title: 'Cheddar' }]);
    const row = await screen.findByRole('button', { name: 'Cheddar' });
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    await screen.findByText('Deleted “Cheddar”');

    await enterText('Add an item', 'che');

    expect(await screen.findByRole('button', { name: 'Add Cheddar again' })).toBeOnTheScreen();
  });
});

test('ticking the next step of a MultiList task shows the following one', async () => {
  const subitems = ['Sand', 'Paint'].map((text) => ({ id: text, text, done: false }));
  await openList({ type: 'multiList' }, [{ title: 'Hallway', subitems }]);

  await pressControl('checkbox', 'Sand, not completed');

  expect(screen.getByRole('checkbox', { name: 'Paint, not completed' })).toBeOnTheScreen();
});

test('ticking an overdue date clears the alert and leaves the task open', async () => {
  await openList({ type: 'todo' }, [
    { title: 'Return books', date: '2027-01-08', dateKind: 'due' },
  ]);

  await pressControl('checkbox', 'Due date of Return books, Jan 8, overdue');

  expect(screen.getByText('1 open')).toBeOnTheScreen();
});

test('expanding a question shows its answer', async () => {
  await openList({ type: 'faq2' }, [{ title: 'Cash?', content: 'Hardly ever.' }]);

  await pressControl('button', 'Expand Cash?');

  expect(screen.getByText('Hardly ever.')).toBeOnTheScreen();
});

test('the call button of a contact dials the number', async () => {
  const { services } = await openList({ type: 'contacts' }, [
    { title: 'Ada', phone: '+1 303 555 0121' },
  ]);

  await pressControl('button', 'Call Ada');

  expect(services.links.appUrls).toEqual(['tel:+13035550121']);
});

test('clearing an account entry updates the card without deriving the balances again', async () => {
  const deriveValues = jest.spyOn(listTypes.account, 'deriveValues');
  await openList({ type: 'account' }, [
    { title: 'Salary', fields: { amount: { minorUnits: 5000, exponent: 2 } } },
  ]);
  await screen.findByText('$0.00 cleared');
  deriveValues.mockClear();

  await pressControl('checkbox', 'Salary, not completed');

  expect(screen.getByText('$50.00 cleared')).toBeOnTheScreen();
  expect(deriveValues).not.toHaveBeenCalled();
});

describe('the start reading of a new trip', () => {
  async function openNewTrip() {
    await openList({ type: 'mileage' }, [
      { date: '2027-01-02', fields: { vehicle: 'Scooter', odometerStart: 0, odometerEnd: 80_000 } },
      { date: '2027-01-05', fields: { vehicle: 'Van', odometerStart: 0, odometerEnd: 500_000 } },
    ]);
    await pressControl('button', 'New item');
  }

  test('follows the vehicle', async () => {
    await openNewTrip();

    await enterText('Vehicle', 'Scoo');
    await enterText('Vehicle', 'scooter');

    expect(screen.getByLabelText('Odometer start')).toHaveDisplayValue('80');
  });

  test('stays once the user has typed it', async () => {
    await openNewTrip();

    await enterText('Odometer start', '95');
    await enterText('Vehicle', 'Scooter');

    expect(screen.getByLabelText('Odometer start')).toHaveDisplayValue('95');
  });
});
