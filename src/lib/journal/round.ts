import type { EntryInput } from '~/lib/forms/entryForm';
import { toCalendarDate } from '~/lib/time/dates';
import type { Colony, EntryOfType } from '~/types/records';
import type { RoundCare, Settings } from '~/types/settings';

import { findLastFeeding, isFedToday, isFoodNeedUnknown, needsNoFood } from './colonyStatus';
import type { Journal } from './entries';

export interface RoundChoices {
  care: RoundCare;
  at: string;
  /** Null defaults to each colony's last food. */
  food: string | null;
  excludedColonyIds: Settings['roundExcludedColonyIds'];
  /** The colonies that are fed despite a `skipReason`. */
  addedColonyIds: readonly string[];
  /** By colony id, the food typed for an added colony that has no other. */
  typedFoods: Partial<Record<string, string | null>>;
}

type Feeding = Pick<EntryOfType<'feeding'>, 'food' | 'amount'>;
type SkipReason = 'needsNoFood' | 'unknownFoodNeed' | 'alreadyFed' | 'noLastFood';

export interface ColonyPlan {
  colony: Colony;
  /** False if `foundedOn` is after the round's date. Such a colony cannot be selected. */
  isFounded: boolean;
  isSelected: boolean;
  /** Why the round skips this colony's feeding. `isFeedingAdded` overrides it. */
  skipReason: SkipReason | null;
  isFeedingAdded: boolean;
  /** True when an added feeding takes its food from `typedFoods`. */
  needsTypedFood: boolean;
  /** What the round records for the colony if it is selected. */
  feeding: Feeding | null;
}

export interface RoundEntry {
  colony: Colony;
  input: EntryInput;
}

export const MIN_ROUND_COLONY_COUNT = 2;

export function isActiveColony(colony: Colony): boolean {
  return colony.stage !== 'Archived';
}

function findDefaultFeeding(journal: Journal, { food, at }: RoundChoices): Feeding | null {
  if (food !== null) return { food, amount: null };
  const lastFeeding = findLastFeeding(journal, new Date(at));
  return lastFeeding ? { food: lastFeeding.food, amount: lastFeeding.amount } : null;
}

function findSkipReason(
  colony: Colony,
  journal: Journal,
  choices: RoundChoices,
): SkipReason | null {
  const date = new Date(choices.at);
  if (choices.care === 'watering') return null;
  if (isFedToday(journal, date)) return 'alreadyFed';
  if (needsNoFood(colony, journal, date)) return 'needsNoFood';
  if (isFoodNeedUnknown(colony, journal, date)) return 'unknownFoodNeed';
  return findDefaultFeeding(journal, choices) ? null : 'noLastFood';
}

function planColony(colony: Colony, journal: Journal, choices: RoundChoices): ColonyPlan {
  const { care, at, excludedColonyIds, addedColonyIds, typedFoods } = choices;
  const skipReason = findSkipReason(colony, journal, choices);
  const isFeedingAdded = skipReason !== null && addedColonyIds.includes(colony.id);
  const isFed = care !== 'watering' && (skipReason === null || isFeedingAdded);
  const isFounded = colony.foundedOn <= toCalendarDate(new Date(at));
  const isExcluded = excludedColonyIds[care]?.includes(colony.id);
  // Without a watering, selecting a skipped colony and adding its feeding are the same choice.
  const isSelected = isFounded && (care === 'feeding' && skipReason ? isFeedingAdded : !isExcluded);

  const defaultFeeding = findDefaultFeeding(journal, choices);
  const typedFood = typedFoods[colony.id];
  const typedFeeding = typedFood ? { food: typedFood, amount: null } : null;
  return {
    colony,
    isFounded,
    isSelected,
    skipReason,
    isFeedingAdded,
    needsTypedFood: isSelected && isFeedingAdded && defaultFeeding === null,
    feeding: isFed ? (defaultFeeding ?? typedFeeding) : null,
  };
}

/** One plan for each active colony, in the order of `colonies`. */
export function planRound(
  colonies: readonly Colony[],
  journals: ReadonlyMap<string, Journal>,
  choices: RoundChoices,
): ColonyPlan[] {
  return colonies
    .filter(isActiveColony)
    .map((colony) => planColony(colony, journals.get(colony.id) ?? [], choices));
}

export function listRoundEntries(plans: ColonyPlan[], { care, at }: RoundChoices): RoundEntry[] {
  const entries: RoundEntry[] = [];
  for (const { colony, feeding } of plans.filter(({ isSelected }) => isSelected)) {
    if (feeding) entries.push({ colony, input: { type: 'feeding', at, ...feeding } });
    if (care !== 'feeding') entries.push({ colony, input: { type: 'watering', at } });
  }
  return entries;
}

export function listColonyIds(entries: readonly RoundEntry[]): string[] {
  return [...new Set(entries.map(({ colony }) => colony.id))];
}
