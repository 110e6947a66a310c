import { act, screen } from '@testing-library/react-native';

import { buildItem, buildList } from '@/test/builders';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { advanceTime, renderApp } from '@/test/renderApp';

const list = buildList({ name: 'Weekend jobs', type: 'todo' });
const overdueItem = buildItem(list, { title: 'Return books', date: '2027-01-08', dateKind: 'due' });
const todayItem = buildItem(list, {
  title: 'Book the ferry',
  date: '2027-01-10T18:00',
  dateKind: 'due',
  reminderLeadMinutes: 0,
});
const data = { lists: [list], items: [overdueItem, todayItem] };

test('without dated items, Today shows its empty state', async () => {
  await renderApp({ url: '/today' });

  expect(await screen.findByText('Nothing coming up')).toBeOnTheScreen();
});

test('Today shows dated items without loading their list', async () => {
  const services = createFakeServices();
  const loadItems = jest.spyOn(services.repository, 'loadItems');

  await renderApp({ data, services, url: '/today' });

  expect(
    await screen.findByLabelText('Return books, Due · Friday, Weekend jobs'),
  ).toBeOnTheScreen();
  expect(loadItems).not.toHaveBeenCalled();
});

test('a ticked overdue item stays in place as completed', async () => {
  const { user } = await renderApp({ data, url: '/today' });

  await user.press(await screen.findByLabelText('Return books, not completed'));

  expect(await screen.findByLabelText('Return books, completed')).toBeOnTheScreen();
});

test('rescheduling an overdue item to tomorrow moves it to that group', async () => {
  const { user } = await renderApp({ data, url: '/today' });
  await user.longPress(await screen.findByLabelText(/^Return books, Due/));

  await user.press(screen.getByLabelText('Tomorrow'));

  expect(await screen.findByLabelText('Tomorrow, 1 item')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Overdue/)).toBeNull();
});

test('after midnight, an item that was due today is overdue', async () => {
  const { services } = await renderApp({ data, url: '/today' });
  await screen.findByLabelText('Overdue, 1 item');
  services.setNow(new Date(2027, 0, 11, 0, 0));

  await advanceTime(60_000);

  expect(await screen.findByLabelText('Overdue, 2 items')).toBeOnTheScreen();
  expect(screen.getByText('Monday, January 11')).toBeOnTheScreen();
});

test('a reminder that launches the app opens its item', async () => {
  const services = createFakeServices();
  services.notifier.subscribeToResponses = (listener) => {
    listener({ action: 'open', itemId: todayItem.id, listId: list.id });
    return () => undefined;
  };

  await renderApp({ data, services });

  expect(await screen.findByRole('heading', { name: 'Book the ferry' })).toBeOnTheScreen();
});

test('the Complete action of a reminder completes its item and cancels the reminder', async () => {
  const services = createFakeServices();
  services.notifier.permission = 'granted';
  await renderApp({ data, services, url: '/today' });
  expect(await services.notifier.getScheduledReminders()).toHaveLength(1);

  await act(async () =>
    services.notifier.respond({ action: 'complete', itemId: todayItem.id, listId: list.id }),
  );

  expect(await screen.findByLabelText('Book the ferry, completed')).toBeOnTheScreen();
  expect(await services.notifier.getScheduledReminders()).toEqual([]);
});

test('the Complete action of a reminder completes an item that has since moved', async () => {
  const { services } = await renderApp({ data, url: '/today' });

  await act(async () =>
    services.notifier.respond({ action: 'complete', itemId: todayItem.id, listId: 'previousList' }),
  );

  expect(await screen.findByLabelText('Book the ferry, completed')).toBeOnTheScreen();
});

describe('in a to-do list', () => {
  const listUrl = `/lists/${list.id}`;
  const editorUrl = `${listUrl}/items/${overdueItem.id}/edit`;

  test('"pay rent tomorrow 9am" adds "pay rent", due at that time', async () => {
    const { user, services } = await renderApp({ data: { lists: [list] }, url: listUrl });

    await user.type(await screen.findByLabelText('Add an item'), 'pay rent tomorrow 9am', {
      submitEditing: true,
    });

    expect(await services.repository.loadItems(list.id)).toMatchObject([
      { title: 'pay rent', date: '2027-01-11T09:00', dateKind: 'due' },
    ]);
  });

  test('removing the date chip keeps the text as typed', async () => {
    const { user, services } = await renderApp({ data: { lists: [list] }, url: listUrl });
    await user.type(await screen.findByLabelText('Add an item'), 'watch Friday');

    await user.press(screen.getByLabelText('Remove the date Friday'));
    await user.type(screen.getByLabelText('Add an item'), '', { submitEditing: true });

    const [item] = await services.repository.loadItems(list.id);
    expect([item.title, item.date]).toEqual(['watch Friday', undefined]);
  });

  test('refusing the permission for a first reminder says that notifications are off', async () => {
    const { user, services } = await renderApp({ data, url: editorUrl });
    services.notifier.permissionAnswer = 'denied';
    await user.press(await screen.findByLabelText('Reminder, None'));

    await user.press(screen.getByLabelText('1 day before'));

    expect(services.notifier.permission).toBe('denied');
    expect(await screen.findByText(/^Notifications are off/)).toBeOnTheScreen();
  });

  test('choosing a weekly repeat saves a series that starts at the date', async () => {
    const { user, services } = await renderApp({ data, url: editorUrl });
    await user.press(await screen.findByLabelText('Repeat, Never'));

    await user.press(screen.getByLabelText('Weekly'));
    await user.press(screen.getByLabelText('Save'));

    const [item] = await services.repository.loadItemsById([overdueItem.id]);
    expect(item.repeat).toEqual({ frequency: 'weekly', anchorDate: '2027-01-08' });
  });
});
