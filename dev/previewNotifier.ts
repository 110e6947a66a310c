import type { Reminder } from '@/lib/reminders/planReminders';
import type {
  NotificationPermission,
  Notifier,
  ReminderResponse,
} from '@/services/notifications/notifier';

const POLL_INTERVAL_MS = 1000;

/** Shows a due reminder as a browser prompt while the tab is open. `?notifications=denied` refuses. */
export function createPreviewNotifier(isDenied: boolean, getNow: () => Date): Notifier {
  const permission: NotificationPermission = isDenied ? 'denied' : 'granted';
  const remindersByItemId = new Map<string, Reminder>();

  function deliverDueReminders(listener: (response: ReminderResponse) => void) {
    for (const { itemId, listId, title, body, fireAtMs } of [...remindersByItemId.values()]) {
      if (fireAtMs > getNow().getTime()) continue;
      remindersByItemId.delete(itemId);
      const action = window.prompt(`${title}\n${body}\n\nType open, complete or snooze.`, 'open');
      if (action === 'open' || action === 'complete' || action === 'snooze') {
        listener({ action, itemId, listId });
      }
    }
  }

  return {
    configure: async () => undefined,
    getPermission: async () => permission,
    requestPermission: async () => permission,
    getScheduledReminders: async () => [...remindersByItemId.values()],
    scheduleReminder: async (reminder) => void remindersByItemId.set(reminder.itemId, reminder),
    cancelReminder: async (itemId) => void remindersByItemId.delete(itemId),
    subscribeToResponses(listener) {
      const interval = setInterval(() => deliverDueReminders(listener), POLL_INTERVAL_MS);
      return () => clearInterval(interval);
    },
  };
}
