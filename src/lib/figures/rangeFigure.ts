import { SCALE_COLORS } from '~/theme/figureColors';

import { mixColors } from './colorMath';
import { createFigure, roundCoordinate, type Figure, type FigureStyle } from './figure';
import { renderHorizontalGradient } from './horizontalGradient';

export interface NumberRange {
  min: number;
  max: number;
}

const WIDTH = 144;
const HEIGHT = 14;
const MARKER_STROKE_WIDTH = 1.5;
const MIN_MARKER_WIDTH = 4;
/** The fraction of the card's color in the part of the scale outside the range. */
const TRACK_TINT = 0.5;

/** Marks `range` on a bar that spans `domain`. */
export function buildRangeFigure(
  scaleName: keyof typeof SCALE_COLORS,
  range: NumberRange,
  domain: NumberRange,
  { palette, idPrefix }: FigureStyle,
): Figure {
  const toX = (value: number): number => {
    const x = ((value - domain.min) / (domain.max - domain.min)) * WIDTH;
    return Math.min(Math.max(x, MARKER_STROKE_WIDTH / 2), WIDTH - MARKER_STROKE_WIDTH / 2);
  };
  const renderGradient = (id: string, tint: number): string =>
    renderHorizontalGradient(
      id,
      WIDTH,
      SCALE_COLORS[scaleName].map((color, index, colors) => [
        index / (colors.length - 1),
        mixColors(color, palette.surface, tint),
      ]),
    );

  const markerX = roundCoordinate(toX(range.min));
  const markerWidth = roundCoordinate(Math.max(toX(range.max) - markerX, MIN_MARKER_WIDTH));
  const layers = [
    `<defs>${renderGradient(`${idPrefix}-track`, TRACK_TINT)}${renderGradient(`${idPrefix}-marker`, 0)}</defs>`,
    `<rect y="3.5" width="${WIDTH}" height="7" rx="3.5" fill="url(#${idPrefix}-track)"/>`,
    `<rect x="${markerX}" y="1" width="${markerWidth}" height="12" rx="4" fill="url(#${idPrefix}-marker)" stroke="${palette.text}" stroke-width="${MARKER_STROKE_WIDTH}"/>`,
  ];
  return createFigure(WIDTH, HEIGHT, layers.join(''));
}
