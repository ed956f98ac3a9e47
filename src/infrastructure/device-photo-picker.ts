import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { PhotoOrigin, PhotoPicker, PhotoPickerResult } from '@/application/ports/photo-picker';
import { createFailure, createSuccess } from '@/domain/result';

const MAX_LONG_EDGE = 1600;
const JPEG_QUALITY = 0.8;
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'] };
/** On Android 7 to 9, `launchCameraAsync` also requests storage permission, and rejects with this code on refusal. */
const PERMISSION_ERROR_CODE = 'ERR_USER_REJECTED_PERMISSIONS';

async function compressPhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // Decoding applies the EXIF orientation, so these dimensions are those of the upright image.
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > MAX_LONG_EDGE) {
    context.resize(image.width >= image.height ? { width: MAX_LONG_EDGE } : { height: MAX_LONG_EDGE });
    const fullSizeImage = image;
    image = await context.renderAsync();
    fullSizeImage.release();
  }
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return uri;
}

async function processSelection(
  selection: Awaited<ReturnType<typeof getPendingResultAsync>>,
): Promise<PhotoPickerResult> {
  if (selection !== null && 'code' in selection) return createFailure('photo-failed');
  const asset = selection?.assets?.[0];
  return createSuccess(asset ? await compressPhoto(asset.uri) : null);
}

async function launchPicker(origin: PhotoOrigin): Promise<PhotoPickerResult> {
  // The system photo pickers run outside the app and need no permission.
  if (origin === 'library') return processSelection(await launchImageLibraryAsync(PICKER_OPTIONS));

  const { granted } = await requestCameraPermissionsAsync();
  return granted ? processSelection(await launchCameraAsync(PICKER_OPTIONS)) : createFailure('permission-denied');
}

function convertError(error: unknown): PhotoPickerResult {
  const isPermissionError = error instanceof Error && 'code' in error && error.code === PERMISSION_ERROR_CODE;
  return createFailure(isPermissionError ? 'permission-denied' : 'photo-failed');
}

export const devicePhotoPicker: PhotoPicker = {
  pickPhoto: (origin) => launchPicker(origin).catch(convertError),
  recoverPendingPhoto: () => getPendingResultAsync().then(processSelection).catch(convertError),
  isPhotoAvailable: (uri) => new File(uri).exists,
};
