import { Screen } from '@/components/screen/Screen';

import { CreateButton } from './CreateButton';
import { ListsPane } from './ListsPane';

export function ListsScreen() {
  return (
    <Screen isTab floatingButton={<CreateButton />}>
      <ListsPane />
    </Screen>
  );
}
