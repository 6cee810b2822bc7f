import type { Palette } from '~/theme/colors';

import { mixColors } from './colorMath';
import { createFigure, roundCoordinate, type Figure } from './figure';
import { renderStroke } from './svgElements';

export interface NumberRange {
  min: number;
  max: number;
}

export interface RangeScale {
  domain: NumberRange;
  /** The number of intervals between tick marks. It is even, so that one mark is central. */
  intervalCount: number;
  bandColor: string;
}

const WIDTH = 144;
const HEIGHT = 15;
const BAR_HEIGHT = 10;
const MIN_BAND_WIDTH = 4;
const TICK_WIDTH = 1;
const MINOR_TICK_LENGTH = 2;
const MAJOR_TICK_LENGTH = 4.5;

/** The marks at the ends and the center are longer, because those have labels. */
function buildTickPath(intervalCount: number): string {
  return Array.from({ length: intervalCount + 1 }, (_, index) => {
    const x = TICK_WIDTH / 2 + ((WIDTH - TICK_WIDTH) * index) / intervalCount;
    const length = index % (intervalCount / 2) === 0 ? MAJOR_TICK_LENGTH : MINOR_TICK_LENGTH;
    return `M${roundCoordinate(x)} ${BAR_HEIGHT}v${length}`;
  }).join('');
}

/** Draws `range` as a flat band on a gray, ruled scale. */
export function buildRangeFigure(range: NumberRange, scale: RangeScale, palette: Palette): Figure {
  const { domain, intervalCount, bandColor } = scale;
  const unitWidth = WIDTH / (domain.max - domain.min);
  const bandX = roundCoordinate((range.min - domain.min) * unitWidth);
  const bandWidth = roundCoordinate(Math.max((range.max - range.min) * unitWidth, MIN_BAND_WIDTH));
  const tickColor = mixColors(palette.border, palette.textSecondary, 0.5);
  const layers = [
    renderStroke(buildTickPath(intervalCount), tickColor, TICK_WIDTH),
    `<rect width="${WIDTH}" height="${BAR_HEIGHT}" fill="${palette.border}"/>`,
    `<rect x="${bandX}" width="${bandWidth}" height="${BAR_HEIGHT}" fill="${bandColor}"/>`,
  ];
  return createFigure(WIDTH, HEIGHT, layers.join(''));
}
