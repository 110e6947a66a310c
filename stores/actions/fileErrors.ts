import { CancelledError } from '@/lib/async/progress';
import { FileRefusedError } from '@/lib/files/fileRefusal';
import { t } from '@/locales/i18n';
import { DiskFullError } from '@/services/fileStore/fileStore';

import type { AppStore } from '../appStore';
import { showError } from './notices';

/** The message for an error whose cause the user can act on, or undefined. */
export function describeFileError(error: unknown): string | undefined {
  if (error instanceof DiskFullError) return t('files.errors.diskFull');
  if (error instanceof FileRefusedError) return t(`files.refusals.${error.reason}`);
  return undefined;
}

/** Shows the cause of `error` if it is known, else `fallbackMessage`. Cancel shows nothing. */
export function showFileError(store: AppStore, fallbackMessage: string, error: unknown): void {
  if (error instanceof CancelledError) return;
  const message = describeFileError(error);
  if (message) showError(store, message);
  else showError(store, fallbackMessage, error);
}
