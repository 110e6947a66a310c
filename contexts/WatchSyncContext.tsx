import { createContext, useEffect, useState, type ReactNode } from 'react';

import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { sendLists } from '@/stores/watch/sendLists';
import { startWatchSync } from '@/stores/watch/startWatchSync';
import { createWatchSync, type WatchSync } from '@/stores/watch/watchSync';

import { useAppState, useAppStore } from './StoreContext';

const WatchSyncContext = createContext<WatchSync | undefined>(undefined);

export function WatchSyncProvider({ children }: { children: ReactNode }) {
  const appStore = useAppStore();
  const isDatabaseOpen = useAppState((state) => state.status === 'ready');
  const [sync] = useState(() => createWatchSync(appStore));

  useEffect(() => (isDatabaseOpen ? startWatchSync(sync) : undefined), [sync, isDatabaseOpen]);
  useAppStateChange((status) => {
    if (status === 'active') void sendLists(sync);
  });

  return <WatchSyncContext value={sync}>{children}</WatchSyncContext>;
}

export function useWatchSync(): WatchSync {
  return useRequiredContext(WatchSyncContext, 'WatchSyncContext');
}
