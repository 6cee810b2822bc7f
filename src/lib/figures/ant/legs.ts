import { mixColors } from '../colorMath';
import { renderFill, renderPath, renderStroke } from '../svgElements';
import type { Anatomy } from './anatomy';
import { createRange, getHeading, interpolatePoint, movePoint, SIDES } from './geometry';
import {
  createChain,
  traceClub,
  traceCone,
  traceLimbHighlight,
  traceSpindle,
  type LimbSegment,
} from './limbSegment';
import { darkenColor, getFlatPaint, lightenColor } from './paint';
import { foreshortenLimb, type Pose } from './pose';
import { mapSurfacePoint, type Sclerite } from './sclerite';
import { tracePolyline } from './tracing';

export interface Leg {
  coxa: LimbSegment;
  femur: LimbSegment;
  tibia: LimbSegment;
  tarsus: LimbSegment[];
}

const TARSUS_TINT = '#A8703A';

/** Fore, middle and hind leg. The lengths are foreshortened, as seen from above. */
const LEG_SHAPES = [
  { position: 0.34, femurLength: 146, tibiaLength: 132, tarsusLength: 140 },
  { position: 0.62, femurLength: 162, tibiaLength: 156, tarsusLength: 170 },
  { position: 0.82, femurLength: 220, tibiaLength: 208, tarsusLength: 225 },
];

const TARSOMERE_FRACTIONS = [0.46, 0.17, 0.13, 0.1, 0.14];

/** Turns a segment of a long leg toward the body axis, which allows a larger scale in the frame. */
function narrowHeading(heading: number, limbLength: number): number {
  const axisHeading = heading > 90 ? 180 : 0;
  return axisHeading + (heading - axisHeading) / Math.max(1, limbLength) ** 1.6;
}

export function createLegs(anatomy: Anatomy, mesosoma: Sclerite, pose: Pose): Leg[] {
  const lengthScale = foreshortenLimb(anatomy.limbs.length, pose);
  const thickness = Math.sqrt(anatomy.build);
  return SIDES.flatMap((side) =>
    LEG_SHAPES.map((shape, index) => {
      const headings = (side < 0 ? pose.left : pose.right).legs[index];
      const femurHeading = side * headings[0];
      const tibiaHeading = side * narrowHeading(headings[1], lengthScale);
      const tarsusHeading = side * narrowHeading(headings[2], lengthScale);
      const origin = mapSurfacePoint(mesosoma, [side * 0.5, shape.position]);
      const [coxa, femur] = createChain(origin, femurHeading, 0, [
        { length: 16 + mesosoma.halfWidth * 0.4, radius: 19 * thickness },
        { length: shape.femurLength * lengthScale, radius: 16 * thickness },
      ]);
      const [tibia] = createChain(femur.end, tibiaHeading, 0, [
        { length: shape.tibiaLength * lengthScale, radius: 11 * thickness },
      ]);
      const tarsomeres = TARSOMERE_FRACTIONS.map((fraction) => ({
        length: fraction * shape.tarsusLength * lengthScale,
        radius: (5.2 + 3 * fraction) * thickness,
      }));
      const tarsus = createChain(
        tibia.end,
        tarsusHeading,
        side * (index === 0 ? 4 : -4),
        tarsomeres,
      );
      return { coxa, femur, tibia, tarsus };
    }),
  );
}

function traceClaws({ tarsus }: Leg): string {
  const { start, end } = tarsus[tarsus.length - 1];
  const heading = getHeading(start, end);
  return tracePolyline([movePoint(end, heading - 38, 13), end, movePoint(end, heading + 38, 13)]);
}

/** The first bristle lies at the end of the tibia, and represents the tibial spur. */
function traceBristles({ start, end, radius }: LimbSegment, count: number): string[] {
  const heading = getHeading(start, end);
  return createRange(1, 0.25, count).map((position, index) => {
    const side = SIDES[index % 2];
    const base = movePoint(
      interpolatePoint(start, end, position),
      heading + side * 90,
      radius * 0.8,
    );
    return tracePolyline([base, movePoint(base, heading + side * 32, 20)]);
  });
}

export function drawLegs({ limbs, surface }: Anatomy, legs: Leg[]): string {
  const femora = legs.map((leg) => leg.femur);
  const tibiae = legs.map((leg) => leg.tibia);
  // A coxa narrows toward the femur, so its cone is reversed.
  const coxae = legs.map(({ coxa }) => ({ ...coxa, start: coxa.end, end: coxa.start }));
  const tarsomeres = legs.flatMap((leg) => leg.tarsus);
  const bristles = tibiae.flatMap((tibia) =>
    traceBristles(tibia, 1 + Math.round(surface.hair * 6)),
  );
  return [
    renderStroke([...legs.map(traceClaws), ...bristles], darkenColor(limbs.color, 0.4), 2.4, 0.8),
    renderPath(tarsomeres.map(traceCone), getFlatPaint(mixColors(limbs.color, TARSUS_TINT, 0.3))),
    renderPath(tibiae.map(traceClub), getFlatPaint(limbs.color)),
    renderPath(coxae.map(traceCone), getFlatPaint(darkenColor(limbs.color, 0.3))),
    renderPath(femora.map(traceSpindle), getFlatPaint(darkenColor(limbs.color, 0.12))),
    renderFill(
      [...femora, ...tibiae].map(traceLimbHighlight),
      lightenColor(limbs.color, 1.1),
      0.4 + 0.35 * surface.gloss,
    ),
  ].join('');
}
