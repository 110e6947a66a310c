import { formatField, getFieldLabel } from '@/lib/fields/fieldAccess';
import type { ListContents } from '@/lib/files/listContents';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { getItemFields } from '@/lib/listTypes/listTypes';
import { NO_CATEGORY, type Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import type { Section } from '@/lib/model/section';
import { sortByOrder } from '@/lib/ordering/order';

export interface SectionGroup {
  /** Absent for the items above the first section. */
  section?: Section;
  items: Item[];
}

/** Groups the items by section, in manual order. The first group has no section. */
export function getSectionGroups({ sections, items }: ListContents): SectionGroup[] {
  const leadingGroup: SectionGroup = { items: [] };
  const groupsBySectionId = new Map<string | undefined, SectionGroup>(
    sortByOrder(sections).map((section) => [section.id, { section, items: [] }]),
  );
  for (const item of sortByOrder(items)) {
    (groupsBySectionId.get(item.sectionId) ?? leadingGroup).items.push(item);
  }
  return [leadingGroup, ...groupsBySectionId.values()];
}

/** A file or a page outlives the current day and year, which dates on screen are relative to. */
export function withAbsoluteDates(context: FormatContext): FormatContext {
  return { ...context, now: new Date(0) };
}

/** Returns "Label: value" for each of the item's values besides its title and content. */
export function getDetailLines(item: Item, list: List, context: FormatContext): string[] {
  const fileContext = withAbsoluteDates(context);
  const lines = getItemFields(list).flatMap((field) => {
    if (field.property === 'title' || field.property === 'content') return [];
    const text = formatField(item, field, fileContext);
    return text ? `${getFieldLabel(field, context)}: ${text}` : [];
  });
  if (item.category === NO_CATEGORY) return lines;
  return [...lines, `${context.t('fields.labels.category')}: ${item.category}`];
}
