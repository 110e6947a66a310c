import { screen } from '@testing-library/react-native';

import { buildList } from '../builders';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { renderApp } from '../renderApp';

function openNewBusiness(services: FakeServices) {
  const list = buildList({ type: 'business' });
  return renderApp({ data: { lists: [list] }, url: `/lists/${list.id}/items/new`, services });
}

test('check 8: with location denied, Get GPS shows the manual-entry message', async () => {
  const services = createFakeServices();
  services.gps.source.isAllowed = false;
  const { user } = await openNewBusiness(services);

  await user.press(await screen.findByRole('button', { name: 'Get GPS' }));

  expect(await screen.findByText('Location off — enter coordinates manually.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Location')).toBeEnabled();
});

test('check 9: in airplane mode, Lookup shows "No connection" and keeps the query', async () => {
  const services = createFakeServices();
  services.network.setOnline(false);
  const { user } = await openNewBusiness(services);

  await user.press(await screen.findByRole('button', { name: 'Lookup' }));
  await user.type(screen.getByRole('searchbox'), 'denver');

  expect(await screen.findByRole('button', { name: /^Denver, Place/ })).toBeOnTheScreen();
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('denver');
});
