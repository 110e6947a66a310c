import { getBucket } from '@/lib/collections/getBucket';
import type { ExportedAttachment, ExportSource } from '@/lib/files/exportSource';
import type { Bundle } from '@/lib/model/bundle';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';
import type { Media } from '@/lib/model/media';
import type { Section } from '@/lib/model/section';
import { sortByOrder } from '@/lib/ordering/order';

import type { AppStore } from './appStore';
import { findByteSource } from './fileAccess';

/** An archive deflates each page in one step, which blocks input. */
const PAGE_SIZE = 200;

export interface ExportSelection {
  bundles: readonly Bundle[];
  lists: readonly List[];
  /** Defaults to the attachments of the items of `lists`. */
  media?: readonly Media[];
}

/**
 * Items are read from the repository page by page and outside the queue, so a change that is
 * committed during the export may be only partly in it. An attachment without a file is left out.
 */
export async function createExportSource(
  store: AppStore,
  { bundles, lists, media }: ExportSelection,
): Promise<ExportSource> {
  const { settings, sections, totalsByListId } = store.getState();
  const sectionsByOwnerId = new Map<string, Section[]>();
  for (const section of sortByOrder(sections.values())) {
    getBucket(sectionsByOwnerId, section.ownerId).push(section);
  }

  const attachments: ExportedAttachment[] = [];
  for (const row of media ?? (await findAttachedMedia(store, lists))) {
    const source = await findByteSource(store, { directory: 'media', fileName: row.fileName });
    if (source) attachments.push({ media: row, source });
  }

  return {
    currency: settings.currency,
    bundles,
    lists: lists.map((list) => ({ list, sections: sectionsByOwnerId.get(list.id) ?? [] })),
    itemCount: lists.reduce((sum, { id }) => sum + (totalsByListId.get(id)?.itemCount ?? 0), 0),
    attachments,
    async readItemPages(listId, onPage) {
      let page: Item[] = [];
      do {
        const after = page.at(-1);
        page = await store.services.repository.loadItems(listId, { limit: PAGE_SIZE, after });
        if (page.length > 0) await onPage(page);
      } while (page.length === PAGE_SIZE);
    },
  };
}

async function findAttachedMedia(store: AppStore, lists: readonly List[]): Promise<Media[]> {
  const listIds = new Set(lists.map(({ id }) => id));
  const items = await store.services.repository.loadItemsWithMedia();
  const mediaIds = items.flatMap((item) => (listIds.has(item.listId) ? item.mediaIds : []));
  return [...new Set(mediaIds)].flatMap((mediaId) => store.getState().media.get(mediaId) ?? []);
}
