import type { Portrait } from '~/types/portrait';

import type { PathPoint } from './geometry';
import type { ScleriteShape } from './sclerite';

interface HeadShape extends ScleriteShape {
  /** Center of the right eye, as a surface point. */
  eye: PathPoint;
  /** Outer end of the right mandible's base, as a fraction of `halfWidth`. */
  jawWidth: number;
}

// prettier-ignore
export const HEAD_SHAPES: Record<Portrait['head']['shape'], HeadShape> = {
  oval: {
    length: 205, halfWidth: 90, eye: [0.86, 0.54], jawWidth: 0.68,
    profile: [[0, 0], [0.62, 0.08], [0.92, 0.36], [1, 0.66], [0.7, 0.94], [0, 1]],
  },
  round: {
    length: 200, halfWidth: 100, eye: [0.87, 0.56], jawWidth: 0.62,
    profile: [[0, 0], [0.58, 0.07], [0.92, 0.34], [1, 0.66], [0.7, 0.95], [0, 0.99]],
  },
  elongate: {
    length: 220, halfWidth: 80, eye: [0.86, 0.46], jawWidth: 0.74,
    profile: [[0, 0], [0.7, 0.06], [0.97, 0.34], [0.96, 0.64], [0.58, 0.92], [0, 1]],
  },
  rectangular: {
    length: 210, halfWidth: 90, eye: [0.86, 0.42], jawWidth: 0.78,
    profile: [[0, 0], [0.74, 0.07], [0.97, 0.32], [1, 0.68], [0.86, 0.94], [0.5, 1], [0, 0.98]],
  },
  trapezoid: {
    length: 205, halfWidth: 100, eye: [0.8, 0.58], jawWidth: 0.62,
    profile: [[0, 0], [0.58, 0.07], [0.87, 0.32], [1, 0.68], [0.86, 0.93], [0.52, 1], [0, 0.96]],
  },
  triangular: {
    length: 185, halfWidth: 88, eye: [0.88, 0.54], jawWidth: 0.6,
    profile: [[0, 0], [0.54, 0.07], [0.82, 0.38], [1, 0.72], [0.66, 0.96], [0, 1]],
  },
  square: {
    length: 196, halfWidth: 105, eye: [0.88, 0.52], jawWidth: 0.72,
    profile: [[0, 0], [0.68, 0.06], [0.95, 0.26], [1, 0.62], [0.87, 0.9], [0.52, 1], [0, 0.98]],
  },
  bilobed: {
    length: 212, halfWidth: 99, eye: [0.9, 0.32], jawWidth: 0.66,
    profile: [
      [0, 0.02], [0.68, 0.03], [0.94, 0.24], [1, 0.6], [0.86, 0.9], [0.44, 1], [0, 0.9, 'corner'],
    ],
  },
  heart: {
    length: 200, halfWidth: 114, eye: [0.9, 0.36], jawWidth: 0.56,
    profile: [
      [0, 0.01], [0.54, 0.04], [0.82, 0.3], [1, 0.66], [0.84, 0.94], [0.42, 0.99],
      [0, 0.82, 'corner'],
    ],
  },
  pear: {
    length: 245, halfWidth: 94, eye: [0.8, 0.25], jawWidth: 0.44,
    profile: [
      [0, 0.01], [0.56, 0.02], [1, 0.25], [0.8, 0.54], [0.8, 0.78], [0.66, 0.97], [0.32, 1],
      [0, 0.95, 'corner'],
    ],
  },
  shield: {
    length: 205, halfWidth: 128, eye: [0.9, 0.72], jawWidth: 0.36,
    profile: [
      [0, 0.06], [0.3, 0.05, 'corner'], [0.58, 0], [0.9, 0.22], [0.98, 0.6], [0.94, 0.8, 'corner'],
      [1.06, 1.03, 'corner'], [0.78, 0.95, 'corner'], [0.68, 1.04, 'corner'], [0.5, 0.97], [0, 0.97],
    ],
  },
  truncate: {
    length: 205, halfWidth: 88, eye: [0.84, 0.68], jawWidth: 0.5,
    profile: [[0, 0], [0.94, 0.05, 'corner'], [1, 0.4], [0.99, 0.74], [0.72, 0.97], [0, 1]],
  },
};
