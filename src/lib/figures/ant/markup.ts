import { roundCoordinate } from '../figure';
import { interpolatePoint, movePoint } from './geometry';
import type { Point } from './geometry';
import { fitSpline } from './spline';

export type Attributes = Record<string, string | number>;

/** In path data, a minus sign also separates two numbers. */
function formatOffset(offset: number): string {
  return offset < 0 ? `${offset}` : ` ${offset}`;
}

/** Integer offsets keep the markup short; one unit is a thousandth of the body length. */
function formatOffsets(origin: Point, points: Point[]): string {
  const originX = Math.round(origin[0]);
  const originY = Math.round(origin[1]);
  let offsets = '';
  points.forEach((point) => {
    offsets +=
      formatOffset(Math.round(point[0]) - originX) + formatOffset(Math.round(point[1]) - originY);
  });
  return offsets.trimStart();
}

function traceMove(point: Point): string {
  return `M${formatOffsets([0, 0], [point])}`;
}

function traceSpline(points: Point[], isClosed: boolean): string {
  const commands = fitSpline(points, isClosed).map(([start, startHandle, endHandle, end]) =>
    start[2] && end[2]
      ? `l${formatOffsets(start, [end])}`
      : `c${formatOffsets(start, [startHandle, endHandle, end])}`,
  );
  return traceMove(points[0]) + commands.join('');
}

/** Subpaths of opposite winding would cut holes into each other where they overlap. */
function orientClockwise(points: Point[]): Point[] {
  const signedArea = points.reduce((sum, point, index) => {
    const next = points[(index + 1) % points.length];
    return sum + point[0] * next[1] - next[0] * point[1];
  }, 0);
  return signedArea < 0 ? [...points].reverse() : points;
}

/** Returns path data for an open, smooth curve. */
export function traceCurve(points: Point[]): string {
  return traceSpline(points, false);
}

/** Returns path data for a closed, smooth shape. */
export function traceShape(points: Point[]): string {
  return `${traceSpline(orientClockwise(points), true)}z`;
}

export function tracePolyline(points: Point[]): string {
  const commands = points.slice(1).map((end, index) => `l${formatOffsets(points[index], [end])}`);
  return traceMove(points[0]) + commands.join('');
}

export function tracePolygon(points: Point[]): string {
  return `${tracePolyline(orientClockwise(points))}z`;
}

export function traceQuadratic(start: Point, handle: Point, end: Point): string {
  return `${traceMove(start)}q${formatOffsets(start, [handle, end])}`;
}

/** Traces two parabolas between `start` and `end`, one through each side point. */
export function traceLens(start: Point, firstSide: Point, end: Point, secondSide: Point): string {
  const center = interpolatePoint(start, end, 0.5);
  const firstArc = traceQuadratic(start, interpolatePoint(center, firstSide, 2), end);
  return `${firstArc}q${formatOffsets(end, [interpolatePoint(center, secondSide, 2), start])}z`;
}

/** Approximates an ellipse with two cubic curves. */
export function traceEllipse(
  center: Point,
  radiusX: number,
  radiusY: number,
  rotation: number,
): string {
  const front = movePoint(center, rotation, radiusY);
  const rear = movePoint(center, rotation, -radiusY);
  function traceHalf(start: Point, end: Point, heading: number): string {
    const handles = [start, end].map((point) => movePoint(point, heading, (radiusX * 4) / 3));
    return `c${formatOffsets(start, [...handles, end])}`;
  }
  const halves = [traceHalf(front, rear, rotation + 90), traceHalf(rear, front, rotation - 90)];
  return `${traceMove(front)}${halves.join('')}z`;
}

/** Merges `subpaths` into one element, because each element is a native view on a phone. */
export function drawPath(subpaths: string[], attributes: Attributes): string {
  if (subpaths.length === 0) {
    return '';
  }
  const attributeList = Object.entries(attributes).map(
    ([name, value]) => `${name}="${typeof value === 'number' ? roundCoordinate(value) : value}"`,
  );
  return `<path d="${subpaths.join('')}" ${attributeList.join(' ')}/>`;
}

export function drawFill(subpaths: string[], color: string, opacity: number): string {
  return drawPath(subpaths, { fill: color, 'fill-opacity': opacity });
}

export function drawStroke(
  subpaths: string[],
  color: string,
  width: number,
  opacity: number,
): string {
  return drawPath(subpaths, {
    fill: 'none',
    stroke: color,
    'stroke-width': width,
    'stroke-opacity': opacity,
  });
}
