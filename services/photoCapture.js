import { calculateScaledSize } from '@gatebook/domain/media';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import { UserFacingError } from '../utils/errors';

const JPEG_OPTIONS = { format: SaveFormat.JPEG, compress: 0.8 };

/** A cancelled or failed result has no `assets`. */
function getAssetUris(pickerResult) {
  return pickerResult?.assets?.map((asset) => asset.uri) ?? [];
}

/** Opens the system camera, which needs the camera permission. Resolves with one URI or none. */
export async function takePhoto() {
  return getAssetUris(await launchCameraAsync({ mediaTypes: 'images' }));
}

/** Opens the system photo picker, which needs no permission. Resolves with the chosen URIs. */
export async function pickPhotos(selectionLimit) {
  const options = { mediaTypes: 'images', allowsMultipleSelection: true, selectionLimit };
  return getAssetUris(await launchImageLibraryAsync(options));
}

/** The result of `takePhoto` or `pickPhotos` that arrived after Android destroyed the activity. */
export async function getPendingPhotos() {
  return getAssetUris(await getPendingResultAsync());
}

function throwUnreadableImageError(cause) {
  throw new UserFacingError('This image is damaged or is not a photo. Use another one.', { cause });
}

/** Writes an upright JPEG of at most `maxSidePx` to the cache directory, and returns its URI. */
export async function encodeJpeg(sourceUri, maxSidePx) {
  const context = ImageManipulator.manipulate(sourceUri);
  let originalImage;
  let scaledImage;
  try {
    originalImage = await context.renderAsync().catch(throwUnreadableImageError);
    scaledImage = await context.resize(calculateScaledSize(originalImage, maxSidePx)).renderAsync();
    return (await scaledImage.saveAsync(JPEG_OPTIONS)).uri;
  } finally {
    // A decoded 12 megapixel photo holds 48 MB of native memory until it is released.
    originalImage?.release();
    scaledImage?.release();
    context.release();
  }
}
