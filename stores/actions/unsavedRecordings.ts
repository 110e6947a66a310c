import { splitFileName } from '@/lib/files/fileNames';
import { encodeM4a } from '@/lib/media/encodeM4a';
import { getDurationMs, parseAdts } from '@/lib/media/parseAdts';
import { t } from '@/locales/i18n';

import type { AppStore } from '../appStore';
import { writeRecoveryValue } from '../writeRecoveryValue';
import { describeAttachmentError, storeMedia } from './attachFiles';
import { showError, showNotice } from './notices';
import { addPendingAttachment, type EditorAddress } from './pendingAttachments';

const UNSAVED_RECORDING_KEY_PREFIX = 'unsavedRecording:';

/** A recording whose only copy is the recorder's file. */
export interface UnsavedRecording {
  recordingPath: string;
  editor: EditorAddress;
  durationMs: number;
  waveform: number[];
}

/** Lets the next start find `recording`. It never rejects, so that the recording goes on. */
export function persistUnsavedRecording(store: AppStore, recording: UnsavedRecording) {
  const key = UNSAVED_RECORDING_KEY_PREFIX + recording.recordingPath;
  return writeRecoveryValue(store, key, recording);
}

/** Deletes the recorder's file. It never rejects. */
export async function discardRecording({ services }: AppStore, recordingPath: string) {
  try {
    await services.audioRecorder.deleteRecording(recordingPath);
    await services.repository.writeValue(UNSAVED_RECORDING_KEY_PREFIX + recordingPath, undefined);
  } catch (error) {
    console.warn(`Discarding recording ${recordingPath} failed`, error);
  }
}

/** Stores a copy as an attachment and resolves to its id, or to undefined for an empty file. */
export async function storeRecording(store: AppStore, recording: UnsavedRecording) {
  const { audioRecorder, createId, fileStore } = store.services;
  const recordedBytes = await audioRecorder.readRecording(recording.recordingPath);
  if (recordedBytes.length === 0) return undefined;

  // Android's player cannot seek in an ADTS stream, so its frames go into an MPEG-4 container.
  const stream = parseAdts(recordedBytes);
  const fileName = createId();
  await fileStore.writeFile('temporary', fileName, stream ? encodeM4a(stream) : recordedBytes);
  try {
    return await storeMedia(store, {
      kind: 'audio',
      displayName: t('attachments.names.audio'),
      uri: fileStore.getUri('temporary', fileName),
      extension: stream ? '.m4a' : splitFileName(recording.recordingPath).extension,
      durationMs: stream ? getDurationMs(stream) : recording.durationMs,
      waveform: recording.waveform,
    });
  } finally {
    await fileStore.deleteFile('temporary', fileName);
  }
}

/**
 * Stores each recording that an earlier process left unsaved, and resolves to the editor of the
 * last one. One that cannot be stored stays for the next start.
 */
export async function recoverRecordings(store: AppStore): Promise<EditorAddress | undefined> {
  let editor: EditorAddress | undefined;
  try {
    const values = await store.services.repository.readValues(UNSAVED_RECORDING_KEY_PREFIX);
    for (const recording of [...values.values()] as UnsavedRecording[]) {
      const mediaId = await storeRecording(store, recording);
      if (mediaId) {
        await addPendingAttachment(store, recording.editor, mediaId);
        editor = recording.editor;
        showNotice(store, { message: t('attachments.problems.interrupted') });
      }
      await discardRecording(store, recording.recordingPath);
    }
  } catch (error) {
    showError(store, describeAttachmentError(store, error));
  }
  return editor;
}
