import { getItemTotals } from '@/lib/totals/itemTotals';
import { addTotals } from '@/lib/totals/totals';
import type { ListRepository } from '@/services/database/listRepository';

function sortById<Row extends { id: string }>(rows: readonly Row[]): Row[] {
  return [...rows].sort((first, second) => first.id.localeCompare(second.id));
}

export type StoredState = Awaited<ReturnType<typeof readStoredState>>;

/** Everything that a repository holds, in a form that compares with `toEqual`. */
export async function readStoredState(repository: ListRepository) {
  const { bundles, lists, sections, media, settings, totalsByListId } =
    await repository.loadOverview();
  const items = await Promise.all(lists.map(({ id }) => repository.loadItems(id)));
  const summaries = await repository.loadTrashSummaries();
  return {
    bundles: sortById(bundles),
    lists: sortById(lists),
    sections: sortById(sections),
    items: sortById(items.flat()),
    media: sortById(media),
    trashEntries: sortById(
      await Promise.all(summaries.map(({ id }) => repository.loadTrashEntry(id))),
    ),
    settings,
    totals: Object.fromEntries(totalsByListId),
  };
}

/** The totals of each list with items, summed from scratch. */
export function recomputeTotals({ lists, items }: StoredState) {
  return Object.fromEntries(
    lists.flatMap((list) => {
      const itemTotals = items
        .filter(({ listId }) => listId === list.id)
        .map((item) => getItemTotals(item, list));
      return itemTotals.length > 0 ? [[list.id, itemTotals.reduce(addTotals, {})]] : [];
    }),
  );
}
