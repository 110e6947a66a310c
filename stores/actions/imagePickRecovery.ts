import type { AppStore } from '../appStore';
import { writeRecoveryValue } from '../writeRecoveryValue';
import { describeAttachmentError, storeImage } from './attachFiles';
import { showError } from './notices';
import { addPendingAttachment, type EditorAddress } from './pendingAttachments';

const PICKING_EDITOR_KEY = 'imagePickerEditor';

/** Runs `pickImages`, and stores `editor` meanwhile because Android may end the app during it. */
export async function pickRecoverably<Result>(
  store: AppStore,
  editor: EditorAddress,
  pickImages: () => Promise<Result>,
): Promise<Result> {
  await writeRecoveryValue(store, PICKING_EDITOR_KEY, editor);
  try {
    return await pickImages();
  } finally {
    await writeRecoveryValue(store, PICKING_EDITOR_KEY, undefined);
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
