import type { PickedFile } from '@/services/documentPicker/documentPicker';
import type { IncomingFile, IncomingFileListener } from '@/services/incomingFiles/incomingFiles';
import type { OutgoingFile } from '@/services/sharing/sharing';

import { FakeDrive } from './fakeDrive';
import { InMemoryFileStore } from './inMemoryFileStore';
import { nodeCryptography } from './nodeCryptography';

export function createFakeFileServices() {
  const fileStore = new InMemoryFileStore();
  const sharedFiles: (OutgoingFile & { bytes: Uint8Array })[] = [];
  const nextPick: PickedFile[] = [];
  let incomingFileListener: IncomingFileListener | undefined;

  return {
    fileStore,
    drive: new FakeDrive(fileStore),
    cryptography: nodeCryptography,
    sharing: {
      /** Each file that went to the share sheet. */
      sharedFiles,
      async shareFile(file: OutgoingFile) {
        sharedFiles.push({ ...file, bytes: fileStore.readUri(file.uri) });
      },
    },
    documentPicker: {
      /** Adds a file to the next pick. Without one, the picker is cancelled. */
      offerFile(name: string, content: Uint8Array | string) {
        nextPick.push(fileStore.addExternalFile(name, content));
      },
      pickFiles: async () => nextPick.splice(0),
    },
    incomingFiles: {
      /** Sends a file to the running app, as "Open in" does. */
      async deliver(file: IncomingFile) {
        await incomingFileListener?.onFiles([file]);
      },
      subscribe(listener: IncomingFileListener) {
        incomingFileListener = listener;
        return () => void (incomingFileListener = undefined);
      },
    },
  };
}
