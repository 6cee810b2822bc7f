/**
 * Ant coordinates: the head points to negative y, the right side is positive x, the neck is the
 * origin and a worker is about 1000 units long. A third entry marks a sharp corner of a curve.
 */
export type PathPoint = readonly [x: number, y: number, corner?: 'corner'];

export interface Bounds {
  left: number;
  top: number;
  width: number;
  height: number;
}

export function interpolateNumber(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

export function interpolatePoint(start: PathPoint, end: PathPoint, fraction: number): PathPoint {
  return [
    interpolateNumber(start[0], end[0], fraction),
    interpolateNumber(start[1], end[1], fraction),
  ];
}

export function getDistance(start: PathPoint, end: PathPoint): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

/** Returns the direction in degrees, clockwise from the ant's front. */
export function getHeading(start: PathPoint, end: PathPoint): number {
  return (Math.atan2(end[0] - start[0], start[1] - end[1]) * 180) / Math.PI;
}

// These run thousands of times per ant, so they index points: destructuring creates an iterator.

export function movePoint(point: PathPoint, heading: number, distance: number): PathPoint {
  const radians = (heading * Math.PI) / 180;
  return [point[0] + Math.sin(radians) * distance, point[1] - Math.cos(radians) * distance];
}

export function translatePoint(point: PathPoint, offset: PathPoint): PathPoint {
  return [point[0] + offset[0], point[1] + offset[1], point[2]];
}

export function scalePoint(point: PathPoint, scaleX: number, scaleY: number): PathPoint {
  return [point[0] * scaleX, point[1] * scaleY, point[2]];
}

/** Rotates clockwise about the origin, like SVG's rotate(). */
export function rotatePoint(point: PathPoint, degrees: number): PathPoint {
  if (degrees === 0) return point;
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  return [point[0] * cosine - point[1] * sine, point[0] * sine + point[1] * cosine, point[2]];
}

export function rotatePointAround(point: PathPoint, center: PathPoint, degrees: number): PathPoint {
  const offset = translatePoint(point, scalePoint(center, -1, -1));
  return translatePoint(rotatePoint(offset, degrees), center);
}

export function getBounds(points: PathPoint[]): Bounds {
  const xValues = points.map((point) => point[0]);
  const yValues = points.map((point) => point[1]);
  const left = Math.min(...xValues);
  const top = Math.min(...yValues);
  return { left, top, width: Math.max(...xValues) - left, height: Math.max(...yValues) - top };
}

/** Returns `count` evenly spaced values from `start` to `end`, both included. */
export function createRange(start: number, end: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) =>
    interpolateNumber(start, end, index / Math.max(1, count - 1)),
  );
}

/** The sign of x on the ant's left and right side. */
export const SIDES = [-1, 1] as const;
