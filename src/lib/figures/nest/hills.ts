import type { LandscapeColors } from './lighting';
import { repeatPath } from '../pathData';
import { renderFill } from '../svgElements';

const MOUNTAINS =
  'M0,74L20,67Q24,65.5 28,67L56,77L76,73L94,65Q98,63.5 102,65L126,75L138,73L172,82L200,80L222,76L238,72L256,61Q260,58.5 264,61L292,75L330,62L360,70V102H0Z';
const MOUNTAIN_PEAKS =
  'M85,69L94,65Q98,63.5 102,65L114,70L106,68.5L103,72L98,68L93,71L92,68.5Z' +
  'M246,67.1L256,61Q260,58.5 264,61L276,67L268,66L265,70L259,64.5L254,69L253,65.5Z' +
  'M12,69.8L20,67Q24,65.5 28,67L37,70.4L29,69.5L26,72L22,69Z';
const FAR_HILL =
  'M0,80C30,72 56,79 88,83C124,87 150,76 190,79C226,82 240,86 276,79C310,72 338,74 360,79V102H0Z';
const NEAR_HILL = 'M0,91C36,83 70,84 108,90C150,96 200,95 240,90C284,84 324,84 360,89V104H0Z';
const CONIFER =
  'M0,-12L2.4,-7.5L1.4,-7.5L3.5,-3.8L2.3,-3.8L4.4,0L-4.4,0L-2.3,-3.8L-3.5,-3.8L-1.4,-7.5L-2.4,-7.5Z';
const CONIFERS = repeatPath(CONIFER, [
  [44, 87, 0.9],
  [52, 87, 1.25],
  [60, 87, 0.8],
  [118, 92, 0.75],
  [125, 93, 1],
  [252, 90, 0.8],
  [259, 89, 1.1],
  [346, 88, 0.9],
  [353, 89, 1.2],
]);

export function renderHills(colors: LandscapeColors): string {
  return [
    renderFill(MOUNTAINS, colors.mountain),
    renderFill(MOUNTAIN_PEAKS, colors.mountainPeak),
    renderFill(FAR_HILL, colors.farHill),
    renderFill(CONIFERS, colors.conifer),
    renderFill(NEAR_HILL, colors.nearHill),
  ].join('');
}
