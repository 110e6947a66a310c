import { useDailyBackup } from '@/screens/backups/useDailyBackup';
import { useAutomaticCloudSave } from '@/screens/cloud/useAutomaticCloudSave';
import { useIncomingFiles } from '@/screens/files/useIncomingFiles';
import { useAttachmentRecovery } from '@/screens/media/useAttachmentRecovery';
import { useReminderScheduling } from '@/screens/today/useReminderScheduling';
import { useTrashExpiry } from '@/screens/trash/useTrashExpiry';

/** Hosts the work that goes on whichever screen is open. Its renders do not reach the screens. */
export function BackgroundTasks() {
  useAttachmentRecovery();
  useAutomaticCloudSave();
  useDailyBackup();
  useIncomingFiles();
  useReminderScheduling();
  useTrashExpiry();
  return null;
}
