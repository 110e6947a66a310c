import * as Notifications from 'expo-notifications';

import { deviceNotifier } from '../deviceNotifier';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const reminder = { itemId: 'item', listId: 'list', title: 'Rent', body: 'Due', fireAtMs: 1000 };
const request = { identifier: 'item', content: { data: { reminder } } };

test('configuring registers the Complete and Snooze actions', async () => {
  await deviceNotifier.configure({ channel: 'Reminders', complete: 'Complete', snooze: 'Snooze' });

  const [, actions] = notifications.setNotificationCategoryAsync.mock.calls[0];
  expect(actions.map(({ buttonTitle }) => buttonTitle)).toEqual(['Complete', 'Snooze']);
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission status %j is %s', async (status, expectedPermission) => {
  notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await deviceNotifier.getPermission()).toBe(expectedPermission);
});

test('a reminder is scheduled at its time under the id of its item', async () => {
  await deviceNotifier.scheduleReminder(reminder);

  expect(notifications.scheduleNotificationAsync.mock.calls[0][0]).toMatchObject({
    ...request,
    trigger: { type: 'date', date: 1000 },
  });
});

test('scheduled notifications that are not reminders are ignored', async () => {
  notifications.getAllScheduledNotificationsAsync.mockResolvedValue([request, { content: {} }]);

  expect(await deviceNotifier.getScheduledReminders()).toEqual([reminder]);
});

test('the response that launched the app is reported and then cleared', () => {
  const listener = jest.fn();
  notifications.getLastNotificationResponse.mockReturnValue({
    actionIdentifier: 'complete',
    notification: { request },
  });

  deviceNotifier.subscribeToResponses(listener);

  expect(listener).toHaveBeenCalledWith({ action: 'complete', itemId: 'item', listId: 'list' });
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
