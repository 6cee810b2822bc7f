import { getDistance } from './geometry';
import type { Point } from './geometry';

export type BezierSegment = [start: Point, startHandle: Point, endHandle: Point, end: Point];

const HANDLE_RATIO = 0.36;
const SAMPLE_FRACTIONS = [0, 0.25, 0.5, 0.75];

/** Returns the handle of `point` that faces `next`. */
function getHandle(previous: Point, point: Point, next: Point): Point {
  const chordLength = getDistance(previous, next);
  if (point[2] === 'corner' || chordLength === 0) {
    return point;
  }
  const ratio = (HANDLE_RATIO * getDistance(point, next)) / chordLength;
  return [point[0] + (next[0] - previous[0]) * ratio, point[1] + (next[1] - previous[1]) * ratio];
}

/** Fits a smooth curve through `points`. */
export function fitSpline(points: Point[], isClosed: boolean): BezierSegment[] {
  const first = points[0];
  const last = points[points.length - 1];
  const padded = isClosed ? [last, ...points, first, points[1]] : [first, ...points, last];
  return padded.slice(3).map((next, index) => {
    const start = padded[index + 1];
    const end = padded[index + 2];
    return [start, getHandle(padded[index], start, end), getHandle(next, end, start), end];
  });
}

function evaluateBezier(
  start: number,
  startHandle: number,
  endHandle: number,
  end: number,
  t: number,
): number {
  const u = 1 - t;
  return u * u * (u * start + 3 * t * startHandle) + t * t * (3 * u * endHandle + t * end);
}

/** Approximates the closed curve through `points` with a polygon. */
export function sampleSpline(points: Point[]): Point[] {
  return fitSpline(points, true).flatMap(([start, startHandle, endHandle, end]) =>
    SAMPLE_FRACTIONS.map((t): Point => [
      evaluateBezier(start[0], startHandle[0], endHandle[0], end[0], t),
      evaluateBezier(start[1], startHandle[1], endHandle[1], end[1], t),
    ]),
  );
}
