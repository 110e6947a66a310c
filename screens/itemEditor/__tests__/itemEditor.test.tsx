import { fireEvent, screen } from '@testing-library/react-native';

import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import { buildItem, buildList } from '@/test/builders';
import { advanceTime, renderApp } from '@/test/renderApp';

async function openEditor(list: List, item?: Item) {
  const url = `/lists/${list.id}/items/${item ? `${item.id}/edit` : 'new'}`;
  const app = await renderApp({ data: { lists: [list], items: item && [item] }, url });
  await screen.findByRole('button', { name: 'Save' });
  return {
    ...app,
    url,
    pressButton: async (name: string | RegExp) =>
      app.user.press(await screen.findByRole('button', { name })),
    loadItems: () => app.services.repository.loadItems(list.id),
  };
}

function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

afterEach(() => jest.restoreAllMocks());

test('tapping Save twice stores one item', async () => {
  const { loadItems } = await openEditor(buildList());
  enterText('Title', 'Tent');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime(0);

  expect(await loadItems()).toMatchObject([{ title: 'Tent' }]);
});

test('an empty item is refused', async () => {
  const { pressButton } = await openEditor(buildList({ type: 'diary' }));

  await pressButton('Save');

  expect(await screen.findByText('Enter some text or a value to save.')).toBeOnTheScreen();
});

test('an invalid weight is refused at the field, and the other text stays', async () => {
  const { pressButton } = await openEditor(buildList({ type: 'packWeight' }));
  enterText('Item', 'Tent');
  enterText('Weight', 'heavy');

  await pressButton('Save');

  expect(await screen.findByText(/“heavy” is not a weight/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Item')).toHaveDisplayValue('Tent');
});

test('a failed save shows an error and keeps the form', async () => {
  const { services, pressButton } = await openEditor(buildList());
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  jest.spyOn(services.repository, 'commit').mockRejectedValueOnce(new Error('Disk full'));
  enterText('Title', 'Tent');

  await pressButton('Save');

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tent');
});

test('text typed just before the app closes is back after a restart', async () => {
  const { services, view, url } = await openEditor(buildList());
  enterText('Title', 'Tent');

  view.unmount();
  await renderApp({ services, url });

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Tent');
  expect(screen.getByText('Your unsaved changes are back.')).toBeOnTheScreen();
});

test.each([
  ['Save', ['Save']],
  ['a confirmed discard', ['Close', 'Discard changes']],
])('%s removes the draft', async (_description, buttonNames) => {
  const { services, pressButton } = await openEditor(buildList());
  enterText('Title', 'Tent');
  await advanceTime(1000);

  for (const name of buttonNames) await pressButton(name);
  await advanceTime(1000);

  expect((await services.repository.readValues('draft:')).size).toBe(0);
});

test('an account entry of 12.50 is a withdrawal unless Deposit is chosen', async () => {
  const { pressButton, loadItems } = await openEditor(buildList({ type: 'account' }));
  enterText('Amount', '12.50');

  await pressButton('Save');

  expect(await loadItems()).toMatchObject([{ fields: { amount: { minorUnits: -1250 } } }]);
});

test('a picked day, time and tag are stored as a wall-clock date', async () => {
  const { services, user, pressButton, loadItems } = await openEditor(buildList());
  services.datePicker.answers.push(new Date(2027, 2, 14, 12), new Date(2000, 0, 1, 2, 30));

  await pressButton('Add phone, address, date…');
  await pressButton('Date, Add a date');
  await pressButton('Time, Add a time');
  await user.press(screen.getByRole('radio', { name: 'Reservation' }));
  await pressButton('Save');

  expect(await loadItems()).toMatchObject([{ date: '2027-03-14T02:30', dateKind: 'reservation' }]);
});

test('Return in a step adds the next step below it', async () => {
  const list = buildList({ type: 'multiList' });
  const subitems = ['Sand', 'Paint'].map((text) => ({ id: text, text, done: false }));
  const { pressButton, loadItems } = await openEditor(list, buildItem(list, { subitems }));

  fireEvent(screen.getByLabelText('Step 1'), 'submitEditing');
  enterText('Step 2', 'Prime');
  await pressButton('Save');

  expect(await loadItems()).toMatchObject([
    { subitems: [{ id: 'Sand' }, { text: 'Prime' }, { id: 'Paint' }] },
  ]);
});

test('level 2 for the first row of an outline is refused with the reason', async () => {
  const { user } = await openEditor(buildList({ type: 'outline' }));

  await user.press(screen.getByRole('radio', { name: 'Level 2' }));

  expect(screen.getByText(/only go one level below/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Level 1' })).toBeChecked();
});
