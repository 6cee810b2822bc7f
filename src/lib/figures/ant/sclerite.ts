import { renderPath, type Attributes } from '../svgElements';
import {
  createRange,
  interpolateNumber,
  rotatePoint,
  scalePoint,
  translatePoint,
  type PathPoint,
} from './geometry';
import { sampleSpline } from './spline';
import { traceShape } from './tracing';

export interface ScleriteShape {
  /** Right half of the outline from front to rear, in fractions of `halfWidth` and `length`. */
  profile: PathPoint[];
  halfWidth: number;
  length: number;
}

/** A bilaterally symmetric plate of the body, positioned in ant coordinates. */
export interface Sclerite extends ScleriteShape {
  /** The front end of the midline. */
  origin: PathPoint;
  rotation: number;
  outline: PathPoint[];
  /** Fractions of `halfWidth` at even steps from front to rear. */
  widthTable: number[];
}

const WIDTH_TABLE_STEPS = 32;

// prettier-ignore
export const ELLIPSE_PROFILE: PathPoint[] = [[0, 0], [0.87, 0.25], [0.87, 0.75], [0, 1]];

function mirrorProfile(profile: PathPoint[]): PathPoint[] {
  const leftHalf = profile.slice(1, -1).map((point) => scalePoint(point, -1, 1));
  return [...profile, ...leftHalf.reverse()];
}

function measureHalfWidth(polygon: PathPoint[], y: number): number {
  return polygon.reduce((halfWidth, start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    const fraction = (y - start[1]) / (end[1] - start[1]);
    const isCrossing = fraction >= 0 && fraction <= 1;
    return isCrossing
      ? Math.max(halfWidth, interpolateNumber(start[0], end[0], fraction))
      : halfWidth;
  }, 0);
}

/** Converts a point in the units of the profile to ant coordinates. */
export function mapProfilePoint(
  sclerite: Pick<Sclerite, 'halfWidth' | 'length' | 'origin' | 'rotation'>,
  point: PathPoint,
): PathPoint {
  const scaledPoint = scalePoint(point, sclerite.halfWidth, sclerite.length);
  return translatePoint(rotatePoint(scaledPoint, sclerite.rotation), sclerite.origin);
}

/** Like mapProfilePoint, but x = ±1 is the margin at that y, so that marks follow the contour. */
export function mapSurfacePoint(sclerite: Sclerite, point: PathPoint): PathPoint {
  const position = Math.min(Math.max(point[1], 0), 1) * WIDTH_TABLE_STEPS;
  const index = Math.min(Math.floor(position), WIDTH_TABLE_STEPS - 1);
  const { widthTable } = sclerite;
  const width = interpolateNumber(widthTable[index], widthTable[index + 1], position - index);
  return mapProfilePoint(sclerite, scalePoint(point, width, 1));
}

export function createSclerite(shape: ScleriteShape, origin: PathPoint, rotation = 0): Sclerite {
  const { profile, halfWidth, length } = shape;
  const frame = { halfWidth, length, origin, rotation };
  const unitOutline = mirrorProfile(profile);
  const rightHalf = sampleSpline(unitOutline).filter((point) => point[0] >= 0);
  return {
    ...frame,
    profile,
    outline: unitOutline.map((point) => mapProfilePoint(frame, point)),
    widthTable: createRange(0, 1, WIDTH_TABLE_STEPS + 1).map((y) => measureHalfWidth(rightHalf, y)),
  };
}

export function drawSclerite(sclerite: Sclerite, paint: Attributes): string {
  return renderPath([traceShape(sclerite.outline)], paint);
}
