import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { t } from '~/i18n';
import { findSpecies } from '~/lib/catalog/catalog';
import { shiftMonth } from '~/lib/time/seasons';
import type { Colony } from '~/types/records';
import type { Hemisphere } from '~/types/time';

import { findLatestEntry, listEntries, type Journal } from './entries';

function describeWorkers(journal: Journal): string | null {
  const workerCount = findLatestEntry(journal, 'count')?.workers ?? null;
  return workerCount === null ? null : t('journal.workers', { count: workerCount });
}

/** A claustral queen lives on her reserves until her first workers appear. */
export function needsNoFood(colony: Colony, journal: Journal): boolean {
  return (
    colony.stage === 'Founding' &&
    findSpecies(colony.speciesId)?.foundingType === 'claustral' &&
    listEntries(journal, 'count').every(({ workers }) => !workers)
  );
}

function describeFeeding(colony: Colony, journal: Journal, today: Date): string | null {
  if (colony.stage === 'Archived') return null;
  const feeding = findLatestEntry(journal, 'feeding');
  if (!feeding) {
    return t(needsNoFood(colony, journal) ? 'colonies.noFoodNeeded' : 'colonies.notFed');
  }
  const dayCount = differenceInCalendarDays(today, feeding.at);
  return dayCount <= 0 ? t('colonies.fedToday') : t('colonies.fedDaysAgo', { count: dayCount });
}

/** The last worker count and the days since feeding, as in "86 workers · Fed today". */
export function describeColonyStatus(colony: Colony, journal: Journal, today: Date): string {
  return [describeWorkers(journal), describeFeeding(colony, journal, today)]
    .filter((text) => text !== null)
    .join(' · ');
}

export function isDiapauseSeason(colony: Colony, hemisphere: Hemisphere, today: Date): boolean {
  const diapauseMonths = findSpecies(colony.speciesId)?.diapauseMonths ?? [];
  const northernMonth = shiftMonth(today.getMonth() + 1, hemisphere);
  return colony.stage !== 'Archived' && diapauseMonths.includes(northernMonth);
}
