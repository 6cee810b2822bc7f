import { createStore } from 'zustand/vanilla';

import type { TypedStorage } from '~/db/storage';
import { createVersion, mergeByVersion } from '~/lib/records/versions';
import type { FavoriteRecord } from '~/types/records';

export interface FavoriteState {
  records: readonly FavoriteRecord[];
}

export function selectFavoriteIds({ records }: FavoriteState): string[] {
  return records.filter((record) => !record.deleted).map((record) => record.speciesId);
}

export class FavoriteStore {
  readonly state = createStore<FavoriteState>(() => ({ records: [] }));

  constructor(private readonly storage: TypedStorage) {}

  async loadRecords(): Promise<void> {
    this.state.setState({ records: (await this.storage.readValue('favorites')) ?? [] });
  }

  async mergeRecords(incomingRecords: readonly FavoriteRecord[]): Promise<void> {
    const currentRecords = this.state.getState().records;
    const records = mergeByVersion(currentRecords, incomingRecords, (record) => record.speciesId);
    if (records === currentRecords) return;
    await this.storage.writeValue('favorites', records);
    this.state.setState({ records });
  }

  toggleFavorite(speciesId: string): Promise<void> {
    const { records } = this.state.getState();
    const currentRecord = records.find((record) => record.speciesId === speciesId);
    const version = createVersion(currentRecord);
    return this.mergeRecords([
      currentRecord?.deleted === false
        ? { speciesId, ...version, deleted: true }
        : { speciesId, addedAt: version.updatedAt, ...version, deleted: false },
    ]);
  }
}
