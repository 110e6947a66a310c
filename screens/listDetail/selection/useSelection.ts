import { useMemo, useState } from 'react';

import type { Row } from '@/lib/rows/row';

/** The selection among `rows`. An item that leaves the rows also leaves the selection. */
export function useSelection(rows: readonly Row[]) {
  const [chosenIds, setChosenIds] = useState<ReadonlySet<string>>(new Set());
  const selectableIds = useMemo(
    () => new Set(rows.filter(({ kind }) => kind === 'entry').map(({ id }) => id)),
    [rows],
  );
  const itemIds: ReadonlySet<string> = new Set(
    [...chosenIds].filter((id) => selectableIds.has(id)),
  );
  const isAllSelected = itemIds.size > 0 && itemIds.size === selectableIds.size;

  return {
    itemIds,
    descendantIds: findDescendantIds(rows, itemIds),
    isAllSelected,
    toggleAll: () => setChosenIds(isAllSelected ? new Set() : selectableIds),
    toggleItem(itemId: string) {
      const nextIds = new Set(itemIds);
      if (!nextIds.delete(itemId)) nextIds.add(itemId);
      setChosenIds(nextIds);
    },
  };
}

/** The shown outline rows below a selected row. Every action on that row includes them. */
function findDescendantIds(rows: readonly Row[], itemIds: ReadonlySet<string>): Set<string> {
  const descendantIds = new Set<string>();
  let selectedLevel = Infinity;
  for (const row of rows) {
    if (row.kind !== 'entry') continue;
    if (row.level > selectedLevel) descendantIds.add(row.id);
    else selectedLevel = itemIds.has(row.id) ? row.level : Infinity;
  }
  return descendantIds;
}
