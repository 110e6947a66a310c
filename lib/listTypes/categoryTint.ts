import type { TintName } from '@/lib/design/theme';
import type { List } from '@/lib/model/list';

const CATEGORY_TINTS: readonly TintName[] = ['yellow', 'teal', 'purple', 'green', 'blue', 'red'];

export function getCategoryTint(category: string, { categories }: List): TintName {
  return CATEGORY_TINTS[categories.indexOf(category) % CATEGORY_TINTS.length] ?? 'yellow';
}
