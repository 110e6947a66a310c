import { useEffect, useEffectEvent } from 'react';

import { useAppStore } from '@/contexts/StoreContext';
import type { ChangeSet } from '@/lib/changes/changeSet';

/** Calls `listener` after each stored change. It runs on every tick, so it must be cheap. */
export function useCommitListener(listener: (changeSet: ChangeSet) => void): void {
  const { commitListeners } = useAppStore();
  const handleCommit = useEffectEvent(listener);
  useEffect(() => {
    const commitListener = (changeSet: ChangeSet) => handleCommit(changeSet);
    commitListeners.add(commitListener);
    return () => void commitListeners.delete(commitListener);
  }, [commitListeners]);
}
