import type { AppStore } from '../appStore';
import { PENDING_ATTACHMENTS_KEY_PREFIX } from '../mediaUsage';
import { describeAttachmentError, storeImage } from './attachFiles';
import { showError } from './notices';

const PICKING_EDITOR_KEY = 'imagePickerEditor';

/** Identifies an Item Editor. That of a new item has no `itemId`. */
export interface EditorAddress {
  listId: string;
  itemId?: string;
}

function getPendingKey({ listId, itemId }: EditorAddress): string {
  return PENDING_ATTACHMENTS_KEY_PREFIX + (itemId ?? listId);
}

export async function readPendingAttachments({ services }: AppStore, editor: EditorAddress) {
  const value = await services.repository.readValue(getPendingKey(editor));
  return (value as { mediaIds: string[] } | undefined)?.mediaIds ?? [];
}

/** Keeps an attachment that arrived after `editor` closed, for the next time that it opens. */
export async function addPendingAttachment(store: AppStore, editor: EditorAddress, id: string) {
  const mediaIds = [...(await readPendingAttachments(store, editor)), id];
  await store.services.repository.writeValue(getPendingKey(editor), { mediaIds });
}

export function clearPendingAttachments({ services }: AppStore, editor: EditorAddress) {
  return services.repository.writeValue(getPendingKey(editor), undefined);
}

/** Runs `pickImages`, and stores `editor` meanwhile because Android may end the app during it. */
export async function pickRecoverably<Result>(
  { services: { repository } }: AppStore,
  editor: EditorAddress,
  pickImages: () => Promise<Result>,
): Promise<Result> {
  const writeEditor = (value?: EditorAddress) =>
    repository.writeValue(PICKING_EDITOR_KEY, value).catch((error: unknown) => {
      console.warn(`Writing ${PICKING_EDITOR_KEY} failed`, error);
    });
  await writeEditor(editor);
  try {
    return await pickImages();
  } finally {
    await writeEditor(undefined);
  }
}

/** Stores the images of a pick during which the app ended, and resolves to their editor, if any. */
export async function recoverPickedImages(store: AppStore): Promise<EditorAddress | undefined> {
  const { repository, imagePicker } = store.services;
  try {
    const editor = (await repository.readValue(PICKING_EDITOR_KEY)) as EditorAddress | undefined;
    if (!editor) return undefined;
    await repository.writeValue(PICKING_EDITOR_KEY, undefined);
    const images = await imagePicker.recoverImages();
    for (const image of images) {
      await addPendingAttachment(store, editor, await storeImage(store, image));
    }
    return images.length > 0 ? editor : undefined;
  } catch (error) {
    showError(store, describeAttachmentError(store, error));
    return undefined;
  }
}
