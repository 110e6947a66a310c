import { insertRow } from '@/lib/changes/changeSet';
import { formatByteCount } from '@/lib/files/formatByteCount';
import { MAX_ATTACHMENT_BYTE_COUNT } from '@/lib/media/limits';
import type { Media } from '@/lib/model/media';
import { t } from '@/locales/i18n';
import type { PickedFile } from '@/services/documentPicker/documentPicker';
import type { PickedImage } from '@/services/imagePicker/imagePicker';

import type { AppStore } from '../appStore';
import { commitChangeSet } from '../commitChangeSet';
import { openByteSource } from '../fileAccess';
import { getFormatContext } from '../getFormatContext';
import { describeFileError } from './fileErrors';

/** Readers accept a PDF whose signature is anywhere in this many leading bytes. */
const PDF_HEADER_BYTE_COUNT = 1024;
const PDF_SIGNATURE = '%PDF-';

export class AttachmentRefusedError extends Error {
  constructor(
    readonly reason: 'tooLarge' | 'notPdf',
    readonly displayName: string,
  ) {
    super(`Attachment ${displayName} was refused: ${reason}`);
  }
}

interface NewMedia extends Pick<Media, 'kind' | 'displayName' | 'durationMs' | 'waveform'> {
  uri: string;
  /** Includes its dot. */
  extension: string;
}

/** Stores the file and then its row, and resolves to its id. A failure leaves neither. */
export async function storeMedia(
  store: AppStore,
  { uri, extension, ...values }: NewMedia,
): Promise<string> {
  const { fileStore, createId, getNow } = store.services;
  const id = createId();
  const fileName = id + extension;
  await fileStore.importFile('media', fileName, uri);
  try {
    const { byteCount, read } = await openByteSource(store, { directory: 'media', fileName });
    assertWithinSizeLimit(byteCount, values.displayName);
    if (values.kind === 'pdf' && !hasPdfSignature(await read(0, PDF_HEADER_BYTE_COUNT))) {
      throw new AttachmentRefusedError('notPdf', values.displayName);
    }
    const media = { ...values, id, fileName, byteCount, createdAt: getNow().toISOString() };
    await store.enqueue(() => commitChangeSet(store, { media: [insertRow(media)] }));
    return id;
  } catch (error) {
    await fileStore.deleteFile('media', fileName);
    throw error;
  }
}

/** A PNG stays one, to keep its transparency and sharp text. Any other image becomes a JPEG. */
export async function storeImage(store: AppStore, { uri, mimeType }: PickedImage) {
  const isPng = mimeType === 'image/png';
  return storeMedia(store, {
    kind: 'image',
    displayName: t('attachments.names.image'),
    uri: await store.services.imageEncoder.encodeWithoutMetadata(uri, isPng ? 'png' : 'jpeg'),
    extension: isPng ? '.png' : '.jpg',
  });
}

export async function storePdf(store: AppStore, { name, uri, byteCount = 0 }: PickedFile) {
  assertWithinSizeLimit(byteCount, name);
  return storeMedia(store, { kind: 'pdf', displayName: name, uri, extension: '.pdf' });
}

/** The message for an error of the functions above. It logs an unexpected one. */
export function describeAttachmentError(store: AppStore, error: unknown): string {
  if (error instanceof AttachmentRefusedError) {
    const maxSize = formatByteCount(MAX_ATTACHMENT_BYTE_COUNT, getFormatContext(store));
    return t(`attachments.problems.${error.reason}`, { name: error.displayName, maxSize });
  }
  const message = describeFileError(error);
  if (!message) console.warn('Storing an attachment failed', error);
  return message ?? t('attachments.problems.unreadable');
}

function assertWithinSizeLimit(byteCount: number, displayName: string) {
  if (byteCount > MAX_ATTACHMENT_BYTE_COUNT) {
    throw new AttachmentRefusedError('tooLarge', displayName);
  }
}

function hasPdfSignature(header: Uint8Array): boolean {
  return String.fromCharCode(...header).includes(PDF_SIGNATURE);
}
