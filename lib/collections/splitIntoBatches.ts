export function splitIntoBatches<Element>(
  elements: readonly Element[],
  batchSize: number,
): Element[][] {
  const batches: Element[][] = [];
  for (let start = 0; start < elements.length; start += batchSize) {
    batches.push(elements.slice(start, start + batchSize));
  }
  return batches;
}
