import { EmptyState } from '@/components/screen/EmptyState';

/** After a reload, the previous page needs a moment to release the lock. */
const LOCK_TIMEOUT_MS = 2000;

/** Resolves to false if another tab holds the lock: only one tab can open the database. */
export function acquireDatabaseLock(): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request('puffling-database', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        resolve(true);
        // The lock is held until this promise settles, which is when the tab closes.
        return new Promise(() => undefined);
      })
      .catch(() => resolve(false));
  });
}

export function SecondTabNotice() {
  return (
    <EmptyState
      scene="notFound"
      title="Puffling is open in another tab"
      message="The preview’s database opens in one tab at a time. Close the other tab and reload this one."
    />
  );
}
