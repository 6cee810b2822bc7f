import { createEntryFormValues, entryFormSchema } from './entryForm';

function parseEntry(type, values) {
  const result = entryFormSchema.safeParse({ ...createEntryFormValues(type, []), ...values });
  return { input: result.data, errors: result.error?.flatten().fieldErrors };
}

test.each(['1,200', '1 200', ' 1200 ', '1.200', '1\u202f200', '１２００', '١٢٠٠'])(
  'the count "%s" is 1200',
  (workers) => {
    expect(parseEntry('count', { workers }).input.workers).toBe(1200);
  },
);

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
  ['', 'Enter the number of workers'],
])('the count "%s" gets the message "%s"', (workers, expectedMessage) => {
  expect(parseEntry('count', { workers }).errors).toEqual({ workers: [expectedMessage] });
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
