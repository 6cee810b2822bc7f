import { findSpecies } from '~/lib/catalog/catalog';
import { shiftMonth } from '~/lib/time/seasons';
import type { Colony } from '~/types/records';
import type { Hemisphere } from '~/types/time';

import { findSpeciesName } from './colonies';
import { findLatestEntry, omitFutureEntries, type Journal } from './entries';
import { isWorkerCount } from './workerCounts';

type DiapauseHint = 'diapauseSeason' | 'diapauseNextMonth';
export type ColonyHint = DiapauseHint | 'firstWorkers' | 'unknownQueen';

/** The guide section that each hint opens. */
export const HINT_SECTIONS: Record<ColonyHint, { articleId: string; heading: string }> = {
  diapauseSeason: { articleId: 'ecology', heading: 'Winter rest' },
  firstWorkers: { articleId: 'founding', heading: 'The first workers' },
  unknownQueen: { articleId: 'taxonomy', heading: 'Identify your queen' },
  diapauseNextMonth: { articleId: 'ecology', heading: 'Winter rest' },
};

export function findDiapauseHint(
  colony: Colony,
  hemisphere: Hemisphere,
  today: Date,
): DiapauseHint | null {
  const species = findSpecies(colony.speciesId);
  if (!species || colony.stage === 'Archived') return null;
  const northernMonth = shiftMonth(today.getMonth() + 1, hemisphere);
  if (species.diapauseMonths.includes(northernMonth)) return 'diapauseSeason';
  const needsPreparation =
    species.diapauseRequirement === 'required' &&
    colony.stage !== 'Founding' &&
    species.diapauseMonths.includes((northernMonth % 12) + 1);
  return needsPreparation ? 'diapauseNextMonth' : null;
}

/** True at stage Founding, or if the last count has `pupae` above 0. */
export function shouldDelayDiapause(colony: Colony, journal: Journal, today: Date): boolean {
  const lastCount = findLatestEntry(omitFutureEntries(journal, today), 'count');
  return colony.stage === 'Founding' || Boolean(lastCount?.pupae);
}

/** The applicable hint with the highest priority. */
export function findColonyHint(
  colony: Colony,
  journal: Journal,
  hemisphere: Hemisphere,
  today: Date,
): ColonyHint | null {
  const diapauseHint = findDiapauseHint(colony, hemisphere, today);
  if (diapauseHint !== null || colony.stage !== 'Founding') return diapauseHint;
  const lastCount = omitFutureEntries(journal, today).find(isWorkerCount);
  if (lastCount && lastCount.workers > 0) return 'firstWorkers';
  return findSpeciesName(colony) === null ? 'unknownQueen' : null;
}
