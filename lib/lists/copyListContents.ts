import type { ListContents } from '@/lib/files/listContents';
import { copyItem } from '@/lib/items/copyItem';
import type { Item } from '@/lib/model/item';

export type ChildRows = Omit<ListContents, 'list'>;

/**
 * Copies sections, items and subitems into the list `listId`, all with new ids. The copies share
 * their attachments with the originals. A link to a section or to a next occurrence leads to its
 * copy, and is dropped if that row is not copied. `adaptItem` is applied on the way, so that a
 * long list is not held in an intermediate form.
 */
export function copyListContents(
  { sections, items }: ChildRows,
  listId: string,
  createId: () => string,
  adaptItem = (item: Item) => item,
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
      const copy = copyItem(adaptItem(item), createId);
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
