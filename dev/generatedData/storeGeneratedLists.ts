import { insertRow } from '@/lib/changes/changeSet';
import type { Services } from '@/services/services';
import { updateSettings } from '@/stores/actions/settings';
import { startApp } from '@/stores/actions/startApp';
import { createAppStore } from '@/stores/appStore';
import { runOperation } from '@/stores/runOperation';

import { GENERATED_LIST_TYPES, generateList, type GeneratedListType } from './generateList';

/** Stores a list of `itemCount` items for each of `types` that has none yet. */
export async function storeGeneratedLists(
  services: Services,
  itemCount: number,
  types: readonly GeneratedListType[] = GENERATED_LIST_TYPES,
): Promise<void> {
  const store = createAppStore(services);
  await startApp(store);
  // The first daily backup would run during the measurements. It has its own benchmark.
  await updateSettings(store, { dailyBackups: false });
  for (const type of types) {
    await runOperation(store, {
      computeChanges({ lists, now }) {
        const { list, items } = generateList(type, itemCount, now);
        return lists.has(list.id) ? {} : { lists: [insertRow(list)], items: items.map(insertRow) };
      },
    });
  }
}
