import {
  assertPlainFileName,
  DiskFullError,
  type DirectoryName,
  type FileInfo,
  type FileStore,
} from '@/services/fileStore/fileStore';

const MODIFIED_AT_HEADER = 'X-Modified-At';

interface BrowserFile {
  directory: string;
  info: FileInfo;
  blob: Blob;
  objectUrl?: string;
}

function getPath(directory: string, fileName: string): string {
  assertPlainFileName(fileName);
  return `/${directory}/${encodeURIComponent(fileName)}`;
}

async function loadFiles(cache: Cache): Promise<Map<string, BrowserFile>> {
  const files = new Map<string, BrowserFile>();
  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (!response) continue;
    const [, directory = '', encodedName = ''] = new URL(request.url).pathname.split('/');
    const fileName = decodeURIComponent(encodedName);
    const blob = await response.blob();
    const modifiedAt = response.headers.get(MODIFIED_AT_HEADER) ?? '';
    const info = { fileName, byteCount: blob.size, modifiedAt };
    files.set(getPath(directory, fileName), { directory, info, blob });
  }
  return files;
}

/** Keeps files in the browser's Cache Storage, so that they outlive a reload. */
export async function openBrowserFileStore(getNow: () => Date): Promise<FileStore> {
  const cache = await caches.open('puffling-files');
  const files = await loadFiles(cache);

  function getFile(directory: DirectoryName, fileName: string): BrowserFile {
    const file = files.get(getPath(directory, fileName));
    if (!file) throw new Error(`File ${fileName} does not exist in directory ${directory}`);
    return file;
  }

  async function saveBlob(directory: DirectoryName, fileName: string, blob: Blob) {
    const path = getPath(directory, fileName);
    const modifiedAt = getNow().toISOString();
    try {
      await cache.put(path, new Response(blob, { headers: { [MODIFIED_AT_HEADER]: modifiedAt } }));
    } catch (error) {
      const isFull = error instanceof DOMException && error.name === 'QuotaExceededError';
      throw isFull ? new DiskFullError({ cause: error }) : error;
    }
    files.set(path, { directory, blob, info: { fileName, byteCount: blob.size, modifiedAt } });
  }

  async function deleteFile(directory: DirectoryName, fileName: string) {
    files.delete(getPath(directory, fileName));
    await cache.delete(getPath(directory, fileName));
  }

  const readBlob = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

  return {
    listFiles: async (directory) =>
      [...files.values()].filter((file) => file.directory === directory).map(({ info }) => info),
    getFileInfo: async (directory, fileName) => files.get(getPath(directory, fileName))?.info,
    readFile: async (directory, fileName) => readBlob(getFile(directory, fileName).blob),
    readChunk: async (directory, fileName, offset, byteCount) =>
      readBlob(getFile(directory, fileName).blob.slice(offset, offset + byteCount)),
    writeFile: (directory, fileName, bytes) =>
      saveBlob(directory, fileName, new Blob([bytes as BlobPart])),
    async writeChunks(directory, fileName, produceChunks) {
      const parts: Blob[] = [];
      await produceChunks(async (chunk) => void parts.push(new Blob([chunk as BlobPart])));
      await saveBlob(directory, fileName, new Blob(parts));
    },
    importFile: async (directory, fileName, sourceUri) =>
      saveBlob(directory, fileName, await (await fetch(sourceUri)).blob()),
    async moveFile(source, destination) {
      const { blob } = getFile(source.directory, source.fileName);
      await saveBlob(destination.directory, destination.fileName, blob);
      await deleteFile(source.directory, source.fileName);
    },
    deleteFile,
    getUri(directory, fileName) {
      const file = files.get(getPath(directory, fileName));
      if (!file) return 'data:,';
      file.objectUrl ??= URL.createObjectURL(file.blob);
      return file.objectUrl;
    },
  };
}
