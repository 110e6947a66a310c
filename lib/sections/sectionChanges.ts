import { insertRow, updateRow, type ChangeSet } from '@/lib/changes/changeSet';
import { getOwnedSections, type OperationContext } from '@/lib/changes/operationContext';
import type { Section } from '@/lib/model/section';
import { getOrderAfter, insertInOrder } from '@/lib/ordering/order';

/** Adds a section after the last one of `ownerId`. */
export function appendSection(
  context: OperationContext,
  ownerId: string,
  title: string,
): ChangeSet {
  const order = getOrderAfter(getOwnedSections(context.sections, ownerId));
  return {
    sections: [insertRow({ id: context.createId(), ownerId, title, collapsed: false, order })],
  };
}

export function changeSection(
  context: OperationContext,
  sectionId: string,
  changedValues: Partial<Pick<Section, 'title' | 'collapsed'>>,
): ChangeSet {
  const section = context.sections.get(sectionId);
  return section ? { sections: [updateRow(section, changedValues)] } : {};
}

/** Puts a new or an existing `section` at `index` among the other sections of its owner. */
export function positionSection(
  context: OperationContext,
  section: Section,
  index: number,
): ChangeSet {
  const siblings = getOwnedSections(context.sections, section.ownerId).filter(
    ({ id }) => id !== section.id,
  );
  return {
    sections: insertInOrder(siblings, index, [section]).map((after) => ({
      id: after.id,
      before: context.sections.get(after.id),
      after,
    })),
  };
}

/** Moves a section up (-1) or down (1). A move past either end changes nothing. */
export function shiftSection(
  context: OperationContext,
  sectionId: string,
  offset: -1 | 1,
): ChangeSet {
  const section = context.sections.get(sectionId);
  if (!section) return {};
  const sections = getOwnedSections(context.sections, section.ownerId);
  const index = sections.indexOf(section) + offset;
  return sections[index] ? positionSection(context, section, index) : {};
}
