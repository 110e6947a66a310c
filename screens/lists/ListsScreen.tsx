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
  return (
    <Screen isTab floatingButton={!reorderMode.isReordering && <CreateButton />}>
      <ListsPane reorderMode={reorderMode} selectedListId={selectedListId} />
    </Screen>
  );
}
