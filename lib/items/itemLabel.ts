import type { Item } from '@/lib/model/item';

/** The text that names an item: its title, or else the first line of its content. */
export function getItemLabel({ title, content }: Item): string | undefined {
  return title || content?.trim().split('\n', 1)[0] || undefined;
}
