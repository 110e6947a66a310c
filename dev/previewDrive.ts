import type { Drive } from '@/services/drive/drive';

const CACHE_NAME = 'puffling-drive';

/**
 * `?drive=android` has a directory, which is kept in Cache Storage, and `?drive=failing` has one
 * that refuses writes. `?drive=ios`, the default, has only the share sheet.
 */
export function createPreviewDrive(mode: string | null): Drive {
  return {
    canRememberDirectory: mode === 'android' || mode === 'failing',
    pickDirectory: async () => ({ uri: '/drive', name: 'My lists' }),
    async addFile(directoryUri, sourceUri) {
      if (mode === 'failing') throw new Error(`Access to ${directoryUri} was revoked`);
      const fileUri = `${directoryUri}/${crypto.randomUUID()}`;
      const blob = await (await fetch(sourceUri)).blob();
      await (await caches.open(CACHE_NAME)).put(fileUri, new Response(blob));
      return fileUri;
    },
    async deleteFile(fileUri) {
      await (await caches.open(CACHE_NAME)).delete(fileUri);
    },
  };
}
