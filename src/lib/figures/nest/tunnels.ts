import type { ChamberColors } from '~/theme/nestColors';
import type { Season } from '~/types/time';

import { DORSAL_WORKER, LATERAL_WORKER, renderAnts, repeatAnt } from '../antSilhouettes';
import { buildEllipsePath } from '../pathData';
import { renderFill, renderOutlinedFill, renderStroke } from '../svgElements';

const WALL_WIDTH = 13;
const TUNNEL_WIDTH = 10;

// At the join of the two figures the shaft is vertical, centered on x = 180, and has these widths.
const ENTRANCE_WALL =
  'M170,77Q180,80 190,77C185,82 185,88 185.5,94Q186.5,102 186.5,113L173.5,113Q173.5,102 172.5,94C172.5,88 175,82 170,77Z';
const ENTRANCE =
  'M172,77.5Q180,80 188,77.5C183.5,82 183.5,88 184,94Q185,102 185,113L175,113Q175,102 174,94C174,88 176.5,82 172,77.5Z';
const ENTRANCE_OPENING = buildEllipsePath(180, 77.8, 9, 2.9);
const TUNNELS =
  'M180,-8L180,4C180,14 178,20 180,30' +
  'M180,5C168,14 152,8 136,11C118,14 106,20 94,32' +
  'M180,7C194,14 208,8 224,12C242,16 254,20 266,32' +
  'M184,80C186,92 178,100 179,112C172,122 160,120 144,126' +
  'M179,112C186,124 200,122 216,129';

const TUNNEL_ANTS = repeatAnt(DORSAL_WORKER, [
  [134, 11.5, -0.88, -11],
  [228, 13, 0.88, 14],
  [181, 99, 0.88, 106],
  [162, 121, -0.82, -15],
]);
const ENTRANCE_ANT = repeatAnt(DORSAL_WORKER, [[179.4, 98, 0.88, -94]]);
const FORAGERS = repeatAnt(LATERAL_WORKER, [
  [154, 90.5, 0.9, -44],
  [209, 93, -0.9, 41],
]);

export function renderEntrance(season: Season, colors: ChamberColors): string {
  return [
    renderFill(ENTRANCE_WALL, colors.wall),
    renderFill(ENTRANCE, colors.tunnel),
    renderOutlinedFill(ENTRANCE_OPENING, colors.opening, colors.wall, 1.5),
    renderAnts(season === 'winter' ? [] : [ENTRANCE_ANT, FORAGERS], colors.ant),
  ].join('');
}

export function renderTunnelWalls(colors: ChamberColors): string {
  return renderStroke(TUNNELS, colors.wall, WALL_WIDTH);
}

export function renderTunnelInteriors(colors: ChamberColors): string {
  return renderStroke(TUNNELS, colors.tunnel, TUNNEL_WIDTH) + renderAnts([TUNNEL_ANTS], colors.ant);
}
