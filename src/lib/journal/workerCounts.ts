import { isSameDay } from 'date-fns/isSameDay';

import { t } from '~/i18n';
import { formatInteger } from '~/i18n/formatInteger';
import { formatShortDate } from '~/lib/time/dates';
import type { EntryOfType, EntryRecord } from '~/types/records';

import type { Journal } from './entries';

export interface WorkerCount {
  /** Milliseconds since the epoch. */
  time: number;
  workers: number;
}

/** False for a count of brood alone. */
export function isWorkerCount(
  record: EntryRecord,
): record is EntryOfType<'count'> & { workers: number } {
  return !record.deleted && record.type === 'count' && record.workers !== null;
}

/** Oldest count first. */
export function listWorkerCounts(journal: Journal): WorkerCount[] {
  return journal
    .filter(isWorkerCount)
    .map(({ at, workers }) => ({ time: Date.parse(at), workers }))
    .reverse();
}

/** The change between the last two counts, as in "+46 since Jun 2". */
export function describeLastChange(counts: readonly WorkerCount[], today: Date): string {
  if (counts.length < 2) return t('chart.firstCount');
  const [previous, last] = counts.slice(-2);
  const difference = last.workers - previous.workers;
  const sign = difference > 0 ? '+' : '−';
  const change =
    difference === 0 ? t('chart.noChange') : sign + formatInteger(Math.abs(difference));
  return isSameDay(previous.time, last.time)
    ? t('chart.changeSinceLastCount', { change })
    : t('chart.changeSinceDate', { change, date: formatShortDate(new Date(previous.time), today) });
}

/** The chart's accessibility label. `counts` is not empty. */
export function summarizeGrowth(counts: readonly WorkerCount[], today: Date): string {
  const [first, last] = [counts[0], counts[counts.length - 1]].map(({ workers, time }) =>
    t('chart.countOnDate', {
      workers: t('journal.workers', { count: workers }),
      date: formatShortDate(new Date(time), today),
    }),
  );
  return t('chart.summary', { count: counts.length, first, last });
}
