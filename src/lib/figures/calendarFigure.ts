import type { Palette } from '~/theme/colors';
import { ACTIVITY_COLORS } from '~/theme/figureColors';

import { mixColors } from './colorMath';
import { createFigure, roundCoordinate, type Figure } from './figure';
import { buildEllipsePath, repeatPath, type Transform } from './pathData';
import { renderOutlinedFill, renderStroke } from './svgElements';

const HEIGHT = 32;
const CELL_GAP = 3;
const MONTH_COUNT = 12;
const SNOWFLAKE_ARM = 'M0,0L0,-7.5M-2.2,-6.2L0,-4L2.2,-6.2';
const SUN_RAY = 'M0,-5.4L0,-7.8';
const ICON_STROKE_WIDTH = 1.2;

interface CalendarOptions {
  /** Months 1–12, already shifted to the keeper's hemisphere. */
  diapauseMonths: readonly number[];
  isOptional: boolean;
  width: number;
  palette: Palette;
}

function repeatAroundCenter(pathData: string, centerX: number, count: number): string {
  const transforms = Array.from({ length: count }, (_, index): Transform => [
    centerX,
    HEIGHT / 2,
    1,
    (360 * index) / count,
  ]);
  return repeatPath(pathData, transforms);
}

function renderCell(centerX: number, fill: string, { width }: CalendarOptions): string {
  const cellWidth = roundCoordinate(width / MONTH_COUNT - CELL_GAP);
  return `<rect x="${roundCoordinate(centerX - cellWidth / 2)}" width="${cellWidth}" height="${HEIGHT}" rx="7" fill="${fill}"/>`;
}

function renderActiveMonth(centerX: number, options: CalendarOptions): string {
  const { warning, warningSoft } = options.palette;
  const sun =
    repeatAroundCenter(SUN_RAY, centerX, 8) + buildEllipsePath(centerX, HEIGHT / 2, 3.6, 3.6);
  return (
    renderCell(centerX, mixColors(warningSoft, ACTIVITY_COLORS.sun, 0.12), options) +
    renderOutlinedFill(sun, ACTIVITY_COLORS.sun, warning, ICON_STROKE_WIDTH)
  );
}

function renderDiapauseMonth(centerX: number, options: CalendarOptions): string {
  const { diapause, surface } = options.palette;
  const [fill, iconColor] = options.isOptional
    ? [mixColors(diapause, surface, 0.72), diapause]
    : [diapause, surface];
  const snowflake = repeatAroundCenter(SNOWFLAKE_ARM, centerX, 6);
  return renderCell(centerX, fill, options) + renderStroke(snowflake, iconColor, ICON_STROKE_WIDTH);
}

function renderMonth(month: number, options: CalendarOptions): string {
  const centerX = ((month - 0.5) * options.width) / MONTH_COUNT;
  return options.diapauseMonths.includes(month)
    ? renderDiapauseMonth(centerX, options)
    : renderActiveMonth(centerX, options);
}

/** Twelve equal columns: a snowflake for a month of diapause and a sun for an active month. */
export function buildCalendarFigure(options: CalendarOptions): Figure {
  const months = Array.from({ length: MONTH_COUNT }, (_, index) => renderMonth(index + 1, options));
  return createFigure(options.width, HEIGHT, months.join(''));
}
