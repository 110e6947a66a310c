import { screen } from '@testing-library/react-native';

import { buildList } from '@/test/builders';
import { renderApp } from '@/test/renderApp';

test('searching for "snooze" leads to the topic that explains it', async () => {
  const { user } = await renderApp({ url: '/help' });
  await user.type(await screen.findByLabelText('Search help'), 'snooze');

  await user.press(screen.getByLabelText('Today and reminders'));

  expect(await screen.findByText(/snooze it for an hour/)).toBeOnTheScreen();
});

test('an empty pack list links to the help topic of its type', async () => {
  const list = buildList({ type: 'packWeight' });
  const { user } = await renderApp({ data: { lists: [list] }, url: `/lists/${list.id}` });

  await user.press(await screen.findByLabelText('Help: Pack weight'));

  expect(await screen.findByText(/the rest is your base weight/)).toBeOnTheScreen();
});
