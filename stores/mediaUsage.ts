import { DRAFT_KEY_PREFIX } from '@/lib/drafts/draftKey';
import {
  buildMediaInventory,
  type MediaInventory,
  type MediaReferences,
  type ReferenceSource,
} from '@/lib/media/mediaInventory';

import type { AppStore } from './appStore';
import { listBackups } from './backups/backupFiles';

/** The prefix of the keys of attachments that arrived while their editor was closed. */
export const PENDING_ATTACHMENTS_KEY_PREFIX = 'pendingAttachments:';

const editorMediaIdsByStore = new WeakMap<AppStore, Set<readonly string[]>>();

/** Counts `mediaIds` as used by an open editor until the returned function is called. */
export function retainMedia(store: AppStore, mediaIds: readonly string[]): () => void {
  const retainedIds = editorMediaIdsByStore.get(store) ?? new Set();
  const entry = [...mediaIds];
  editorMediaIdsByStore.set(store, retainedIds.add(entry));
  return () => void retainedIds.delete(entry);
}

/** Rejects if any source is unreadable, because its files would otherwise count as unused. */
async function loadMediaReferences(store: AppStore): Promise<MediaReferences> {
  return {
    mediaIdsBySource: new Map<ReferenceSource, Set<string>>([
      ['draft', new Set(await loadDraftMediaIds(store))],
      ['trash', new Set(await loadTrashMediaIds(store))],
      ['backup', new Set(await loadBackupMediaIds(store))],
    ]),
    items: await store.services.repository.loadItemsWithMedia(),
  };
}

async function loadDraftMediaIds(store: AppStore): Promise<string[]> {
  const { repository } = store.services;
  const editorMediaIds = [...(editorMediaIdsByStore.get(store) ?? [])].flat();
  const drafts = [
    ...(await repository.readValues(PENDING_ATTACHMENTS_KEY_PREFIX)).values(),
    ...(await repository.readValues(DRAFT_KEY_PREFIX)).values(),
  ] as { mediaIds?: string[] }[];
  return [...editorMediaIds, ...drafts.flatMap(({ mediaIds = [] }) => mediaIds)];
}

async function loadTrashMediaIds({ services }: AppStore): Promise<string[]> {
  return (await services.repository.loadTrashSummaries()).flatMap(({ mediaIds }) => mediaIds);
}

async function loadBackupMediaIds(store: AppStore): Promise<string[]> {
  return (await listBackups(store)).flatMap(({ overview }) => overview?.mediaIds ?? []);
}

/** Call it only from a queued task, so that no commit moves a reference between two sources. */
export async function loadMediaInventory(store: AppStore): Promise<MediaInventory> {
  const { fileStore, getNow } = store.services;
  const references = await loadMediaReferences(store);
  const files = await fileStore.listFiles('media');
  return buildMediaInventory([...store.getState().media.values()], files, references, getNow());
}
