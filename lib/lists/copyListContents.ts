import type { ListContents } from '@/lib/files/listContents';
import { copyItem } from '@/lib/items/copyItem';

export type ChildRows = Omit<ListContents, 'list'>;

/**
 * Copies sections, items and subitems into the list `listId`, all with new ids. The copies share
 * their attachments with the originals. An item of a section that is not in `sections` gets none.
 */
export function copyListContents(
  { sections, items }: ChildRows,
  listId: string,
  createId: () => string,
): ChildRows {
  const copiesBySectionId = new Map(
    sections.map((section) => [section.id, { ...section, id: createId(), ownerId: listId }]),
  );
  return {
    sections: [...copiesBySectionId.values()],
    items: items.map((item) => ({
      ...copyItem(item, createId),
      listId,
      sectionId: item.sectionId && copiesBySectionId.get(item.sectionId)?.id,
    })),
  };
}
