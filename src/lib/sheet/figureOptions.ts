import type { FigureStyle } from '~/lib/figures/figure';

import type { SheetOptions } from './sheetModel';

/** The width of the shared image, in points. Its pixel width is IMAGE_SCALE times that. */
export const IMAGE_WIDTH = 390;
export const IMAGE_SCALE = 2;

const CSS_PIXELS_PER_MM = 96 / 25.4;

interface FigureSizes {
  portrait: { width: number; height: number };
  /** The width of the activity strip and the calendar. */
  stripWidth: number;
  size: { width: number; unitsPerMm?: number };
}

/** In points at IMAGE_WIDTH. On a narrower or wider phone the figures scale. */
const VIEW_SIZES: FigureSizes = {
  portrait: { width: 358, height: 210 },
  stripWidth: 326,
  size: { width: 326 },
};

/** In CSS pixels. The PDF draws the size figure unscaled, which makes it life size. */
const PDF_SIZES: FigureSizes = {
  portrait: { width: 480, height: 280 },
  stripWidth: 660,
  size: { width: 420, unitsPerMm: CSS_PIXELS_PER_MM },
};

export function getFigureSizes({ medium }: SheetOptions): FigureSizes {
  return medium === 'pdf' ? PDF_SIZES : VIEW_SIZES;
}

/** The medium is part of the id prefix, because a sheet and its export are mounted together. */
export function getFigureStyle({ medium, palette }: SheetOptions, figureName: string): FigureStyle {
  return { palette, idPrefix: `${medium}-${figureName}` };
}
