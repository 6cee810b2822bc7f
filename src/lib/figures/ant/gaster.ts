import type { Anatomy } from './anatomy';
import { translatePoint, type PathPoint } from './geometry';
import { createSclerite, type Sclerite, type ScleriteShape } from './sclerite';

interface GasterShape extends ScleriteShape {
  /** Rear margin of each tergite at the sides, as a fraction of `length`. */
  tergiteMargins: number[];
}

export type Gaster = Sclerite & GasterShape;

// prettier-ignore
const GASTER_SHAPES: Record<Anatomy['gaster']['shape'], GasterShape> = {
  oval: {
    length: 350, halfWidth: 126, tergiteMargins: [0.25, 0.49, 0.71, 0.87],
    profile: [[0, 0], [0.6, 0.07], [0.98, 0.36], [0.88, 0.68], [0.42, 0.93], [0, 1]],
  },
  round: {
    length: 305, halfWidth: 114, tergiteMargins: [0.58, 0.76, 0.89],
    profile: [[0, 0], [0.56, 0.08], [0.98, 0.4], [0.88, 0.72], [0.42, 0.94], [0, 1]],
  },
  heart: {
    length: 335, halfWidth: 132, tergiteMargins: [0.44, 0.62, 0.78],
    profile: [[0, 0.03, 'corner'], [0.56, 0.01], [1, 0.26], [0.8, 0.58], [0.32, 0.85], [0, 1, 'corner']],
  },
  constricted: {
    length: 385, halfWidth: 98, tergiteMargins: [0.33, 0.66, 0.8, 0.9],
    profile: [
      [0, 0], [0.62, 0.04], [0.95, 0.2], [0.82, 0.35, 'corner'], [1, 0.52], [0.82, 0.75],
      [0.36, 0.93], [0, 1, 'corner'],
    ],
  },
  pointed: {
    length: 345, halfWidth: 102, tergiteMargins: [0.34, 0.57, 0.74, 0.87],
    profile: [[0, 0], [0.52, 0.08], [0.98, 0.38], [0.86, 0.66], [0.4, 0.9], [0, 1, 'corner']],
  },
};

// prettier-ignore
const REPLETE_SHAPE: GasterShape = {
  length: 570, halfWidth: 268, tergiteMargins: [0.06, 0.3, 0.57, 0.82],
  profile: [[0, 0], [0.7, 0.14], [1, 0.5], [0.7, 0.86], [0, 1]],
};

const QUEEN_SCALES: Record<Anatomy['gaster']['shape'], number> = {
  oval: 1.42,
  round: 1.56,
  heart: 1.35,
  constricted: 1.14,
  pointed: 1.22,
};

export function createGaster(anatomy: Anatomy, waistEnd: PathPoint, rotation: number): Gaster {
  const isReplete = anatomy.subcaste === 'replete';
  const shape = isReplete ? REPLETE_SHAPE : GASTER_SHAPES[anatomy.gaster.shape];
  const scale =
    anatomy.caste === 'queen' ? QUEEN_SCALES[anatomy.gaster.shape] : anatomy.gaster.size;
  const length = shape.length * scale;
  const widthScale = Math.sqrt(anatomy.build) * (anatomy.caste === 'worker' ? 1 : 0.92);
  const halfWidth = shape.halfWidth * scale * widthScale;
  const origin = translatePoint(waistEnd, [0, -2 - shape.profile[0][1] * length]);
  return { ...shape, ...createSclerite({ ...shape, length, halfWidth }, origin, rotation) };
}
