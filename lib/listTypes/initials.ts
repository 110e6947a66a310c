import { TINT_NAMES } from '@/lib/design/theme';

import type { RowLeading } from './rowDescription';

/** The first letters of the first and the last word. The same name always has the same tint. */
export function describeInitials(name = ''): RowLeading {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  if (letters.length === 0) return { kind: 'icon', icon: 'account-outline', tint: 'purple' };
  const text = `${letters[0]}${letters.length > 1 ? letters.at(-1) : ''}`.toUpperCase();
  const tint = TINT_NAMES[(text.charCodeAt(0) + name.length) % TINT_NAMES.length] ?? 'purple';
  return { kind: 'initials', text, tint };
}
