import { NO_CATEGORY, type Item } from '@/lib/model/item';

import { createMeasure } from './createMeasure';
import { isDecorated, isGearCategory, isUpperCase } from './headingText';
import type { ColumnPlan } from './planColumns';
import type { Entry } from './readEntries';

/**
 * Returns the entries that head a group and hold its total, as in "Shelter 620, Tent 560, Stakes
 * 60". One such sum can be chance, so the whole table must divide into several groups.
 */
function findSummingHeadings(entries: readonly Entry[], plan: ColumnPlan): Entry[] {
  const { getValue, equalsSum } = createMeasure(plan);
  const groups: { heading: Entry; sum: number; itemCount: number; isComplete: boolean }[] = [];
  for (const entry of entries) {
    const group = groups.at(-1);
    const value = getValue(entry.item);
    if (
      !group ||
      (group.isComplete && !equalsSum(getValue(group.heading.item), group.sum + value))
    ) {
      groups.push({ heading: entry, sum: 0, itemCount: 0, isComplete: false });
      continue;
    }
    group.sum += value;
    group.itemCount += 1;
    group.isComplete = equalsSum(getValue(group.heading.item), group.sum);
  }
  const convincingGroups = groups.filter(
    ({ itemCount, heading: { item } }) =>
      itemCount > 1 ||
      [isUpperCase, isDecorated, isGearCategory].some((test) => test(item.title ?? '')),
  );
  const isPattern =
    groups.every(({ isComplete, heading }) => isComplete && hasOneName(heading.item)) &&
    convincingGroups.length > 1;
  return isPattern ? groups.map(({ heading }) => heading) : [];
}

/** A heading has a title or a category. A row with both is gear. */
function hasOneName({ title, category }: Item): boolean {
  return (title !== undefined) !== (category !== NO_CATEGORY);
}

/** Turns the entries from `findSummingHeadings` into headings, and returns them. */
export function markSummingHeadings(entries: readonly Entry[], plan: ColumnPlan): Entry[] {
  const headings = findSummingHeadings(entries, plan);
  for (const heading of headings) {
    heading.isHeading = true;
    heading.isCategoryHeading = heading.item.title === undefined;
    heading.item.title ??= heading.item.category;
  }
  return headings;
}
