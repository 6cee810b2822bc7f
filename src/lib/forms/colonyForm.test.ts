import { colonyFormSchema, createColonyFormValues, isCustomSpeciesName } from './colonyForm';

function parseColony(values) {
  return colonyFormSchema.safeParse({ ...createColonyFormValues(null), name: 'Q1', ...values });
}

test.each(['é', 'e\u0301', '🐜', '👩🏽‍🔬'])(
  'a name of 40 × "%s" is accepted unchanged',
  (character) => {
    expect(parseColony({ name: character.repeat(40) }).data.name).toBe(character.repeat(40));
  },
);

test.each([
  ['spaces', '   '],
  ['a zero-width space', '\u200b'],
  ['41 emoji', '🐜'.repeat(41)],
])('a name of %s is rejected', (_, name) => {
  expect(parseColony({ name }).success).toBe(false);
});

test('a name is trimmed', () => {
  expect(parseColony({ name: ' Q1 ' }).data.name).toBe('Q1');
});

test('a founding date in the future is rejected', () => {
  expect(parseColony({ foundedOn: '2999-01-01' }).success).toBe(false);
});

test.each([
  ['Formica sp.', true],
  ['Lasius', true],
  ['Lasius nige', true],
  ['lasius  NIGER', false],
  ['Black garden ant', false],
  ['\u200b', false],
  ['', false],
])('isCustomSpeciesName("%s") is %s', (text, expectedResult) => {
  expect(isCustomSpeciesName(text)).toBe(expectedResult);
});
