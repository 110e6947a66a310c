import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/screen/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { useAppState } from '@/contexts/StoreContext';

/** The detail pane while the sidebar has no selection. */
export function NoListOpenScreen() {
  const { t } = useTranslation();
  const hasLists = useAppState((state) => state.lists.size > 0);
  return (
    <Screen isTab>
      <EmptyState
        scene="tablets"
        title={t(`tablet.noListOpen.${hasLists ? 'title' : 'firstListTitle'}`)}
        message={t(`tablet.noListOpen.${hasLists ? 'message' : 'firstListMessage'}`)}
      />
    </Screen>
  );
}
