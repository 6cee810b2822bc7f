import { SaveFormat } from 'expo-image-manipulator';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { IMAGE_SCALE } from '~/lib/sheet/figureOptions';

import { encodeImage } from './encodeImage';
import type { CaptureTarget } from './exportService';

/** Resolves to the URI of a PNG at exactly IMAGE_SCALE, whatever the phone's pixel ratio. */
export async function captureSheetImage({ view, width, height }: CaptureTarget): Promise<string> {
  // Without useRenderInContext, iOS returns a blank image for a tall view. With it, width and height
  // crop instead of scaling, so the capture is at device scale and is resized afterwards.
  const captureUri = await captureRef(view, { format: 'png', useRenderInContext: true });
  const size = { width: IMAGE_SCALE * width, height: Math.round(IMAGE_SCALE * height) };
  try {
    return await encodeImage(captureUri, size, { format: SaveFormat.PNG });
  } finally {
    releaseCapture(captureUri);
  }
}
