import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { Drive } from './drive';

/** Only a path-based provider has the name in its URI, as in `…/tree/primary:Documents/Lists`. */
function getDirectoryName(uri: string): string | undefined {
  return /\/tree\/[\w-]+:(?:.*\/)?([^/]+)\/?$/.exec(decodeURIComponent(uri))?.[1];
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED';
}

export const deviceDrive: Drive = {
  canRememberDirectory: Platform.OS === 'android',

  async pickDirectory() {
    try {
      const { uri } = await Directory.pickDirectoryAsync();
      return { uri, name: getDirectoryName(uri) };
    } catch (error) {
      if (isCancellation(error)) return undefined;
      throw error;
    }
  },

  async addFile(directoryUri, sourceUri) {
    const directory = new Directory(directoryUri);
    const source = new File(sourceUri);
    // `copy` does not return the new file, and a provider's URI cannot be derived from a name.
    const previousUris = new Set(directory.list().map(({ uri }) => uri));
    await source.copy(directory);
    const copy = directory
      .list()
      .find((entry) => !previousUris.has(entry.uri) && entry.size === source.size);
    if (!copy) throw new Error(`${directoryUri} lists no new file of ${source.size} bytes`);
    return copy.uri;
  },

  async deleteFile(fileUri) {
    const file = new File(fileUri);
    if (file.exists) file.delete();
  },
};
