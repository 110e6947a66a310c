import { Screen } from '@/components/screen/Screen';
import { useIsSplitLayout } from '@/hooks/useIsSplitLayout';
import { NoListOpenScreen } from '@/screens/tablet/NoListOpenScreen';

import { CreateButton } from './CreateButton';
import { ListsPane } from './ListsPane';
import { useReorderMode } from './useReorderMode';

/** In the split layout the sidebar shows the lists, and this route is the empty detail pane. */
export function ListsScreen() {
  return useIsSplitLayout() ? <NoListOpenScreen /> : <ListsContent />;
}

export function ListsContent({ selectedListId }: { selectedListId?: string }) {
  const reorderMode = useReorderMode();
  const isSidebar = useIsSplitLayout();
  const createButton = !reorderMode.isReordering && <CreateButton isInHeader={isSidebar} />;
  return (
    <Screen isTab floatingButton={!isSidebar && createButton}>
      <ListsPane
        reorderMode={reorderMode}
        selectedListId={selectedListId}
        headerButton={isSidebar && createButton}
      />
    </Screen>
  );
}
