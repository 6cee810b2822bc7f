import type { Palette } from '~/theme/colors';

/** SVG markup without text, and the size of its viewBox. Renderers set labels as real text. */
export interface Figure {
  svg: string;
  width: number;
  height: number;
}

export interface FigureStyle {
  palette: Palette;
  /** Starts every SVG id; it must be unique in the document. */
  idPrefix: string;
}

/** Every stroke in `content` inherits round caps and joins. */
export function createFigure(width: number, height: number, content: string): Figure {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" stroke-linecap="round" stroke-linejoin="round">${content}</svg>`;
  return { svg, width, height };
}

/** Prefixes every id and reference, so that one document can hold several copies of `figure`. */
export function prefixFigureIds(figure: Figure, idPrefix: string): Figure {
  const svg = figure.svg
    .replaceAll(' id="', ` id="${idPrefix}-`)
    .replaceAll('url(#', `url(#${idPrefix}-`);
  return { ...figure, svg };
}

/** Rounds to two decimals, which keeps the markup short. */
export function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}
