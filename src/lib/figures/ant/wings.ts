import { renderFill, renderPath, renderStroke } from '../svgElements';
import { rotatePoint, scalePoint, SIDES, translatePoint, type PathPoint } from './geometry';
import { DARK_DETAIL_COLOR, lightenColor } from './paint';
import { mapSurfacePoint, type Sclerite } from './sclerite';
import { traceCurve, traceShape } from './tracing';

interface Wing {
  outline: PathPoint[];
  veins: PathPoint[][];
  stigmata: PathPoint[][];
}

const MEMBRANE_COLOR = '#FFFDF6';
const VEIN_COLOR = '#7A5A34';

// A right wing that points to the rear, in fractions of its length; the leading edge is at +x.
// prettier-ignore
const WING_OUTLINE: PathPoint[] = [
  [0, 0, 'corner'], [0.06, 0.35], [0.08, 0.75], [0, 0.99], [-0.16, 0.9], [-0.22, 0.6], [-0.12, 0.24],
];
// prettier-ignore
const VEINS: PathPoint[][] = [
  [[0, 0], [-0.02, 0.38], [-0.03, 0.62], [0.02, 0.94]],
  [[0, 0], [-0.09, 0.36], [-0.17, 0.76]],
  [[0.06, 0.6], [-0.04, 0.65], [-0.1, 0.9]],
  [[0.05, 0.44], [-0.02, 0.39], [-0.09, 0.36]],
  [[-0.03, 0.54], [-0.13, 0.55]],
];
// prettier-ignore
const STIGMA: PathPoint[] = [[0.072, 0.5, 'corner'], [0.082, 0.68, 'corner'], [0.042, 0.6]];
// prettier-ignore
const SCAR: PathPoint[] = [[0.88, 0.42], [0.98, 0.5], [0.86, 0.62], [0.76, 0.52]];

const WING_SHAPES = [
  { position: 0.6, length: 460, angle: 14, veins: VEINS.slice(0, 2), stigmata: [] },
  { position: 0.44, length: 730, angle: 23, veins: VEINS, stigmata: [STIGMA] },
];

export function createWings(mesosoma: Sclerite): Wing[] {
  return SIDES.flatMap((side) =>
    WING_SHAPES.map(({ position, length, angle, veins, stigmata }) => {
      const base = mapSurfacePoint(mesosoma, [side * 0.86, position]);
      function mapPoints(points: PathPoint[]): PathPoint[] {
        return points.map((point) =>
          translatePoint(
            rotatePoint(scalePoint(point, side * length, length), -side * angle),
            base,
          ),
        );
      }
      return {
        outline: mapPoints(WING_OUTLINE),
        veins: veins.map(mapPoints),
        stigmata: stigmata.map(mapPoints),
      };
    }),
  );
}

export function drawWings(wings: Wing[]): string {
  const outlines = wings.map(({ outline }) => traceShape(outline));
  const veins = wings.flatMap((wing) => wing.veins.map(traceCurve));
  const stigmata = wings.flatMap((wing) => wing.stigmata.map(traceShape));
  return [
    renderFill(outlines, MEMBRANE_COLOR, 0.62),
    renderStroke([...outlines, ...veins], VEIN_COLOR, 5, 0.75),
    renderFill(stigmata, VEIN_COLOR, 1),
  ].join('');
}

/** Draws the stubs that remain after a queen sheds her wings. */
export function drawWingScars(mesosoma: Sclerite, color: string): string {
  const scars = SIDES.map((side) =>
    traceShape(SCAR.map((point) => mapSurfacePoint(mesosoma, scalePoint(point, side, 1)))),
  );
  return renderPath(scars, {
    fill: DARK_DETAIL_COLOR,
    stroke: lightenColor(color, 1.2),
    'stroke-width': 5,
  });
}
