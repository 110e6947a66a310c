import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { JPEG_QUALITY } from '@/lib/media/limits';
import { fitPhotoSize } from '@/lib/media/photoSize';

import type { ImageEncoder } from './imageEncoder';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

/**
 * The manipulator decodes to a `UIImage` or a `Bitmap`, which holds no EXIF or XMP data, and applies
 * the orientation while it does. The picker's own compression is no substitute: it keeps EXIF.
 */
export const deviceImageEncoder: ImageEncoder = {
  async encodeWithoutMetadata(uri, format) {
    const context = ImageManipulator.manipulate(uri);
    let original: ImageRef | undefined;
    let resized: ImageRef | undefined;
    try {
      original = await context.renderAsync();
      const size = fitPhotoSize(original);
      if (size.width !== original.width || size.height !== original.height) {
        resized = await context.resize(size).renderAsync();
      }
      const options = { format: SAVE_FORMATS[format], compress: JPEG_QUALITY };
      return (await (resized ?? original).saveAsync(options)).uri;
    } finally {
      // A decoded photo has tens of megabytes, which the garbage collector would free too late.
      original?.release();
      resized?.release();
      context.release();
    }
  },
};
