import { FileRefusedError } from '@/lib/files/fileRefusal';
import type { FileSummary } from '@/lib/files/openedFile';
import type { FileContents } from '@/lib/import/importTypes';
import { getOpenQuestionMessages } from '@/lib/import/readTextFile';
import { t } from '@/locales/i18n';
import type { FileAddress } from '@/services/fileStore/fileStore';

import type { AppStore } from '../appStore';
import { openStoredFile } from '../fileAccess';
import { readStoredTextFile } from '../readStoredTextFile';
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

interface PreviewOptions {
  /** A file that is encrypted with another key stays `encrypted`. */
  key?: Uint8Array;
  /** Stops the reading of a text file, whose preview is then `refused`. */
  signal?: AbortSignal;
}

/** Never rejects. */
export async function previewFile(
  store: AppStore,
  address: FileAddress,
  { key, signal }: PreviewOptions,
): Promise<FilePreview> {
  try {
    const file = await openStoredFile(store, address, key);
    if (file) return { kind: 'appFile', summary: file.summary };
    return await previewTextFile(store, address, signal);
  } catch (error) {
    const reason = error instanceof FileRefusedError ? error.reason : undefined;
    if (reason === 'keyRequired' || reason === 'wrongKey') return { kind: 'encrypted' };
    const message = describeFileError(error);
    if (!message) console.warn(`Reading ${address.fileName} failed`, error);
    return { kind: 'refused', message: message ?? t('files.errors.readFailed') };
  }
}

async function previewTextFile(
  store: AppStore,
  address: FileAddress,
  signal: AbortSignal | undefined,
): Promise<FilePreview> {
  const result = await readStoredTextFile(store, address, {}, { signal });
  if (result.status === 'cancelled')
    return { kind: 'refused', message: t('files.errors.readFailed') };
  if (result.status === 'refused') return { kind: 'refused', message: result.message };
  return { kind: 'text', summary: summarizeTextFile(result) };
}

function summarizeTextFile(contents: FileContents): TextFileSummary {
  const { lists, errors } = contents;
  const [firstError] = errors;
  const questionMessages = getOpenQuestionMessages(contents);
  return {
    itemCount: lists.reduce((sum, { items }) => sum + items.length, 0),
    typeName: t(`listTypes.${lists[0]?.list.type ?? 'standard'}.name`),
    firstProblem: firstError ? t('files.preview.rowError', { ...firstError }) : questionMessages[0],
    problemCount: errors.length + questionMessages.length,
  };
}
