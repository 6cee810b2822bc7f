import { getSpecies } from '~/lib/catalog/catalog';

import { checkAdvice } from './checkAdvice';

const DIAPAUSE_STEP = 'Cool them once no pupae are left.';
const MILD_DIAPAUSE_C = { min: 15, max: 18 };

function checkOverrides(overrides) {
  return checkAdvice({ ...getSpecies('lasius-niger'), ...overrides });
}

describe('terminology', () => {
  test.each([
    ['Workers raise their abdomens.', '"abdomens"; expected "gaster"'],
    ['The nanitics hatch in six weeks.', '"hatch"; expected "emerge"'],
    ['Add newly hatched workers.', '"hatched"; expected "emerge"'],
    ['Use a PTFE barrier.', '"PTFE"; expected "Fluon"'],
    ['Offer diluted honey.', '"diluted honey"; expected "honey water"'],
  ])('rejects "%s"', (behavior, expectedProblem) => {
    expect(checkOverrides({ behavior })).toEqual([`text contains ${expectedProblem}`]);
  });

  test.each(['Her eggs hatch in a week.', 'Use a feeding hatch.'])('accepts "%s"', (behavior) => {
    expect(checkOverrides({ behavior })).toEqual([]);
  });

  test('rejects a disallowed term in foundingSteps', () => {
    expect(checkOverrides({ foundingSteps: ['Pupae hatch.', DIAPAUSE_STEP] })).toEqual([
      'text contains "hatch"; expected "emerge"',
    ]);
  });
});

describe('humidity', () => {
  test.each(['dry nest', 'nest is kept dry', 'mostly dry'])(
    'rejects "%s" at a moderate level',
    (behavior) => {
      expect(checkOverrides({ behavior })).toEqual([
        `humidity level (moderate) contradicts text ("${behavior}")`,
      ]);
    },
  );

  test('accepts "dry nest" at a dry level', () => {
    expect(
      checkOverrides({ behavior: 'dry nest', humidityMinPct: 30, humidityMaxPct: 50 }),
    ).toEqual([]);
  });

  test('accepts a dry outworld at a moderate level', () => {
    expect(checkOverrides({ behavior: 'Use a fairly dry outworld.' })).toEqual([]);
  });
});

describe('diapause step', () => {
  test('rejects cooling that is not conditional on the pupae', () => {
    expect(checkOverrides({ foundingSteps: ['Chill her, with or without brood.'] })).toEqual([
      'foundingSteps has no diapause step with the condition "no pupae are left"',
    ]);
  });

  test('is not required when diapauseTempC is null', () => {
    expect(checkOverrides({ diapauseTempC: null, foundingSteps: ['Keep her warm.'] })).toEqual([]);
  });

  test('rejects a mild diapause without a food', () => {
    expect(
      checkOverrides({ diapauseTempC: MILD_DIAPAUSE_C, foundingSteps: [DIAPAUSE_STEP] }),
    ).toEqual(['diapauseTempC.max (18) requires a food in the diapause step']);
  });

  test('accepts a mild diapause with a food', () => {
    const foundingSteps = ['Wait for nanitics.', `${DIAPAUSE_STEP} Leave them seeds.`];

    expect(checkOverrides({ diapauseTempC: MILD_DIAPAUSE_C, foundingSteps })).toEqual([]);
  });
});

describe('isFedWhileFounding', () => {
  test('rejects false when a step before the first workers names a food', () => {
    expect(checkAdvice({ ...getSpecies('dinomyrmex-gigas'), isFedWhileFounding: false })).toEqual([
      'isFedWhileFounding (false) contradicts foundingSteps ("syrup")',
    ]);
  });

  test('rejects false when foundingType is not claustral', () => {
    expect(checkOverrides({ foundingType: 'semiClaustral' })).toEqual([
      'isFedWhileFounding (false) contradicts foundingType (semiClaustral)',
    ]);
  });

  test('rejects true when a step excludes food', () => {
    expect(checkOverrides({ isFedWhileFounding: true })).toEqual([
      'isFedWhileFounding (true) contradicts foundingSteps ("without food")',
    ]);
  });

  test('rejects true when the steps of a claustral queen name no food', () => {
    expect(checkOverrides({ isFedWhileFounding: true, foundingSteps: [DIAPAUSE_STEP] })).toEqual([
      'isFedWhileFounding (true) requires a food in foundingSteps before the first workers',
    ]);
  });
});
