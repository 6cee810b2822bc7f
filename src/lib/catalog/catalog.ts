import { SPECIES_LIST } from '~/generated/speciesList';
import type { Region, Species } from '~/types/species';

const SPECIES_BY_ID = new Map(SPECIES_LIST.map((species) => [species.id, species]));

/** Returns undefined for a null id, and for an id that a newer release of the app synced here. */
export function findSpecies(speciesId: string | null): Species | undefined {
  return speciesId === null ? undefined : SPECIES_BY_ID.get(speciesId);
}

export function getSpecies(speciesId: string): Species {
  const species = findSpecies(speciesId);
  if (!species) throw new Error(`speciesId "${speciesId}" is not in the catalog`);
  return species;
}

export function listNativeRegions({ regions, introducedRegions }: Species): Region[] {
  return regions.filter((region) => !introducedRegions.includes(region));
}
