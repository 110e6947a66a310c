import { createDeviceServices } from '@/services/createDeviceServices';

import { AppRoot } from './AppRoot';

const services = createDeviceServices();

export default function DeviceRoot() {
  return <AppRoot services={services} />;
}
