import { isPast } from 'date-fns/isPast';
import { parseISO } from 'date-fns/parseISO';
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

/** Reads "2026:07:04 18:30:05" as local time. Undefined for an absent, invalid or future time. */
function parseExifTime(exifTime: unknown): string | undefined {
  if (typeof exifTime !== 'string') return undefined;
  const date = parseISO(exifTime.replace(/^(\d{4}):(\d\d):/, '$1-$2-'));
  return isPast(date) ? date.toISOString() : undefined;
}

function toPickResult(result: ImagePickerResult): PhotoPickResult {
  if (result.canceled) return { status: 'cancelled' };
  const [{ uri, exif }] = result.assets;
  return { status: 'picked', uri, takenAt: parseExifTime(exif?.DateTimeOriginal) };
}

async function requestCameraPhoto(): Promise<PhotoPickResult> {
  // On iOS, launchCameraAsync rejects instead of requesting the permission.
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return { status: 'denied' };
  try {
    return toPickResult(await launchCameraAsync(PICKER_OPTIONS));
  } catch (error) {
    // On Android 9 and older, launchCameraAsync also requests WRITE_EXTERNAL_STORAGE.
    const { code } = error as { code?: string };
    if (code === 'ERR_USER_REJECTED_PERMISSIONS') return { status: 'denied' };
    throw error;
  }
}

/** The system's photo picker needs no permission. */
export async function requestPhoto(source: PickerSource): Promise<PhotoPickResult> {
  if (source === 'camera') return requestCameraPhoto();
  return toPickResult(await launchImageLibraryAsync({ ...PICKER_OPTIONS, exif: true }));
}

export async function getPendingPhoto(): Promise<string | null> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result && result.assets ? result.assets[0].uri : null;
}
