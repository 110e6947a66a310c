import { generateBatches } from './generateBatches';

export function splitIntoBatches<Element>(
  elements: readonly Element[],
  batchSize: number,
): Element[][] {
  return [...generateBatches(elements, batchSize)];
}
