import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';

test('check 1: a fresh install shows the empty message and has no sample lists', async () => {
  const { services } = await renderApp();

  expect(await screen.findByText('No lists yet — tap + to create one.')).toBeOnTheScreen();
  expect((await services.repository.loadOverview()).lists).toEqual([]);
});
