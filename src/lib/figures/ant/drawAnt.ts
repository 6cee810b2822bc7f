import { roundCoordinate } from '../figure';
import type { Anatomy } from './anatomy';
import { createAntennae, drawAntennae } from './antennae';
import { createBody, drawBody } from './body';
import { drawEyes } from './eyes';
import { getBounds, rotatePoint, type Bounds, type PathPoint } from './geometry';
import { createLegs, drawLegs } from './legs';
import type { Pose } from './pose';
import { drawPubescence, drawSetae } from './setae';
import { drawShadow, projectBodyShadow } from './shadow';
import { drawSpines } from './spines';
import { sampleSpline } from './spline';
import { drawGloss, drawSculpture } from './surface';
import { createWings, drawWings, drawWingScars } from './wings';

/** One ant in ant coordinates. */
interface AntDrawing {
  markup: string;
  /** From the mandible tips to the gaster tip. */
  bodyBounds: Bounds;
  /** The outermost points of all parts. */
  extremities: PathPoint[];
}

/** Covers the claws, setae and limb thickness that reach beyond `extremities`. */
const BOUNDS_PADDING = 18;

export function drawAnt(anatomy: Anatomy, pose: Pose, idPrefix: string): AntDrawing {
  const body = createBody(anatomy, pose);
  const legs = createLegs(anatomy, body.mesosoma, pose);
  const antennae = createAntennae(anatomy, body.head, pose);
  const wings = anatomy.caste === 'male' ? createWings(body.mesosoma) : [];

  const layers = [
    drawShadow(body, legs),
    drawLegs(anatomy, legs),
    drawBody(anatomy, body, idPrefix),
    drawSculpture(anatomy, body),
    drawPubescence(anatomy, body),
    drawGloss(anatomy, body),
    drawSetae(anatomy, body),
    drawSpines(anatomy, body),
    anatomy.caste === 'queen' ? drawWingScars(body.mesosoma, anatomy.mesosoma.color) : '',
    drawEyes(anatomy, body.head),
    drawAntennae(anatomy, antennae),
    drawWings(wings),
  ];

  const bodyPoints = [...body.mandibles, body.head, body.gaster].flatMap(({ outline }) =>
    sampleSpline(outline),
  );
  const limbSegments = [
    ...legs.flatMap(({ femur, tibia, tarsus }) => [femur, tibia, ...tarsus]),
    ...antennae.flatMap(({ scape, funiculus }) => [scape, ...funiculus]),
  ];
  return {
    markup: layers.join(''),
    bodyBounds: getBounds(bodyPoints),
    extremities: [
      ...bodyPoints,
      ...projectBodyShadow(body).flat(),
      ...limbSegments.map(({ end }) => end),
      ...wings.flatMap(({ outline }) => sampleSpline(outline)),
    ],
  };
}

/** Returns the bounds of the whole drawing after a clockwise `rotation` in degrees. */
export function measureAnt({ extremities }: AntDrawing, rotation: number): Bounds {
  const bounds = getBounds(extremities.map((point) => rotatePoint(point, rotation)));
  return {
    left: bounds.left - BOUNDS_PADDING,
    top: bounds.top - BOUNDS_PADDING,
    width: bounds.width + 2 * BOUNDS_PADDING,
    height: bounds.height + 2 * BOUNDS_PADDING,
  };
}

/** Transforms a drawing's `markup` to figure coordinates, with the ant's neck at `origin`. */
export function positionAnt(
  markup: string,
  origin: PathPoint,
  scale: number,
  rotation: number,
): string {
  const translation = `${roundCoordinate(origin[0])} ${roundCoordinate(origin[1])}`;
  const transform = `translate(${translation}) scale(${scale.toPrecision(4)}) rotate(${rotation})`;
  return `<g transform="${transform}" stroke-width="2.6">${markup}</g>`;
}
