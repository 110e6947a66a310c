import type { ListContents } from '@/lib/files/listContents';
import { copyItem } from '@/lib/items/copyItem';

export type ChildRows = Omit<ListContents, 'list'>;

/**
 * Copies sections, items and subitems into the list `listId`, all with new ids. The copies share
 * their attachments with the originals. A link to a section or to a next occurrence leads to its
 * copy, and is dropped if that row is not copied.
 */
export function copyListContents(
  { sections, items }: ChildRows,
  listId: string,
  createId: () => string,
): ChildRows {
  const copiesBySectionId = new Map(
    sections.map((section) => [section.id, { ...section, id: createId(), ownerId: listId }]),
  );
  const linkedIds = new Set(items.flatMap(({ repeat }) => repeat?.nextItemId ?? []));
  const copyIdsByLinkedId = new Map<string | undefined, string>(
    items.filter(({ id }) => linkedIds.has(id)).map(({ id }) => [id, createId()]),
  );
  return {
    sections: [...copiesBySectionId.values()],
    items: items.map((item) => {
      const { id, sectionId, repeat } = item;
      const copy = copyItem(item, createId);
      return {
        ...copy,
        id: copyIdsByLinkedId.get(id) ?? copy.id,
        listId,
        sectionId: sectionId && copiesBySectionId.get(sectionId)?.id,
        repeat: repeat && { ...repeat, nextItemId: copyIdsByLinkedId.get(repeat.nextItemId) },
      };
    }),
  };
}
