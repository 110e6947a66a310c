import { act, screen } from '@testing-library/react-native';

import { buildBundle, buildItems, buildList } from '../builders';
import { createSharedFile } from '../files';
import { renderApp } from '../renderApp';

test('check 7: a shared bundle is previewed in Shared Files and loads into Lists', async () => {
  const bundle = buildBundle({ name: 'Iceland' });
  const days = buildList({ name: 'Days', bundleId: bundle.id });
  const packing = buildList({ name: 'Packing', bundleId: bundle.id });
  const items = [...buildItems(days, ['Fly']), ...buildItems(packing, ['Hat', 'Boots'])];
  const bytes = await createSharedFile({ bundles: [bundle], lists: [days, packing], items });
  const { services, user } = await renderApp();

  const file = services.fileStore.addExternalFile('attachment', bytes);
  await act(() => services.incomingFiles.deliver(file));

  expect(await screen.findByRole('radio', { name: 'Shared Files · 1' })).toBeChecked();
  for (const text of ['Iceland', 'Days', '1 item', 'Packing', '2 items']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }

  await user.press(screen.getByRole('button', { name: 'Load Iceland' }));
  await screen.findByText('Nothing is waiting');
  await user.press(screen.getByRole('tab', { name: 'Lists' }));
  await user.press(await screen.findByRole('button', { name: /^Iceland/ }));

  expect(await screen.findByRole('button', { name: /^Days/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Packing/ })).toBeOnTheScreen();
});
