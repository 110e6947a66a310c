import { insertRow, type ChangeSet } from '@/lib/changes/changeSet';
import type { OperationContext } from '@/lib/changes/operationContext';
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
  /** Puts the lists in a new bundle of this name. */
  bundleName?: string;
  /** The currency of those lists that have none of their own. */
  currency?: string;
  /** New media rows that the items refer to. Their files must exist already. */
  media?: readonly Media[];
}

/** Adds the lists to the end of the Lists tab, with new ids and unused names. */
export function insertListContents(context: OperationContext, contents: ContentsToLoad): ChangeSet {
  const firstOrder = getOrderAfter([...context.lists.values(), ...context.bundles.values()]);
  const bundle = createBundle(context, contents.bundleName, firstOrder);
  const usedNames = new Set([...context.lists.values()].map(({ name }) => name));

  const copies = contents.lists.map(({ list, sections, items }, index) => {
    const name = createUniqueName(list.name, usedNames);
    usedNames.add(name);
    const listCopy: List = {
      ...list,
      id: context.createId(),
      name,
      bundleId: bundle?.id,
      sectionId: undefined,
      order: firstOrder + index * ORDER_GAP,
      currency: list.currency ?? getCurrencyOverride(list, contents, context),
    };
    const rows = copyListContents({ sections, items }, listCopy.id, context.createId);
    return { list: listCopy, ...rows };
  });

  return {
    bundles: bundle && [insertRow(bundle)],
    lists: copies.map(({ list }) => insertRow(list)),
    sections: copies.flatMap(({ sections }) => sections.map(insertRow)),
    items: copies.flatMap(({ items }) => items.map(insertRow)),
    media: contents.media?.map(insertRow),
  };
}

function createBundle(
  { bundles, createId, now }: OperationContext,
  name: string | undefined,
  order: number,
): Bundle | undefined {
  if (name === undefined) return undefined;
  const usedNames = [...bundles.values()].map((bundle) => bundle.name);
  return {
    id: createId(),
    name: createUniqueName(name, usedNames),
    order,
    createdAt: now.toISOString(),
  };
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
