import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import {
  assertPlainFileName,
  DiskFullError,
  type DirectoryName,
  type FileInfo,
  type FileStore,
} from './fileStore';

/** Android reports ENOSPC. iOS reports Cocoa error 640, with a message in the user's language. */
const DISK_FULL_PATTERN = /ENOSPC|no space left|enough space|Code=640/i;
const MIN_FREE_BYTE_COUNT = 1_000_000;
/** `Paths.join` does not percent-encode these, and on Android `URI.create` throws on them. */
const UNESCAPED_CHARACTER_PATTERN = /[[\]|]/g;

function getDirectory(directoryName: DirectoryName): Directory {
  return new Directory(directoryName === 'temporary' ? Paths.cache : Paths.document, directoryName);
}

function getFile(directoryName: DirectoryName, fileName: string): File {
  assertPlainFileName(fileName);
  const uri = Paths.join(getDirectory(directoryName), fileName);
  return new File(uri.replace(UNESCAPED_CHARACTER_PATTERN, encodeURIComponent));
}

function prepareFile(directoryName: DirectoryName, fileName: string): File {
  getDirectory(directoryName).create({ idempotent: true });
  return getFile(directoryName, fileName);
}

function describeFile({ name, size, lastModified }: File): FileInfo {
  return { fileName: name, byteCount: size, modifiedAt: new Date(lastModified ?? 0).toISOString() };
}

function isDiskFull(error: unknown): boolean {
  return DISK_FULL_PATTERN.test(String(error)) || Paths.availableDiskSpace < MIN_FREE_BYTE_COUNT;
}

async function writeAtomically(
  directoryName: DirectoryName,
  fileName: string,
  write: (partialFile: File) => Promise<void> | void,
) {
  const partialFileName = `${randomUUID()}.partial`;
  try {
    const destination = prepareFile(directoryName, fileName);
    const partialFile = prepareFile('temporary', partialFileName);
    await write(partialFile);
    await partialFile.move(destination, { overwrite: true });
  } catch (error) {
    // Deleting the partial file frees space, so the check comes first.
    const reportedError = isDiskFull(error) ? new DiskFullError({ cause: error }) : error;
    await deviceFileStore.deleteFile('temporary', partialFileName);
    throw reportedError;
  }
}

export const deviceFileStore: FileStore = {
  async listFiles(directoryName) {
    const directory = getDirectory(directoryName);
    if (!directory.exists) return [];
    return directory.list().flatMap((entry) => (entry instanceof File ? describeFile(entry) : []));
  },

  async getFileInfo(directoryName, fileName) {
    const file = getFile(directoryName, fileName);
    return file.exists ? describeFile(file) : undefined;
  },

  readFile: async (directoryName, fileName) => getFile(directoryName, fileName).bytes(),

  async readChunk(directoryName, fileName, offset, byteCount) {
    const handle = getFile(directoryName, fileName).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },

  writeFile: (directoryName, fileName, bytes) =>
    writeAtomically(directoryName, fileName, (partialFile) => partialFile.write(bytes)),

  writeChunks: (directoryName, fileName, produceChunks) =>
    writeAtomically(directoryName, fileName, async (partialFile) => {
      partialFile.create();
      const handle = partialFile.open(FileMode.WriteOnly);
      try {
        await produceChunks(async (chunk) => handle.writeBytes(chunk));
      } finally {
        handle.close();
      }
    }),

  importFile: (directoryName, fileName, sourceUri) =>
    writeAtomically(directoryName, fileName, (partialFile) =>
      new File(sourceUri).copy(partialFile),
    ),

  async moveFile(source, destination) {
    await getFile(source.directory, source.fileName).move(
      prepareFile(destination.directory, destination.fileName),
      { overwrite: true },
    );
  },

  async deleteFile(directoryName, fileName) {
    const file = getFile(directoryName, fileName);
    if (file.exists) file.delete();
  },

  getUri: (directoryName, fileName) => getFile(directoryName, fileName).uri,
};
