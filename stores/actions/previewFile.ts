import { FileRefusedError } from '@/lib/files/fileRefusal';
import type { FileSummary } from '@/lib/files/openedFile';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { t } from '@/locales/i18n';
import type { FileAddress } from '@/services/fileStore/fileStore';

import type { AppStore } from '../appStore';
import { openStoredFile } from '../fileAccess';
import { describeFileError } from './fileErrors';

export interface TextFileSummary {
  itemCount: number;
  typeName: string;
  firstProblem?: string;
  problemCount: number;
}

export type FilePreview =
  | { kind: 'appFile'; summary: FileSummary }
  | { kind: 'text'; summary: TextFileSummary }
  | { kind: 'encrypted' }
  | { kind: 'refused'; message: string };

/** Never rejects. A file that is encrypted with another key than `key` stays `encrypted`. */
export async function previewFile(
  store: AppStore,
  address: FileAddress,
  context: FormatContext,
  key?: Uint8Array,
): Promise<FilePreview> {
  try {
    const file = await openStoredFile(store, address, key);
    if (file) return { kind: 'appFile', summary: file.summary };
    throw new FileRefusedError('notAppFile');
  } catch (error) {
    const reason = error instanceof FileRefusedError ? error.reason : undefined;
    if (reason === 'keyRequired' || reason === 'wrongKey') return { kind: 'encrypted' };
    const message = describeFileError(error);
    if (!message) console.warn(`Reading ${address.fileName} failed`, error);
    return { kind: 'refused', message: message ?? t('files.errors.readFailed') };
  }
}
