import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';

import { useAppStateChange } from './useAppStateChange';

const MINUTE_MS = 60_000;

/** The current time, updated at the start of each minute and on return to the foreground. */
export function useNow(): Date {
  const { getNow } = useServices();
  const [now, setNow] = useState(getNow);

  useEffect(() => {
    const timeout = setTimeout(() => setNow(getNow()), MINUTE_MS - (now.getTime() % MINUTE_MS));
    return () => clearTimeout(timeout);
  }, [getNow, now]);

  useAppStateChange((status) => {
    if (status === 'active') setNow(getNow());
  });

  return now;
}
