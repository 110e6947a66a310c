import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useAppStore } from '@/contexts/StoreContext';
import type { MediaInventory } from '@/lib/media/mediaInventory';
import { loadMediaInventory } from '@/stores/mediaUsage';

/** Loads when the screen gains focus and, while it has it, after each commit such as an Undo. */
export function useMediaInventory() {
  const store = useAppStore();
  const [inventory, setInventory] = useState<MediaInventory | 'unreadable'>();

  const reload = useCallback(() => {
    store
      .enqueue(() => loadMediaInventory(store))
      .then(setInventory, (error: unknown) => {
        console.warn('Loading the media inventory failed', error);
        setInventory('unreadable');
      });
  }, [store]);

  useFocusEffect(
    useCallback(() => {
      reload();
      store.commitListeners.add(reload);
      return () => void store.commitListeners.delete(reload);
    }, [store, reload]),
  );

  return { inventory, reload };
}
