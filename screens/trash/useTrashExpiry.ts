import { useEffect } from 'react';

import { useFormatContext } from '@/contexts/FormatContext';
import { useAppStore } from '@/contexts/StoreContext';
import { toLocalDay } from '@/lib/dates/localDate';
import { eraseExpiredTrashEntries } from '@/stores/actions/trash';

/** Erases expired entries of Recently deleted at start-up and on each new day. Mount it once. */
export function useTrashExpiry(): void {
  const store = useAppStore();
  const today = toLocalDay(useFormatContext().now);
  useEffect(() => {
    eraseExpiredTrashEntries(store).catch((error: unknown) =>
      console.warn(`Erasing the trash entries that expired by ${today} failed`, error),
    );
  }, [store, today]);
}
