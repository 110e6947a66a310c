import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { parseCategories } from '@/lib/lists/categories';
import { buildItem, buildList } from '@/test/builders';
import { advanceTime, renderApp } from '@/test/renderApp';

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });
const findNameField = () => screen.findByLabelText('List name');

test('"+", "New list", a name and Return create a checklist and open it', async () => {
  const { user, services, view } = await renderApp();
  await user.press(await findButton('Create a list or bundle'));
  await user.press(await findButton('New list'));

  await user.type(await findNameField(), 'Trip', { submitEditing: true });
  await advanceTime(0);

  const { lists } = await services.repository.loadOverview();
  expect(lists).toMatchObject([{ name: 'Trip', type: 'standard', marker: 'checkbox' }]);
  expect(view.getPathname()).toBe(`/lists/${lists[0]?.id}`);
});

test.each([
  ['a blank name', '  ', 'Enter a name.'],
  ['an 81-character name', 'a'.repeat(81), 'Use 80 characters or fewer.'],
])('%s is refused at the field', async (_description, name, expectedMessage) => {
  const { user } = await renderApp({ url: '/lists/new' });
  await user.paste(await findNameField(), name);

  await user.press(await findButton('Save'));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('tapping Save twice commits once', async () => {
  const { user, services } = await renderApp({ url: '/lists/new' });
  await user.paste(await findNameField(), 'Trip');
  const commit = jest.spyOn(services.repository, 'commit');
  const saveButton = await findButton('Save');

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime(0);

  expect(commit).toHaveBeenCalledTimes(1);
});

test('a failed write shows an error and keeps the typed name', async () => {
  const { user, services } = await renderApp({ url: '/lists/new' });
  await user.paste(await findNameField(), 'Trip');
  jest.spyOn(services.repository, 'commit').mockRejectedValueOnce(new Error('Disk full'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

  await user.press(await findButton('Save'));

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(await findNameField()).toHaveDisplayValue('Trip');
});

test('a typed name is restored after a restart', async () => {
  const { user, services, view } = await renderApp({ url: '/lists/new' });
  await user.paste(await findNameField(), 'Half a thought');
  await advanceTime(1000);
  view.unmount();

  await renderApp({ url: '/lists/new', services });

  expect(await findNameField()).toHaveDisplayValue('Half a thought');
});

test('a chosen type is restored after a restart', async () => {
  const { user, services, view } = await renderApp({ url: '/lists/new' });
  await user.press(await findButton('Type, Standard'));
  await user.press(await screen.findByRole('radio', { name: 'Diary' }));
  await advanceTime(1000);
  view.unmount();

  await renderApp({ url: '/lists/new', services });

  expect(await findButton('Type, Diary')).toBeOnTheScreen();
});

test('Save returns to the List Detail that opened the editor, and Back then leads to Lists', async () => {
  const list = buildList();
  const { user, view } = await renderApp({ data: { lists: [list] }, url: `/lists/${list.id}` });
  act(() => router.navigate(`/lists/${list.id}/edit`));

  await user.press(await findButton('Save'));
  await user.press(await findButton('Back'));

  expect(view.getPathname()).toBe('/');
});

describe('a pack list with an item in Shelter', () => {
  const list = buildList({ type: 'packWeight', categories: parseCategories('Food, Shelter') });
  const item = buildItem(list, { title: 'Tent', category: 'Shelter', fields: { weight: 900 } });
  const renderEditor = () =>
    renderApp({ data: { lists: [list], items: [item] }, url: `/lists/${list.id}/edit` });

  test('choosing Standard says that Weight will be hidden', async () => {
    const { user } = await renderEditor();

    await user.press(await findButton('Type, Pack weight'));
    await user.press(await screen.findByRole('radio', { name: 'Standard' }));

    expect(await screen.findByText(/^This type hides: Weight\./)).toBeOnTheScreen();
  });

  test('Undo after removing Shelter puts the item back in it', async () => {
    const { user, services } = await renderEditor();
    await user.press(await findButton('Remove Shelter'));
    await user.press(await findButton('Save'));
    await screen.findByText('Saved. 1 item moved to “None”.');

    await user.press(await findButton('Undo'));

    expect(await services.repository.loadItems(list.id)).toMatchObject([{ category: 'Shelter' }]);
  });
});

test('an unreadable opening balance is refused at the field', async () => {
  const { user } = await renderApp({ url: '/lists/new?type=account' });
  await user.paste(await screen.findByLabelText('Opening balance'), '12..4');

  await user.press(await findButton('Save'));

  expect(await screen.findByText('“12..4” is not an amount.')).toBeOnTheScreen();
});

test('a column that is added, named and given a kind is saved', async () => {
  const { user, services } = await renderApp({ url: '/lists/new?type=data' });
  await user.paste(await findNameField(), 'Runs');
  await user.press(await findButton('Add a column'));
  await user.paste(await screen.findByLabelText('Name of column 2'), 'Length');
  await user.press(await findButton('Kind of column 2, Text'));
  await user.press(await screen.findByRole('radio', { name: 'Distance' }));

  await user.press(await findButton('Save'));

  const { lists } = await services.repository.loadOverview();
  expect(lists[0]?.columns).toEqual([
    { id: 'value', name: 'Value', kind: 'text' },
    { id: expect.any(String), name: 'Length', kind: 'distance' },
  ]);
});
