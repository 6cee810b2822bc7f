import { listEntries, sortJournal, type Journal } from './entries';

const MAX_FOOD_COUNT = 8;
/** How far back in the colony's own journal, and in each other journal, a food counts as recent. */
const OWN_ENTRY_COUNT = 60;
const OTHER_ENTRY_COUNT = 5;

export interface RecentFood {
  food: string;
  /** The amount that this colony last got of the food; empty if it never had it. */
  amount: string;
}

/** Distinct foods, ignoring letter case: the colony's own first, then those of other colonies. */
export function listRecentFoods(
  journals: ReadonlyMap<string, Journal>,
  colonyId: string,
): RecentFood[] {
  const ownRecords = journals.get(colonyId)?.slice(0, OWN_ENTRY_COUNT) ?? [];
  const otherRecords = sortJournal(
    [...journals.values()].flatMap((journal) => journal.slice(0, OTHER_ENTRY_COUNT)),
  );

  const foodsByKey = new Map<string, RecentFood>();
  for (const entry of listEntries([...ownRecords, ...otherRecords], 'feeding')) {
    const { food } = entry;
    if (foodsByKey.has(food.toLowerCase())) continue;
    const amount = entry.colonyId === colonyId ? entry.amount : null;
    foodsByKey.set(food.toLowerCase(), { food, amount: amount ?? '' });
  }
  return [...foodsByKey.values()].slice(0, MAX_FOOD_COUNT);
}
