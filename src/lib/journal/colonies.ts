import { findSpecies } from '~/lib/catalog/catalog';
import { normalizeSearchText } from '~/lib/text/normalizeSearchText';
import type { Colony, ColonyRecord, Stage } from '~/types/records';

/**
 * Zero-padded numbers sort "Q2" before "Q10". Intl.Collator does the same, but on Android each
 * comparison is a call into Java.
 */
function getSortKey({ stage, name, id }: Colony): string {
  const paddedName = normalizeSearchText(name).replace(/\d+/g, (digits) =>
    digits.padStart(12, '0'),
  );
  return `${stage === 'Archived' ? 1 : 0}${paddedName}\n${id}`;
}

/** The colonies that are not deleted, by name, with archived colonies last. */
export function listColonies(records: readonly ColonyRecord[]): Colony[] {
  return records
    .filter((record) => !record.deleted)
    .map((colony) => ({ colony, sortKey: getSortKey(colony) }))
    .sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1))
    .map(({ colony }) => colony);
}

/** The catalog's name or the typed one. Null for an unknown species. */
export function findSpeciesName({ speciesId, speciesName }: Colony): string | null {
  return findSpecies(speciesId)?.scientificName ?? speciesName;
}

export function countColoniesByStage(colonies: readonly Colony[]): Record<Stage, number> {
  const counts = { Founding: 0, Incipient: 0, Growing: 0, Mature: 0, Archived: 0 };
  for (const { stage } of colonies) counts[stage] += 1;
  return counts;
}
