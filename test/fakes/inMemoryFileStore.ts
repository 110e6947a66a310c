import {
  assertPlainFileName,
  DiskFullError,
  type AppendChunk,
  type DirectoryName,
  type FileAddress,
  type FileInfo,
  type FileStore,
} from '@/services/fileStore/fileStore';

import { TEST_NOW } from '../builders';

interface InMemoryFile {
  directory?: DirectoryName;
  info: FileInfo;
  bytes: Uint8Array;
}

export class InMemoryFileStore implements FileStore {
  /** Set this to make every write reject with `DiskFullError`. */
  isFull = false;
  /** The modification time of the next write. */
  now = TEST_NOW;

  private filesByUri = new Map<string, InMemoryFile>();

  /** Creates a file outside the app, as a picker or another app would offer it. */
  addExternalFile(name: string, content: Uint8Array | string) {
    const uri = `content://external/${this.filesByUri.size}/${name}`;
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    this.filesByUri.set(uri, { bytes, info: this.describeFile(name, bytes) });
    return { name, uri, byteCount: bytes.length };
  }

  readUri(uri: string): Uint8Array {
    const file = this.filesByUri.get(uri);
    if (!file) throw new Error(`File ${uri} does not exist`);
    return file.bytes;
  }

  async listFiles(directory: DirectoryName) {
    return [...this.filesByUri.values()].flatMap((file) =>
      file.directory === directory ? file.info : [],
    );
  }

  async getFileInfo(directory: DirectoryName, fileName: string) {
    return this.filesByUri.get(this.getUri(directory, fileName))?.info;
  }

  async readFile(directory: DirectoryName, fileName: string) {
    return this.readUri(this.getUri(directory, fileName)).slice();
  }

  async readChunk(directory: DirectoryName, fileName: string, offset: number, byteCount: number) {
    return this.readUri(this.getUri(directory, fileName)).slice(offset, offset + byteCount);
  }

  async writeFile(directory: DirectoryName, fileName: string, bytes: Uint8Array) {
    if (this.isFull) throw new DiskFullError();
    this.filesByUri.set(this.getUri(directory, fileName), {
      directory,
      bytes: new Uint8Array(bytes),
      info: this.describeFile(fileName, bytes),
    });
  }

  async writeChunks(
    directory: DirectoryName,
    fileName: string,
    produceChunks: (appendChunk: AppendChunk) => Promise<void>,
  ) {
    const chunks: Uint8Array[] = [];
    await produceChunks(async (chunk) => void chunks.push(new Uint8Array(chunk)));
    await this.writeFile(directory, fileName, Buffer.concat(chunks));
  }

  async importFile(directory: DirectoryName, fileName: string, sourceUri: string) {
    await this.writeFile(directory, fileName, this.readUri(sourceUri));
  }

  async moveFile(source: FileAddress, destination: FileAddress) {
    const sourceUri = this.getUri(source.directory, source.fileName);
    await this.importFile(destination.directory, destination.fileName, sourceUri);
    this.filesByUri.delete(sourceUri);
  }

  async deleteFile(directory: DirectoryName, fileName: string) {
    this.filesByUri.delete(this.getUri(directory, fileName));
  }

  getUri(directory: DirectoryName, fileName: string) {
    assertPlainFileName(fileName);
    return `file:///${directory}/${fileName}`;
  }

  private describeFile(fileName: string, bytes: Uint8Array): FileInfo {
    return { fileName, byteCount: bytes.length, modifiedAt: this.now.toISOString() };
  }
}
