import { useEffect, useEffectEvent, useState } from 'react';

import { useAppStore } from '@/contexts/StoreContext';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useCommitListener } from '@/hooks/useCommitListener';
import { useNavigator } from '@/hooks/useNavigator';
import { createTaskQueue } from '@/lib/async/createTaskQueue';
import { t } from '@/locales/i18n';
import type { ReminderResponse } from '@/services/notifications/notifier';
import { showError } from '@/stores/actions/notices';
import {
  affectsReminders,
  completeRemindedItem,
  locateRemindedItem,
  snoozeReminder,
  synchronizeReminders,
} from '@/stores/actions/reminders';

/** Keeps the pending notifications current and handles the user's responses. Mount it once. */
export function useReminderScheduling(): void {
  const store = useAppStore();
  const { notifier } = store.services;
  const { openQuickLook } = useNavigator();
  const [enqueue] = useState(createTaskQueue);

  /** Overlapping updates would race. */
  function enqueueUpdate(update: () => Promise<void>) {
    enqueue(update).catch((error: unknown) =>
      showError(store, t('today.reminder.scheduleFailed'), error),
    );
  }
  const updateSchedule = () => enqueueUpdate(() => synchronizeReminders(store));

  const handleResponse = useEffectEvent((response: ReminderResponse) => {
    if (response.action === 'snooze') {
      enqueueUpdate(() => snoozeReminder(store, response.itemId));
      updateSchedule();
      return;
    }
    void locateRemindedItem(store, response).then((item) => {
      if (response.action === 'complete') void completeRemindedItem(store, item);
      else openQuickLook(item);
    });
  });

  const configure = useEffectEvent(() =>
    enqueueUpdate(async () => {
      await notifier.configure({
        channel: t('today.reminder.channel'),
        complete: t('today.reminder.complete'),
        snooze: t('today.reminder.snooze'),
      });
      // Android removes the alarms of a force-stopped app, yet the library still lists them.
      await synchronizeReminders(store, { reschedulesAll: true });
    }),
  );

  useEffect(() => {
    configure();
    return notifier.subscribeToResponses((response) => handleResponse(response));
  }, [notifier]);

  useCommitListener((changeSet) => {
    if (affectsReminders(changeSet)) updateSchedule();
  });

  // Returning to the app refills the schedule, and picks up a new time zone or permission.
  useAppStateChange((status) => {
    if (status === 'active') updateSchedule();
  });
}
