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
  snoozeReminder,
  synchronizeReminders,
} from '@/stores/actions/reminders';

/** Keeps the pending notifications current and handles the user's responses. Mount it once. */
export function useReminderScheduling(): void {
  const store = useAppStore();
  const { notifier } = store.services;
  const { openQuickLook } = useNavigator();
  const [enqueue] = useState(createTaskQueue);

  /** Runs `task`, if given, and then updates the schedule. Overlapping updates would race. */
  function updateSchedule(task?: () => Promise<void>) {
    enqueue(async () => {
      await task?.();
      await synchronizeReminders(store);
    }).catch((error: unknown) => showError(store, t('today.reminder.scheduleFailed'), error));
  }

  const handleResponse = useEffectEvent((response: ReminderResponse) => {
    const { action, itemId, listId } = response;
    if (action === 'complete') void completeRemindedItem(store, response);
    else if (action === 'snooze') updateSchedule(() => snoozeReminder(store, itemId));
    else openQuickLook({ id: itemId, listId });
  });

  const configure = useEffectEvent(() =>
    updateSchedule(() =>
      notifier.configure({
        channel: t('today.reminder.channel'),
        complete: t('today.reminder.complete'),
        snooze: t('today.reminder.snooze'),
      }),
    ),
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
