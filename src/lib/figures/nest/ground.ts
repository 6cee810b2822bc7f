import type { SoilColors } from '~/theme/nestColors';

import type { LandscapeColors } from './lighting';
import { repeatPath, scatterTransforms, transformPath, UNIT_CIRCLE } from '../pathData';
import { GRASS_TUFT } from './plantShapes';
import { renderFill, renderVerticalGradient } from '../svgElements';

const TOPSOIL = 'M0,101H360V113H0Z';
const MOUND =
  'M128,103C152,99 158,80 170,77Q173,76.5 175,79L185,79Q187,76.5 190,77C202,80 208,99 232,103Z';
const MOUND_GRAINS = repeatPath(UNIT_CIRCLE, [
  ...scatterTransforms({ x: 164, y: 82, width: 32, height: 12 }, 14, [0.4, 0.9]),
  ...scatterTransforms({ x: 150, y: 94, width: 60, height: 14 }, 24, [0.4, 1]),
]);
const TURF =
  'M0,97C30,95 60,99 90,98Q124,96 146,99Q150,101 144,102.5Q136,105 126,103Q114,106 102,103.5Q88,106 76,103.5Q62,106 50,103Q36,105 24,102.5Q12,105 0,103Z' +
  'M360,97C330,95 300,98 270,98Q236,96 214,99Q210,101 216,102.5Q226,105 236,103Q248,106 260,103.5Q274,106 286,103.5Q304,107 322,103.5Q342,105 360,102.5Z';
const GRASS = repeatPath(GRASS_TUFT, [
  ...scatterTransforms({ x: -4, y: 98.5, width: 146, height: 1 }, 15, [0.5, 1.05], 10),
  ...scatterTransforms({ x: 214, y: 98.5, width: 150, height: 1 }, 14, [0.5, 1], 10),
]);

export function renderMoundGradient(colors: SoilColors): string {
  return renderVerticalGradient('nest-mound', [
    [0, colors.mound],
    [0.92, colors.topsoil],
  ]);
}

export function renderMound(colors: SoilColors): string {
  return [
    renderFill(TOPSOIL, colors.topsoil),
    renderFill(MOUND, 'url(#nest-mound)'),
    renderFill(MOUND_GRAINS, colors.lightGrain, 0.7),
  ].join('');
}

export function renderTurf(colors: LandscapeColors): string {
  return [
    renderFill(GRASS, colors.grass),
    renderFill(transformPath(TURF, [0, 2]), colors.groundShade),
    renderFill(TURF, colors.ground),
  ].join('');
}
