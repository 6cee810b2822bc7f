import { getSpecies } from '~/lib/catalog/catalog';
import { PALETTES } from '~/theme/colors';

import { buildSheetModel } from './buildSheetModel';

const SCREEN_OPTIONS = {
  medium: 'screen',
  hemisphere: 'north',
  temperatureUnit: 'celsius',
  palette: PALETTES.light,
};
const SPECIES = {
  ...getSpecies('lasius-niger'),
  tempMinC: 24,
  tempMaxC: 28,
  diapauseMonths: [1, 2, 11, 12],
  diapauseTempC: { min: 5, max: 8 },
  nuptialFlightMonths: [7, 8],
};

/** Drops the line break controls, which keeps the expected values readable. */
function buildModel(speciesOverrides, optionOverrides) {
  const model = buildSheetModel(
    { ...SPECIES, ...speciesOverrides },
    { ...SCREEN_OPTIONS, ...optionOverrides },
  );
  return JSON.parse(JSON.stringify(model).replaceAll('\u00a0', ' ').replaceAll('\u2060', ''));
}

describe('temperature', () => {
  test('24–28 °C is 75–82 °F, scale ticks included', () => {
    const { temperature } = buildModel({}, { temperatureUnit: 'fahrenheit' });

    expect(temperature.value).toBe('75–82 °F');
    expect(temperature.scale.tickRows).toEqual([['50 °F', '77 °F', '104 °F']]);
  });

  test('a screen in Fahrenheit has no Celsius value', () => {
    expect(JSON.stringify(buildModel({}, { temperatureUnit: 'fahrenheit' }))).not.toContain('°C');
  });

  test.each(['image', 'pdf'])('the %s has both units', (medium) => {
    const { temperature, calendar } = buildModel({}, { medium });

    expect(temperature.caption).toBe('75–82 °F, active season');
    expect(temperature.scale.tickRows.map((ticks) => ticks[1])).toEqual(['25 °C', '77 °F']);
    expect(calendar.sentence).toContain('5–8 °C (41–46 °F)');
  });
});

describe('calendar', () => {
  test.each([
    ['north', 'Nov–Feb'],
    ['south', 'May–Aug'],
  ])('diapause in the %s is %s', (hemisphere, months) => {
    expect(buildModel({}, { hemisphere }).calendar.sentence).toBe(
      `Needs diapause, a cool winter rest: ${months} at 5–8 °C`,
    );
  });

  test('the figure for the south equals that of a northern diapause six months later', () => {
    expect(buildModel({}, { hemisphere: 'south' }).calendar.figure).toEqual(
      buildModel({ diapauseMonths: [5, 6, 7, 8] }).calendar.figure,
    );
  });

  test('flight months are not shifted in the south', () => {
    expect(buildModel({}, { hemisphere: 'south' }).calendar.flightSentence).toBe(
      'Nuptial flights Jul–Aug in its native range',
    );
  });

  test('a species without diapause reads "No diapause needed"', () => {
    expect(buildModel(getSpecies('atta-cephalotes')).calendar.sentence).toBe('No diapause needed');
  });
});

test.each([
  [[7, 8, 17, 18, 19], 'Most active 7:00–9:00 and 17:00–20:00'],
  [[0, 1, 22, 23], 'Most active 22:00–2:00'],
  [[...Array(24).keys()], 'Active day and night'],
])('activeHours %j read "%s"', (activeHours, expectedSentence) => {
  expect(buildModel({ activeHours }).activity.sentence).toBe(expectedSentence);
});

test('a queenless species has a gamergate where others have a queen', () => {
  const { queenLifespan, lifespans, size } = buildModel(getSpecies('diacamma-rugosum'));

  expect([queenLifespan.title, lifespans.rows[0].caste, size.casteLabels[0].name]).toEqual([
    'Gamergate lifespan',
    'Gamergate',
    'Gamergate',
  ]);
});

test.each([
  [{ stingSeverity: 'none' }, []],
  [{ stingSeverity: 'mild' }, []],
  [{ stingSeverity: 'painful' }, ['Painful sting']],
  [{ stingSeverity: 'severe', legalNote: 'Banned.' }, ['Dangerous sting', 'Restricted']],
])('%j gives the warnings %j', (overrides, expectedLabels) => {
  expect(buildModel(overrides).heading.warnings.map(({ label }) => label)).toEqual(expectedLabels);
});

test('fileName keeps only letters and digits of the name', () => {
  expect(buildModel({ scientificName: '../Lasius <niger>' }).fileName).toBe(
    'Lasius-niger-care-sheet',
  );
});
