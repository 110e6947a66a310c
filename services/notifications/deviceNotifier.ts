import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminder } from '@/lib/reminders/planReminders';

import type { NotificationPermission, Notifier, ReminderResponse } from './notifier';

const CHANNEL_ID = 'reminders';
const CATEGORY_ID = 'reminder';

function toPermission(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) return 'granted';
  // Android 13 reports "denied" before the first request, with canAskAgain set.
  return status.canAskAgain ? 'undetermined' : 'denied';
}

function readReminder({ content }: Notifications.NotificationRequest): Reminder | undefined {
  return content.data?.reminder as Reminder | undefined;
}

function toAction(actionIdentifier: string): ReminderResponse['action'] {
  return actionIdentifier === 'complete' || actionIdentifier === 'snooze'
    ? actionIdentifier
    : 'open';
}

export const deviceNotifier: Notifier = {
  async configure(labels) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: labels.channel,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    // An action that stays in the background reaches no listener once the process has ended.
    const options = { opensAppToForeground: true };
    await Notifications.setNotificationCategoryAsync(CATEGORY_ID, [
      { identifier: 'complete', buttonTitle: labels.complete, options },
      { identifier: 'snooze', buttonTitle: labels.snooze, options },
    ]);
  },

  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),

  async getScheduledReminders() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.flatMap((request) => readReminder(request) ?? []);
  },

  async scheduleReminder(reminder) {
    await Notifications.scheduleNotificationAsync({
      identifier: reminder.itemId,
      content: {
        title: reminder.title,
        body: reminder.body,
        sound: true,
        categoryIdentifier: CATEGORY_ID,
        data: { reminder },
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: reminder.fireAtMs,
        channelId: CHANNEL_ID,
      },
    });
  },

  cancelReminder: (itemId) => Notifications.cancelScheduledNotificationAsync(itemId),

  subscribeToResponses(listener) {
    function handleResponse({
      actionIdentifier,
      notification,
    }: Notifications.NotificationResponse) {
      const reminder = readReminder(notification.request);
      if (!reminder) return;
      Notifications.clearLastNotificationResponse();
      // Android keeps a notification on screen after one of its action buttons is pressed.
      void Notifications.dismissNotificationAsync(notification.request.identifier);
      const { itemId, listId } = reminder;
      listener({ action: toAction(actionIdentifier), itemId, listId });
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
