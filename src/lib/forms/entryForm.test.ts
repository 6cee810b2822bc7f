import { createEntryFormValues, entryFormSchema } from './entryForm';
import { createEntry } from '../../../dev/recordFactories';

function parseEntry(type, values) {
  const result = entryFormSchema.safeParse({ ...createEntryFormValues(type, []), ...values });
  return { input: result.data, errors: result.error?.flatten().fieldErrors };
}

test.each(['1,200', '1 200', ' 1200 ', '1.200', '1\u202f200', '１２００', '١٬٢٠٠'])(
  'the count "%s" is 1200',
  (workers) => {
    expect(parseEntry('count', { workers }).input.workers).toBe(1200);
  },
);

test.each(['১২৩', '๑๒๓', '۱۲۳', '१२३', '၁၂၃', '១២៣', '𞥑𞥒𞥓'])('the count "%s" is 123', (workers) => {
  expect(parseEntry('count', { workers }).input.workers).toBe(123);
});

test('the digits of every decimal numbering system in ICU are parsed', () => {
  const counts = Intl.supportedValuesOf('numberingSystem')
    .filter((numberingSystem) => numberingSystem !== 'hanidec')
    .map((numberingSystem) =>
      (90_817).toLocaleString('en', { numberingSystem, useGrouping: false }),
    )
    .map((workers) => parseEntry('count', { workers }).input?.workers);

  expect(new Set(counts)).toEqual(new Set([90_817]));
});

test('a count with Indian digit grouping is parsed', () => {
  expect(parseEntry('count', { workers: '১,২০,০০০' }).input.workers).toBe(120_000);
});

test.each([
  ['0', 0],
  ['1,000,000', 1_000_000],
])('the limit "%s" is accepted', (workers, expectedCount) => {
  expect(parseEntry('count', { workers }).input.workers).toBe(expectedCount);
});

test.each([
  ['12.5', 'Enter a whole number, 0 or more'],
  ['-3', 'Enter a whole number, 0 or more'],
  ['1,20', 'Enter a whole number, 0 or more'],
  ['1,200.500', 'Enter a whole number, 0 or more'],
  ['1e3', 'Enter a whole number, 0 or more'],
  ['1000001', 'Enter at most 1,000,000'],
  ['', 'Count workers or brood'],
])('the count "%s" is rejected with "%s"', (workers, expectedMessage) => {
  expect(parseEntry('count', { workers }).errors).toEqual({ workers: [expectedMessage] });
});

test.each(['eggs', 'larvae', 'pupae'])('a count of %s alone has null workers', (field) => {
  expect(parseEntry('count', { [field]: '12' }).input).toMatchObject({
    workers: null,
    [field]: 12,
  });
});

test('an empty brood count is null, not 0', () => {
  expect(parseEntry('count', { workers: '5', eggs: ' ' }).input.eggs).toBeNull();
});

test.each([
  ['note', 'text', 5000],
  ['feeding', 'food', 200],
])('a %s limits %s to %i characters', (type, field, limit) => {
  expect(parseEntry(type, { [field]: 'a'.repeat(limit) }).errors).toBeUndefined();
  expect(parseEntry(type, { [field]: 'a'.repeat(limit + 1) }).errors).toHaveProperty(field);
});

test.each([
  [4, undefined],
  [6, { at: ['The date and time cannot be in the future'] }],
])('a date %i minutes ahead gives the errors %j', (minuteCount, expectedErrors) => {
  const at = new Date(Date.now() + minuteCount * 60_000).toISOString();

  expect(parseEntry('note', { text: 'Eggs', at }).errors).toEqual(expectedErrors);
});

test("another type's fields are neither validated nor kept", () => {
  const { input } = parseEntry('note', { text: 'Eggs', workers: 'many' });

  expect(Object.keys(input).sort()).toEqual(['at', 'text', 'type']);
});

test('a feeding dated in the future is not prefilled', () => {
  const journal = [
    createEntry('Q1', { type: 'feeding', food: 'Seeds', at: '2999-01-01T00:00:00.000Z' }),
    createEntry('Q1', { type: 'feeding', food: 'Honey', at: '2020-01-01T00:00:00.000Z' }),
  ];

  expect(createEntryFormValues('feeding', journal).food).toBe('Honey');
});
