import type { Point, Size } from '~/types/geometry';

/** The plate images have the pixels for this scale on a 3× screen. */
export const MAX_ZOOM_SCALE = 3;

/** A content point p is shown at p × scale + (x, y), in points from the viewport's top left. */
export type ZoomTransform = {
  scale: number;
  x: number;
  y: number;
};

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };

/** At scale 1, the content is centered in the viewport. */
interface ZoomBounds {
  viewport: Size;
  content: Size;
}

/** The content is the largest rectangle of `aspectRatio` in `viewport`, or else fills it. */
export function createZoomBounds(viewport: Size, aspectRatio?: number): ZoomBounds {
  if (aspectRatio === undefined) return { viewport, content: viewport };
  const width = Math.min(viewport.width, viewport.height * aspectRatio);
  return { viewport, content: { width, height: width / aspectRatio } };
}

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** On one axis, the scaled content covers the viewport, or is centered if it is too short to. */
function clampTranslation(
  translation: number,
  scale: number,
  viewportLength: number,
  contentLength: number,
): number {
  'worklet';
  const centeredTranslation = (viewportLength - viewportLength * scale) / 2;
  const overflow = Math.max(0, (contentLength * scale - viewportLength) / 2);
  return clampValue(translation, centeredTranslation - overflow, centeredTranslation + overflow);
}

/** Moves the content by `offset`, within `bounds`. */
export function applyPan(
  { scale, x, y }: ZoomTransform,
  offset: Point,
  { viewport, content }: ZoomBounds,
): ZoomTransform {
  'worklet';
  return {
    scale,
    x: clampTranslation(x + offset.x, scale, viewport.width, content.width),
    y: clampTranslation(y + offset.y, scale, viewport.height, content.height),
  };
}

/** Multiplies the scale by `factor`, and keeps the content point under `focus` where it is. */
export function applyZoom(
  transform: ZoomTransform,
  factor: number,
  focus: Point,
  bounds: ZoomBounds,
): ZoomTransform {
  'worklet';
  const { x, y } = transform;
  const scale = clampValue(transform.scale * factor, 1, MAX_ZOOM_SCALE);
  const scaleDelta = scale / transform.scale - 1;
  const offset = { x: (x - focus.x) * scaleDelta, y: (y - focus.y) * scaleDelta };
  return applyPan({ scale, x, y }, offset, bounds);
}

/** The transform at `scale` that keeps `anchor` at its unzoomed position. */
export function createAnchoredTransform(scale: number, anchor: Point): ZoomTransform {
  return { scale, x: anchor.x * (1 - scale), y: anchor.y * (1 - scale) };
}
