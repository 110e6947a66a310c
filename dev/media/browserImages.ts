import { splitFileName } from '@/lib/files/fileNames';
import { JPEG_QUALITY } from '@/lib/media/limits';
import { fitPhotoSize } from '@/lib/media/photoSize';
import type { ImageEncoder } from '@/services/imageEncoder/imageEncoder';
import type { ImagePicker } from '@/services/imagePicker/imagePicker';

import { browserDocumentPicker } from '../browserFileExchange';
import { drawLandscape } from './drawLandscape';

/** The file dialog stands in for the library, and a drawn landscape for the camera. */
export function createBrowserImagePicker(isCameraDenied: boolean): ImagePicker {
  return {
    async pickFromLibrary() {
      const files = await browserDocumentPicker.pickFiles({ mimeTypes: ['image/*'] });
      return files.map(({ name, uri }) => ({
        uri,
        mimeType: splitFileName(name).extension.toLowerCase() === '.png' ? 'image/png' : undefined,
      }));
    },
    takePhoto: async () =>
      isCameraDenied ? 'denied' : [{ uri: URL.createObjectURL(await drawLandscape('evening')) }],
    recoverImages: async () => [],
  };
}

/** A bitmap is upright and holds no metadata, as on a phone. */
export const browserImageEncoder: ImageEncoder = {
  async encodeWithoutMetadata(uri, format) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    const { width, height } = fitPhotoSize(bitmap);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
    const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: JPEG_QUALITY });
    return URL.createObjectURL(blob);
  },
};
