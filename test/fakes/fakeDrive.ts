import type { DriveDirectory } from '@/lib/cloud/cloudRecord';
import type { Drive } from '@/services/drive/drive';

import type { InMemoryFileStore } from './inMemoryFileStore';

export class FakeDrive implements Drive {
  canRememberDirectory = true;
  /** What the picker returns. Undefined stands for Cancel. */
  pickedDirectory?: DriveDirectory = { uri: 'content://drive', name: 'My lists' };
  /** Set this to make `addFile` reject. */
  writeError?: Error;
  readonly filesByUri = new Map<string, Uint8Array>();

  constructor(private readonly fileStore: InMemoryFileStore) {}

  async pickDirectory() {
    return this.pickedDirectory;
  }

  async addFile(directoryUri: string, sourceUri: string) {
    if (this.writeError) throw this.writeError;
    const fileUri = `${directoryUri}/${sourceUri.split('/').at(-1)}`;
    if (this.filesByUri.has(fileUri)) throw new Error(`${fileUri} exists already`);
    this.filesByUri.set(fileUri, this.fileStore.readUri(sourceUri));
    return fileUri;
  }

  async deleteFile(fileUri: string) {
    this.filesByUri.delete(fileUri);
  }
}
