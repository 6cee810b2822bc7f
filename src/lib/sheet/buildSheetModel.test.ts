import { getSpecies } from '~/lib/catalog/catalog';
import * as antDrawing from '~/lib/figures/ant/drawAnt';
import { PALETTES } from '~/theme/colors';

import { buildSheetModel, buildSheetOverview } from './buildSheetModel';

const MEDIA = ['screen', 'image', 'pdf'];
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

    expect(temperature.caption).toBe('75–82 °F when active');
    expect(temperature.scale.tickRows.map((ticks) => ticks[1])).toEqual(['25 °C', '77 °F']);
    expect(calendar.sentence).toContain('5–8 °C (41–46 °F)');
  });
});

test.each([
  [30, 50, 'Keep one zone damp'],
  [85, 95, 'Keep most of it damp'],
])(
  'a humidity of %d–%d percent has the hint "%s"',
  (humidityMinPct, humidityMaxPct, expectedHint) => {
    expect(buildModel({ humidityMinPct, humidityMaxPct }).humidity.scale.hint).toBe(expectedHint);
  },
);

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
      'Nuptial flights Jul–Aug in its native range, in the northern hemisphere',
    );
  });

  test.each([
    [['SouthAmerica'], [], 'southern'],
    [['NorthAmerica', 'SouthAmerica'], ['NorthAmerica'], 'southern'],
    [['NorthAmerica', 'SouthAmerica'], [], 'northern'],
    [['Europe', 'SouthAmerica'], ['SouthAmerica'], 'northern'],
  ])(
    'regions %j with introducedRegions %j have %s flights',
    (regions, introducedRegions, hemisphere) => {
      expect(buildModel({ regions, introducedRegions }).calendar.flightSentence).toContain(
        `${hemisphere} hemisphere`,
      );
    },
  );

  test('the flight sentence names no hemisphere without a diapause', () => {
    expect(buildModel({ diapauseRequirement: 'none' }).calendar.flightSentence).toBe(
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

test('queenNumber queenless labels the queen caste "Gamergate"', () => {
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

test.each([
  [[], ['Native to Europe, Asia and North America']],
  [
    ['Asia', 'NorthAmerica'],
    ['Native to Europe', 'Introduced in Asia and North America'],
  ],
])('introducedRegions %j give the badges %j', (introducedRegions, expectedLabels) => {
  const { badges } = buildModel({
    regions: ['Europe', 'Asia', 'NorthAmerica'],
    introducedRegions,
  }).heading;

  expect(badges.slice(2).map(({ label }) => label)).toEqual(expectedLabels);
});

test.each(['painful', 'severe'])(
  'the warning for a %s sting has the emergency line',
  (stingSeverity) => {
    expect(buildModel({ stingSeverity }).heading.warnings[0].detail).toContain(
      'Call emergency services',
    );
  },
);

test.each([
  [false, 'lives on her reserves'],
  [true, 'may need a little food'],
])('a claustral queen with isFedWhileFounding %s "%s"', (isFedWhileFounding, expectedText) => {
  expect(buildModel({ isFedWhileFounding }).founding.caption).toContain(expectedText);
});

describe('drawing cache', () => {
  const drawAntSpy = jest.spyOn(antDrawing, 'drawAnt');

  test('buildSheetOverview draws only the portrait', () => {
    buildSheetOverview({ ...SPECIES }, SCREEN_OPTIONS);

    expect(drawAntSpy).toHaveBeenCalledTimes(1);
  });

  test('the three media of one species share four drawings', () => {
    const species = { ...SPECIES };

    for (const medium of MEDIA) buildSheetModel(species, { ...SCREEN_OPTIONS, medium });

    expect(drawAntSpy).toHaveBeenCalledTimes(4);
  });

  test('the three media share no SVG id', () => {
    const ids = MEDIA.flatMap((medium) => {
      const { heading, size } = buildSheetModel(SPECIES, { ...SCREEN_OPTIONS, medium });
      return (heading.portrait.svg + size.figure.svg).match(/ id="[^"]+"/g);
    });

    expect([...new Set(ids)]).toEqual(ids);
  });
});

test('fileName keeps only letters and digits of the name', () => {
  expect(buildModel({ scientificName: '../Lasius <niger>' }).fileName).toBe(
    'Lasius-niger-care-sheet',
  );
});
