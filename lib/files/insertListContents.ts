import { insertRow, type ChangeSet } from '@/lib/changes/changeSet';
import type { OperationContext } from '@/lib/changes/operationContext';
import { applyDefaultDateKind } from '@/lib/items/adaptItem';
import { copyListContents } from '@/lib/lists/copyListContents';
import { createUniqueName } from '@/lib/lists/names';
import { getItemFields } from '@/lib/listTypes/listTypes';
import type { Bundle } from '@/lib/model/bundle';
import type { List } from '@/lib/model/list';
import type { Media } from '@/lib/model/media';
import { getOrderAfter, ORDER_GAP } from '@/lib/ordering/order';

import type { ListContents } from './listContents';

export interface ContentsToLoad {
  lists: readonly ListContents[];
  /** Each becomes a new bundle with the lists whose `bundleId` refers to it. */
  bundles?: readonly Bundle[];
  /** The currency of those lists that have none of their own. */
  currency?: string;
  /** New media rows that the items refer to. Their files must exist already. */
  media?: readonly Media[];
}

/** Adds the lists to the end of the Lists tab, with new ids and unused names. */
export function insertListContents(context: OperationContext, contents: ContentsToLoad): ChangeSet {
  const firstOrder = getOrderAfter([...context.lists.values(), ...context.bundles.values()]);
  const copiesByBundleId = copyBundles(context, contents.bundles ?? [], firstOrder);
  const usedNames = new Set([...context.lists.values()].map(({ name }) => name));

  const copies = contents.lists.map(({ list, sections, items }, index) => {
    const name = createUniqueName(list.name, usedNames);
    usedNames.add(name);
    const listCopy: List = {
      ...list,
      id: context.createId(),
      name,
      bundleId: copiesByBundleId.get(list.bundleId ?? '')?.id,
      sectionId: undefined,
      order: firstOrder + (copiesByBundleId.size + index) * ORDER_GAP,
      currency: list.currency ?? getCurrencyOverride(list, contents, context),
    };
    const rows = copyListContents({ sections, items }, listCopy.id, context.createId, (item) =>
      applyDefaultDateKind(item, list.type),
    );
    return { list: listCopy, ...rows };
  });

  return {
    bundles: [...copiesByBundleId.values()].map(insertRow),
    lists: copies.map(({ list }) => insertRow(list)),
    sections: copies.flatMap(({ sections }) => sections.map(insertRow)),
    items: copies.flatMap(({ items }) => items.map(insertRow)),
    media: contents.media?.map(insertRow),
  };
}

function copyBundles(context: OperationContext, bundles: readonly Bundle[], firstOrder: number) {
  const usedNames = new Set([...context.bundles.values()].map(({ name }) => name));
  const copiesByBundleId = new Map<string, Bundle>();
  bundles.forEach(({ id, name, createdAt }, index) => {
    const copy: Bundle = {
      id: context.createId(),
      name: createUniqueName(name, usedNames),
      order: firstOrder + index * ORDER_GAP,
      createdAt,
    };
    usedNames.add(copy.name);
    copiesByBundleId.set(id, copy);
  });
  return copiesByBundleId;
}

/** Amounts have no currency of their own, so euros from a file must not show as dollars. */
function getCurrencyOverride(
  list: List,
  { currency }: ContentsToLoad,
  { settings }: OperationContext,
): string | undefined {
  const hasAmounts = getItemFields(list).some(({ kind }) => kind === 'money');
  return hasAmounts && currency !== settings.currency ? currency : undefined;
}
