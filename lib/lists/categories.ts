import { updateRow, type RowChange } from '@/lib/changes/changeSet';
import { NO_CATEGORY } from '@/lib/model/item';
import type { List } from '@/lib/model/list';

/** Splits on commas, trims, removes duplicates in any letter case, and appends `NO_CATEGORY`. */
export function parseCategories(text: string): string[] {
  const usedKeys = new Set(['', NO_CATEGORY.toLowerCase()]);
  const categories: string[] = [];
  for (const part of text.split(',')) {
    const category = part.trim();
    if (usedKeys.has(category.toLowerCase())) continue;
    usedKeys.add(category.toLowerCase());
    categories.push(category);
  }
  return [...categories, NO_CATEGORY];
}

/** The text that `parseCategories` reads back as `categories`. */
export function formatCategories(categories: readonly string[]): string {
  return categories.filter((category) => category !== NO_CATEGORY).join(', ');
}

/** The entry of `categories` that equals `category` in any letter case, or else `NO_CATEGORY`. */
export function matchCategory(category: string, categories: readonly string[]): string {
  return findCategory(categories, category) ?? NO_CATEGORY;
}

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
