import isEqual from 'fast-deep-equal';

import { copyChangedValues } from '@/lib/changes/copyChangedValues';
import { indexById } from '@/lib/collections/indexById';
import type { Subitem } from '@/lib/model/item';

/**
 * Repeats on `current` the edits that led from `initial` to `edited`. A subitem that was ticked,
 * added or deleted elsewhere in the meantime stays so, unless the user has retyped its text.
 */
export function mergeSubitems(
  current: readonly Subitem[],
  initial: readonly Subitem[],
  edited: readonly Subitem[],
): readonly Subitem[] {
  if (isEqual(initial, edited)) return current;
  const currentById = indexById(current);
  const initialById = indexById(initial);
  const editedById = indexById(edited);

  const mergedSubitems = edited.flatMap((subitem) => {
    const initialSubitem = initialById.get(subitem.id);
    const currentSubitem = currentById.get(subitem.id);
    if (!initialSubitem) return [subitem];
    if (currentSubitem) return [copyChangedValues(currentSubitem, initialSubitem, subitem)];
    return subitem.text === initialSubitem.text ? [] : [subitem];
  });
  const addedElsewhere = current.filter(({ id }) => !initialById.has(id) && !editedById.has(id));
  return [...mergedSubitems, ...addedElsewhere];
}
