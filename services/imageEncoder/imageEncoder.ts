export type ImageFormat = 'jpeg' | 'png';

export interface ImageEncoder {
  /**
   * Writes only the pixels of the image at `uri` to a new file, upright and scaled by
   * `fitPhotoSize`, and resolves to its URI. No metadata, and so no GPS position, is copied.
   */
  encodeWithoutMetadata(uri: string, format: ImageFormat): Promise<string>;
}
