import { useTranslation } from 'react-i18next';

import { useOverlays, type MenuAction } from '@/contexts/OverlayContext';
import { useAppStore } from '@/contexts/StoreContext';
import { getOwnedSections } from '@/lib/changes/operationContext';
import { resolvePlacement, type Entry, type Placement } from '@/lib/lists/placement';
import { BUNDLE_ICON } from '@/lib/bundles/bundleAppearance';
import { LISTS_TAB_OWNER_ID } from '@/lib/model/section';
import { sortByOrder } from '@/lib/ordering/order';
import { addBundle } from '@/stores/actions/bundles';
import { moveEntries } from '@/stores/actions/lists';
import { addSection } from '@/stores/actions/sections';

import { useNamePrompt } from './useNamePrompt';

/** The actions that move `entry` to a section, or into or out of a bundle. */
export function useMoveActions(entry: Entry) {
  const { t } = useTranslation();
  const store = useAppStore();
  const { showActionSheet } = useOverlays();
  const promptForName = useNamePrompt();

  const getPlacement = () => resolvePlacement(store.getState(), entry);
  const moveEntry = (placement: Placement) => moveEntries(store, [entry.id], placement);

  function createChoice(label: string, icon: MenuAction['icon'], target: Placement): MenuAction {
    const { bundleId, sectionId } = getPlacement();
    const isSelected = bundleId === target.bundleId && sectionId === target.sectionId;
    return {
      key: target.bundleId ?? target.sectionId ?? 'topLevel',
      label,
      icon,
      isSelected,
      run: () => {
        if (!isSelected) void moveEntry(target);
      },
    };
  }

  /** `createContainer` resolves to the new container, or to undefined on failure. */
  function createNewChoice(
    label: string,
    createContainer: (name: string) => Promise<Placement | undefined>,
  ): MenuAction {
    async function submit(name: string) {
      const placement = await createContainer(name);
      if (placement) await moveEntry(placement);
      return placement;
    }
    return { key: 'new', label, icon: 'plus', run: () => promptForName({ title: label, submit }) };
  }

  function showSectionChoices() {
    showActionSheet(t('lists.actions.moveToSection'), [
      createChoice(t('lists.noSection'), 'format-list-checks', {}),
      ...getOwnedSections(store.getState().sections, LISTS_TAB_OWNER_ID).map(({ id, title }) =>
        createChoice(title, 'view-agenda-outline', { sectionId: id }),
      ),
      createNewChoice(t('sections.new'), async (title) => {
        const changeSet = await addSection(store, LISTS_TAB_OWNER_ID, title);
        return changeSet && { sectionId: changeSet.sections?.[0]?.id };
      }),
    ]);
  }

  function showBundleChoices() {
    showActionSheet(t('lists.actions.moveToBundle'), [
      ...sortByOrder(store.getState().bundles.values()).map(({ id, name }) =>
        createChoice(name, BUNDLE_ICON, { bundleId: id }),
      ),
      createNewChoice(t('lists.create.bundle'), async (name) => {
        const bundle = await addBundle(store, name, getPlacement().sectionId);
        return bundle && { bundleId: bundle.id };
      }),
    ]);
  }

  function moveOutOfBundle() {
    const bundle = store.getState().bundles.get(getPlacement().bundleId ?? '');
    void moveEntry({ sectionId: bundle?.sectionId });
  }

  return {
    moveToSectionAction: {
      key: 'moveToSection',
      label: t('lists.actions.moveToSection'),
      icon: 'view-agenda-outline',
      run: showSectionChoices,
    },
    moveToBundleAction: {
      key: 'moveToBundle',
      label: t('lists.actions.moveToBundle'),
      icon: BUNDLE_ICON,
      run: showBundleChoices,
    },
    removeFromBundleAction: {
      key: 'removeFromBundle',
      label: t('lists.actions.removeFromBundle'),
      icon: 'folder-remove-outline',
      run: moveOutOfBundle,
    },
  } satisfies Record<string, MenuAction>;
}
