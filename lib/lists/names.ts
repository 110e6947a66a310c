import type { TFunction } from 'i18next';

import { MAX_NAME_LENGTH } from '@/lib/model/list';

/** Counts code points, so that an emoji outside the BMP is one character. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export function truncateText(text: string, maxLength: number): string {
  return [...text].slice(0, maxLength).join('');
}

/** Returns the message for an invalid list, bundle or section name, or undefined. */
export function getNameError(name: string, t: TFunction): string | undefined {
  const length = countCharacters(name.trim());
  if (length === 0) return t('common.nameRequired');
  if (length > MAX_NAME_LENGTH) return t('common.nameTooLong', { maxLength: MAX_NAME_LENGTH });
  return undefined;
}

/** Appends " (2)", " (3)" and so on until the name is unused, within `MAX_NAME_LENGTH`. */
export function createUniqueName(name: string, usedNames: Iterable<string>): string {
  const usedNameSet = new Set(usedNames);
  let candidate = truncateText(name, MAX_NAME_LENGTH);
  for (let copyNumber = 2; usedNameSet.has(candidate); copyNumber++) {
    const suffix = ` (${copyNumber})`;
    candidate = truncateText(name, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}
