import { interpolatePoint, movePoint, type PathPoint } from './geometry';
import { fitSpline } from './spline';

/** In path data, a minus sign also separates two numbers. */
function formatOffset(offset: number): string {
  return offset < 0 ? `${offset}` : ` ${offset}`;
}

/** Integer offsets keep the markup short; one unit is a thousandth of the body length. */
function formatOffsets(origin: PathPoint, points: PathPoint[]): string {
  const originX = Math.round(origin[0]);
  const originY = Math.round(origin[1]);
  let offsets = '';
  points.forEach((point) => {
    offsets +=
      formatOffset(Math.round(point[0]) - originX) + formatOffset(Math.round(point[1]) - originY);
  });
  return offsets.trimStart();
}

function traceMove(point: PathPoint): string {
  return `M${formatOffsets([0, 0], [point])}`;
}

function traceSpline(points: PathPoint[], isClosed: boolean): string {
  const commands = fitSpline(points, isClosed).map(([start, startHandle, endHandle, end]) =>
    start[2] && end[2]
      ? `l${formatOffsets(start, [end])}`
      : `c${formatOffsets(start, [startHandle, endHandle, end])}`,
  );
  return traceMove(points[0]) + commands.join('');
}

/** Subpaths of opposite winding would cut holes into each other where they overlap. */
function orientClockwise(points: PathPoint[]): PathPoint[] {
  const signedArea = points.reduce((sum, point, index) => {
    const next = points[(index + 1) % points.length];
    return sum + point[0] * next[1] - next[0] * point[1];
  }, 0);
  return signedArea < 0 ? [...points].reverse() : points;
}

/** Returns path data for an open, smooth curve. */
export function traceCurve(points: PathPoint[]): string {
  return traceSpline(points, false);
}

/** Returns path data for a closed, smooth shape. */
export function traceShape(points: PathPoint[]): string {
  return `${traceSpline(orientClockwise(points), true)}z`;
}

export function tracePolyline(points: PathPoint[]): string {
  const commands = points.slice(1).map((end, index) => `l${formatOffsets(points[index], [end])}`);
  return traceMove(points[0]) + commands.join('');
}

export function tracePolygon(points: PathPoint[]): string {
  return `${tracePolyline(orientClockwise(points))}z`;
}

export function traceQuadratic(start: PathPoint, handle: PathPoint, end: PathPoint): string {
  return `${traceMove(start)}q${formatOffsets(start, [handle, end])}`;
}

/** Traces two parabolas between `start` and `end`, one through each side point. */
export function traceLens(
  start: PathPoint,
  firstSide: PathPoint,
  end: PathPoint,
  secondSide: PathPoint,
): string {
  const center = interpolatePoint(start, end, 0.5);
  const firstArc = traceQuadratic(start, interpolatePoint(center, firstSide, 2), end);
  return `${firstArc}q${formatOffsets(end, [interpolatePoint(center, secondSide, 2), start])}z`;
}

/** Approximates an ellipse with two cubic curves. */
export function traceEllipse(
  center: PathPoint,
  radiusX: number,
  radiusY: number,
  rotation: number,
): string {
  const front = movePoint(center, rotation, radiusY);
  const rear = movePoint(center, rotation, -radiusY);
  function traceHalf(start: PathPoint, end: PathPoint, heading: number): string {
    const handles = [start, end].map((point) => movePoint(point, heading, (radiusX * 4) / 3));
    return `c${formatOffsets(start, [...handles, end])}`;
  }
  const halves = [traceHalf(front, rear, rotation + 90), traceHalf(rear, front, rotation - 90)];
  return `${traceMove(front)}${halves.join('')}z`;
}
