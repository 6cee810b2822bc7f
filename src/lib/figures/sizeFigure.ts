import type { Caste, Species } from '~/types/species';

import {
  deriveGamergate,
  deriveMale,
  deriveQueen,
  deriveWorker,
  type Anatomy,
} from './ant/anatomy';
import { drawAnt, measureAnt, positionAnt } from './ant/drawAnt';
import { SPECIMEN_POSE } from './ant/pose';
import { createFigure, prefixFigureIds, roundCoordinate, type Figure } from './figure';
import { memoizeByIdentity } from './memoizeByIdentity';

/** All positions are in viewBox units. */
export interface SizeFigure extends Figure {
  /** The x of each ant's midline. */
  casteCenters: Record<Caste, number>;
  /** The left end and the length of the 1 cm bar; `y` is its centerline. */
  scaleBar: { x: number; y: number; length: number };
}

export interface SizeFigureOptions {
  width: number;
  /** Starts every SVG id; it must be unique in the document. */
  idPrefix: string;
  barColor: string;
  /** Fixes the scale. The default is the largest scale that fits. */
  unitsPerMm?: number;
}

/** One ant, with the size of its whole drawing in millimeters. */
interface SpecimenDrawing {
  markup: string;
  mmPerAntUnit: number;
  topMm: number;
  widthMm: number;
  heightMm: number;
}

const MAX_FITTED_HEIGHT = 170;
const MIN_COLUMN_WIDTH = 96;
/** Keeps the legs of neighboring ants apart. */
const COLUMN_WIDTH_RATIO = 1.05;
const TOP_MARGIN = 3;
const MIN_ANT_ROW_HEIGHT = 28;
const BAR_ROW_HEIGHT = 17;
const BAR_X = 10;
const BAR_LENGTH_MM = 10;
const BAR_LABEL_WIDTH = 50;
const BAR_TICK_HEIGHT = 6;

function createSpecimen(anatomy: Anatomy, lengthMm: number, idPrefix: string): SpecimenDrawing {
  const drawing = drawAnt(anatomy, SPECIMEN_POSE, idPrefix);
  const mmPerAntUnit = lengthMm / drawing.bodyBounds.height;
  const { top, width, height } = measureAnt(drawing, 0);
  return {
    markup: drawing.markup,
    mmPerAntUnit,
    topMm: top * mmPerAntUnit,
    widthMm: width * mmPerAntUnit * COLUMN_WIDTH_RATIO,
    heightMm: height * mmPerAntUnit,
  };
}

/** Draws the three castes once per species. */
const getSpecimens = memoizeByIdentity(({ portrait, sizesMm, queenNumber }: Species) => {
  const queen = queenNumber === 'queenless' ? deriveGamergate(portrait) : deriveQueen(portrait);
  return [
    createSpecimen(queen, sizesMm.queen, 'queen'),
    createSpecimen(deriveWorker(portrait), sizesMm.worker, 'worker'),
    createSpecimen(deriveMale(portrait), sizesMm.male, 'male'),
  ];
});

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function getLargestScale(specimens: SpecimenDrawing[], width: number): number {
  const heightMm = Math.max(...specimens.map((specimen) => specimen.heightMm));
  const widthsMm = specimens.map(({ widthMm }) => widthMm).sort((first, second) => second - first);
  // The widest `index + 1` ants share the width minus MIN_COLUMN_WIDTH for each other ant.
  const columnLimits = widthsMm.map((_, index) => {
    const reservedWidth = (widthsMm.length - index - 1) * MIN_COLUMN_WIDTH;
    return (width - reservedWidth) / sumValues(widthsMm.slice(0, index + 1));
  });
  return Math.min(
    (MAX_FITTED_HEIGHT - TOP_MARGIN - BAR_ROW_HEIGHT) / heightMm,
    (width - BAR_X - BAR_LABEL_WIDTH) / BAR_LENGTH_MM,
    ...columnLimits,
  );
}

function getColumnCenters(
  specimens: SpecimenDrawing[],
  width: number,
  unitsPerMm: number,
): number[] {
  const columnWidths = specimens.map(({ widthMm }) =>
    Math.max(MIN_COLUMN_WIDTH, widthMm * unitsPerMm),
  );
  const gap = (width - sumValues(columnWidths)) / columnWidths.length;
  return columnWidths.map((columnWidth, index) =>
    Math.round(sumValues(columnWidths.slice(0, index)) + columnWidth / 2 + gap * (index + 0.5)),
  );
}

function drawScaleBar({ x, y, length }: SizeFigure['scaleBar'], color: string): string {
  const ticks = [x, x + length].map(
    (tickX) => `M${roundCoordinate(tickX)} ${y - BAR_TICK_HEIGHT / 2}v${BAR_TICK_HEIGHT}`,
  );
  return `<path d="M${x} ${y}h${roundCoordinate(length)}${ticks.join('')}" fill="none" stroke="${color}" stroke-width="1.2"/>`;
}

/** Draws the queen, a worker and a male head-up at one scale, above a 1 cm bar. */
export function buildSizeFigure(species: Species, options: SizeFigureOptions): SizeFigure {
  const { width, idPrefix, barColor } = options;
  const specimens = getSpecimens(species);

  const unitsPerMm = options.unitsPerMm ?? getLargestScale(specimens, width);
  const centers = getColumnCenters(specimens, width, unitsPerMm);
  const antHeights = specimens.map(({ heightMm }) => heightMm * unitsPerMm);
  const rowHeight = Math.round(Math.max(MIN_ANT_ROW_HEIGHT, ...antHeights));
  const ants = specimens.map(({ markup, mmPerAntUnit, topMm }, index) => {
    const y = TOP_MARGIN + (rowHeight - antHeights[index]) / 2 - topMm * unitsPerMm;
    return positionAnt(markup, [centers[index], y], mmPerAntUnit * unitsPerMm, 0);
  });

  const height = TOP_MARGIN + rowHeight + BAR_ROW_HEIGHT;
  const scaleBar = { x: BAR_X, y: height - 10, length: BAR_LENGTH_MM * unitsPerMm };
  const figure = createFigure(width, height, ants.join('') + drawScaleBar(scaleBar, barColor));
  return {
    ...prefixFigureIds(figure, idPrefix),
    casteCenters: { queen: centers[0], worker: centers[1], male: centers[2] },
    scaleBar,
  };
}
