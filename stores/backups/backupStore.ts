import type { DeviceBackup } from '@/lib/backups/deviceBackup';

import { createFeatureStoreGetter } from '../featureStore';

interface BackupState {
  /** Newest first. Undefined until the directory has been read. */
  backups?: readonly DeviceBackup[] | 'unreadable';
  /** Why the last daily backup failed, in the user's words. */
  failureMessage?: string;
}

/** Its queue runs one backup, restore or deletion at a time. */
export const getBackupStore = createFeatureStoreGetter<BackupState>({});
