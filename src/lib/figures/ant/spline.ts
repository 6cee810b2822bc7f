import { getDistance, type PathPoint } from './geometry';

type BezierSegment = [
  start: PathPoint,
  startHandle: PathPoint,
  endHandle: PathPoint,
  end: PathPoint,
];

const HANDLE_RATIO = 0.36;
const SAMPLE_FRACTIONS = [0, 0.25, 0.5, 0.75];

/** Returns the handle of `point` that faces `next`. */
function getHandle(previous: PathPoint, point: PathPoint, next: PathPoint): PathPoint {
  const chordLength = getDistance(previous, next);
  if (point[2] === 'corner' || chordLength === 0) {
    return point;
  }
  const ratio = (HANDLE_RATIO * getDistance(point, next)) / chordLength;
  return [point[0] + (next[0] - previous[0]) * ratio, point[1] + (next[1] - previous[1]) * ratio];
}

/** Fits a smooth curve through `points`. */
export function fitSpline(points: PathPoint[], isClosed: boolean): BezierSegment[] {
  const first = points[0];
  const last = points[points.length - 1];
  const paddedPoints = isClosed ? [last, ...points, first, points[1]] : [first, ...points, last];
  return paddedPoints.slice(3).map((next, index) => {
    const start = paddedPoints[index + 1];
    const end = paddedPoints[index + 2];
    return [start, getHandle(paddedPoints[index], start, end), getHandle(next, end, start), end];
  });
}

function evaluateBezier(
  start: number,
  startHandle: number,
  endHandle: number,
  end: number,
  fraction: number,
): number {
  const remainder = 1 - fraction;
  return (
    remainder * remainder * (remainder * start + 3 * fraction * startHandle) +
    fraction * fraction * (3 * remainder * endHandle + fraction * end)
  );
}

/** Approximates the closed curve through `points` with a polygon. */
export function sampleSpline(points: PathPoint[]): PathPoint[] {
  return fitSpline(points, true).flatMap(([start, startHandle, endHandle, end]) =>
    SAMPLE_FRACTIONS.map((fraction): PathPoint => [
      evaluateBezier(start[0], startHandle[0], endHandle[0], end[0], fraction),
      evaluateBezier(start[1], startHandle[1], endHandle[1], end[1], fraction),
    ]),
  );
}
