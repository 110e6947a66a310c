import { fireEvent, screen } from '@testing-library/react-native';

import { createDeferred } from '@/lib/async/createDeferred';
import * as rowDescriptions from '@/lib/listTypes/describeItemRow';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import { buildItem, buildItems, buildList, buildSection, type TestData } from '@/test/builders';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { chooseListMenuAction, chooseRowAction, searchList } from '@/test/itemRows';
import { buildOutline } from '@/test/outlines';
import { advanceTime, renderApp } from '@/test/renderApp';

const checklist = buildList();
const outline = buildList({ type: 'outline' });

afterEach(() => jest.restoreAllMocks());

function renderList(list: List, items: Item[], data: TestData = {}, search = '') {
  return renderApp({ data: { lists: [list], items, ...data }, url: `/lists/${list.id}${search}` });
}

function silenceWarnings() {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
}

test('a link to a deleted list shows the not-found state', async () => {
  await renderApp({ url: '/lists/deleted' });

  expect(await screen.findByText('This list is gone')).toBeOnTheScreen();
});

test('a list that fails to load opens on "Try again"', async () => {
  silenceWarnings();
  const services = createFakeServices();
  jest.spyOn(services.repository, 'loadItems').mockRejectedValueOnce(new Error('Read failed'));
  const url = `/lists/${checklist.id}`;
  const { user } = await renderApp({ data: { lists: [checklist] }, url, services });

  await user.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('No items — tap + to add.')).toBeOnTheScreen();
});

test('pasted lines become separate items, without the blank ones', async () => {
  const { user, services } = await renderList(checklist, []);

  await user.paste(await screen.findByLabelText('Add an item'), 'Tent\r\n\r\n Stove \nMap');

  await screen.findByText('Added 3 items');
  const items = await services.repository.loadItems(checklist.id);
  expect(items.map(({ title }) => title)).toEqual(['Tent', 'Stove', 'Map']);
});

test('text in the add field is still there after a search', async () => {
  const { user } = await renderList(checklist, []);
  await user.type(await screen.findByLabelText('Add an item'), 'Tent');

  await searchList(user, 'stove');
  await user.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(await screen.findByDisplayValue('Tent')).toBeOnTheScreen();
});

test('an item that cannot be stored stays in the add field', async () => {
  silenceWarnings();
  const { user, services } = await renderList(checklist, []);
  jest.spyOn(services.repository, 'commit').mockRejectedValueOnce(new Error('Disk full'));

  await user.type(await screen.findByLabelText('Add an item'), 'Tent', { submitEditing: true });

  await screen.findByText(/couldn’t be saved/);
  expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('Tent');
});

test('Undo after deleting an outline row restores its children too', async () => {
  const { user } = await renderList(outline, buildOutline(outline, ['Trail', '>Water']));
  await chooseRowAction(user, '1, Trail', 'Delete');
  await screen.findByText('No items — tap + to add.');

  await user.press(screen.getByRole('button', { name: 'Undo' }));

  expect(await screen.findByRole('button', { name: '1.1, Water' })).toBeOnTheScreen();
});

test('a row indented in the add bar below a collapsed row comes into view', async () => {
  const list = { ...outline, outlineShownLevel: 1 as const };
  const { user } = await renderList(list, buildOutline(list, ['Trail']));

  await user.press(await screen.findByRole('button', { name: 'Indent the new row' }));
  await user.type(screen.getByLabelText('Add a row'), 'Water', { submitEditing: true });

  expect(await screen.findByRole('button', { name: '1.1, Water' })).toBeOnTheScreen();
});

describe('while the rows from the add bar are not yet stored', () => {
  async function renderOutlineWithPausedCommits(lines: string[]) {
    const app = await renderList(outline, buildOutline(outline, lines));
    const { repository } = app.services;
    const commit = repository.commit.bind(repository);
    const pause = createDeferred();
    jest.spyOn(repository, 'commit').mockImplementation(async (...parameters) => {
      await pause.promise;
      return commit(...parameters);
    });
    const addRow = async (title: string) =>
      app.user.type(await screen.findByLabelText('Add a row'), title, { submitEditing: true });
    return { ...app, addRow, resumeCommits: pause.resolve };
  }

  test('Indent applies to the next row', async () => {
    const { user, addRow, resumeCommits } = await renderOutlineWithPausedCommits([]);
    await addRow('Trail');
    await addRow('Camp');

    await user.press(screen.getByRole('button', { name: 'Indent the new row' }));
    resumeCommits();
    await screen.findByRole('button', { name: '2, Camp' });
    await addRow('Tent');

    expect(await screen.findByRole('button', { name: '2.1, Tent' })).toBeOnTheScreen();
  });

  test('rows added below another keep the order in which they were typed', async () => {
    const { user, addRow, resumeCommits } = await renderOutlineWithPausedCommits(['Trail', 'Home']);
    await chooseRowAction(user, '1, Trail', 'Add row below');

    await addRow('Camp');
    await addRow('Summit');
    resumeCommits();

    expect(await screen.findByRole('button', { name: '3, Summit' })).toBeOnTheScreen();
  });
});

test('a search shows a match inside a collapsed section', async () => {
  const section = buildSection(checklist.id, { collapsed: true });
  const items = [buildItem(checklist, { title: 'Crème fraîche', sectionId: section.id })];
  const { user } = await renderList(checklist, items, { sections: [section] });

  await searchList(user, 'CREME');

  expect(await screen.findByRole('button', { name: 'Crème fraîche' })).toBeOnTheScreen();
});

test('a link to an item expands the section and the rows that hide it', async () => {
  const section = buildSection(outline.id, { collapsed: true });
  const values = { sectionId: section.id, collapsed: true };
  const items = buildOutline(outline, ['Trail', '>Water', '>>Filters'], values);

  await renderList(outline, items, { sections: [section] }, '?itemId=Filters');

  expect(await screen.findByRole('button', { name: '1.1.1, Filters' })).toBeOnTheScreen();
});

test('"Uncheck all" reopens every completed item', async () => {
  const items = buildOutline(checklist, ['Tent', 'Map'], { state: 'completed' });
  const { user } = await renderList(checklist, items);

  await chooseListMenuAction(user, 'Uncheck all');

  expect(await screen.findAllByRole('checkbox', { name: /not completed/ })).toHaveLength(2);
});

describe('Select and reorder', () => {
  test('the selected items move to another list', async () => {
    const targetList = buildList({ name: 'Next trip' });
    const items = buildItems(checklist, ['Tent', 'Stove', 'Map']);
    const { user, services } = await renderList(checklist, items, {
      lists: [checklist, targetList],
    });

    await chooseListMenuAction(user, 'Select and reorder');
    await user.press(screen.getByRole('checkbox', { name: 'Map' }));
    await user.press(screen.getByRole('checkbox', { name: 'Tent' }));
    await user.press(screen.getByRole('button', { name: 'Move to list' }));
    await user.press(await screen.findByRole('button', { name: 'Next trip' }));

    await screen.findByText('Moved 2 items to “Next trip”');
    const movedItems = await services.repository.loadItems(targetList.id);
    expect(movedItems.map(({ title }) => title)).toEqual(['Tent', 'Map']);
  });

  test('the screen reader’s "Move down" takes a row into the next section', async () => {
    const section = buildSection(checklist.id);
    const { user, services } = await renderList(checklist, buildItems(checklist, ['Tent']), {
      sections: [section],
    });
    await chooseListMenuAction(user, 'Select and reorder');

    fireEvent(screen.getByRole('button', { name: 'Reorder Tent' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });

    await screen.findByText('Moved “Tent”');
    const items = await services.repository.loadItems(checklist.id);
    expect(items).toMatchObject([{ sectionId: section.id }]);
  });
});

describe('with 10,000 items', () => {
  const titles = Array.from({ length: 10_000 }, (_, index) => `Item ${index + 1}`);

  async function renderLongList() {
    const app = await renderList(checklist, buildItems(checklist, titles));
    await screen.findByRole('checkbox', { name: 'Item 3, not completed' });
    await advanceTime(1000);
    return app;
  }

  test('under 100 rows are mounted', async () => {
    await renderLongList();

    expect(screen.getAllByRole('checkbox').length).toBeLessThan(100);
  });

  test('a tick renders only the ticked row', async () => {
    const { user } = await renderLongList();
    const describeItemRow = jest.spyOn(rowDescriptions, 'describeItemRow');

    await user.press(screen.getByRole('checkbox', { name: 'Item 3, not completed' }));

    await screen.findByRole('checkbox', { name: 'Item 3, completed' });
    expect(describeItemRow.mock.calls.map(([item]) => item.title)).toEqual(['Item 3']);
  });
});
