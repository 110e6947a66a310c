import type { Item } from '@/lib/model/item';
import { MAX_SCHEDULED_REMINDER_COUNT } from '@/lib/reminders/planReminders';
import { undoChangeSet } from '@/stores/runOperation';
import { buildItem, buildList } from '@/test/builders';
import { createTestStore } from '@/test/createTestStore';
import { createFakeServices } from '@/test/fakes/createFakeServices';

import { deleteItems } from '../items';
import { toggleItem } from '../itemState';
import { snoozeReminder, synchronizeReminders } from '../reminders';
import { rescheduleItem } from '../reschedule';

const list = buildList({ name: 'Family', type: 'todo' });

function buildRemindedItem(values: Partial<Item> = {}) {
  return buildItem(list, {
    title: 'Dentist',
    date: '2027-01-10T14:30',
    dateKind: 'appointment',
    reminderLeadMinutes: 30,
    ...values,
  });
}

async function setUp(items: Item[]) {
  const services = createFakeServices();
  services.notifier.permission = 'granted';
  const store = await createTestStore({ lists: [list], items }, services);
  async function getFireTimes() {
    await synchronizeReminders(store);
    const reminders = await services.notifier.getScheduledReminders();
    return reminders.map(({ fireAtMs }) => new Date(fireAtMs));
  }
  await synchronizeReminders(store);
  return { store, notifier: services.notifier, setNow: services.setNow, getFireTimes };
}

test('a reminder names its item, date and list, and fires its lead time before the date', async () => {
  const { notifier } = await setUp([buildRemindedItem()]);

  expect(await notifier.getScheduledReminders()).toMatchObject([
    {
      title: 'Dentist',
      body: 'Appointment · Sun, Jan 10 · 2:30\u00A0PM · Family',
      fireAtMs: new Date(2027, 0, 10, 14, 0).getTime(),
    },
  ]);
});

test('the reminder one day before an all-day date fires at 09:00 on the previous day', async () => {
  const item = buildRemindedItem({ date: '2027-01-12', reminderLeadMinutes: 1440 });
  const { getFireTimes } = await setUp([item]);

  expect(await getFireTimes()).toEqual([new Date(2027, 0, 11, 9, 0)]);
});

test('a reminder whose time has passed is not scheduled', async () => {
  const { getFireTimes } = await setUp([buildRemindedItem({ date: '2027-01-10T10:00' })]);

  expect(await getFireTimes()).toEqual([]);
});

test('a reminder that the system has yet to deliver stays pending after its time', async () => {
  const { setNow, getFireTimes } = await setUp([buildRemindedItem()]);

  setNow(new Date(2027, 0, 10, 14, 2));

  expect(await getFireTimes()).toEqual([new Date(2027, 0, 10, 14, 0)]);
});

test('completing an item cancels a reminder that the system has yet to deliver', async () => {
  const item = buildRemindedItem();
  const { store, setNow, getFireTimes } = await setUp([item]);
  setNow(new Date(2027, 0, 10, 14, 2));

  await toggleItem(store, item);

  expect(await getFireTimes()).toEqual([]);
});

test.each([
  [false, 0],
  [true, 1],
])(
  'with reschedulesAll %s, an unchanged reminder is scheduled %i times',
  async (reschedulesAll, expected) => {
    const { store, notifier } = await setUp([buildRemindedItem()]);
    const scheduleReminder = jest.spyOn(notifier, 'scheduleReminder');

    await synchronizeReminders(store, { reschedulesAll });

    expect(scheduleReminder).toHaveBeenCalledTimes(expected);
  },
);

test('completing an item cancels its reminder', async () => {
  const item = buildRemindedItem();
  const { store, getFireTimes } = await setUp([item]);

  await toggleItem(store, item);

  expect(await getFireTimes()).toEqual([]);
});

test('undoing a deletion schedules the reminder again', async () => {
  const item = buildRemindedItem();
  const { store, getFireTimes } = await setUp([item]);
  const deletion = await deleteItems(store, list.id, [item.id]);
  expect(await getFireTimes()).toEqual([]);

  await undoChangeSet(store, deletion);

  expect(await getFireTimes()).toEqual([new Date(2027, 0, 10, 14, 0)]);
});

test('rescheduling an item moves its reminder', async () => {
  const item = buildRemindedItem();
  const { store, getFireTimes } = await setUp([item]);

  await rescheduleItem(store, item, '2027-01-15');

  expect(await getFireTimes()).toEqual([new Date(2027, 0, 15, 14, 0)]);
});

test('snoozing the reminder of a past day schedules it in one hour', async () => {
  const item = buildRemindedItem({ date: '2027-01-09T23:30' });
  const { store, getFireTimes } = await setUp([item]);

  await snoozeReminder(store, item.id);

  expect(await getFireTimes()).toEqual([new Date(2027, 0, 10, 10, 41)]);
});

test('of 70 reminders, only the soonest 60 are scheduled', async () => {
  const items = Array.from({ length: 70 }, (_, index) =>
    buildRemindedItem({ date: `${2097 - index}-06-01` }),
  );
  const { getFireTimes } = await setUp(items);

  const years = (await getFireTimes()).map((time) => time.getFullYear());

  expect([years.length, Math.max(...years)]).toEqual([MAX_SCHEDULED_REMINDER_COUNT, 2087]);
});
