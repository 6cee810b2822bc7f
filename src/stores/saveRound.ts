import type { RoundEntry } from '~/lib/journal/round';

import type { Repository } from './repository';

export interface SavedRoundEntry extends RoundEntry {
  id: string;
}

export interface RoundResult {
  /** Those of earlier attempts included. */
  savedEntries: SavedRoundEntry[];
  failures: (RoundEntry & { error: unknown })[];
}

/**
 * Never rejects, and continues after a failed write. A retry passes the previous `savedEntries`,
 * so that no colony gets a second entry of a type.
 */
export async function saveRound(
  repository: Repository,
  createId: () => string,
  entries: readonly RoundEntry[],
  savedEntries: readonly SavedRoundEntry[] = [],
): Promise<RoundResult> {
  const result: RoundResult = { savedEntries: [...savedEntries], failures: [] };
  for (const { colony, input } of entries) {
    const isSaved = savedEntries.some(
      (saved) => saved.colony.id === colony.id && saved.input.type === input.type,
    );
    if (isSaved) continue;
    await repository.addEntry({ id: createId(), colonyId: colony.id }, input).then(
      (id) => result.savedEntries.push({ colony, input, id }),
      (error: unknown) => result.failures.push({ colony, input, error }),
    );
  }
  return result;
}

/** Attempts every deletion, and rejects if one fails. A repeated call deletes the remainder. */
export async function undoRound(
  repository: Repository,
  savedEntries: readonly SavedRoundEntry[],
): Promise<void> {
  await Promise.all(
    savedEntries.map(({ id, colony }) => repository.deleteEntry({ id, colonyId: colony.id })),
  );
}
