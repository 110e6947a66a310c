import { useLocalSearchParams } from 'expo-router';

import { MapPage } from './MapPage';

/** The list's shortcut to the map, with no item open in the editor. */
export function MapScreen() {
  const { listId } = useLocalSearchParams<{ listId: string }>();
  return <MapPage listId={listId} />;
}
