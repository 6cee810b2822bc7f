import { groupConsecutiveValues } from '~/lib/time/cyclicRanges';
import type { Palette } from '~/theme/colors';
import { ACTIVITY_COLORS, DAY_SKY_STOPS } from '~/theme/figureColors';

import { DORSAL_WORKER, renderAnts, repeatAnt } from './antSilhouettes';
import { createFigure, roundCoordinate, type Figure, type FigureStyle } from './figure';
import { buildEllipsePath, type Transform } from './pathData';
import { renderFill, renderGradient } from './svgElements';

const SKY_HEIGHT = 48;
const TRAIL_HEIGHT = 18;
const HEIGHT = SKY_HEIGHT + TRAIL_HEIGHT;
const ANT_SPACING = 26;
const SOLAR_NOON_HOUR = 13;
const MOON_HOUR = 1.1;
const STARS: readonly (readonly [hour: number, y: number, radius: number])[] = [
  [0.6, 34, 0.8],
  [1.9, 39, 0.6],
  [3, 27, 0.9],
  [3.5, 9, 0.7],
  [4.4, 19, 0.6],
  [21.6, 12, 0.6],
  [22.3, 31, 0.8],
  [23, 16, 1],
  [23.5, 38, 0.6],
];

function renderSunMoonAndStars(hourWidth: number): string {
  const sunX = SOLAR_NOON_HOUR * hourWidth;
  const stars = STARS.map(([hour, y, radius]) =>
    buildEllipsePath(hour * hourWidth, y, radius, radius),
  );
  const moon = `M${roundCoordinate(MOON_HOUR * hourWidth)} 10a8 8 0 1 0 8 11a7 7 0 0 1-8-11z`;
  return (
    renderFill(buildEllipsePath(sunX, 20, 13, 13), ACTIVITY_COLORS.sunHalo, 0.45) +
    renderFill(buildEllipsePath(sunX, 20, 8.5, 8.5), ACTIVITY_COLORS.sun) +
    renderFill(moon + stars.join(''), ACTIVITY_COLORS.moon)
  );
}

/** Shades the sky from `x` to `x + width`, and puts a trail of ants under it. */
function renderActivePeriod(x: number, width: number, palette: Palette): string {
  const antCount = Math.floor(width / ANT_SPACING);
  const antTransforms = Array.from({ length: antCount }, (_, index): Transform => [
    x + (width * (index + 0.5)) / antCount,
    HEIGHT - TRAIL_HEIGHT / 2,
  ]);
  return (
    `<rect x="${x}" y="-1" width="${width}" height="${SKY_HEIGHT + 1}" fill="${ACTIVITY_COLORS.highlight}" fill-opacity="0.2" stroke="${ACTIVITY_COLORS.highlight}" stroke-width="0.8"/>` +
    `<rect x="${x}" y="${SKY_HEIGHT}" width="${width}" height="${TRAIL_HEIGHT}" fill="${palette.accent}"/>` +
    (antCount > 0 ? renderAnts([repeatAnt(DORSAL_WORKER, antTransforms)], palette.onAccent) : '')
  );
}

/** The 24 hours of a day's sky, with `activeHours` shaded. */
export function buildActivityFigure(
  activeHours: readonly number[],
  width: number,
  { palette, idPrefix }: FigureStyle,
): Figure {
  const hourWidth = width / 24;
  const skyStops = DAY_SKY_STOPS.map(([hour, color]) => [hour / 24, color] as const);
  const periods = groupConsecutiveValues(activeHours).map(({ first, last }) =>
    renderActivePeriod(
      roundCoordinate(first * hourWidth),
      roundCoordinate((last + 1 - first) * hourWidth),
      palette,
    ),
  );
  const layers = [
    `<defs>${renderGradient('linear', { id: `${idPrefix}-sky` }, skyStops)}`,
    `<clipPath id="${idPrefix}-frame"><rect width="${width}" height="${HEIGHT}" rx="10"/></clipPath></defs>`,
    `<g clip-path="url(#${idPrefix}-frame)">`,
    `<rect width="${width}" height="${SKY_HEIGHT}" fill="url(#${idPrefix}-sky)"/>`,
    `<rect y="${SKY_HEIGHT}" width="${width}" height="${TRAIL_HEIGHT}" fill="${palette.border}"/>`,
    ...periods,
    renderSunMoonAndStars(hourWidth),
    '</g>',
  ];
  return createFigure(width, HEIGHT, layers.join(''));
}
