import { appendSection, changeSection, shiftSection } from '@/lib/sections/sectionChanges';
import { t } from '@/locales/i18n';

import type { AppStore } from '../appStore';
import { runOperation } from '../runOperation';

/** `ownerId` is a list id or `LISTS_TAB_OWNER_ID`. */
export function addSection(store: AppStore, ownerId: string, title: string) {
  return runOperation(store, {
    computeChanges: (context) => appendSection(context, ownerId, title),
  });
}

export function renameSection(store: AppStore, sectionId: string, title: string) {
  return runOperation(store, {
    computeChanges: (context) => changeSection(context, sectionId, { title }),
  });
}

export function toggleSection(store: AppStore, sectionId: string) {
  return runOperation(store, {
    computeChanges: (context) =>
      changeSection(context, sectionId, { collapsed: !context.sections.get(sectionId)?.collapsed }),
  });
}

export function moveSection(store: AppStore, sectionId: string, offset: -1 | 1) {
  return runOperation(store, {
    computeChanges: (context) => shiftSection(context, sectionId, offset),
    undoMessage: t('sections.moved'),
  });
}
