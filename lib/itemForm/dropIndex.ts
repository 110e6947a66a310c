/** The index that the row at `index` takes when it is dropped `offset` points further down. */
export function getDropIndex(rowHeights: readonly number[], index: number, offset: number): number {
  const step = Math.sign(offset);
  let dropIndex = index;
  let remainingDistance = Math.abs(offset);
  while (step !== 0) {
    const neighborHeight = rowHeights[dropIndex + step];
    if (neighborHeight === undefined || remainingDistance < neighborHeight / 2) break;
    remainingDistance -= neighborHeight;
    dropIndex += step;
  }
  return dropIndex;
}
