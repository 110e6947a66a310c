import { useLocalSearchParams } from 'expo-router';

import { ListDetailPane } from './ListDetailPane';

export function ListDetailScreen() {
  const { listId, itemId } = useLocalSearchParams<{ listId: string; itemId?: string }>();
  return <ListDetailPane listId={listId} itemId={itemId} />;
}
