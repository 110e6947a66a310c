import {
  computeBundleCreation,
  computeBundleDeletion,
  computeBundleDuplication,
  getBundleLists,
} from '@/lib/bundles/bundleChanges';
import { updateRow, type ChangeSet } from '@/lib/changes/changeSet';
import type { DuplicateOptions } from '@/lib/lists/listChanges';
import type { Bundle } from '@/lib/model/bundle';
import { t } from '@/locales/i18n';

import type { AppStore } from '../appStore';
import { runOperation } from '../runOperation';

function getListIds(store: AppStore, bundleId: string): string[] {
  return getBundleLists(store.getState().lists, bundleId).map(({ id }) => id);
}

function findInsertedBundle(changeSet: ChangeSet | undefined): Bundle | undefined {
  return changeSet?.bundles?.find(({ before }) => !before)?.after;
}

/** Resolves to the new bundle, or to undefined on failure. */
export function addBundle(store: AppStore, name: string, sectionId?: string) {
  return runOperation(store, {
    computeChanges: (context) => computeBundleCreation(context, name, sectionId),
  }).then(findInsertedBundle);
}

export function renameBundle(store: AppStore, bundleId: string, name: string) {
  return runOperation(store, {
    computeChanges({ bundles }) {
      const bundle = bundles.get(bundleId);
      return bundle ? { bundles: [updateRow(bundle, { name })] } : {};
    },
  });
}

/** Resolves to the copy, or to undefined on failure. */
export function duplicateBundle(store: AppStore, bundleId: string, options: DuplicateOptions) {
  return runOperation(store, {
    listIds: getListIds(store, bundleId),
    computeChanges: (context) => computeBundleDuplication(context, bundleId, options),
  }).then(findInsertedBundle);
}

export function deleteBundle(
  store: AppStore,
  { id, name }: Bundle,
  options: { keepsLists: boolean },
) {
  return runOperation(store, {
    listIds: options.keepsLists ? [] : getListIds(store, id),
    computeChanges: (context) => computeBundleDeletion(context, id, options),
    undoMessage: t('lists.deleted', { name }),
  });
}
