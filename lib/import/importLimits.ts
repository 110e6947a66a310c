import type { TFunction } from 'i18next';

export const MAX_ROW_COUNT = 100_000;
export const MAX_COLUMN_COUNT = 200;
export const MAX_TEXT_FILE_MEGABYTES = 20;
export const MAX_TEXT_FILE_BYTE_COUNT = MAX_TEXT_FILE_MEGABYTES * 1024 * 1024;
export const MAX_XML_DEPTH = 100;

/** Thrown by a reader to refuse the whole file. `message` is shown to the user. */
export class ImportRefusedError extends Error {}

export function createRowLimitRefusal(t: TFunction): ImportRefusedError {
  return new ImportRefusedError(t('fileImport.refusals.tooManyRows', { maxCount: MAX_ROW_COUNT }));
}

/** Refuses `text` before it is parsed if `rowPattern`, which has no groups, matches too often. */
export function enforceRowLimit(text: string, rowPattern: RegExp, t: TFunction): void {
  const matchCount = text.split(rowPattern, MAX_ROW_COUNT + 2).length - 1;
  if (matchCount > MAX_ROW_COUNT) throw createRowLimitRefusal(t);
}
