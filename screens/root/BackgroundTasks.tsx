import { useIncomingFiles } from '@/screens/files/useIncomingFiles';
import { usePhotoRecovery } from '@/screens/media/usePhotoRecovery';
import { useReminderScheduling } from '@/screens/today/useReminderScheduling';
import { useTrashExpiry } from '@/screens/trash/useTrashExpiry';

/** Hosts the work that goes on whichever screen is open. Its renders do not reach the screens. */
export function BackgroundTasks() {
  useIncomingFiles();
  usePhotoRecovery();
  useReminderScheduling();
  useTrashExpiry();
  return null;
}
