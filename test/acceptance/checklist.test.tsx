import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';

test('check 2: the first of three new items is ticked and Quick Look shows when', async () => {
  const { user } = await renderApp();
  const pressButton = async (name: string) =>
    user.press(await screen.findByRole('button', { name }));
  await pressButton('Create a list or bundle');
  await pressButton('New list');
  await user.paste(await screen.findByLabelText('List name'), 'Packing');
  await pressButton('Save');
  for (const title of ['Tent', 'Stove', 'Map']) {
    await user.type(await screen.findByLabelText('Add an item'), title, { submitEditing: true });
    await screen.findByRole('checkbox', { name: `${title}, not completed` });
  }

  await user.press(screen.getByRole('checkbox', { name: 'Tent, not completed' }));

  expect(await screen.findByRole('checkbox', { name: 'Tent, completed' })).toBeChecked();

  await pressButton('Tent');

  expect(await screen.findByText('Created')).toBeOnTheScreen();
  expect(screen.getByText('Completed')).toBeOnTheScreen();
  expect(screen.getAllByText('Jan 10, 2027 · 9:41 AM')).toHaveLength(2);
});
