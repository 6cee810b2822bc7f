import type { Anatomy } from './anatomy';
import type { PathPoint } from './geometry';
import { createSclerite, ELLIPSE_PROFILE, type Sclerite, type ScleriteShape } from './sclerite';

interface PetioleShape extends ScleriteShape {
  /** Length of the stalk between the mesosoma and the node. */
  peduncleLength: number;
}

export interface Waist {
  /** The petiole, then the postpetiole if there is one. */
  nodes: Sclerite[];
  end: PathPoint;
}

// prettier-ignore
const BLOCK_PROFILE: PathPoint[] = [[0, 0], [0.72, 0.12], [1, 0.6], [0.82, 0.95], [0, 1]];
// prettier-ignore
const PEAR_PROFILE: PathPoint[] = [[0, 0], [0.56, 0.16], [1, 0.64], [0.62, 0.94], [0, 1]];

const PETIOLE_SHAPES: Record<Anatomy['petiole'], PetioleShape> = {
  scale: { profile: ELLIPSE_PROFILE, length: 32, halfWidth: 44, peduncleLength: 3 },
  node: { profile: PEAR_PROFILE, length: 54, halfWidth: 28, peduncleLength: 8 },
  stalked: { profile: PEAR_PROFILE, length: 74, halfWidth: 28, peduncleLength: 18 },
  block: { profile: BLOCK_PROFILE, length: 80, halfWidth: 48, peduncleLength: 4 },
  conical: { profile: PEAR_PROFILE, length: 66, halfWidth: 36, peduncleLength: 3 },
  spined: { profile: BLOCK_PROFILE, length: 56, halfWidth: 42, peduncleLength: 5 },
};

const POSTPETIOLE_SHAPE: ScleriteShape = { profile: BLOCK_PROFILE, length: 50, halfWidth: 36 };

export function createWaist(anatomy: Anatomy, mesosoma: Sclerite): Waist {
  const petiole = PETIOLE_SHAPES[anatomy.petiole];
  const shapes = anatomy.waistSegments === 2 ? [petiole, POSTPETIOLE_SHAPE] : [petiole];
  const widthScale = anatomy.build * (anatomy.caste === 'queen' ? 1.25 : 1);
  const nodes: Sclerite[] = [];
  let y = mesosoma.length + petiole.peduncleLength;
  for (const shape of shapes) {
    nodes.push(createSclerite({ ...shape, halfWidth: shape.halfWidth * widthScale }, [0, y]));
    y += shape.length + 2;
  }
  return { nodes, end: [0, y] };
}
