import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';

import { t } from '~/i18n';
import { findSpecies } from '~/lib/catalog/catalog';
import type { Colony, EntryOfType } from '~/types/records';

import { findLatestEntry, omitFutureEntries, type Journal } from './entries';
import { isWorkerCount } from './workerCounts';

/** Each text is null where the colony has nothing to show. */
export interface ColonyStatus {
  workerText: string | null;
  feedingText: string | null;
  wateringText: string | null;
}

type CareType = 'feeding' | 'watering';

/** By day count. `t` is most of a status's cost, and the colonies of one round share these texts. */
const careTextCache: Record<CareType, Record<number, string>> = { feeding: {}, watering: {} };

function isAwaitingFirstWorkers(colony: Colony, journal: Journal): boolean {
  return (
    colony.stage === 'Founding' &&
    !journal.some((record) => isWorkerCount(record) && record.workers > 0)
  );
}

/** True at stage Founding if `isFedWhileFounding` is false, until a count has `workers` above 0. */
export function needsNoFood(colony: Colony, journal: Journal, today: Date): boolean {
  return (
    findSpecies(colony.speciesId)?.isFedWhileFounding === false &&
    isAwaitingFirstWorkers(colony, omitFutureEntries(journal, today))
  );
}

export function findLastFeeding(journal: Journal, today: Date): EntryOfType<'feeding'> | undefined {
  return findLatestEntry(omitFutureEntries(journal, today), 'feeding');
}

/** True for a founding queen of a species outside the catalog, until her first feeding or worker. */
export function isFoodNeedUnknown(colony: Colony, journal: Journal, today: Date): boolean {
  return (
    !findSpecies(colony.speciesId) &&
    isAwaitingFirstWorkers(colony, omitFutureEntries(journal, today)) &&
    !findLastFeeding(journal, today)
  );
}

export function isFedToday(journal: Journal, today: Date): boolean {
  const feeding = findLastFeeding(journal, today);
  return feeding !== undefined && isSameDay(feeding.at, today);
}

function formatCareText(type: CareType, dayCount: number): string {
  return dayCount === 0
    ? t(`colonies.${type}.today`)
    : t(`colonies.${type}.daysAgo`, { count: dayCount });
}

function describeLastCare(type: CareType, journal: Journal, today: Date): string | null {
  const entry = findLatestEntry(journal, type);
  if (!entry) return null;
  const dayCount = differenceInCalendarDays(today, entry.at);
  careTextCache[type][dayCount] ??= formatCareText(type, dayCount);
  return careTextCache[type][dayCount];
}

function describeUnfedColony(colony: Colony, journal: Journal, today: Date): string {
  if (needsNoFood(colony, journal, today)) return t('colonies.noFoodNeeded');
  return t(
    isFoodNeedUnknown(colony, journal, today) ? 'colonies.checkFoodNeed' : 'colonies.notFed',
  );
}

export function describeColonyStatus(colony: Colony, journal: Journal, today: Date): ColonyStatus {
  const currentJournal = omitFutureEntries(journal, today);
  const lastCount = currentJournal.find(isWorkerCount);
  const workerText = lastCount ? t('journal.workers', { count: lastCount.workers }) : null;
  if (colony.stage === 'Archived') return { workerText, feedingText: null, wateringText: null };
  return {
    workerText,
    feedingText:
      describeLastCare('feeding', currentJournal, today) ??
      describeUnfedColony(colony, currentJournal, today),
    wateringText: describeLastCare('watering', currentJournal, today),
  };
}
