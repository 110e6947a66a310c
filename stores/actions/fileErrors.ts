import { t } from '@/locales/i18n';
import { DiskFullError } from '@/services/fileStore/fileStore';

import type { AppStore } from '../appStore';
import { showError } from './notices';

/** Shows `fallbackMessage`, unless `error` has a cause that the user can act on. */
export function showFileError(store: AppStore, fallbackMessage: string, error: unknown): void {
  if (error instanceof DiskFullError) showError(store, t('files.errors.diskFull'));
  else showError(store, fallbackMessage, error);
}
