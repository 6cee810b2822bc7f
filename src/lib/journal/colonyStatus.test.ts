import { describeColonyStatus } from './colonyStatus';
import { createColony, createEntry } from '../../../dev/recordFactories';
import { runInTimeZone } from '../../../test/support/timeZone';

function describeStatus(colonyFields, entryFields, now = '2026-06-01T13:00:00Z') {
  const colony = createColony(colonyFields);
  const journal = entryFields.map((fields) => createEntry(colony.id, fields));
  const status = runInTimeZone('Europe/Berlin', () =>
    describeColonyStatus(colony, journal, new Date(now)),
  );
  return Object.values(status).filter(Boolean).join(' · ');
}

test.each([
  [
    '20 minutes across midnight',
    '2026-06-01T23:50+02:00',
    '2026-06-02T00:10+02:00',
    'Fed yesterday',
  ],
  ['a 23-hour day', '2026-03-29T00:30+01:00', '2026-03-30T00:10+02:00', 'Fed yesterday'],
  ['a 25-hour day', '2026-10-25T00:10+02:00', '2026-10-25T23:50+01:00', 'Fed today'],
  ['three days', '2026-06-01T12:00+02:00', '2026-06-04T08:00+02:00', 'Fed 3 days ago'],
])('days since feeding are calendar days: %s', (_, fedAt, now, expectedText) => {
  const feeding = { type: 'feeding', at: new Date(fedAt).toISOString() };

  expect(describeStatus({}, [feeding], now)).toBe(expectedText);
});

test('ignores entries dated after today', () => {
  const entries = [
    { type: 'feeding', at: '2027-06-01T12:00:00.000Z' },
    { type: 'watering', at: '2027-06-01T11:30:00.000Z' },
    { type: 'count', at: '2027-06-01T11:00:00.000Z', workers: 500 },
    { type: 'feeding', at: '2026-05-23T12:00:00.000Z' },
    { type: 'count', at: '2026-05-23T11:00:00.000Z', workers: 12 },
  ];

  expect(describeStatus({}, entries)).toBe('12 workers · Fed 9 days ago');
});

test.each([
  ['2026-06-01T08:00:00.000Z', 'Watered today'],
  ['2026-05-31T08:00:00.000Z', 'Watered yesterday'],
  ['2026-05-26T08:00:00.000Z', 'Watered 6 days ago'],
])('a watering at %s reads "%s" on 2026-06-01', (at, expectedText) => {
  expect(describeStatus({}, [{ type: 'watering', at }])).toBe(`Not fed yet · ${expectedText}`);
});

test('a later count of brood alone does not hide the worker count', () => {
  const entries = [
    { type: 'count', eggs: 12 },
    { type: 'count', workers: 5, at: '2026-05-23T11:00:00.000Z' },
  ];

  expect(describeStatus({}, entries)).toBe('5 workers · Not fed yet');
});

test('an archived colony has only its worker count', () => {
  const entries = [{ type: 'feeding' }, { type: 'watering' }, { type: 'count', workers: 5 }];

  expect(describeStatus({ stage: 'Archived' }, entries)).toBe('5 workers');
});

describe('at Founding', () => {
  test.each([
    ['a claustral queen', 'lasius-niger', [], 'No food needed until first workers'],
    [
      'a count of 0 workers',
      'lasius-niger',
      [{ type: 'count', workers: 0 }],
      '0 workers · No food needed until first workers',
    ],
    ['a counted worker', 'lasius-niger', [{ type: 'count', workers: 1 }], '1 worker · Not fed yet'],
    ['a feeding', 'lasius-niger', [{ type: 'feeding' }], 'Fed today'],
    ['a semi-claustral queen', 'harpegnathos-venator', [], 'Not fed yet'],
    ['a claustral queen with isFedWhileFounding', 'dinomyrmex-gigas', [], 'Not fed yet'],
    [
      'a count of brood alone',
      'lasius-niger',
      [{ type: 'count', eggs: 12 }],
      'No food needed until first workers',
    ],
    [
      'workers counted next year',
      'lasius-niger',
      [{ type: 'count', workers: 3, at: '2027-06-01T12:00:00.000Z' }],
      'No food needed until first workers',
    ],
    ['a species outside the catalog', null, [], 'Check if she needs food'],
    [
      'workers of a species outside the catalog',
      null,
      [{ type: 'count', workers: 2 }],
      '2 workers · Not fed yet',
    ],
  ])('the status with %s', (_, speciesId, entries, expectedText) => {
    expect(describeStatus({ stage: 'Founding', speciesId }, entries)).toBe(expectedText);
  });
});
