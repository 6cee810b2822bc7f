/** @jest-environment node */

import { SPECIES_LIST } from '~/generated/speciesList';
import { getSpecies } from '~/lib/catalog/catalog';
import { CASTES, type Caste, type Species } from '~/types/species';

import { createFigure } from './figure';
import { buildSizeFigure, type SizeFigure, type SizeFigureOptions } from './sizeFigure';
import {
  getElementIds,
  measureMargin,
  measureVisibleBounds,
} from '../../../test/support/rasterizeFigure';

const SCREEN_OPTIONS: SizeFigureOptions = { width: 326, idPrefix: 'size', barColor: '#123456' };
const PDF_OPTIONS: SizeFigureOptions = { ...SCREEN_OPTIONS, width: 420, unitsPerMm: 96 / 25.4 };

/** One pixel is 0.33% of a measured length. */
const MEASURED_LENGTH_PX = 300;

/** The catalog, and the limits of `sizesMm` in the schema. */
const TEST_SPECIES: Species[] = [
  ...SPECIES_LIST,
  {
    ...getSpecies('solenopsis-molesta'),
    id: 'smallest',
    sizesMm: { queen: 1, worker: 1, male: 1 },
  },
  {
    ...getSpecies('dinomyrmex-gigas'),
    id: 'largest',
    sizesMm: { queen: 35, worker: 28, male: 20 },
  },
];

function getCasteMarkup(figure: SizeFigure, caste: Caste): string {
  return figure.svg.split(/(?=<g transform=)/)[CASTES.indexOf(caste) + 1];
}

async function measureBodyLength(
  figure: SizeFigure,
  caste: Caste,
  expectedLength: number,
): Promise<number> {
  const markup = getCasteMarkup(figure, caste);
  const transformTag = markup.match(/^<g [^>]+>/)?.[0];
  const body = markup.match(/<defs>.*?<\/g>/)?.[0];
  // Cropping to the caste's column keeps the raster small.
  const viewBox = `${figure.casteCenters[caste] - expectedLength / 4} 0 ${expectedLength / 2} ${figure.height}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" width="${MEASURED_LENGTH_PX / 2}" height="${(figure.height * MEASURED_LENGTH_PX) / expectedLength}">${transformTag}${body}</g></svg>`;
  const bounds = await measureVisibleBounds(svg, 1);
  return (bounds.height * expectedLength) / MEASURED_LENGTH_PX;
}

/** Measures between the centers of the end ticks. */
async function measureBarLength({ svg, width, scaleBar }: SizeFigure): Promise<number> {
  const [bar, strokeWidth] =
    svg.match(/<path [^>]*stroke="#123456" stroke-width="([\d.]+)"\/>/) ?? [];
  const strip = createFigure(width, 2, `<g transform="translate(0 ${1 - scaleBar.y})">${bar}</g>`);
  const bounds = await measureVisibleBounds(strip.svg, 16);
  return bounds.width - Number(strokeWidth);
}

describe.each([
  { target: 'the screen', options: SCREEN_OPTIONS, maxHeight: 170 },
  { target: 'the PDF', options: PDF_OPTIONS, maxHeight: 175 },
])('buildSizeFigure for $target', ({ options, maxHeight }) => {
  const cases = TEST_SPECIES.map((species) => ({
    ...species,
    figure: buildSizeFigure(species, options),
  }));

  function findSpeciesIds(predicate: (figure: SizeFigure) => boolean): string[] {
    return cases.filter(({ figure }) => predicate(figure)).map(({ id }) => id);
  }

  test('draws each body at sizesMm / 10 of the bar length within 2%', async () => {
    const results = await Promise.all(
      cases.map(async ({ id, sizesMm, figure }) => {
        const barLength = await measureBarLength(figure);
        return Promise.all(
          CASTES.map(async (caste) => {
            const expectedLength = (barLength * sizesMm[caste]) / 10;
            const bodyLength = await measureBodyLength(figure, caste, expectedLength);
            return { id, caste, relativeError: Math.abs(bodyLength / expectedLength - 1) };
          }),
        );
      }),
    );
    // The negated comparison also selects NaN.
    expect(results.flat().filter(({ relativeError }) => !(relativeError <= 0.02))).toEqual([]);
  });

  test('has a margin of at least 1 unit', async () => {
    const results = await Promise.all(
      cases.map(async ({ id, figure }) => ({ id, margin: await measureMargin(figure) })),
    );
    expect(results.filter(({ margin }) => margin < 1)).toEqual([]);
  });

  test(`is at most ${maxHeight} high`, () => {
    expect(findSpeciesIds(({ height }) => height > maxHeight)).toEqual([]);
  });

  test('keeps casteCenters at least 96 apart', () => {
    expect(
      findSpeciesIds(
        ({ casteCenters: { queen, worker, male } }) => worker - queen < 96 || male - worker < 96,
      ),
    ).toEqual([]);
  });

  test('keeps casteCenters at least 48 from the edges', () => {
    expect(
      findSpeciesIds(({ casteCenters: { queen, male }, width }) => queen < 48 || width - male < 48),
    ).toEqual([]);
  });

  test('leaves 50 units to the right of the bar', () => {
    expect(
      findSpeciesIds(({ scaleBar, width }) => width - scaleBar.x - scaleBar.length < 50),
    ).toEqual([]);
  });
});

describe('buildSizeFigure', () => {
  test('makes the bar 10 × unitsPerMm long', () => {
    const { scaleBar } = buildSizeFigure(getSpecies('lasius-niger'), PDF_OPTIONS);
    expect(scaleBar.length).toBeCloseTo(37.8, 1);
  });

  test('gives the three castes distinct ids', () => {
    const ids = getElementIds(
      buildSizeFigure(getSpecies('camponotus-ligniperda'), SCREEN_OPTIONS).svg,
    );
    expect(new Set(ids).size).toBe(ids.length);
  });

  test('replaces the queen when queenNumber is queenless', () => {
    const species = getSpecies('diacamma-rugosum');
    const queenlessFigure = buildSizeFigure({ ...species, queenNumber: 'queenless' }, PDF_OPTIONS);
    const monogyneFigure = buildSizeFigure({ ...species, queenNumber: 'single' }, PDF_OPTIONS);
    expect(getCasteMarkup(queenlessFigure, 'queen')).not.toBe(
      getCasteMarkup(monogyneFigure, 'queen'),
    );
  });
});
