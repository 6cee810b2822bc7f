import { collapseWhitespace } from '~/lib/text/collapseWhitespace';

import { listEntries, sortJournal, type Journal } from './entries';

const MAX_FOOD_COUNT = 8;
/** The number of newest records that are read from the colony's own journal, and from each other. */
const OWN_RECORD_COUNT = 60;
const OTHER_RECORD_COUNT = 10;

// A Latin, Arabic or CJK semicolon or comma, except a comma between two digits ("0,5 ml") and any
// separator in parentheses ("Seeds (chia, poppy)").
const FOOD_SEPARATOR_PATTERN =
  /(?:[;\u061b；]|(?<!\d)[,\u060c，、]|[,\u060c，、](?!\d))(?![^(]*\))/;

function splitFoods(foodList: string): string[] {
  return foodList
    .split(FOOD_SEPARATOR_PATTERN)
    .map(collapseWhitespace)
    .filter((food) => food !== '');
}

function isSameFood(food: string, otherFood: string): boolean {
  return food.toLowerCase() === otherFood.toLowerCase();
}

/** Equal for two lists of the same foods, in any order and letter case. */
function getFoodListKey(foodList: string): string {
  return splitFoods(foodList.toLowerCase()).sort().join();
}

export function includesFood(foodList: string, food: string): boolean {
  return splitFoods(foodList).some((listedFood) => isSameFood(listedFood, food));
}

/** Removes `food` from the comma-separated `foodList`, or appends it if it is absent. */
export function toggleFood(foodList: string, food: string): string {
  const otherFoods = splitFoods(foodList).filter((listedFood) => !isSameFood(listedFood, food));
  return (includesFood(foodList, food) ? otherFoods : [...otherFoods, food]).join(', ');
}

/** The amount of the newest recent feeding that had exactly the foods of `foodList`. */
export function findLastAmount(journal: Journal, foodList: string): string | null {
  const key = getFoodListKey(foodList);
  const feedings = listEntries(journal.slice(0, OWN_RECORD_COUNT), 'feeding');
  return feedings.find(({ food }) => getFoodListKey(food) === key)?.amount ?? null;
}

/** Distinct single foods, newest first. Those of `ownJournal` precede those of other colonies. */
export function listRecentFoods(journals: Journal[], ownJournal: Journal = []): string[] {
  const records = [
    ...ownJournal.slice(0, OWN_RECORD_COUNT),
    ...sortJournal(journals.flatMap((journal) => journal.slice(0, OTHER_RECORD_COUNT))),
  ];
  const recentFoods: string[] = [];
  for (const food of listEntries(records, 'feeding').flatMap((entry) => splitFoods(entry.food))) {
    if (!recentFoods.some((recentFood) => isSameFood(recentFood, food))) recentFoods.push(food);
    if (recentFoods.length === MAX_FOOD_COUNT) break;
  }
  return recentFoods;
}
