/** The plate images have the pixels for this scale on a 3× screen. */
export const MAX_ZOOM_SCALE = 3;

/** A content point p is shown at p × scale + (x, y), in points from the viewport's top left. */
export type ZoomTransform = {
  scale: number;
  x: number;
  y: number;
};

export interface Point {
  x: number;
  y: number;
}

interface ViewportSize {
  width: number;
  height: number;
}

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Moves the content by `offset`, but no edge of it into the viewport of `size`. */
export function panTransform(
  transform: ZoomTransform,
  offset: Point,
  size: ViewportSize,
): ZoomTransform {
  'worklet';
  return {
    scale: transform.scale,
    x: clampValue(transform.x + offset.x, size.width * (1 - transform.scale), 0),
    y: clampValue(transform.y + offset.y, size.height * (1 - transform.scale), 0),
  };
}

/** Multiplies the scale by `factor`, and keeps the content point under `focus` where it is. */
export function zoomTransform(
  transform: ZoomTransform,
  factor: number,
  focus: Point,
  size: ViewportSize,
): ZoomTransform {
  'worklet';
  const scale = clampValue(transform.scale * factor, 1, MAX_ZOOM_SCALE);
  const growth = scale / transform.scale - 1;
  const offset = { x: (transform.x - focus.x) * growth, y: (transform.y - focus.y) * growth };
  return panTransform({ scale, x: transform.x, y: transform.y }, offset, size);
}

/** The transform at `scale` that shows `point` where the unzoomed content has it. */
export function revealPoint(scale: number, point: Point): ZoomTransform {
  return { scale, x: point.x * (1 - scale), y: point.y * (1 - scale) };
}
