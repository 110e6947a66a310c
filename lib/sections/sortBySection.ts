import type { Item } from '@/lib/model/item';
import type { Section } from '@/lib/model/section';

/**
 * Puts items without a section first, then those of each of the ordered `sections`. Manual order
 * alone interleaves them, because `order` counts only within a section.
 */
export function sortBySection(
  items: readonly Item[],
  sections: readonly Section[],
): readonly Item[] {
  if (sections.length === 0) return items;
  const indexesById = new Map(sections.map(({ id }, index) => [id, index]));
  const getIndex = ({ sectionId = '' }: Item) => indexesById.get(sectionId) ?? -1;
  return [...items].sort((first, second) => getIndex(first) - getIndex(second));
}
