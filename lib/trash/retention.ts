import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { TrashSummary } from '@/lib/model/trashEntry';

export const TRASH_RETENTION_DAYS = 30;

function getExpiryTime({ deletedAt }: TrashSummary): Date {
  return addDays(new Date(deletedAt), TRASH_RETENTION_DAYS);
}

export function isExpired(summary: TrashSummary, now: Date): boolean {
  return getExpiryTime(summary) < now;
}

export function countRemainingDays(summary: TrashSummary, now: Date): number {
  return Math.max(0, differenceInCalendarDays(getExpiryTime(summary), now));
}
