import { screen, waitFor, type UserEventInstance } from '@testing-library/react-native';

import { buildItem, buildItems, buildList } from '../builders';
import { chooseListMenuAction, chooseRowAction, searchList } from '../itemRows';
import { buildOutline } from '../outlines';
import { advanceTime, renderApp } from '../renderApp';

async function toggleListOptions(user: UserEventInstance, optionLabels: readonly string[]) {
  await chooseListMenuAction(user, 'Edit list');
  for (const name of optionLabels) await user.press(await screen.findByRole('switch', { name }));
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await advanceTime(0);
}

test('check 3: an inactive item disappears while inactive items are hidden, then reappears', async () => {
  const list = buildList();
  const data = { lists: [list], items: buildItems(list, ['Tent', 'Snowshoes']) };
  const { user } = await renderApp({ data, url: `/lists/${list.id}` });

  await toggleListOptions(user, ['Three states', 'Hide inactive items']);
  await chooseRowAction(user, 'Snowshoes', 'Mark inactive');
  await waitFor(() => expect(screen.queryByText('Snowshoes')).not.toBeOnTheScreen());
  expect(screen.getByText('Tent')).toBeOnTheScreen();

  await toggleListOptions(user, ['Hide inactive items']);
  expect(await screen.findByRole('checkbox', { name: 'Snowshoes, inactive' })).toBeOnTheScreen();
});

test('check 4: a row after a level-2 row is level 2, indents to x.y.1, and indents no further', async () => {
  const list = buildList({ type: 'outline' });
  const data = { lists: [list], items: buildOutline(list, ['Trail', '>Water', 'Home']) };
  const { user } = await renderApp({ data, url: `/lists/${list.id}` });

  await chooseRowAction(user, '1.1, Water', 'Add row below');
  await user.type(screen.getByLabelText('Add a row'), 'Filters', { submitEditing: true });
  expect(await screen.findByRole('button', { name: '1.2, Filters' })).toBeOnTheScreen();

  await chooseRowAction(user, '1.2, Filters', 'Indent');
  expect(await screen.findByRole('button', { name: '1.1.1, Filters' })).toBeOnTheScreen();

  await chooseRowAction(user, '1.1.1, Filters', 'Indent');
  expect(await screen.findByText('Outlines go three levels deep.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '1.1.1, Filters' })).toBeOnTheScreen();
});

test('check 11: a word that is only in a MultiList step finds the parent item', async () => {
  const list = buildList({ type: 'multiList' });
  const subitems = ['Fill the cracks', 'Buy primer'].map((text) => ({
    id: text,
    text,
    done: false,
  }));
  const items = [
    buildItem(list, { title: 'Paint the hallway', subitems }),
    buildItem(list, { title: 'Hang the shelves' }),
  ];
  const { user } = await renderApp({ data: { lists: [list], items }, url: `/lists/${list.id}` });

  await searchList(user, 'primer');

  await waitFor(() => expect(screen.queryByText('Hang the shelves')).not.toBeOnTheScreen());
  expect(screen.getByText('Paint the hallway')).toBeOnTheScreen();
});
