import { ImageManipulator, type ImageRef, type SaveOptions } from 'expo-image-manipulator';

import type { Size } from '~/types/geometry';

/** Scales the size down, if necessary, so that its longer side is at most `maxDimension`. */
export function limitImageSize({ width, height }: Size, maxDimension: number): Size {
  const scale = Math.min(1, maxDimension / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Passes the decoded, optionally resized bitmap to `task`, then releases its native memory. */
export async function runWithBitmap<T>(
  source: string | ImageRef,
  size: Size | null,
  task: (bitmap: ImageRef) => Promise<T>,
): Promise<T> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (size) context.resize(size);
    const bitmap = await context.renderAsync();
    return await task(bitmap).finally(() => bitmap.release());
  } finally {
    context.release();
  }
}

/** Writes `source` at `size` to a new cache file without metadata, and resolves to its URI. */
export function encodeImage(
  source: string | ImageRef,
  size: Size,
  options: SaveOptions,
): Promise<string> {
  return runWithBitmap(source, size, async (bitmap) => (await bitmap.saveAsync(options)).uri);
}
