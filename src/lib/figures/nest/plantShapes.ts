import { repeatPath } from '../pathData';

const PETAL = 'M0,0C-3.2,-4 3.2,-4 0,0Z';

export const FLOWER = repeatPath(
  PETAL,
  [0, 72, 144, 216, 288].map((rotationDegrees) => [0, 0, 1, rotationDegrees]),
);
export const LEAF = 'M-4,0C-2,-2.8 2,-2.4 4,0C2,2.4 -2,2.8 -4,0Z';
export const GRASS_TUFT =
  'M-2,0Q-2.5,-3 -5,-5.5Q-2,-4.5 -.8,-2Q-1,-5.5 .5,-8.5Q.6,-5 1.2,-2Q2.4,-5 5,-6Q2.8,-3 2.4,0Z';
