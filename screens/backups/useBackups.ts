import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAppStore } from '@/contexts/StoreContext';
import { refreshBackups } from '@/stores/backups/backupFiles';
import { getBackupStore } from '@/stores/backups/backupStore';

/** The device's backups, read again when the component mounts. */
export function useBackups() {
  const store = useAppStore();
  useEffect(() => void refreshBackups(store), [store]);
  return useStore(getBackupStore(store));
}
