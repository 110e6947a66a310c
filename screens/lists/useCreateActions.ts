import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '@/contexts/OverlayContext';
import { useAppStore } from '@/contexts/StoreContext';
import { useNamePrompt } from '@/hooks/useNamePrompt';
import { useNavigator } from '@/hooks/useNavigator';
import { BUNDLE_ICON } from '@/lib/bundles/bundleAppearance';
import type { Placement } from '@/lib/lists/placement';
import type { ListTypeId } from '@/lib/model/list';
import { LISTS_TAB_OWNER_ID } from '@/lib/model/section';
import { useTypePicker } from '@/screens/listEditor/TypePicker';
import { addBundle } from '@/stores/actions/bundles';
import { addSection } from '@/stores/actions/sections';

/** The actions that create a list or a bundle in `placement`, or a section of the Lists tab. */
export function useCreateActions(placement: Placement = {}) {
  const { t } = useTranslation();
  const store = useAppStore();
  const { openBundle } = useNavigator();
  const promptForName = useNamePrompt();
  const showTypePicker = useTypePicker();

  const openEditor = (type?: ListTypeId) =>
    router.navigate({ pathname: '/lists/new', params: { ...placement, type } });

  async function createBundle(name: string) {
    const bundle = await addBundle(store, name, placement.sectionId);
    if (bundle) openBundle(bundle.id);
    return bundle;
  }

  return {
    newListAction: {
      key: 'newList',
      label: t('lists.create.list'),
      detail: t('lists.create.listDetail'),
      icon: 'format-list-checks',
      run: () => openEditor(),
    },
    typedListAction: {
      key: 'typedList',
      label: t('lists.create.typedList'),
      detail: t('lists.create.typedListDetail'),
      icon: 'shape-outline',
      run: () => showTypePicker({ onSelect: openEditor }),
    },
    newBundleAction: {
      key: 'newBundle',
      label: t('lists.create.bundle'),
      detail: t('lists.create.bundleDetail'),
      icon: BUNDLE_ICON,
      run: () => promptForName({ title: t('lists.create.bundle'), submit: createBundle }),
    },
    newSectionAction: {
      key: 'newSection',
      label: t('sections.new'),
      detail: t('lists.create.sectionDetail'),
      icon: 'view-agenda-outline',
      run: () =>
        promptForName({
          title: t('sections.new'),
          submit: (title) => addSection(store, LISTS_TAB_OWNER_ID, title),
        }),
    },
  } satisfies Record<string, MenuAction>;
}
