/** @jest-environment node */

import { SPECIES_LIST } from '~/generated/speciesList';
import { getSpecies } from '~/lib/catalog/catalog';
import { portraitSchema } from '~/types/portrait';

import { buildPortraitFigure, GENERIC_PORTRAIT } from './portraitFigure';
import { getElementIds, measureMargin } from '../../../test/support/rasterizeFigure';

const SHEET_OPTIONS = { width: 358, height: 190, idPrefix: 'sheet' };
const SPECIES_PORTRAITS = [...SPECIES_LIST, { id: 'unknown', portrait: GENERIC_PORTRAIT }];
const SHEET_FIGURES = SPECIES_PORTRAITS.map(({ id, portrait }) => ({
  id,
  ...buildPortraitFigure(portrait, SHEET_OPTIONS),
}));

function getTagNames(svg: string): string[] {
  return Array.from(svg.matchAll(/<(\w+)/g), (match) => match[1]);
}

function findSpeciesIds(predicate: (svg: string) => boolean): string[] {
  return SHEET_FIGURES.filter(({ svg }) => predicate(svg)).map(({ id }) => id);
}

describe('portraitSchema', () => {
  test('accepts every portrait', () => {
    const invalidEntries = SPECIES_PORTRAITS.filter(
      ({ portrait }) => !portraitSchema.safeParse(portrait).success,
    );
    expect(invalidEntries.map(({ id }) => id)).toEqual([]);
  });

  test('rejects an unknown parameter', () => {
    expect(portraitSchema.safeParse({ ...GENERIC_PORTRAIT, legCount: 8 }).success).toBe(false);
  });
});

describe('buildPortraitFigure', () => {
  test.each([
    [358, 190],
    [300, 220],
    [200, 200],
  ])(
    'fills a %i×%i frame with a margin of 4 to 14 units, for every species',
    async (width, height) => {
      const results = await Promise.all(
        SPECIES_PORTRAITS.map(async ({ id, portrait }) => ({
          id,
          margin: await measureMargin(
            buildPortraitFigure(portrait, { width, height, idPrefix: id }),
          ),
        })),
      );
      expect(results.filter(({ margin }) => margin < 4 || margin > 14)).toEqual([]);
    },
  );

  test('draws each species differently', () => {
    expect(new Set(SHEET_FIGURES.map(({ svg }) => svg)).size).toBe(SPECIES_PORTRAITS.length);
  });

  test('starts every id with idPrefix', () => {
    const { svg } = buildPortraitFigure(
      getSpecies('camponotus-ligniperda').portrait,
      SHEET_OPTIONS,
    );
    const prefixes = getElementIds(svg).map((id) => id.split('-')[0]);
    expect(new Set(prefixes)).toEqual(new Set(['sheet']));
  });

  test('uses only elements that react-native-svg and the PDF engines support', () => {
    const tagNames = new Set(SHEET_FIGURES.flatMap(({ svg }) => getTagNames(svg)));
    expect(tagNames).toEqual(
      new Set(['svg', 'g', 'defs', 'path', 'radialGradient', 'stop', 'clipPath']),
    );
  });

  test('applies no opacity to a gradient', () => {
    expect(
      findSpeciesIds((svg) => /stop-opacity| opacity=|<(?=[^>]*fill="url)[^>]*opacity/.test(svg)),
    ).toEqual([]);
  });

  test('emits only finite numbers', () => {
    expect(findSpeciesIds((svg) => /NaN|Infinity|undefined/.test(svg))).toEqual([]);
  });

  test('emits at most 70 elements', () => {
    expect(findSpeciesIds((svg) => getTagNames(svg).length > 70)).toEqual([]);
  });

  test('emits at most 16 KB', () => {
    expect(findSpeciesIds((svg) => svg.length > 16 * 1024)).toEqual([]);
  });
});
