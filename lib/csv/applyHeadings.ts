import type { ListBuilder } from '@/lib/import/listBuilder';
import { listTypes } from '@/lib/listTypes/listTypes';
import { NO_CATEGORY } from '@/lib/model/item';

import { findMappedColumn } from './mapColumns';
import type { ColumnPlan } from './planColumns';
import type { Entry } from './readEntries';

/** A spreadsheet saves a merged category cell in the first row of its group only. */
function hasMergedCategoryCells(entries: readonly Entry[], { mapping }: ColumnPlan): boolean {
  if (findMappedColumn(mapping, 'category')?.index !== 0) return false;
  const categories = entries
    .map(({ item }) => item.category)
    .filter((category) => category !== NO_CATEGORY);
  return (
    entries[0]?.item.category !== NO_CATEGORY &&
    categories.length > 1 &&
    new Set(categories).size === categories.length
  );
}

/** Puts each item into the category or section of the heading above it, and drops the headings. */
export function applyHeadings(
  entries: readonly Entry[],
  plan: ColumnPlan,
  builder: ListBuilder,
): readonly Entry[] {
  if (plan.isOwnExport) return entries;
  const fillsCategoriesDown = hasMergedCategoryCells(entries, plan);
  const hasOwnCategories = entries.some(({ item }) => item.category !== NO_CATEGORY);
  const headingsAreCategories =
    !hasOwnCategories &&
    (listTypes[plan.type].showsCategories || findMappedColumn(plan.mapping, 'category'));

  let category = NO_CATEGORY;
  let sectionId: string | undefined;
  for (const { item, isHeading, isCategoryHeading, rowNumber } of entries) {
    if (isCategoryHeading || (isHeading && headingsAreCategories)) {
      category = builder.ensureCategory(item.title ?? '');
    } else if (isHeading) {
      sectionId = builder.ensureSection(item.title ?? '', `row ${rowNumber}`);
    } else {
      if (item.category === NO_CATEGORY) item.category = category;
      else if (fillsCategoriesDown) category = item.category;
      if (sectionId) item.sectionId ??= sectionId;
    }
  }
  return entries.filter(({ isHeading }) => !isHeading);
}
