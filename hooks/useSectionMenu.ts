import { useTranslation } from 'react-i18next';

import { useOverlays, type MenuAction } from '@/contexts/OverlayContext';
import { useAppStore } from '@/contexts/StoreContext';
import { getOwnedSections } from '@/lib/changes/operationContext';
import type { Section } from '@/lib/model/section';
import { moveSection, renameSection } from '@/stores/actions/sections';

import { useNamePrompt } from './useNamePrompt';

interface SectionMenuOptions {
  /** Actions of the section's owner, shown first. */
  leadingActions?: readonly MenuAction[];
  /** Deletes the section and keeps its contents. */
  onDelete(): void;
}

/** Returns a function that shows the menu of a section on the Lists tab or in a list. */
export function useSectionMenu() {
  const { t } = useTranslation();
  const store = useAppStore();
  const { showActionSheet } = useOverlays();
  const promptForName = useNamePrompt();

  return (section: Section, { leadingActions = [], onDelete }: SectionMenuOptions) => {
    const sections = getOwnedSections(store.getState().sections, section.ownerId);
    const renameAction: MenuAction = {
      key: 'rename',
      label: t('common.rename'),
      icon: 'pencil-outline',
      run: () =>
        promptForName({
          title: t('sections.renameTitle'),
          initialText: section.title,
          submit: (title) => renameSection(store, section.id, title),
        }),
    };
    const moveUpAction: MenuAction = {
      key: 'moveUp',
      label: t('sections.moveUp'),
      icon: 'arrow-up',
      run: () => void moveSection(store, section.id, -1),
    };
    const moveDownAction: MenuAction = {
      key: 'moveDown',
      label: t('sections.moveDown'),
      icon: 'arrow-down',
      run: () => void moveSection(store, section.id, 1),
    };
    showActionSheet(section.title, [
      ...leadingActions,
      renameAction,
      ...(sections[0]?.id === section.id ? [] : [moveUpAction]),
      ...(sections.at(-1)?.id === section.id ? [] : [moveDownAction]),
      {
        key: 'delete',
        label: t('sections.delete'),
        detail: t('sections.deleteDetail'),
        icon: 'trash-can-outline',
        isDestructive: true,
        run: onDelete,
      },
    ]);
  };
}
