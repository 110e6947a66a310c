/** Unlike `splitIntoBatches`, it holds only one batch of `elements` at a time. */
export function* generateBatches<Element>(
  elements: Iterable<Element>,
  batchSize: number,
): Generator<Element[]> {
  let batch: Element[] = [];
  for (const element of elements) {
    batch.push(element);
    if (batch.length < batchSize) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}
