import { useState } from 'react';

import { useAppStore } from '@/contexts/StoreContext';
import type { List } from '@/lib/model/list';
import { getNewRowRefusal } from '@/lib/outline/changeLevel';
import { clampLevel, getMaxLevelAfter } from '@/lib/outline/levels';
import { getNextOutlineNumber } from '@/lib/outline/outlineTree';
import { getNewRowContext, type NewRowContext } from '@/lib/rows/newItemRow';
import type { EntryGroup } from '@/lib/rows/row';
import { showLevelRefusal } from '@/stores/actions/outline';

import { useAddItems } from './useAddItems';

/** The level and number of the add bar's next row, which follows `afterItemId` or ends the outline. */
export function useNewOutlineRow(
  list: List,
  groups: readonly EntryGroup[],
  afterItemId: string | undefined,
  onAdded: (itemId: string) => void,
) {
  const store = useAppStore();
  const addItems = useAddItems(list.id, onAdded);
  // A chosen level holds for one position. The row after that copies it from the new row.
  const [choice, setChoice] = useState<{ previousRowId?: string; level: number }>();
  // Describes the position after the last submitted row until that row is stored.
  const [pendingContext, setPendingContext] = useState<NewRowContext>();

  const isManual = list.sortMode === 'manual';
  const context = pendingContext ?? getNewRowContext(groups, afterItemId);
  const { previousRow, previousNumber } = context;
  const chosenLevel = choice?.previousRowId === previousRow?.id ? choice?.level : undefined;
  // In another sort the end of the manual order is not in view, so a row there must have no parent.
  const level =
    isManual || afterItemId
      ? clampLevel(Math.min(chosenLevel ?? context.level, getMaxLevelAfter(previousRow)))
      : 1;

  function shiftLevel(difference: 1 | -1) {
    const refusal = isManual ? getNewRowRefusal(previousRow, level + difference) : 'sorted';
    if (refusal) showLevelRefusal(store, refusal);
    else setChoice({ previousRowId: previousRow?.id, level: level + difference });
  }

  /** Resolves to false if the rows could not be stored. */
  async function addRows(titles: readonly string[]) {
    const position = {
      afterItemId: afterItemId && (pendingContext?.previousRow?.id ?? afterItemId),
    };
    const rows = titles.map((title) => ({ id: store.services.createId(), title, level }));
    const nextContext: NewRowContext = {
      previousRow: rows.at(-1),
      previousNumber: rows.reduce((number) => getNextOutlineNumber(number, level), previousNumber),
      level,
    };
    setPendingContext(nextContext);
    const isStored = await addItems(rows, position);
    setPendingContext((current) => (current === nextContext ? undefined : current));
    return isStored;
  }

  const outlineNumber = isManual ? getNextOutlineNumber(previousNumber, level) : undefined;
  return { level, outlineNumber, shiftLevel, addRows };
}
