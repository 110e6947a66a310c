import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';

import { useAppStateChange } from './useAppStateChange';

/** The current time, updated at the start of each minute and on return to the foreground. */
export function useNow(): Date {
  const { getNow } = useServices();
  const [now, setNow] = useState(getNow);

  useEffect(() => {
    const timeout = setTimeout(
      () => setNow(getNow()),
      millisecondsInMinute - (now.getTime() % millisecondsInMinute),
    );
    return () => clearTimeout(timeout);
  }, [getNow, now]);

  useAppStateChange((status) => {
    if (status === 'active') setNow(getNow());
  });

  return now;
}
