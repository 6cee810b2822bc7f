import * as fc from 'fast-check';

import {
  formatColonyAge,
  formatFullDate,
  formatClockTime,
  parseCalendarDate,
  toCalendarDate,
} from './dates';
import { runInTimeZone } from '../../../test/support/timeZone';

test('a founding date chosen in Honolulu is the same date in Auckland', () => {
  const foundedOn = runInTimeZone('Pacific/Honolulu', () =>
    toCalendarDate(new Date('2026-03-01T23:30:00-10:00')),
  );

  const shownDates = ['Pacific/Honolulu', 'Pacific/Auckland'].map((timeZone) =>
    runInTimeZone(timeZone, () => formatFullDate(parseCalendarDate(foundedOn))),
  );

  expect(shownDates).toEqual(['Mar 1, 2026', 'Mar 1, 2026']);
});

test('a calendar date round-trips through parsing and formatting in every time zone', () => {
  const timeZones = fc.constantFrom(
    'Pacific/Kiritimati',
    'America/Santiago',
    'Asia/Kathmandu',
    'Pacific/Pago_Pago',
  );
  const dates = fc.date({
    min: new Date('2000-01-01'),
    max: new Date('2040-01-01'),
    noInvalidDate: true,
  });

  fc.assert(
    fc.property(timeZones, dates, (timeZone, date) => {
      const calendarDate = date.toISOString().slice(0, 10);
      expect(runInTimeZone(timeZone, () => toCalendarDate(parseCalendarDate(calendarDate)))).toBe(
        calendarDate,
      );
    }),
    { seed: 1 },
  );
});

test.each([
  ['2027-07-15', 'Founded Jul 15, 2027'],
  ['2026-07-15', 'Founded today'],
  ['2026-07-14', 'Founded yesterday'],
  ['2026-06-01', 'Founded 44 days ago'],
  ['2025-06-01', 'Founded 13 months ago'],
  ['2023-07-15', 'Founded 3 years ago'],
])('formatColonyAge(%s) on 2026-07-15 returns "%s"', (foundedOn, expectedText) => {
  expect(formatColonyAge(foundedOn, new Date(2026, 6, 15))).toBe(expectedText);
});

test.each([
  [true, '22:15'],
  [false, '10:15 PM'],
])('formatClockTime with uses24HourClock %s returns %s', (uses24HourClock, expectedText) => {
  expect(formatClockTime(new Date(2026, 6, 15, 22, 15), uses24HourClock)).toBe(expectedText);
});
