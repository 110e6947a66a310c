import { act, screen } from '@testing-library/react-native';

import { buildItem, buildList } from '../builders';
import { renderApp } from '../renderApp';

test('check 6: a ten-item list exported as CSV imports as a new list with the same fields', async () => {
  const list = buildList({ name: 'Groceries', type: 'shopping' });
  const values = Array.from({ length: 10 }, (_, index) => ({
    title: `Item ${index}, "fresh"`,
    content: `Line one\nLine ${index}`,
    state: index % 3 === 0 ? ('completed' as const) : ('normal' as const),
    fields: { quantity: index + 0.5, unit: 'kg', price: { minorUnits: index * 125, exponent: 2 } },
  }));
  const items = values.map((itemValues) => buildItem(list, itemValues));
  const { services, user } = await renderApp({ data: { lists: [list], items } });

  await user.longPress(await screen.findByRole('button', { name: /^Groceries/ }));
  await user.press(await screen.findByText('Share'));
  await user.press(await screen.findByText('CSV'));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  const [{ fileName, bytes }] = services.sharing.sharedFiles;
  await act(() =>
    services.incomingFiles.deliver(services.fileStore.addExternalFile(fileName, bytes)),
  );
  await user.press(await screen.findByRole('button', { name: 'Review Groceries.csv' }));
  await user.press(await screen.findByRole('button', { name: 'Load 10 items' }));

  expect(await screen.findByRole('heading', { name: 'Groceries (2)' })).toBeOnTheScreen();
  const copy = (await services.repository.loadOverview()).lists.find(({ id }) => id !== list.id);
  expect(copy?.type).toBe('shopping');
  expect(await services.repository.loadItems(copy?.id ?? '', { limit: 99 })).toMatchObject(values);
});
