import { Screen } from '@/components/screen/Screen';

import { CreateButton } from './CreateButton';
import { ListsPane } from './ListsPane';
import { useReorderMode } from './useReorderMode';

export function ListsScreen() {
  const reorderMode = useReorderMode();
  return (
    <Screen isTab floatingButton={!reorderMode.isReordering && <CreateButton />}>
      <ListsPane reorderMode={reorderMode} />
    </Screen>
  );
}
