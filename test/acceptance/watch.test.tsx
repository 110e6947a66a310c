import { screen } from '@testing-library/react-native';

import { buildItems, buildList } from '../builders';
import { renderApp } from '../renderApp';

test('check 10: two items ticked on the watch are completed on the phone after a sync', async () => {
  const list = buildList({ name: 'Camping' });
  const items = buildItems(list, ['Tent', 'Stove', 'Lantern']);
  const { services, user } = await renderApp({ data: { lists: [list], items } });
  await user.longPress(await screen.findByRole('button', { name: /^Camping/ }));
  await user.press(await screen.findByRole('button', { name: 'Send to watch' }));
  await user.press(await screen.findByRole('button', { name: 'Set up' }));
  await user.press(await screen.findByRole('button', { name: 'Choose your watch' }));
  await user.press(await screen.findByRole('radio', { name: 'Pixel Watch' }));
  await screen.findByText('“Camping” is on your watch');

  services.watchLink.toggleItem('Tent');
  services.watchLink.toggleItem('Lantern');
  await user.press(screen.getByRole('button', { name: 'Sync now' }));

  expect(await screen.findByText('2 items completed on your watch')).toBeOnTheScreen();
  expect(await services.repository.loadItems(list.id)).toMatchObject([
    { title: 'Tent', state: 'completed' },
    { title: 'Stove', state: 'normal' },
    { title: 'Lantern', state: 'completed' },
  ]);
});
