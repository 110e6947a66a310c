import { registerRootComponent } from 'expo';

import { DeviceWatchRoot } from './DeviceWatchRoot';

registerRootComponent(DeviceWatchRoot);
