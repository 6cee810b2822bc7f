import type { Anatomy } from './anatomy';
import type { Body } from './body';
import { SIDES, movePoint, scalePoint } from './geometry';
import type { Point } from './geometry';
import { drawPath, drawStroke, traceCurve, tracePolyline } from './markup';
import { getFlatPaint, lightenColor } from './paint';
import { mapSurfacePoint } from './sclerite';
import type { Sclerite } from './sclerite';

/** The right spine of a pair; `base` is a surface point. */
type SpineShape = [base: Point, heading: number, length: number];

interface Spine {
  outline: Point[];
  ridge: Point[];
}

// prettier-ignore
const MESOSOMA_SPINES: Record<Anatomy['mesosoma']['spines'], SpineShape[]> = {
  none: [],
  short: [[[0.66, 0.88], 150, 42]],
  long: [[[0.62, 0.86], 150, 82]],
  shoulder: [[[0.8, 0.18], 58, 46]],
  thorny: [[[0.7, 0.24], 66, 84], [[0.62, 0.48], 108, 56], [[0.6, 0.86], 142, 88]],
  horned: [[[0.72, 0.2], 52, 104], [[0.6, 0.84], 130, 108]],
  lateral: [[[0.84, 0.2], 66, 62], [[0.84, 0.38], 98, 44], [[0.76, 0.84], 140, 104]],
};

const OCCIPITAL_SPINE: SpineShape = [[0.9, 0.88], 128, 42];
const LONG_PETIOLE_SPINE: SpineShape = [[0.7, 0.5], 122, 92];
const SHORT_PETIOLE_SPINE: SpineShape = [[0.5, 0.7], 162, 52];
const APICAL_PETIOLE_SPINE: SpineShape = [[0, 0.55], 180, 66];

function getPetioleSpines({ petiole, mesosoma }: Anatomy): SpineShape[] {
  if (petiole === 'spined') {
    return [mesosoma.spines === 'horned' ? LONG_PETIOLE_SPINE : SHORT_PETIOLE_SPINE];
  }
  return petiole === 'conical' ? [APICAL_PETIOLE_SPINE] : [];
}

function createSpines(sclerite: Sclerite, shapes: SpineShape[]): Spine[] {
  return SIDES.flatMap((side) =>
    shapes.map(([position, rightHeading, length]) => {
      const heading = side * rightHeading + sclerite.rotation;
      const radius = 8 + length * 0.07;
      const base = mapSurfacePoint(sclerite, scalePoint(position, side, 1));
      const middle = movePoint(base, heading, length * 0.4);
      const [tipX, tipY] = movePoint(base, heading + side * 4, length);
      const outline: Point[] = [
        movePoint(base, heading - 90, radius),
        movePoint(middle, heading - 90, radius * 0.52),
        [tipX, tipY, 'corner'],
        movePoint(middle, heading + 90, radius * 0.52),
        movePoint(base, heading + 90, radius),
      ];
      return { outline, ridge: [base, movePoint(base, heading + side, length * 0.66)] };
    }),
  );
}

export function drawSpines(anatomy: Anatomy, { head, mesosoma, waist }: Body): string {
  const { color, spines: spineSet } = anatomy.mesosoma;
  const spines = [
    ...createSpines(mesosoma, MESOSOMA_SPINES[spineSet]),
    ...createSpines(waist.nodes[0], getPetioleSpines(anatomy)),
    ...createSpines(head, spineSet === 'thorny' ? [OCCIPITAL_SPINE] : []),
  ];
  // The outlines stay open, so that no stroke separates a spine from its sclerite.
  const outlines = spines.map(({ outline }) => traceCurve(outline));
  const ridges = spines.map(({ ridge }) => tracePolyline(ridge));
  return (
    drawPath(outlines, getFlatPaint(color)) + drawStroke(ridges, lightenColor(color, 1.1), 4, 0.65)
  );
}
