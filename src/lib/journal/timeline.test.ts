import { formatMonth } from '~/lib/time/dates';

import { sortJournal } from './entries';
import { buildTimeline } from './timeline';
import { createEntry } from '../../../dev/recordFactories';
import { runInTimeZone } from '../../../test/support/timeZone';

/** Brackets mark the first and last row of a day's card. */
function formatRow(row) {
  if (row.kind === 'month') return `${formatMonth(new Date(row.at))}:`;
  if (row.kind === 'photos') return row.entries.map(({ id }) => id).join('+');
  return `${row.isFirstOfDay ? '[' : ''}${row.event.id}${row.isLastOfDay ? ']' : ''}`;
}

/** `localTimesById` holds local times in Auckland, which is 12 or 13 hours ahead of UTC. */
function formatTimeline(localTimesById, { type = 'note', typeFilter = type, foundedOn } = {}) {
  return runInTimeZone('Pacific/Auckland', () => {
    const entries = Object.entries(localTimesById).map(([id, localTime]) =>
      createEntry('colony', { id, type, at: new Date(localTime).toISOString() }),
    );
    return buildTimeline(sortJournal(entries), { typeFilter, foundedOn }).map(formatRow).join(' ');
  });
}

test('groups entries by local day', () => {
  const times = {
    a: '2026-06-02T23:59',
    b: '2026-06-02T12:00',
    c: '2026-06-02T00:00',
    d: '2026-06-01T23:59',
  };

  expect(formatTimeline(times)).toBe('June 2026: [a b c] [d]');
});

test('keeps a 25-hour day in one card', () => {
  expect(formatTimeline({ a: '2026-04-05T23:50', b: '2026-04-05T00:10' })).toBe(
    'April 2026: [a b]',
  );
});

test('starts each local month with a heading', () => {
  const times = { a: '2026-06-01T00:00', b: '2026-05-31T23:59', c: '2025-05-31T12:00' };

  expect(formatTimeline(times)).toBe('June 2026: [a] May 2026: [b] May 2025: [c]');
});

test.each([
  ['2026-05-20', 'June 2026: [a] May 2026: [founding]'],
  ['2026-06-02', 'June 2026: [a founding]'],
  ['2026-06-03', 'June 2026: [founding] [a]'],
])('a founding on %s is in date order', (foundedOn, expectedRows) => {
  expect(formatTimeline({ a: '2026-06-02T00:00' }, { typeFilter: null, foundedOn })).toBe(
    expectedRows,
  );
});

test('a type filter omits the other types and the founding', () => {
  const options = { typeFilter: 'move', foundedOn: '2026-06-01' };

  expect(formatTimeline({ a: '2026-06-02T12:00' }, options)).toBe('');
});

test('the photo filter gives rows of three within each month', () => {
  const times = {
    a: '2026-06-09T12:00',
    b: '2026-06-08T12:00',
    c: '2026-06-07T12:00',
    d: '2026-06-06T12:00',
    e: '2026-05-05T12:00',
  };

  expect(formatTimeline(times, { type: 'photo' })).toBe('June 2026: a+b+c d May 2026: e');
});
