import { millisecondsInHour } from 'date-fns/constants';

import type { AppStore } from '../appStore';

/** Another app may still be reading a shared file, and a write in progress has a partial file. */
const MIN_AGE_MS = millisecondsInHour;

export async function deleteOldTemporaryFiles({ services }: AppStore): Promise<void> {
  const { fileStore, getNow } = services;
  try {
    for (const { fileName, modifiedAt } of await fileStore.listFiles('temporary')) {
      const ageMs = getNow().getTime() - Date.parse(modifiedAt);
      if (ageMs >= MIN_AGE_MS) await fileStore.deleteFile('temporary', fileName);
    }
  } catch (error) {
    console.warn('Deleting temporary files failed', error);
  }
}
