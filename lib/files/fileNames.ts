import type { TFunction } from 'i18next';

import { createUniqueName, getNameError } from '@/lib/lists/names';

export const APP_FILE_EXTENSION = '.puffling';
export const APP_FILE_MIME_TYPE = 'application/vnd.puffling';

/** File systems allow 255 bytes. This leaves room for a copy number and an extension. */
const MAX_BASE_NAME_BYTE_COUNT = 220;
const FALLBACK_BASE_NAME = 'Puffling';
const FORBIDDEN_CHARACTERS = /[\p{Cc}\p{Cs}/\\:*?"<>|]/gu;

/** `extension` includes its dot, and is empty for a name without one. */
export function splitFileName(fileName: string): { baseName: string; extension: string } {
  const extension = /.(\.[a-z][a-z\d]{0,9})$/i.exec(fileName)?.[1] ?? '';
  return { baseName: fileName.slice(0, fileName.length - extension.length), extension };
}

/** Turns any text into a base name that is no path, no hidden file and valid on every drive. */
export function sanitizeBaseName(text: string): string {
  const cleanText = text
    .replace(FORBIDDEN_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const characters = [...cleanText].slice(0, MAX_BASE_NAME_BYTE_COUNT);
  while (new TextEncoder().encode(characters.join('')).length > MAX_BASE_NAME_BYTE_COUNT) {
    characters.pop();
  }
  return characters.join('').trim() || FALLBACK_BASE_NAME;
}

/** A safe form of `name` that differs from each of `usedFileNames` in more than letter case. */
export function createUniqueFileName(name: string, usedFileNames: readonly string[]): string {
  const { baseName, extension } = splitFileName(name);
  const usedKeys = new Set(usedFileNames.map(getComparisonKey));
  const safeBaseName = sanitizeBaseName(baseName);
  const rejectedNames: string[] = [];
  for (;;) {
    const candidate = createUniqueName(safeBaseName, rejectedNames);
    if (!usedKeys.has(getComparisonKey(candidate + extension))) return candidate + extension;
    rejectedNames.push(candidate);
  }
}

/** iOS lists names in decomposed form, and drives ignore letter case. */
function getComparisonKey(fileName: string): string {
  return fileName.normalize().toLowerCase();
}

/** The message for an invalid new `baseName` of `fileName`, one of `fileNames`, or undefined. */
export function getRenameError(
  fileName: string,
  baseName: string,
  fileNames: readonly string[],
  t: TFunction,
): string | undefined {
  const nameError = getNameError(baseName, t);
  if (nameError) return nameError;
  if (sanitizeBaseName(baseName) !== baseName.replace(/ +/g, ' ')) {
    return t('files.documents.nameInvalid');
  }
  const newKey = getComparisonKey(baseName + splitFileName(fileName).extension);
  const isTaken = fileNames.some((name) => name !== fileName && getComparisonKey(name) === newKey);
  return isTaken ? t('files.documents.nameTaken') : undefined;
}
