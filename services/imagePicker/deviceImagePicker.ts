import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import { MAX_PICKED_PHOTO_COUNT } from '@/lib/media/limits';

import type { ImagePicker, PickedImage } from './imagePicker';

/** The image encoder compresses the photo, so the picker must not do so too. */
const OPTIONS: ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

function toPickedImages({ assets }: ImagePickerResult): PickedImage[] {
  return (assets ?? []).map(({ uri, mimeType }) => ({ uri, mimeType }));
}

export const deviceImagePicker: ImagePicker = {
  async pickFromLibrary() {
    const result = await launchImageLibraryAsync({
      ...OPTIONS,
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: MAX_PICKED_PHOTO_COUNT,
    });
    return toPickedImages(result);
  },

  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? toPickedImages(await launchCameraAsync(OPTIONS)) : 'denied';
  },

  async recoverImages() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? toPickedImages(result) : [];
  },
};
