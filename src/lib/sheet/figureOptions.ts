import type { FigureStyle } from '~/lib/figures/figure';

import type { SheetOptions } from './sheetModel';

/** The shared image's pixels per point. */
export const IMAGE_SCALE = 2;

const CSS_PIXELS_PER_MM = 96 / 25.4;

interface FigureSizes {
  /** The width of the activity strip and the calendar. */
  stripWidth: number;
  size: { width: number; unitsPerMm?: number };
}

/** In points on a screen 390 pt wide. At another width the figures scale. */
const VIEW_SIZES: FigureSizes = {
  stripWidth: 326,
  size: { width: 326 },
};

/** In CSS pixels. The PDF draws the size figure unscaled, which makes it life size. */
const PDF_SIZES: FigureSizes = {
  stripWidth: 690,
  size: { width: 452, unitsPerMm: CSS_PIXELS_PER_MM },
};

export function getFigureSizes({ medium }: SheetOptions): FigureSizes {
  return medium === 'pdf' ? PDF_SIZES : VIEW_SIZES;
}

/** The medium is part of the id prefix, because a sheet and its export are mounted together. */
export function getFigureStyle({ medium, palette }: SheetOptions, figureName: string): FigureStyle {
  return { palette, idPrefix: `${medium}-${figureName}` };
}
