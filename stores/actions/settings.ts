import { updateRow } from '@/lib/changes/changeSet';
import type { Settings } from '@/lib/model/settings';

import type { AppStore } from '../appStore';
import { runOperation } from '../runOperation';

export function updateSettings(store: AppStore, changedValues: Partial<Settings>) {
  return runOperation(store, {
    computeChanges: ({ settings }) => ({ settings: [updateRow(settings, changedValues)] }),
  });
}
