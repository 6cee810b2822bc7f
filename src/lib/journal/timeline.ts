import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';

import { parseCalendarDate } from '~/lib/time/dates';
import type { EntryOfType, EntryType, JournalEntry } from '~/types/records';

import { listEntries, type Journal } from './entries';

export const PHOTO_COLUMN_COUNT = 3;

export type TimelineEvent = JournalEntry | { type: 'founding'; id: string; at: string };

/** Each event is a row of its own, so a day with hundreds of entries is virtualized too. */
export type TimelineRow = { key: string } & (
  | { kind: 'month'; at: string }
  | { kind: 'event'; event: TimelineEvent; isFirstOfDay: boolean; isLastOfDay: boolean }
  | { kind: 'photos'; entries: EntryOfType<'photo'>[] }
);

interface TimelineOptions {
  /** Null selects every type, and the founding. */
  typeFilter: EntryType | null;
  foundedOn: string;
}

/** `events` is newest first. A date is computed once for each period, not for each event. */
function groupByPeriod<Event extends TimelineEvent>(
  events: readonly Event[],
  getPeriodStart: (at: string) => Date,
): { start: string; events: Event[] }[] {
  const periods: { start: string; events: Event[] }[] = [];
  for (const event of events) {
    const period = periods.at(-1);
    if (period && event.at >= period.start) period.events.push(event);
    else periods.push({ start: getPeriodStart(event.at).toISOString(), events: [event] });
  }
  return periods;
}

/** The founding precedes every entry of its day, and follows an entry with an earlier date. */
function insertFounding(entries: JournalEntry[], foundedOn: string): TimelineEvent[] {
  const at = parseCalendarDate(foundedOn).toISOString();
  const laterCount = entries.filter((entry) => entry.at >= at).length;
  const founding = { type: 'founding', id: 'founding', at } as const;
  return [...entries.slice(0, laterCount), founding, ...entries.slice(laterCount)];
}

function buildEventRows(monthEvents: TimelineEvent[]): TimelineRow[] {
  return groupByPeriod(monthEvents, startOfDay).flatMap(({ events }) =>
    events.map((event, index) => ({
      kind: 'event',
      key: event.id,
      event,
      isFirstOfDay: index === 0,
      isLastOfDay: index === events.length - 1,
    })),
  );
}

function buildPhotoRows(monthEntries: EntryOfType<'photo'>[]): TimelineRow[] {
  const rows: TimelineRow[] = [];
  for (let index = 0; index < monthEntries.length; index += PHOTO_COLUMN_COUNT) {
    const entries = monthEntries.slice(index, index + PHOTO_COLUMN_COUNT);
    rows.push({ kind: 'photos', key: `photos-${entries[0].id}`, entries });
  }
  return rows;
}

function buildMonthRows<Event extends TimelineEvent>(
  allEvents: readonly Event[],
  buildRows: (monthEvents: Event[]) => TimelineRow[],
): TimelineRow[] {
  return groupByPeriod(allEvents, startOfMonth).flatMap(({ start, events }) => [
    { kind: 'month', key: start, at: start },
    ...buildRows(events),
  ]);
}

/** The list rows of a journal, newest first. The photo filter gives rows of a grid. */
export function buildTimeline(
  journal: Journal,
  { typeFilter, foundedOn }: TimelineOptions,
): TimelineRow[] {
  if (typeFilter === 'photo') return buildMonthRows(listEntries(journal, 'photo'), buildPhotoRows);
  const entries = listEntries(journal, typeFilter);
  const events = typeFilter === null ? insertFounding(entries, foundedOn) : entries;
  return buildMonthRows(events, buildEventRows);
}
