import type { Item } from '@/lib/model/item';

import type { SubtotalDefinition } from './listTypeDefinition';

export function sumSubtotal({ getValue }: SubtotalDefinition, items: readonly Item[]): number {
  return items
    .filter(({ state }) => state !== 'inactive')
    .reduce((sum, item) => sum + (getValue(item) ?? 0), 0);
}
