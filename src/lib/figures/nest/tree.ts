import type { Season } from '~/types/time';

import type { LandscapeColors } from './lighting';
import { repeatPath, scatterTransforms, transformPath } from '../pathData';
import { FLOWER, LEAF } from './plantShapes';
import { renderFill, renderStroke } from '../svgElements';

const TRUNK =
  'M297,102C303,97 304,88 303,79C300,72 290,68 281,59C291,65 299,68 304,72C305,60 303,48 306,33C307,48 309,58 309,69C316,65 324,60 331,52C326,62 316,69 311,77C310,88 311,97 318,102Z';
const BARK_LINES = 'M303.5,98Q306,90 305.3,80M308,96L307.8,89';
const BRANCHES =
  'M283,61Q277,57 272,57M290,66Q288,56 282,47M306,60Q297,52 293,37M307,53Q316,46 319,34M330,53L335,44M320,64Q331,64 341,58M321,62Q320,54 325,44M306,36L305,26';
const TWIGS =
  'M279,58L275,50M286,54L289,47M284,50L278,45M282,47L282,41M296,46L287,39M294,41L298,32M293,37L290,31M306,41L312,30M306,35L301,29M317,40L326,35M319,34L318,28M333,48L340,47M335,44L333,38M334,61L338,53M337,60L343,63M323,50L317,47M288,64L279,67';
const LEAF_CLUSTER =
  'M-10,3C-14,1 -12,-4 -9,-3.5C-9.5,-8 -5,-9.5 -3,-7.5C-1,-11 5,-10 5.5,-6.5C9,-8 12,-4 10,-1.5C14,1 11,6 7.5,5C6,8.5 1,8.5 -.5,6C-3,9 -9,7.5 -10,3Z';
const BACK_FOLIAGE = repeatPath(LEAF_CLUSTER, [
  [283, 59, 1.3],
  [331, 58, 1.35],
  [307, 52, 1.8],
  [292, 42, 1.4],
  [322, 41, 1.4],
  [306, 32, 1.3],
]);
const MIDDLE_FOLIAGE = repeatPath(LEAF_CLUSTER, [
  [281, 54, 1.1, -12],
  [329, 52, 1.1, 12],
  [304, 49, 1.1],
  [291, 39, 1.25, -15],
  [320, 37, 1.1, 15],
  [305, 29, 1.2],
]);
const FRONT_FOLIAGE = repeatPath(LEAF_CLUSTER, [
  [278, 51, 0.7, -18],
  [326, 49, 0.6, 8],
  [301, 46, 0.6],
  [287, 36, 0.75, -22],
  [303, 25, 0.8, -5],
  [319, 33, 0.55, 12],
]);
const CROWN_FRAME = { x: 280, y: 32, width: 56, height: 32 };
const CROWN_LEAVES = repeatPath(LEAF, scatterTransforms(CROWN_FRAME, 22, [0.35, 0.55], 70));
const CROWN_BLOSSOMS = repeatPath(FLOWER, scatterTransforms(CROWN_FRAME, 22, [0.4, 0.7], 70));
const BRANCH_SNOW = transformPath(
  `${BRANCHES}M283,60Q292,66 302,70M311,67Q322,61 329,54`,
  [0, -1.3],
);

export function renderTree(season: Season, colors: LandscapeColors): string {
  const trunkAndBranches = [
    renderFill(TRUNK, colors.bark),
    renderStroke(BRANCHES, colors.bark, 1.5),
    renderStroke(BARK_LINES, colors.barkHighlight, 1),
  ].join('');

  if (season === 'winter') {
    return [
      renderStroke(TWIGS, colors.bark, 0.8),
      renderStroke(BRANCH_SNOW, colors.foliageHighlight, 2),
      trunkAndBranches,
    ].join('');
  }
  return [
    renderFill(BACK_FOLIAGE, colors.foliageShade),
    trunkAndBranches,
    renderFill(MIDDLE_FOLIAGE, colors.foliage),
    renderFill(FRONT_FOLIAGE, colors.foliageHighlight),
    season === 'spring'
      ? renderFill(CROWN_BLOSSOMS, colors.secondaryAccent)
      : renderFill(CROWN_LEAVES, colors.foliageHighlight),
  ].join('');
}
