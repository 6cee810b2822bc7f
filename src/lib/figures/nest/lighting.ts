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

export type LandscapeColors = SeasonColors & typeof TREE_COLORS;

const CHANNEL_OFFSETS = [1, 3, 5];

/** Combines two #RRGGBB colors channel by channel. */
function blendColors(
  firstColor: string,
  secondColor: string,
  blendChannel: (first: number, second: number) => number,
): string {
  const channels = CHANNEL_OFFSETS.map((offset) => {
    const first = parseInt(firstColor.slice(offset, offset + 2), 16);
    const second = parseInt(secondColor.slice(offset, offset + 2), 16);
    return Math.round(blendChannel(first, second)).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

function mixColors(firstColor: string, secondColor: string, ratio: number): string {
  return blendColors(firstColor, secondColor, (first, second) => first + (second - first) * ratio);
}

function applyLight<Colors extends Record<string, string>>(
  colors: Colors,
  lightColor: string,
): Colors {
  const entries = Object.entries(colors).map(([name, color]) => [
    name,
    blendColors(color, lightColor, (channel, light) => (channel * light) / 255),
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
