import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { PhotoPickResult, PickerSource } from '~/types/photos';

const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1, exif: false };

function toPickResult(result: ImagePickerResult): PhotoPickResult {
  return result.canceled
    ? { status: 'cancelled' }
    : { status: 'picked', uri: result.assets[0].uri };
}

async function requestCameraPhoto(): Promise<PhotoPickResult> {
  // On iOS, launchCameraAsync rejects instead of asking for the permission.
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return { status: 'denied' };
  try {
    return toPickResult(await launchCameraAsync(PICKER_OPTIONS));
  } catch (error) {
    // On Android 9 and older, launchCameraAsync also asks for WRITE_EXTERNAL_STORAGE.
    const { code } = error as { code?: string };
    if (code === 'ERR_USER_REJECTED_PERMISSIONS') return { status: 'denied' };
    throw error;
  }
}

/** The system's photo picker needs no permission. */
export async function requestPhoto(source: PickerSource): Promise<PhotoPickResult> {
  if (source === 'camera') return requestCameraPhoto();
  return toPickResult(await launchImageLibraryAsync(PICKER_OPTIONS));
}

export async function getPendingPhoto(): Promise<string | null> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result && result.assets ? result.assets[0].uri : null;
}
