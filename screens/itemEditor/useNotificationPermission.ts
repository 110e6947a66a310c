import { useEffect, useState } from 'react';

import { useAppStore } from '@/contexts/StoreContext';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import type { NotificationPermission } from '@/services/notifications/notifier';
import { openAppSettings } from '@/stores/actions/links';

function logFailure(error: unknown) {
  console.warn('Reading or requesting the notification permission failed', error);
}

export function useNotificationPermission() {
  const store = useAppStore();
  const { notifier } = store.services;
  const [permission, setPermission] = useState<NotificationPermission>();

  useEffect(() => {
    notifier.getPermission().then(setPermission, logFailure);
  }, [notifier]);

  // The user may have changed it in the system's settings.
  useAppStateChange((status) => {
    if (status === 'active') notifier.getPermission().then(setPermission, logFailure);
  });

  function requestPermission() {
    setPermission(undefined);
    notifier.requestPermission().then(setPermission, logFailure);
  }

  return {
    isMissing: permission === 'denied' || permission === 'undetermined',
    requestPermission,
    /** Asks again where the system still allows that, and otherwise opens its settings. */
    turnOn() {
      if (permission === 'denied') openAppSettings(store);
      else requestPermission();
    },
  };
}
