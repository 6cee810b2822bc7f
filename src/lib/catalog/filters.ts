import type { Difficulty, Region, Species } from '~/types/species';

/** An empty list selects every value. */
export interface CatalogFilters {
  regions: Region[];
  difficulties: Difficulty[];
  favoritesOnly: boolean;
  noDiapauseOnly: boolean;
}

export const EMPTY_FILTERS: CatalogFilters = {
  regions: [],
  difficulties: [],
  favoritesOnly: false,
  noDiapauseOnly: false,
};

/** Filters combine with AND; the values within one filter combine with OR. */
export function matchesFilters(
  species: Species,
  { regions, difficulties, favoritesOnly, noDiapauseOnly }: CatalogFilters,
  favoriteIds: readonly string[],
): boolean {
  return (
    (regions.length === 0 || regions.some((region) => species.regions.includes(region))) &&
    (difficulties.length === 0 || difficulties.includes(species.difficulty)) &&
    (!favoritesOnly || favoriteIds.includes(species.id)) &&
    (!noDiapauseOnly || species.diapauseRequirement === 'none')
  );
}

export function toggleValue<T>(values: readonly T[], value: T): T[] {
  return values.includes(value) ? values.filter((item) => item !== value) : [...values, value];
}
