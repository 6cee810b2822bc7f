import {
  CHAMBER_COLORS,
  SEASON_COLORS,
  SKY_COLORS,
  SOIL_COLORS,
  TREE_COLORS,
  type ChamberColors,
  type SeasonColors,
  type SoilColors,
} from '~/theme/nestColors';
import type { Season, SkyPhase } from '~/types/time';

import { getChannel, mapChannels, mixColors } from '../colorMath';

export type LandscapeColors = SeasonColors & typeof TREE_COLORS;

function applyLight<Colors extends Record<string, string>>(
  colors: Colors,
  lightColor: string,
): Colors {
  const entries = Object.entries(colors).map(([name, color]) => [
    name,
    mapChannels(color, (value, index) => (value * getChannel(lightColor, index)) / 255),
  ]);
  return Object.fromEntries(entries) as Colors;
}

export function getLandscapeColors(skyPhase: SkyPhase, season: Season): LandscapeColors {
  const { surfaceLight, haze } = SKY_COLORS[skyPhase];
  const colors = applyLight({ ...SEASON_COLORS[season], ...TREE_COLORS }, surfaceLight);
  return {
    ...colors,
    mountain: mixColors(colors.mountain, haze, 0.45),
    mountainPeak: mixColors(colors.mountainPeak, haze, 0.25),
    farHill: mixColors(colors.farHill, haze, 0.22),
  };
}

export function getSoilColors(skyPhase: SkyPhase): SoilColors {
  return applyLight(SOIL_COLORS, SKY_COLORS[skyPhase].soilLight);
}

export function getChamberColors(skyPhase: SkyPhase): ChamberColors {
  return applyLight(CHAMBER_COLORS, SKY_COLORS[skyPhase].chamberLight);
}
