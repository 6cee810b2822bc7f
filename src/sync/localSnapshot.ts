import type { Journal } from '~/lib/journal/entries';
import type { Repository } from '~/stores/repository';
import type { ColonyRecord, FavoriteRecord } from '~/types/records';

import { FAVORITES_GROUP_ID, getCloudId } from './cloudIds';
import type { CloudRecord } from './cloudRecords';

/** The local records of one group. A write replaces a part, so an identical part is unchanged. */
export interface LocalGroup {
  colony?: ColonyRecord;
  journal?: Journal;
  favorites?: readonly FavoriteRecord[];
}

/** By group id. */
export type LocalSnapshot = ReadonlyMap<string, LocalGroup>;

export function takeSnapshot({
  colonyStore,
  journalStore,
  favoriteStore,
}: Repository): LocalSnapshot {
  const snapshot = new Map<string, LocalGroup>();
  for (const colony of colonyStore.getState().records) snapshot.set(colony.id, { colony });
  for (const [colonyId, journal] of journalStore.getState().journals) {
    snapshot.set(colonyId, { ...snapshot.get(colonyId), journal });
  }
  return snapshot.set(FAVORITES_GROUP_ID, { favorites: favoriteStore.getState().records });
}

export function isSameGroup(a: LocalGroup = {}, b: LocalGroup = {}): boolean {
  return a.colony === b.colony && a.journal === b.journal && a.favorites === b.favorites;
}

export function indexByCloudId({
  colony,
  journal,
  favorites,
}: LocalGroup): Map<string, CloudRecord> {
  const records = new Map<string, CloudRecord>();
  function addRecord(record: CloudRecord): void {
    records.set(getCloudId(record), record);
  }

  if (colony) addRecord({ kind: 'colony', record: colony });
  journal?.forEach((record) => addRecord({ kind: 'entry', record }));
  favorites?.forEach((record) => addRecord({ kind: 'favorite', record }));
  return records;
}
