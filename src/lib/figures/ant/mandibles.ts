import { renderPath, renderStroke } from '../svgElements';
import type { Anatomy } from './anatomy';
import {
  createRange,
  interpolatePoint,
  rotatePointAround,
  SIDES,
  type PathPoint,
} from './geometry';
import { HEAD_SHAPES } from './headShapes';
import { getFlatPaint, lightenColor } from './paint';
import { mapProfilePoint, type Sclerite } from './sclerite';
import { traceCurve, traceShape } from './tracing';

/** The right mandible: x = 1 is the outer end of its base, and y = 1 is its tip. */
interface MandibleShape {
  /** Fraction of the head's length. */
  length: number;
  outline: PathPoint[];
  ridge: PathPoint[];
}

export interface Mandible {
  outline: PathPoint[];
  ridge: PathPoint[];
}

function createTeeth(
  start: PathPoint,
  end: PathPoint,
  toothCount: number,
  depth: number,
): PathPoint[] {
  return createRange(0, 1, toothCount * 2 - 1).map((fraction, index) => {
    const [x, y] = interpolatePoint(start, end, fraction);
    return [x + (index % 2) * depth, y, 'corner'];
  });
}

// prettier-ignore
const MANDIBLE_SHAPES: Record<Anatomy['mandibles']['shape'], MandibleShape> = {
  short: {
    length: 0.13,
    outline: [[0.95, -1], [0.76, 0.4], ...createTeeth([0.02, 1], [0.1, -0.6], 3, 0.12)],
    ridge: [[0.74, -0.2], [0.6, 0.3], [0.34, 0.62]],
  },
  triangular: {
    length: 0.27,
    outline: [
      [1, -0.5], [0.94, 0.16], [0.58, 0.74], ...createTeeth([0.01, 1], [0.1, 0.16], 4, 0.12),
      [0.54, -0.3],
    ],
    ridge: [[0.82, -0.06], [0.68, 0.38], [0.4, 0.7]],
  },
  heavy: {
    length: 0.28,
    outline: [
      [1, -0.4], [0.98, 0.2], [0.62, 0.78], ...createTeeth([0.01, 1], [0.1, 0.16], 4, 0.08),
      [0.4, -0.3],
    ],
    ridge: [[0.82, 0.04], [0.68, 0.46], [0.38, 0.74]],
  },
  blade: {
    length: 0.46,
    outline: [
      [1, -0.3], [0.94, 0.16], [0.58, 0.7], ...createTeeth([0.02, 1], [0.26, 0.14], 6, 0.11),
      [0.6, -0.16],
    ],
    ridge: [[0.82, 0], [0.66, 0.38], [0.38, 0.72]],
  },
  trapJaw: {
    length: 0.74,
    outline: [
      [1, -0.1], [1.3, 0.36], [1.36, 0.84], [1.02, 0.99], [0.24, 1, 'corner'],
      [0.66, 0.93, 'corner'], [0.26, 0.88, 'corner'], [0.72, 0.84, 'corner'],
      ...createTeeth([0.56, 0.74], [0.26, 0.16], 5, 0.12), [0.18, -0.1, 'corner'],
    ],
    ridge: [[0.66, 0.06], [0.88, 0.48], [0.96, 0.86]],
  },
  forceps: {
    length: 1.08,
    outline: [
      [0.98, -0.12], [0.94, 0.12], [0.76, 0.52], [0.46, 0.84], [0.1, 1, 'corner'],
      ...createTeeth([0.3, 0.8], [0.54, 0.28], 7, 0.08), [0.08, 0.17, 'corner'], [0.44, -0.06],
    ],
    ridge: [[0.76, 0.04], [0.7, 0.42], [0.46, 0.76]],
  },
};

export function createMandibles(anatomy: Anatomy, head: Sclerite, opening: number): Mandible[] {
  const shape = MANDIBLE_SHAPES[anatomy.mandibles.shape];
  const { jawWidth } = HEAD_SHAPES[anatomy.head.shape];
  return SIDES.map((side) => {
    const hinge = mapProfilePoint(head, [side * jawWidth * 0.6, 0.01]);
    function mapPoint([x, y, corner]: PathPoint): PathPoint {
      const point = mapProfilePoint(head, [side * x * jawWidth, -y * shape.length, corner]);
      return rotatePointAround(point, hinge, side * opening);
    }
    return { outline: shape.outline.map(mapPoint), ridge: shape.ridge.map(mapPoint) };
  });
}

export function drawMandibles(anatomy: Anatomy, mandibles: Mandible[]): string {
  const { color } = anatomy.mandibles;
  const outlines = mandibles.map(({ outline }) => traceShape(outline));
  const ridges = mandibles.map(({ ridge }) => traceCurve(ridge));
  return (
    renderPath(outlines, getFlatPaint(color)) +
    renderStroke(ridges, lightenColor(color, 0.9), 8, 0.5)
  );
}
