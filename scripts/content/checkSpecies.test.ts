import { getSpecies } from '~/lib/catalog/catalog';

import { checkSpecies, checkThumbnails } from './checkSpecies';

const species = getSpecies('lasius-niger');

test('accepts a valid species', () => {
  expect(checkSpecies([species])).toEqual([]);
});

test.each([
  [{ tempMinC: 28, tempMaxC: 24 }, 'tempMinC (28) exceeds tempMaxC (24)'],
  [{ humidityMinPct: 80, humidityMaxPct: 50 }, 'humidityMinPct (80) exceeds humidityMaxPct (50)'],
  [{ activeHours: [24] }, 'activeHours.0 (24): Number must be less than or equal to 23'],
  [{ diapauseMonths: [0] }, 'diapauseMonths.0 (0): Number must be greater than or equal to 1'],
  [
    { nuptialFlightMonths: [13] },
    'nuptialFlightMonths.0 (13): Number must be less than or equal to 12',
  ],
  [{ diapauseMonths: [] }, 'diapauseRequirement (required) contradicts diapauseMonths ([])'],
  [
    { introducedRegions: ['SouthAmerica'] },
    'introducedRegions has SouthAmerica, which is not in regions',
  ],
  [
    { introducedRegions: ['Europe', 'Asia'] },
    'introducedRegions (Europe, Asia) leaves no native region',
  ],
  [{ diapauseTempC: null }, 'diapauseRequirement (required) contradicts diapauseTempC (null)'],
  [{ stingSeverity: 'painful' }, 'difficulty (1) contradicts stingSeverity (painful)'],
  [{ stingSeverity: 'severe' }, 'difficulty (1) contradicts stingSeverity (severe)'],
  [
    { isFedWhileFounding: true },
    'isFedWhileFounding (true) contradicts foundingSteps ("without food")',
  ],
  [{ commonName: 'July ant' }, 'text contains a temperature or month ("July")'],
  [{ commonName: 'Mrówka czarnā' }, '"ā" is not in the PDF fonts'],
])('rejects %j', (overrides, expectedProblem) => {
  expect(checkSpecies([{ ...species, ...overrides }])).toEqual([
    `species "lasius-niger": ${expectedProblem}`,
  ]);
});

test('rejects a duplicate id', () => {
  expect(checkSpecies([species, species])).toEqual(['species "lasius-niger": id is not unique']);
});

test('rejects a paragraph that two species use', () => {
  const otherSpecies = { ...getSpecies('lasius-flavus'), feeding: species.feeding };

  expect(checkSpecies([species, otherSpecies])).toEqual([
    'species "lasius-flavus": feeding repeats a paragraph of "lasius-niger"',
  ]);
});

test.each([
  ['lasius-niger', ['unknown']],
  ['unknown', ['lasius-niger']],
])('rejects the missing thumbnail "%s"', (missingId, imageNames) => {
  expect(checkThumbnails(['lasius-niger'], imageNames)).toEqual([
    `thumbnail "${missingId}" does not exist; run "npm run generate:assets -- thumbnails data"`,
  ]);
});
