import { getFieldValue } from '@/lib/fields/fieldAccess';
import { fieldKinds } from '@/lib/fields/fieldKinds';
import { getItemFields, listTypes } from '@/lib/listTypes/listTypes';
import { NO_CATEGORY, type Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';

import { normalizeSearchText } from './normalizeSearchText';

/** Returns a function that gives every searchable text of an item of `list`, as written. */
export function createItemTextsReader(list: List): (item: Item) => string[] {
  const searchedFields = getItemFields(list).filter(({ kind }) => fieldKinds[kind].getSearchText);
  const hasSubitems = listTypes[list.type].subitemStyle !== undefined;

  return (item) => {
    const texts: string[] = [];
    for (const field of searchedFields) {
      const value = getFieldValue(item, field);
      const text = value === undefined ? undefined : fieldKinds[field.kind].getSearchText?.(value);
      if (text) texts.push(text);
    }
    if (hasSubitems) for (const subitem of item.subitems) texts.push(subitem.text);
    if (item.category !== NO_CATEGORY) texts.push(item.category);
    return texts;
  };
}

/** Returns a function that gives the normalized text that a query is matched against. */
export function createSearchTextReader(list: List): (item: Item) => string {
  const getItemTexts = createItemTextsReader(list);
  return (item) => normalizeSearchText(getItemTexts(item).join('\n'));
}
