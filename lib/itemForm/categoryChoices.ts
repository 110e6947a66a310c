import { updateRow, type RowChange } from '@/lib/changes/changeSet';
import { NO_CATEGORY } from '@/lib/model/item';
import type { List } from '@/lib/model/list';

/** Returns the list's spelling of `name`, which may differ in letter case. */
export function findCategory(categories: readonly string[], name: string): string | undefined {
  return categories.find((category) => category.toLowerCase() === name.toLowerCase());
}

/** Inserts `name` before `NO_CATEGORY`. Returns `categories` itself if it already has the name. */
export function addCategory(categories: readonly string[], name: string): readonly string[] {
  if (findCategory(categories, name)) return categories;
  return [...categories.filter((category) => category !== NO_CATEGORY), name, NO_CATEGORY];
}

/** The change that adds those of `names` that `list` lacks, if there are any. */
export function getCategoryChanges(list: List, names: readonly string[]): RowChange<List>[] {
  const categories = [...new Set(names)].reduce(addCategory, list.categories);
  return categories === list.categories ? [] : [updateRow(list, { categories })];
}
