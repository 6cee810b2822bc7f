import { createFigure, type Figure } from '~/lib/figures/figure';
import { SKY_COLORS } from '~/theme/nestColors';
import type { Season, SkyPhase } from '~/types/time';

import { CHAMBERS } from './chamberLayout';
import { renderChamberInteriors, renderChamberWalls, renderSelectedChamber } from './chambers';
import { renderMound, renderMoundGradient, renderTurf } from './ground';
import { renderHills } from './hills';
import { getChamberColors, getLandscapeColors, getSoilColors } from './lighting';
import type { Frame } from '../pathData';
import { renderSeasonDetails } from './seasonDetails';
import { renderSky, renderSkyGradients } from './sky';
import { renderRootsAndFrost, renderSoil } from './soil';
import { renderTree } from './tree';
import { renderEntrance, renderTunnelInteriors, renderTunnelWalls } from './tunnels';

const FIGURE_WIDTH = 360;
const SURFACE_HEIGHT = 112;
const SOIL_HEIGHT = 160;

/** The chambers' frames in stage order, in soil figure units. */
export const CHAMBER_FRAMES: readonly Frame[] = CHAMBERS.map((chamber) => chamber.frame);

/** The area x 14–165, y 8–62 contains only sky, for a text overlay. */
export function buildSurfaceFigure(skyPhase: SkyPhase, season: Season): Figure {
  const landscapeColors = getLandscapeColors(skyPhase, season);
  const soilColors = getSoilColors(skyPhase);
  const layers = [
    `<defs>${renderSkyGradients(skyPhase)}${renderMoundGradient(soilColors)}</defs>`,
    renderSky(skyPhase),
    renderHills(landscapeColors),
    renderTree(season, landscapeColors),
    renderMound(soilColors),
    renderRootsAndFrost(season, soilColors, SURFACE_HEIGHT),
    renderTurf(landscapeColors),
    renderEntrance(season, getChamberColors(skyPhase)),
    renderSeasonDetails(season, landscapeColors),
  ];
  return createFigure(FIGURE_WIDTH, SURFACE_HEIGHT, layers.join(''));
}

/** The top edge continues the bottom edge of the surface figure. */
export function buildSoilFigure(skyPhase: SkyPhase, season: Season): Figure {
  const soilColors = getSoilColors(skyPhase);
  const chamberColors = getChamberColors(skyPhase);
  const layers = [
    renderSoil(soilColors),
    renderRootsAndFrost(season, soilColors, 0),
    // All walls precede all interiors, so that no wall crosses the opening of a tunnel.
    renderChamberWalls(chamberColors, soilColors.shadow),
    renderTunnelWalls(chamberColors),
    renderTunnelInteriors(chamberColors),
    renderChamberInteriors(chamberColors),
  ];
  return createFigure(FIGURE_WIDTH, SOIL_HEIGHT, layers.join(''));
}

/** Returns an overlay with the size of `CHAMBER_FRAMES[chamberIndex]`. */
export function buildSelectedChamberFigure(
  chamberIndex: number,
  fillColor: string,
  strokeColor: string,
): Figure {
  const chamber = CHAMBERS[chamberIndex];
  const { width, height } = chamber.frame;
  return createFigure(width, height, renderSelectedChamber(chamber, fillColor, strokeColor));
}

export function getNestTextColors(skyPhase: SkyPhase): { sky: string; chamber: string } {
  return { sky: SKY_COLORS[skyPhase].text, chamber: getChamberColors(skyPhase).text };
}
