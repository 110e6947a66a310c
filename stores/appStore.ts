import { createStore, type StoreApi } from 'zustand/vanilla';

import { createBatchingQueue, type BatchingQueue } from '@/lib/async/createBatchingQueue';
import type { ChangeSet } from '@/lib/changes/changeSet';
import type { OperationContext } from '@/lib/changes/operationContext';
import type { ItemIndex } from '@/lib/items/itemIndex';
import type { Bundle } from '@/lib/model/bundle';
import type { List } from '@/lib/model/list';
import type { Media } from '@/lib/model/media';
import type { Section } from '@/lib/model/section';
import { SETTINGS_ID, type Settings } from '@/lib/model/settings';
import type { Instant } from '@/lib/model/values';
import type { Totals } from '@/lib/totals/totals';
import { UNIT_PRESETS } from '@/lib/units/units';
import type { DeviceLocale } from '@/services/locale/localeSource';
import type { Services } from '@/services/services';

/** A message in the snackbar. */
export interface Notice {
  message: string;
  isError?: boolean;
  action?: { label: string; run(): void };
}

export interface AppState {
  status: 'loading' | 'ready' | 'unreadableDatabase' | 'newerDatabase';
  settings: Settings;
  bundles: ReadonlyMap<string, Bundle>;
  lists: ReadonlyMap<string, List>;
  sections: ReadonlyMap<string, Section>;
  media: ReadonlyMap<string, Media>;
  totalsByListId: ReadonlyMap<string, Totals>;
  updatedAtByListId: ReadonlyMap<string, Instant>;
  /** Only lists that are on screen, or that the last operation used, have their items loaded. */
  itemIndexesByListId: ReadonlyMap<string, ItemIndex>;
  notice?: Notice;
}

/** Shown in the snackbar with an Undo button, if anything changed. */
export type UndoMessage = string | ((changeSet: ChangeSet) => string | undefined);

/** A change that users make in quick succession, such as a tick or an added item. */
export interface OptimisticOperation {
  listId: string;
  /** It must not read the repository, delete a list, or change a list's type or columns. */
  computeChanges(context: OperationContext): ChangeSet;
  undoMessage?: UndoMessage;
}

/**
 * Actions are functions that take the store as their first argument. It has the one queue for
 * loads and commits, in which a task must not await another queued task.
 */
export interface AppStore
  extends StoreApi<AppState>, BatchingQueue<OptimisticOperation, ChangeSet> {
  services: Services;
  /** Each is called after a commit has been stored and published. */
  commitListeners: Set<(changeSet: ChangeSet) => void>;
  /** How many mounted screens show each list's items. */
  retainCountsByListId: Map<string, number>;
}

export function createAppStore(services: Services): AppStore {
  const stateStore = createStore<AppState>(() => ({
    status: 'loading',
    settings: createDefaultSettings(services.locale.getLocale()),
    bundles: new Map(),
    lists: new Map(),
    sections: new Map(),
    media: new Map(),
    totalsByListId: new Map(),
    updatedAtByListId: new Map(),
    itemIndexesByListId: new Map(),
  }));
  return {
    ...stateStore,
    ...createBatchingQueue<OptimisticOperation, ChangeSet>(),
    services,
    commitListeners: new Set(),
    retainCountsByListId: new Map(),
  };
}

function createDefaultSettings({ currency, units, mapsApp }: DeviceLocale): Settings {
  return {
    id: SETTINGS_ID,
    appearance: 'system',
    currency,
    units,
    customUnits: UNIT_PRESETS[units],
    mapsApp,
    cloudSave: false,
    dailyBackups: true,
  };
}
