import { registerRootComponent } from 'expo';

import DeviceRoot from '@/screens/root/DeviceRoot';

registerRootComponent(DeviceRoot);
