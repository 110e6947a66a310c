import { ExpoRoot } from 'expo-router';

import { ServicesContext } from '@/contexts/ServicesContext';
import type { Services } from '@/services/services';

/** The whole app. Each entry point renders it with its own services. */
export function AppRoot({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={require.context('../../app')} />
    </ServicesContext>
  );
}
