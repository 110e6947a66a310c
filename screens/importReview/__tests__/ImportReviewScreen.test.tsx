import { screen } from '@testing-library/react-native';

import { buildItem, buildList, type TestData } from '@/test/builders';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { renderApp } from '@/test/renderApp';

const STATEMENT =
  'Date,Description,Amount,Branch\n3/4/2026,Tea,-3.00,Pier\n5/4/2026,Jam,-4.00,Hill\n';

async function renderReview(content: string | Uint8Array, data?: TestData) {
  const services = createFakeServices();
  await services.fileStore.writeFile('inbox', 'March.csv', Uint8Array.from(Buffer.from(content)));
  return renderApp({ services, data, url: '/files/review?fileName=March.csv' });
}

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

test('choosing day first reads 3/4/2026 as April and settles the question', async () => {
  const { user } = await renderReview('Task,Due\nCall,3/4/2026\n');
  await screen.findByText(/are ambiguous/);

  await user.press(screen.getByRole('radio', { name: 'Day first' }));

  expect(await screen.findByText(/Apr 3/)).toBeOnTheScreen();
  expect(screen.queryByText(/are ambiguous/)).toBeNull();
});

test('a column can be mapped to another field', async () => {
  const { user } = await renderReview(STATEMENT);

  await user.press(await findButton('Branch, Add to note'));
  await user.press(await screen.findByText('Category'));

  expect(await findButton('Branch, Category')).toBeOnTheScreen();
});

test('a failed row is shown with its number and cause', async () => {
  await renderReview(`${STATEMENT}6/4/2026,Bus,12..40,\n`);

  expect(await screen.findByText('Row 4')).toBeOnTheScreen();
  expect(screen.getByText('Amount: “12..40” is not an amount.')).toBeOnTheScreen();
});

test('appending skips the row that the list already has', async () => {
  const list = buildList({ name: 'Checking', type: 'account' });
  const fields = { amount: { minorUnits: -300, exponent: 2 } };
  const items = [buildItem(list, { title: 'Tea', date: '2026-03-04', fields })];
  const { user, services } = await renderReview(STATEMENT, { lists: [list], items });

  await user.press(await findButton('Add to, A new list'));
  await user.press(await screen.findByText('Checking'));
  await screen.findByText('Already in the list');
  await user.press(await findButton('Add 1 item'));
  await screen.findByText('Added 1 item');

  expect(await services.repository.loadItems(list.id, { limit: 9 })).toMatchObject([
    { title: 'Tea' },
    { title: 'Jam' },
  ]);
});

test.each(['utf16le', 'latin1'] as const)(
  '%s is decoded with only the device’s UTF-8 decoder',
  async (encoding) => {
    await renderReview(Buffer.from('title\nCafé Rémy\n', encoding));

    expect(await screen.findAllByText('Café Rémy')).not.toHaveLength(0);
  },
);

test('a refused file shows the cause', async () => {
  await renderReview('%PDF-1.7');

  expect(await screen.findByText(/This file is a PDF/)).toBeOnTheScreen();
});
