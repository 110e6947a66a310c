import { useMemo } from 'react';

import { useAppStore } from '@/contexts/StoreContext';
import type { MapTarget } from '@/lib/links/mapUrls';
import {
  composeEmail,
  dialPhone,
  openDirections,
  openMap,
  openWebAddress,
} from '@/stores/actions/links';

/** Each method opens another app, and shows a message if that fails. */
export interface Links {
  dialPhone(phone: string): void;
  composeEmail(email: string): void;
  openWebAddress(text: string): void;
  openMap(target: MapTarget): void;
  openDirections(target: MapTarget): void;
}

export function useLinks(): Links {
  const store = useAppStore();
  return useMemo<Links>(
    () => ({
      dialPhone: (phone) => dialPhone(store, phone),
      composeEmail: (email) => composeEmail(store, email),
      openWebAddress: (text) => openWebAddress(store, text),
      openMap: (target) => openMap(store, target),
      openDirections: (target) => openDirections(store, target),
    }),
    [store],
  );
}
