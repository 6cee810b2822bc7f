import { create } from 'zustand';

import { FAVORITES_KEY } from '~/db/keys';
import { enqueueWrite } from '~/db/storage';
import { createVersion, mergeByUpdatedAt } from '~/lib/sync/versions';
import type { FavoriteRecord } from '~/types/records';

import { loadValue, persistValue } from './persistence';

interface FavoriteState {
  records: readonly FavoriteRecord[];
}

export const useFavoriteStore = create<FavoriteState>(() => ({ records: [] }));

export function selectFavoriteIds({ records }: FavoriteState): string[] {
  return records.filter((record) => !record.deleted).map((record) => record.speciesId);
}

export async function loadFavorites(): Promise<void> {
  useFavoriteStore.setState({ records: await loadValue(FAVORITES_KEY, []) });
}

/** Call it inside `enqueueWrite`. */
export async function commitFavorites(changedRecords: readonly FavoriteRecord[]): Promise<void> {
  const currentRecords = useFavoriteStore.getState().records;
  const records = mergeByUpdatedAt(currentRecords, changedRecords, (record) => record.speciesId);
  await persistValue(FAVORITES_KEY, records);
  useFavoriteStore.setState({ records });
}

export function toggleFavoriteSpecies(speciesId: string): Promise<void> {
  return enqueueWrite(() => {
    const { records } = useFavoriteStore.getState();
    const currentRecord = records.find((record) => record.speciesId === speciesId);
    const version = createVersion(currentRecord);
    return commitFavorites([
      currentRecord?.deleted === false
        ? { speciesId, ...version, deleted: true }
        : { speciesId, addedAt: version.updatedAt, ...version, deleted: false },
    ]);
  });
}
