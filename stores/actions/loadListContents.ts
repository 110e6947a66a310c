import type { ReportProgress } from '@/lib/async/progress';
import { insertListContents, type ContentsToLoad } from '@/lib/files/insertListContents';
import type { Bundle } from '@/lib/model/bundle';
import type { List } from '@/lib/model/list';

import type { AppStore } from '../appStore';
import { unloadHiddenLists } from '../itemLoading';
import { runOperation } from '../runOperation';

export interface LoadedLists {
  bundles: Bundle[];
  lists: List[];
}

/** Stores `contents` as new lists in one transaction. Resolves to undefined on failure or Cancel. */
export async function loadListContents(
  store: AppStore,
  contents: ContentsToLoad,
  reportProgress?: ReportProgress,
): Promise<LoadedLists | undefined> {
  await unloadHiddenLists(store);
  const changeSet = await runOperation(store, {
    computeChanges: (context) => insertListContents(context, contents),
    reportProgress,
  });
  if (!changeSet) return undefined;
  return {
    bundles: changeSet.bundles?.flatMap(({ after }) => after ?? []) ?? [],
    lists: changeSet.lists?.flatMap(({ after }) => after ?? []) ?? [],
  };
}
