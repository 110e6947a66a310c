import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTaskQueue, type EnqueueTask } from '@/lib/async/createTaskQueue';

import type { AppStore } from './appStore';

export interface FeatureStore<State> extends StoreApi<State> {
  /** The feature's own queue. Its tasks may await tasks of the app store's queue. */
  enqueue: EnqueueTask;
}

/** Returns a function that gives each app store its own feature store, created on first use. */
export function createFeatureStoreGetter<State>(initialState: State) {
  const featureStores = new WeakMap<AppStore, FeatureStore<State>>();
  return (store: AppStore): FeatureStore<State> => {
    const featureStore = featureStores.get(store) ?? {
      ...createStore<State>(() => initialState),
      enqueue: createTaskQueue(),
    };
    featureStores.set(store, featureStore);
    return featureStore;
  };
}
