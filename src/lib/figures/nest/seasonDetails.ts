import { SNOWFLAKE_COLOR } from '~/theme/nestColors';
import type { Season } from '~/types/time';

import type { LandscapeColors } from './lighting';
import {
  repeatPath,
  scatterTransforms,
  transformPath,
  UNIT_CIRCLE,
  type Transform,
} from '../pathData';
import { FLOWER, LEAF } from './plantShapes';
import { renderFill, renderOutlinedFill, renderStroke } from '../svgElements';

const FLOWER_STEM =
  'M0,0L0,-9M0,-2Q1,-5.5 3.6,-5.5Q3,-2.5 0,-2M0,-1Q-1,-4.5 -3.4,-4.5Q-3,-1.5 0,-1';
const FLOWER_HEAD = transformPath(FLOWER, [0, -10]);
const SUNFLOWER_HEAD = FLOWER_HEAD + transformPath(FLOWER, [0, -10, 1, 36]);
const MUSHROOM_CAP = 'M-5,-4.5C-5,-11 5,-11 5,-4.5Q0,-3.2 -5,-4.5Z';
const MUSHROOM_STEM_AND_SPOTS =
  'M-1.2,-3.9L1.2,-3.9L1.7,1L-1.7,1Z' +
  repeatPath(UNIT_CIRCLE, [
    [-2.4, -6, 0.7],
    [0.2, -7.8, 0.8],
    [2.6, -5.8, 0.6],
  ]);
const SHRUB = 'M0,0L0,-12M0,-3L-5,-9M0,-4L5,-10';
const SHRUB_BERRIES = repeatPath(UNIT_CIRCLE, [
  [0, -12, 1.1],
  [-5, -9, 1.1],
  [5, -10, 1.1],
  [-1.6, -8.5, 0.9],
  [4, -6.5, 0.9],
]);
const MOUND_SNOW =
  'M134,100C152,96 158,78 170,75Q174,74.5 174.5,78Q172,82 168,81Q166,87 161,87Q157,95 151,96Q145,102 134,100Z';

/** Leaves or petals between the tree's crown and the ground. */
const FALLING_TRANSFORMS: Transform[] = [
  [266, 68, 0.7, 40],
  [282, 78, 0.8, -30],
  [248, 60, 0.6, -50],
  [270, 86, 0.7, 70],
  [238, 80, 0.65, 20],
  [328, 78, 0.75, 50],
  [293, 88, 0.6, 10],
  [338, 89, 0.65, -40],
];

function renderWinterDetails(colors: LandscapeColors): string {
  const shrubs: Transform[] = [
    [26, 99, 1.1, -5],
    [92, 100, -0.9],
    [240, 100, 0.95, 6],
  ];
  const snowflakes = [
    ...scatterTransforms({ x: 168, y: 2, width: 192, height: 90 }, 40, [0.5, 1.3]),
    ...scatterTransforms({ x: 0, y: 64, width: 168, height: 28 }, 14, [0.5, 1.2]),
  ];
  return [
    renderFill(
      repeatPath(MOUND_SNOW, [
        [0, 0],
        [360, 0, -1],
      ]),
      colors.ground,
    ),
    renderStroke(repeatPath(SHRUB, shrubs), colors.bark, 0.7),
    renderFill(repeatPath(SHRUB_BERRIES, shrubs), colors.primaryAccent),
    renderFill(repeatPath(UNIT_CIRCLE, snowflakes), SNOWFLAKE_COLOR, 0.85),
  ].join('');
}

function renderSpringDetails(colors: LandscapeColors): string {
  const pinkFlowers: Transform[] = [
    [18, 100, 1.1, -6],
    [70, 100, 0.9, 8],
    [104, 101, 1.1],
    [238, 101, 1, -8],
    [340, 100, 1.05, 6],
  ];
  const whiteFlowers: Transform[] = [
    [28, 100, 0.85, 10],
    [80, 101, 1.15, 4],
    [113, 101, 0.8, 12],
    [248, 101, 0.8, 8],
    [279, 100, 0.95],
  ];
  const flowers = [...pinkFlowers, ...whiteFlowers];
  const center = transformPath(UNIT_CIRCLE, [0, -10, 0.9]);
  return [
    renderOutlinedFill(
      repeatPath(FLOWER_STEM, flowers),
      colors.groundShade,
      colors.groundShade,
      0.7,
    ),
    renderFill(repeatPath(FLOWER_HEAD, pinkFlowers), colors.primaryAccent),
    renderFill(
      repeatPath(FLOWER_HEAD, whiteFlowers) + repeatPath(center, pinkFlowers),
      colors.secondaryAccent,
    ),
    renderFill(
      repeatPath(center, whiteFlowers) +
        repeatPath(transformPath(LEAF, [0, 0, 0.7]), FALLING_TRANSFORMS),
      colors.foliage,
    ),
  ].join('');
}

function renderSummerDetails(colors: LandscapeColors): string {
  const sunflowers: Transform[] = [
    [18, 100, 1.8, -6],
    [31, 100, 1.4, 8],
    [92, 101, 1.3, -4],
    [240, 101, 1.25, 5],
    [338, 100, 1.3, 6],
  ];
  return [
    renderOutlinedFill(
      repeatPath(FLOWER_STEM, sunflowers),
      colors.groundShade,
      colors.groundShade,
      0.9,
    ),
    renderFill(repeatPath(SUNFLOWER_HEAD, sunflowers), colors.primaryAccent),
    renderFill(
      repeatPath(transformPath(UNIT_CIRCLE, [0, -10, 1.25]), sunflowers),
      colors.secondaryAccent,
    ),
  ].join('');
}

function renderAutumnDetails(colors: LandscapeColors): string {
  const mushrooms: Transform[] = [
    [24, 99, 1.25, -6],
    [35, 99, 0.8, 12],
    [96, 100, 0.95, 4],
  ];
  const fallenLeaves = scatterTransforms(
    { x: 240, y: 97, width: 116, height: 5 },
    18,
    [0.6, 0.95],
    40,
  );
  return [
    renderFill(repeatPath(LEAF, fallenLeaves), colors.foliage),
    renderFill(repeatPath(LEAF, FALLING_TRANSFORMS), colors.foliageShade),
    renderFill(repeatPath(MUSHROOM_CAP, mushrooms), colors.primaryAccent),
    renderFill(repeatPath(MUSHROOM_STEM_AND_SPOTS, mushrooms), colors.secondaryAccent),
  ].join('');
}

const RENDERERS: Record<Season, (colors: LandscapeColors) => string> = {
  winter: renderWinterDetails,
  spring: renderSpringDetails,
  summer: renderSummerDetails,
  autumn: renderAutumnDetails,
};

export function renderSeasonDetails(season: Season, colors: LandscapeColors): string {
  return RENDERERS[season](colors);
}
