import { useWindowDimensions } from 'react-native';

import { WatchApp } from './screens/WatchApp';
import { deviceWatchServices } from './services/deviceWatchServices';
import { createReplicaStore } from './stores/replicaStore';
import { startWatchApp } from './stores/startWatchApp';

// The store outlives the root view, which Android recreates whenever the activity restarts.
const store = createReplicaStore(deviceWatchServices);
void startWatchApp(store);

export function DeviceWatchRoot() {
  const { width, height } = useWindowDimensions();
  // React Native does not expose isScreenRound. Every round screen has equal sides, and the round
  // layout also fits a square one.
  return <WatchApp store={store} shape={width === height ? 'round' : 'square'} />;
}
