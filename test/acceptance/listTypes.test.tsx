import { fireEvent, screen } from '@testing-library/react-native';

import { LIST_TYPE_IDS, type ListTypeId } from '@/lib/model/list';
import { buildItem, buildList } from '@/test/builders';
import { getRowTexts } from '@/test/getRowTexts';
import { advanceTime, renderApp } from '@/test/renderApp';

const SEARCH_DELAY_MS = 200;
const SHEET_DURATION_MS = 500;

/** The label of the primary text, and the label of another text field that the test edits. */
const FIELD_LABELS: Record<ListTypeId, [string, string]> = {
  standard: ['Title', 'Content'],
  outline: ['Title', 'Content'],
  todo: ['Task', 'Note'],
  shopping: ['Item', 'Store'],
  miniList: ['Title', 'Note'],
  multiList: ['Task', 'Note'],
  itinerary: ['Title', 'Confirmation'],
  packWeight: ['Item', 'Note'],
  waypoints: ['Name', 'Contact'],
  mileage: ['Purpose', 'Vehicle'],
  expenditures: ['Description', 'Paid to'],
  account: ['Description', 'Reference'],
  contacts: ['Name', 'Company'],
  business: ['Name', 'Hours'],
  diary: ['Title', 'Entry'],
  catalog: ['Name', 'Serial number'],
  faq: ['Question', 'Title'],
  faq2: ['Question', 'Answer'],
  data: ['Title', 'Value'],
};

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(0);
}

async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

test.each(LIST_TYPE_IDS)(
  'an item of the %s type is created, edited, found and viewed',
  async (type) => {
    const [titleLabel, otherLabel] = FIELD_LABELS[type];
    const list = buildList({ type });
    const items = [buildItem(list, { title: 'Heron' })];
    await renderApp({ data: { lists: [list], items }, url: `/lists/${list.id}` });

    await pressButton(type === 'outline' ? 'New row' : 'New item');
    await enterText(titleLabel, 'Puffin');
    await pressButton('Save');

    await pressButton(/Puffin/);
    await pressButton('Edit');
    await enterText(otherLabel, 'Skerry');
    await pressButton('Save');
    await pressButton('Back');

    await pressButton('Search');
    await enterText('Search this list', 'skerry');
    await advanceTime(SEARCH_DELAY_MS);
    expect(screen.queryByText('Heron')).not.toBeOnTheScreen();

    fireEvent.press(screen.getByText('Puffin'));
    expect(await screen.findByRole('heading', { name: 'Puffin' })).toBeOnTheScreen();
    expect(screen.getByText('Skerry')).toBeOnTheScreen();
  },
);

test('check 5: the categories "Food, Shelter" group a pack list as Food, Shelter, None', async () => {
  const list = buildList({ type: 'packWeight', sortMode: 'manual' });
  const items = ['Map', 'Tent', 'Oats'].map((title) => buildItem(list, { title }));
  await renderApp({ data: { lists: [list], items }, url: `/lists/${list.id}` });

  await pressButton('List menu');
  await pressButton('Edit list');
  await enterText('Categories', 'Food, Shelter');
  const categoryPills = screen.getAllByText(/^(Food|Shelter|None)$/);
  expect(categoryPills.map(({ props }) => props.children)).toEqual(['Food', 'Shelter', 'None']);
  await pressButton('Save');

  for (const [title, category] of [
    ['Tent', 'Shelter'],
    ['Oats', 'Food'],
  ] as const) {
    await pressButton(new RegExp(`^${title}`));
    await pressButton('Edit');
    await pressButton(/^Category/);
    fireEvent.press(await screen.findByRole('radio', { name: category }));
    await advanceTime(SHEET_DURATION_MS);
    await pressButton('Save');
    await pressButton('Back');
  }
  await pressButton('Sort by: Manual');
  fireEvent.press(await screen.findByRole('radio', { name: 'Category' }));
  await screen.findByRole('button', { name: 'Sort by: Category' });

  expect(getRowTexts(/^(Food|Shelter|None|Map|Tent|Oats)$/)).toEqual([
    'Food',
    'Oats',
    'Shelter',
    'Tent',
    'None',
    'Map',
  ]);
});
