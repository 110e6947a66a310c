import { format } from 'date-fns/format';

import { truncateText } from '@/lib/lists/names';

/** At 4 bytes a character, this leaves room for the timestamp in a file name. */
const MAX_PREFIX_LENGTH = 48;

/** A base name such as "Groceries 2027-01-10 09.41.05", so that a new copy overwrites no other. */
export function createTimestampedName(name: string, now: Date): string {
  return `${truncateText(name, MAX_PREFIX_LENGTH)} ${format(now, 'yyyy-MM-dd HH.mm.ss')}`;
}
