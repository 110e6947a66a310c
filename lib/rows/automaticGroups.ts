import { format } from 'date-fns/format';

import { formatDay } from '@/lib/dates/formatDate';
import { getDay, toDate } from '@/lib/dates/localDate';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { getItemLabel } from '@/lib/items/itemLabel';
import { listTypes } from '@/lib/listTypes/listTypes';
import { NO_CATEGORY, type Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import { normalizeSearchText } from '@/lib/search/normalizeSearchText';

import type { AutomaticHeading, GroupHeading } from './row';

const MONTH_LENGTH = 'YYYY-MM'.length;
const NON_LETTER_TITLE = '#';

export interface AutomaticGrouping {
  kind: AutomaticHeading['kind'];
  getValue(item: Item): string;
}

/** The grouping that the list's sort implies, if any. */
export function getAutomaticGrouping(list: List): AutomaticGrouping | undefined {
  const { dateGrouping, hasLetterGroups } = listTypes[list.type];
  if (list.sortMode === 'category') {
    const categories = new Set(list.categories.filter((category) => category !== NO_CATEGORY));
    return {
      kind: 'category',
      getValue: ({ category }) => (categories.has(category) ? category : ''),
    };
  }
  if (list.sortMode === 'date' && dateGrouping === 'day') {
    return { kind: 'day', getValue: ({ date = '' }) => getDay(date) };
  }
  if (list.sortMode === 'date' && dateGrouping === 'month') {
    return { kind: 'month', getValue: ({ date = '' }) => date.slice(0, MONTH_LENGTH) };
  }
  if (list.sortMode === 'title' && hasLetterGroups) {
    return { kind: 'letter', getValue: getInitialLetter };
  }
  return undefined;
}

export function getGroupKey(heading: GroupHeading): string {
  if (heading.kind === 'completed') return heading.kind;
  return `${heading.kind}:${heading.kind === 'section' ? heading.section.id : heading.value}`;
}

export function getGroupTitle(heading: GroupHeading, context: FormatContext): string {
  const { t, now } = context;
  switch (heading.kind) {
    case 'section':
      return heading.section.title;
    case 'completed':
      return t('listDetail.groups.completed');
    case 'category':
      return heading.value || t('common.noCategory');
    case 'letter':
      return heading.value || NON_LETTER_TITLE;
    case 'day':
      return heading.value ? formatDay(heading.value, context) : t('listDetail.groups.noDate');
    case 'month': {
      if (!heading.value) return t('listDetail.groups.noDate');
      const date = toDate(`${heading.value}-01`);
      return format(date, date.getFullYear() === now.getFullYear() ? 'MMMM' : 'MMMM yyyy');
    }
  }
}

const lettersByCharacter = new Map<string, string>();

/** The first letter without its accent, in upper case. Empty if the label starts otherwise. */
function getInitialLetter(item: Item): string {
  const character = getItemLabel(item)?.charAt(0) ?? '';
  let letter = lettersByCharacter.get(character);
  if (letter === undefined) {
    letter = /^\p{L}/u.exec(normalizeSearchText(character))?.[0].toUpperCase() ?? '';
    lettersByCharacter.set(character, letter);
  }
  return letter;
}
