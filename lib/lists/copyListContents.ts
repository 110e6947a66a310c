import type { Item } from '@/lib/model/item';
import type { Section } from '@/lib/model/section';

export interface ListContents {
  sections: readonly Section[];
  items: readonly Item[];
}

/**
 * Copies sections, items and subitems into the list `listId`, all with new ids. The copies share
 * their attachments with the originals. An item of a section that is not in `sections` gets none.
 */
export function copyListContents(
  { sections, items }: ListContents,
  listId: string,
  createId: () => string,
): ListContents {
  const copiesBySectionId = new Map(
    sections.map((section) => [section.id, { ...section, id: createId(), ownerId: listId }]),
  );
  return {
    sections: [...copiesBySectionId.values()],
    items: items.map((item) => ({
      ...item,
      id: createId(),
      listId,
      sectionId: item.sectionId && copiesBySectionId.get(item.sectionId)?.id,
      subitems: item.subitems.map((subitem) => ({ ...subitem, id: createId() })),
      repeat: item.repeat && { ...item.repeat, nextItemId: undefined },
      revision: 0,
    })),
  };
}
