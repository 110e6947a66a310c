import { screen } from '@testing-library/react-native';

import { buildList } from '@/test/builders';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { TEST_WATCH, type FakeWatchLink } from '@/test/fakes/fakeWatchLink';
import { renderApp } from '@/test/renderApp';

const list = buildList({ name: 'Camping' });
const QUEUED_STATE = { device: TEST_WATCH, entries: [{ listId: list.id, needsSend: true }] };

async function renderWatchSettings(linkValues: Partial<FakeWatchLink>, storedState?: unknown) {
  const services = createFakeServices();
  Object.assign(services.watchLink, linkValues);
  await services.repository.writeValue('watchSync', storedState);
  return renderApp({ services, data: { lists: [list] }, url: '/settings/watch' });
}

test('a build without the link says that it cannot reach a watch', async () => {
  await renderWatchSettings({ isSupported: false });

  expect(await screen.findByText('This phone can’t reach a watch')).toBeOnTheScreen();
});

test('a denied permission offers the system settings', async () => {
  const { user } = await renderWatchSettings({ findFailure: 'permissionDenied' });

  await user.press(await screen.findByRole('button', { name: 'Choose your watch' }));

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('an unreachable watch shows the reason and the queued list', async () => {
  await renderWatchSettings({ failure: 'unreachable' }, QUEUED_STATE);

  expect(await screen.findByText(/Your watch can’t be reached/)).toBeOnTheScreen();
  expect(screen.getByText('Waiting to be sent')).toBeOnTheScreen();
});

test('cancelling a queued send removes its row', async () => {
  const { user } = await renderWatchSettings({ failure: 'unreachable' }, QUEUED_STATE);

  await user.press(await screen.findByRole('button', { name: 'Cancel sending Camping' }));

  expect(screen.queryByText('Waiting to be sent')).not.toBeOnTheScreen();
});
