import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from './documentPicker';

export const deviceDocumentPicker: DocumentPicker = {
  async pickFiles({ mimeTypes = ['*/*'] } = {}) {
    const { assets } = await getDocumentAsync({ type: [...mimeTypes], multiple: true });
    return (assets ?? []).map(({ name, uri, size }) => ({ name, uri, byteCount: size }));
  },
};
