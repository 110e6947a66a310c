import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { AppState, AppStore } from '@/stores/appStore';

export const StoreContext = createContext<AppStore | undefined>(undefined);

/** The store to pass to actions. Reading it subscribes to nothing. */
export function useAppStore(): AppStore {
  return useRequiredContext(StoreContext, 'StoreContext');
}

/** `selector` must return a stored value or a primitive, not a new object. */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useAppStore(), selector);
}
