import type { Reminder } from '@/lib/reminders/planReminders';
import type { NotificationPermission, ReminderResponse } from '@/services/notifications/notifier';

export function createFakeNotifier() {
  const remindersByItemId = new Map<string, Reminder>();
  const listeners = new Set<(response: ReminderResponse) => void>();
  const notifier = {
    permission: 'undetermined' as NotificationPermission,
    /** What the user answers when asked. */
    permissionAnswer: 'granted' as NotificationPermission,
    configure: async () => undefined,
    getPermission: async () => notifier.permission,
    async requestPermission() {
      if (notifier.permission === 'undetermined') notifier.permission = notifier.permissionAnswer;
      return notifier.permission;
    },
    getScheduledReminders: async () => [...remindersByItemId.values()],
    scheduleReminder: async (reminder: Reminder) =>
      void remindersByItemId.set(reminder.itemId, reminder),
    cancelReminder: async (itemId: string) => void remindersByItemId.delete(itemId),
    subscribeToResponses(listener: (response: ReminderResponse) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** The user acts on a delivered reminder. */
    respond(response: ReminderResponse) {
      for (const listener of listeners) listener(response);
    },
  };
  return notifier;
}
