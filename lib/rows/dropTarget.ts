import type { MoveTarget } from '@/lib/items/moveItems';

import type { Row } from './row';

/** Where the row at `index` of `reorderedRows` belongs. A drop in Completed ends the last section. */
export function getDropTarget(reorderedRows: readonly Row[], index: number): MoveTarget {
  const headings = reorderedRows
    .slice(0, index)
    .flatMap((row) => (row.kind === 'header' ? [row.heading] : []));
  const isInCompleted = headings.at(-1)?.kind === 'completed';
  const heading = headings.at(isInCompleted ? -2 : -1);
  const nextRow = reorderedRows[index + 1];
  return {
    sectionId: heading?.kind === 'section' ? heading.section.id : undefined,
    beforeItemId: nextRow?.kind === 'entry' && !isInCompleted ? nextRow.id : undefined,
  };
}
