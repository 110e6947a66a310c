import { NO_CATEGORY } from '@/lib/model/item';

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
  const key = category.toLowerCase();
  return categories.find((candidate) => candidate.toLowerCase() === key) ?? NO_CATEGORY;
}
