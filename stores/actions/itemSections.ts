import type { ItemReference } from '@/lib/items/sectionItems';
import type { Section } from '@/lib/model/section';
import { dissolveItemSection, splitSectionAt } from '@/lib/sections/itemSections';
import { appendSection } from '@/lib/sections/sectionChanges';
import { t } from '@/locales/i18n';

import type { AppStore } from '../appStore';
import { runOperation } from '../runOperation';

export function addItemSection(store: AppStore, listId: string, title: string) {
  return runOperation(store, {
    undoMessage: t('listDetail.notices.sectionAdded', { title }),
    computeChanges: (context) => appendSection(context, listId, title),
  });
}

export function addSectionAbove(store: AppStore, item: ItemReference, title: string) {
  return runOperation(store, {
    listIds: [item.listId],
    undoMessage: t('listDetail.notices.sectionAdded', { title }),
    computeChanges: (context) => splitSectionAt(context, item, title),
  });
}

export function deleteItemSection(store: AppStore, { id, ownerId, title }: Section) {
  return runOperation(store, {
    listIds: [ownerId],
    undoMessage: t('sections.deleted', { title }),
    computeChanges: (context) => dissolveItemSection(context, id),
  });
}
