import {
  getHeading,
  interpolatePoint,
  movePoint,
  translatePoint,
  type PathPoint,
} from './geometry';
import { tracePolygon, traceShape } from './tracing';

/** One segment of a leg or an antenna. */
export interface LimbSegment {
  start: PathPoint;
  end: PathPoint;
  radius: number;
}

export interface SegmentSize {
  length: number;
  radius: number;
}

/** Pairs of a position along the segment and the fraction of `radius` at that position. */
type Taper = [position: number, width: number][];

// prettier-ignore
const TAPERS = {
  spindle: [[0, 0.62], [0.42, 1], [1, 0.56]],
  club: [[0, 0.55], [0.62, 0.96], [1, 0.74]],
  cone: [[0, 0.7], [1, 1]],
} satisfies Record<string, Taper>;

function createOutline({ start, end, radius }: LimbSegment, taper: Taper): PathPoint[] {
  const heading = getHeading(start, end);
  function createEdge(angle: number): PathPoint[] {
    return taper.map(([position, width]) =>
      movePoint(interpolatePoint(start, end, position), heading + angle, radius * width),
    );
  }
  return [...createEdge(-90), ...createEdge(90).reverse()];
}

/** Traces a segment that is widest near its middle, such as a femur. */
export function traceSpindle(segment: LimbSegment): string {
  return traceShape(createOutline(segment, TAPERS.spindle));
}

/** Traces a segment that is widest near its end, such as a tibia or a scape. */
export function traceClub(segment: LimbSegment): string {
  return traceShape(createOutline(segment, TAPERS.club));
}

/** Traces a short segment of a tarsus or a funiculus. */
export function traceCone(segment: LimbSegment): string {
  return tracePolygon(createOutline(segment, TAPERS.cone));
}

export function traceLimbHighlight({ start, end, radius }: LimbSegment): string {
  const heading = getHeading(start, end);
  const middle = interpolatePoint(start, end, 0.55);
  const points = [
    interpolatePoint(start, end, 0.08),
    movePoint(middle, heading - 90, radius * 0.36),
    interpolatePoint(start, end, 0.97),
    movePoint(middle, heading + 90, radius * 0.36),
  ];
  return tracePolygon(
    points.map((point) => translatePoint(point, [-radius * 0.24, -radius * 0.24])),
  );
}

/** Joins segments end to end, and turns by `curvature` degrees at each joint. */
export function createChain(
  origin: PathPoint,
  heading: number,
  curvature: number,
  sizes: SegmentSize[],
): LimbSegment[] {
  const segments: LimbSegment[] = [];
  let start = origin;
  for (const { length, radius } of sizes) {
    const end = movePoint(start, heading + curvature * segments.length, length);
    segments.push({ start, end, radius });
    start = end;
  }
  return segments;
}
