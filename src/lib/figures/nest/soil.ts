import type { SoilColors } from '~/theme/nestColors';
import type { Season } from '~/types/time';

import { repeatPath, scatterTransforms, transformPath, type Transform } from '../pathData';
import { renderFill, renderStroke } from '../svgElements';

const TOPSOIL = 'M0,-1H360V160H0Z';
const SUBSOIL = 'M0,34C40,24 80,44 124,40S200,28 240,38S320,40 360,28V160H0Z';
const CLAY = 'M0,88C40,78 70,90 116,80S200,96 244,84S326,94 360,84V160H0Z';
const BEDROCK = 'M0,128C30,118 70,136 120,134S170,146 210,138S320,134 360,120V160H0Z';

const GRAIN = 'M-1,0L-.3,-.8L.9,-.5L1,.4L-.2,.8Z';
const LIGHT_GRAINS = repeatPath(
  GRAIN,
  scatterTransforms({ x: 0, y: 2, width: 360, height: 158 }, 220, [0.4, 1.1], 90),
);
const DARK_GRAINS = transformPath(LIGHT_GRAINS, [360, 162, 1, 180]);

const PEBBLE = 'M-5,1C-5.5,-2 -2,-4 1,-3.6C4,-3.2 6,-1 5,1.6C4,4 -4,4 -5,1Z';
const PEBBLE_HIGHLIGHT = 'M-4,0C-4,-2 -1,-3.4 2,-2.6Q3.6,-2 3,-1.2Q-1,-1.6 -4,0Z';
const PEBBLE_TRANSFORMS: Transform[] = [
  [18, 108, 1.6, -12],
  [29, 116, 0.7, 20],
  [22, 142, 1, 10],
  [118, 76, 0.85, 20],
  [173, 144, 1.5, 6],
  [187, 149, 0.8, -20],
  [241, 77, 0.75, -15],
  [338, 136, 1.7, 14],
  [326, 146, 0.7],
  [119, 40, 0.55],
  [14, 9, 0.65],
  [58, 86, 0.5],
  [241, 43, 0.6, 30],
];
const PEBBLES = repeatPath(PEBBLE, PEBBLE_TRANSFORMS);
const PEBBLE_HIGHLIGHTS = repeatPath(PEBBLE_HIGHLIGHT, PEBBLE_TRANSFORMS);

// Roots and frost start above y = 0, in the surface figure, which draws the same paths.
const TREE_ROOTS =
  'M314,-9C318,1 336,2 348,14C360,28 357,56 356,74C355,90 344,98 342,116C342,96 353,90 353.5,73C354,52 356,30 345,17C334,6 312,8 304,-9Z' +
  'M308,-9C302,6 284,4 266,10C282,2 296,1 300,-9Z' +
  'M311,-9Q307,4 314,15Q302,6 303,-9Z';
const ROOTLET = 'M0,0Q-1.5,6 .5,10Q1.5,13 0,17M-.5,5L-4,9L-4.5,12M0,8L4,11';
const FINE_ROOTS =
  'M332,7Q344,4 355,8M288,4Q286,10 280,13M351,88Q342,88 334,96L328,98M346,99Q352,104 351,112M339,91L337,102' +
  repeatPath(ROOTLET, [
    [27, -8, 1.1],
    [52, -8, -0.8],
    [78, -8, 1],
    [102, -8, -0.85],
    [128, -8, 0.65],
    [244, -8, -0.8],
  ]);

const ICICLES = 'M0,0L32,0L30,4L28,11L25,4L21,5L19,16L16,5L12,4L10,9L7,4L4,13L2,4Z';
const FROST_LAYER = repeatPath(ICICLES, [
  [0, -9, 1.2],
  [76, -9, -1.2],
  [76, -9, 1.1],
  [140, -9, -0.9],
  [220, -9, 0.9],
  [284, -9, -1.1],
  [284, -9, 1.2],
  [360, -9, -1.2],
]);
const ICE_CRYSTAL = 'M0,-1L0,1M-.87,-.5L.87,.5M-.87,.5L.87,-.5';
const ICE_CRYSTALS = repeatPath(ICE_CRYSTAL, [
  [8, 20, 2.6],
  [40, 9, 2.2],
  [68, 8, 1.6],
  [88, 8, 2.2],
  [121, 29, 2.2],
  [156, -5, 2],
  [205, -5, 2],
  [238, 30, 2.2],
  [274, 10, 2],
  [322, 10, 2],
  [350, 20, 2.6],
]);

export function renderSoil(colors: SoilColors): string {
  return [
    renderFill(TOPSOIL, colors.topsoil),
    renderFill(SUBSOIL, colors.subsoil),
    renderFill(CLAY, colors.clay),
    renderFill(BEDROCK, colors.bedrock),
    renderFill(LIGHT_GRAINS, colors.lightGrain, 0.4),
    renderFill(DARK_GRAINS + transformPath(PEBBLES, [0.6, 1.4]), colors.shadow, 0.4),
    renderFill(PEBBLES, colors.pebble),
    renderFill(PEBBLE_HIGHLIGHTS, colors.pebbleHighlight),
  ].join('');
}

/** offsetY is the y coordinate of the soil figure's top edge in the figure being drawn. */
export function renderRootsAndFrost(season: Season, colors: SoilColors, offsetY: number): string {
  const offset: Transform = [0, offsetY];
  const roots =
    renderFill(transformPath(TREE_ROOTS, offset), colors.root, 0.7) +
    renderStroke(transformPath(FINE_ROOTS, offset), colors.root, 0.7, 0.6);
  if (season !== 'winter') return roots;
  return [
    roots,
    renderFill(transformPath(FROST_LAYER, offset), colors.frost, 0.5),
    renderStroke(transformPath(ICE_CRYSTALS, offset), colors.frost, 0.6, 0.9),
  ].join('');
}
