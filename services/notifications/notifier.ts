import type { Reminder } from '@/lib/reminders/planReminders';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ReminderResponse {
  action: 'open' | 'complete' | 'snooze';
  itemId: string;
  listId: string;
}

export interface NotifierLabels {
  channel: string;
  complete: string;
  snooze: string;
}

/** Local notifications. An item has at most one pending reminder. */
export interface Notifier {
  /** Registers the channel and the action buttons. Call it before any other method. */
  configure(labels: NotifierLabels): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  getScheduledReminders(): Promise<Reminder[]>;
  /** Replaces the item's pending reminder. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(itemId: string): Promise<void>;
  /** Also reports the response that launched the app. Returns a function that unsubscribes. */
  subscribeToResponses(listener: (response: ReminderResponse) => void): () => void;
}
