import { renderPath, renderStroke } from '../svgElements';
import type { Anatomy } from './anatomy';
import type { Body } from './body';
import { movePoint, scalePoint, SIDES, type PathPoint } from './geometry';
import { getFlatPaint, lightenColor } from './paint';
import { mapSurfacePoint, type Sclerite } from './sclerite';
import { traceCurve, tracePolyline } from './tracing';

/** The right spine of a pair; `base` is a surface point. */
type SpineShape = [base: PathPoint, heading: number, length: number];

interface Spine {
  outline: PathPoint[];
  ridge: PathPoint[];
}

// prettier-ignore
const MESOSOMA_SPINES: Record<Anatomy['mesosoma']['spines'], SpineShape[]> = {
  none: [],
  short: [[[0.66, 0.88], 152, 48]],
  long: [[[0.66, 0.86], 154, 92]],
  shoulder: [[[0.8, 0.18], 52, 50]],
  thorny: [[[0.66, 0.22], 52, 92], [[0.6, 0.42], 96, 78], [[0.6, 0.86], 152, 102]],
  horned: [[[0.72, 0.2], 50, 146], [[0.6, 0.76], 108, 140]],
  lateral: [[[0.82, 0.22], 62, 66], [[0.8, 0.4], 104, 58], [[0.76, 0.84], 152, 122]],
};

const OCCIPITAL_SPINE: SpineShape = [[0.94, 0.82], 116, 46];
const APICAL_PETIOLE_SPINE: SpineShape = [[0, 0.55], 180, 66];
const DORSAL_PETIOLE_SPINE: SpineShape = [[0.5, 0.7], 162, 52];
const LATERAL_PETIOLE_SPINES: Partial<Record<Anatomy['mesosoma']['spines'], SpineShape>> = {
  horned: [[0.7, 0.5], 122, 118],
  lateral: [[0.7, 0.5], 112, 44],
};

function getPetioleSpines({ petiole, mesosoma }: Anatomy): SpineShape[] {
  if (petiole === 'spined') {
    return [LATERAL_PETIOLE_SPINES[mesosoma.spines] ?? DORSAL_PETIOLE_SPINE];
  }
  return petiole === 'conical' ? [APICAL_PETIOLE_SPINE] : [];
}

function createSpines(sclerite: Sclerite, shapes: SpineShape[]): Spine[] {
  return SIDES.flatMap((side) =>
    shapes.map(([position, rightHeading, length]) => {
      const heading = side * rightHeading + sclerite.rotation;
      const radius = 8 + length * 0.09;
      const base = mapSurfacePoint(sclerite, scalePoint(position, side, 1));
      const middle = movePoint(base, heading, length * 0.4);
      const [tipX, tipY] = movePoint(base, heading, length);
      const outline: PathPoint[] = [
        movePoint(base, heading - 90, radius),
        movePoint(middle, heading - 90, radius * 0.52),
        [tipX, tipY, 'corner'],
        movePoint(middle, heading + 90, radius * 0.52),
        movePoint(base, heading + 90, radius),
      ];
      return { outline, ridge: [base, movePoint(base, heading, length * 0.66)] };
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
    renderPath(outlines, { ...getFlatPaint(color), fill: lightenColor(color, 0.18) }) +
    renderStroke(ridges, lightenColor(color, 1.2), 4, 0.6)
  );
}
