/** The file may still hold its GPS position, so it must pass through the `ImageEncoder`. */
export interface PickedImage {
  uri: string;
  mimeType?: string;
}

/** Each method resolves to no images on Cancel. */
export interface ImagePicker {
  /** The system's picker needs no permission. */
  pickFromLibrary(): Promise<PickedImage[]>;
  takePhoto(): Promise<PickedImage[] | 'denied'>;
  /** The images of a pick during which Android ended the app. It returns them once. */
  recoverImages(): Promise<PickedImage[]>;
}
