import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';

import { t } from '~/i18n';
import { findSpecies } from '~/lib/catalog/catalog';
import { shiftMonth } from '~/lib/time/seasons';
import type { Colony, EntryOfType } from '~/types/records';
import type { Hemisphere } from '~/types/time';

import { findLatestEntry, listEntries, omitFutureEntries, type Journal } from './entries';

/** True for a founding queen who lives on her reserves, until a count has her first workers. */
export function needsNoFood(colony: Colony, journal: Journal, today: Date): boolean {
  return (
    colony.stage === 'Founding' &&
    findSpecies(colony.speciesId)?.isFedWhileFounding === false &&
    listEntries(omitFutureEntries(journal, today), 'count').every(({ workers }) => !workers)
  );
}

export function findLastFeeding(journal: Journal, today: Date): EntryOfType<'feeding'> | undefined {
  return findLatestEntry(omitFutureEntries(journal, today), 'feeding');
}

export function isFedToday(journal: Journal, today: Date): boolean {
  const feeding = findLastFeeding(journal, today);
  return feeding !== undefined && isSameDay(feeding.at, today);
}

function describeWorkers(journal: Journal, today: Date): string | null {
  const workerCount = findLatestEntry(omitFutureEntries(journal, today), 'count')?.workers ?? null;
  return workerCount === null ? null : t('journal.workers', { count: workerCount });
}

function describeFeeding(colony: Colony, journal: Journal, today: Date): string | null {
  if (colony.stage === 'Archived') return null;
  const feeding = findLastFeeding(journal, today);
  if (!feeding) {
    return t(needsNoFood(colony, journal, today) ? 'colonies.noFoodNeeded' : 'colonies.notFed');
  }
  const dayCount = differenceInCalendarDays(today, feeding.at);
  return dayCount === 0 ? t('colonies.fedToday') : t('colonies.fedDaysAgo', { count: dayCount });
}

/** The last worker count and the days since feeding, as in "86 workers · Fed today". */
export function describeColonyStatus(colony: Colony, journal: Journal, today: Date): string {
  return [describeWorkers(journal, today), describeFeeding(colony, journal, today)]
    .filter((text) => text !== null)
    .join(' · ');
}

export function isDiapauseSeason(colony: Colony, hemisphere: Hemisphere, today: Date): boolean {
  const diapauseMonths = findSpecies(colony.speciesId)?.diapauseMonths ?? [];
  const northernMonth = shiftMonth(today.getMonth() + 1, hemisphere);
  return colony.stage !== 'Archived' && diapauseMonths.includes(northernMonth);
}
