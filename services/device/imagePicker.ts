import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import { MAX_PHOTO_SIDE_PIXELS } from '@/constants/limits';
import type { ImageSelection, PickerRequest } from '@/types/device/photos';

const JPEG_QUALITY = 0.85;

export function buildSelection(propertyId: string, result: ImagePickerResult): ImageSelection {
  return { propertyId, imageUris: result.assets?.map((asset) => asset.uri) ?? [] };
}

export async function launchPicker(request: PickerRequest): Promise<ImageSelection> {
  const result =
    request.source === 'camera'
      ? await launchCameraAsync({ mediaTypes: 'images' })
      : await launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: true,
          orderedSelection: true,
          selectionLimit: request.selectionLimit,
        });
  return buildSelection(request.propertyId, result);
}

/** Returns a temporary JPEG within `MAX_PHOTO_SIDE_PIXELS`. A smaller image is not enlarged. */
export async function encodeJpeg(imageUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(imageUri);
  // The picker can report a size of 0, so the decoded image is measured.
  let image = await context.renderAsync();
  try {
    const longerSide = image.width >= image.height ? 'width' : 'height';
    if (image[longerSide] > MAX_PHOTO_SIDE_PIXELS) {
      const original = image;
      image = await context.resize({ [longerSide]: MAX_PHOTO_SIDE_PIXELS }).renderAsync();
      original.release();
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    // Twenty decoded camera images would exhaust memory before garbage collection runs.
    image.release();
    context.release();
  }
}
