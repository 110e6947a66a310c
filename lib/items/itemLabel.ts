import type { TFunction } from 'i18next';

import type { Item } from '@/lib/model/item';

/** The text that names an item: its title, or else the first line of its content. */
export function getItemLabel({ title, content }: Item): string | undefined {
  return title || content?.trim().split('\n', 1)[0] || undefined;
}

/** The item's label, or "Untitled" if it has none. */
export function formatItemLabel(item: Item, t: TFunction): string {
  return getItemLabel(item) ?? t('common.untitled');
}
