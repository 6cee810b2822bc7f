import type { Palette } from '~/theme/colors';

import { mixColors } from './colorMath';
import { createFigure, roundCoordinate, type Figure } from './figure';
import { buildEllipsePath, repeatPath, type Transform } from './pathData';
import { renderStroke } from './svgElements';

const HEIGHT = 32;
const CELL_GAP = 3;
const MONTH_COUNT = 12;
const SNOWFLAKE_ARM = 'M0,0L0,-7.5M-2.2,-6.2L0,-4L2.2,-6.2';
const SUN_RAY = 'M0,-4.8L0,-6.2';

export interface CalendarOptions {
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

function getCellColors(month: number, options: CalendarOptions): { fill: string; icon: string } {
  const { palette } = options;
  if (!options.diapauseMonths.includes(month)) {
    const icon = mixColors(palette.textSecondary, palette.surfaceSecondary, 0.45);
    return { fill: palette.surfaceSecondary, icon };
  }
  return options.isOptional
    ? { fill: mixColors(palette.diapause, palette.surface, 0.72), icon: palette.diapause }
    : { fill: palette.diapause, icon: palette.surface };
}

function renderMonth(month: number, options: CalendarOptions): string {
  const columnWidth = options.width / MONTH_COUNT;
  const centerX = (month - 0.5) * columnWidth;
  const cellWidth = roundCoordinate(columnWidth - CELL_GAP);
  const colors = getCellColors(month, options);
  const icon = options.diapauseMonths.includes(month)
    ? repeatAroundCenter(SNOWFLAKE_ARM, centerX, 6)
    : repeatAroundCenter(SUN_RAY, centerX, 8) + buildEllipsePath(centerX, HEIGHT / 2, 2.6, 2.6);
  return (
    `<rect x="${roundCoordinate(centerX - cellWidth / 2)}" width="${cellWidth}" height="${HEIGHT}" rx="7" fill="${colors.fill}"/>` +
    renderStroke(icon, colors.icon, 1.2)
  );
}

/** Twelve equal columns: a snowflake for a month of diapause and a sun for an active month. */
export function buildCalendarFigure(options: CalendarOptions): Figure {
  const months = Array.from({ length: MONTH_COUNT }, (_, index) => renderMonth(index + 1, options));
  return createFigure(options.width, HEIGHT, months.join(''));
}
