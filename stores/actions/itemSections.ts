import { updateRow, type ChangeSet } from '@/lib/changes/changeSet';
import type { OperationContext } from '@/lib/changes/operationContext';
import type { ItemReference } from '@/lib/items/sectionItems';
import type { Section } from '@/lib/model/section';
import {
  appendItemSection,
  dissolveItemSection,
  shiftItemSection,
  splitSectionAt,
} from '@/lib/sections/itemSections';
import { t } from '@/locales/i18n';

import type { AppStore } from '../appStore';
import { runOperation } from '../runOperation';

export function addItemSection(store: AppStore, listId: string, title: string) {
  return runOperation(store, {
    undoMessage: t('listDetail.notices.sectionAdded', { title }),
    computeChanges: (context) => appendItemSection(context, listId, title),
  });
}

export function addSectionAbove(store: AppStore, item: ItemReference, title: string) {
  return runOperation(store, {
    listIds: [item.listId],
    undoMessage: t('listDetail.notices.sectionAdded', { title }),
    computeChanges: (context) => splitSectionAt(context, item, title),
  });
}

export function updateItemSection(
  store: AppStore,
  section: Section,
  changedValues: Partial<Pick<Section, 'title' | 'collapsed'>>,
) {
  return changeSection(store, section, (_context, currentSection) => ({
    sections: [updateRow(currentSection, changedValues)],
  }));
}

export function moveItemSection(store: AppStore, section: Section, difference: 1 | -1) {
  return changeSection(
    store,
    section,
    (context, currentSection) => shiftItemSection(context, currentSection, difference),
    t('listDetail.notices.sectionMoved', { title: section.title }),
  );
}

export function deleteItemSection(store: AppStore, section: Section) {
  const undoMessage = t('listDetail.notices.sectionDeleted', { title: section.title });
  return changeSection(store, section, dissolveItemSection, undoMessage);
}

function changeSection(
  store: AppStore,
  { id, ownerId }: Section,
  computeChanges: (context: OperationContext, currentSection: Section) => ChangeSet,
  undoMessage?: string,
) {
  return runOperation(store, {
    listIds: [ownerId],
    undoMessage,
    computeChanges(context) {
      const currentSection = context.sections.get(id);
      return currentSection ? computeChanges(context, currentSection) : {};
    },
  });
}
