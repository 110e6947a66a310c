import { File, Paths } from 'expo-file-system';

/**
 * expo-audio writes to a subdirectory of the documents directory. The path is relative to that,
 * because iOS moves the app container on update.
 */
export function getRecordingPath(uri: string): string {
  return uri.split('/').slice(-2).join('/');
}

export async function readRecording(recordingPath: string): Promise<Uint8Array> {
  const file = new File(Paths.document, recordingPath);
  return file.exists ? file.bytes() : new Uint8Array();
}

export async function deleteRecording(recordingPath: string): Promise<void> {
  const file = new File(Paths.document, recordingPath);
  if (file.exists) file.delete();
}
