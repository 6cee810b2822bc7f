import { settleAll } from '~/lib/async/settleAll';
import { serializeVersion } from '~/lib/records/versions';
import type { Repository } from '~/stores/repository';

import { getCloudId, type SyncItem } from './cloudRecords';

type LocalItem = { item: SyncItem; cloudId: string; version: string };

// A change replaces one list of records, so a sync after an edit derives only that list's items.
const itemsByRecordList = new WeakMap<object, LocalItem[]>();

function toLocalItem(item: SyncItem): LocalItem {
  return { item, cloudId: getCloudId(item), version: serializeVersion(item.record) };
}

export function getLocalItems(repository: Repository): Map<string, LocalItem> {
  const itemsById = new Map<string, LocalItem>();

  function addRecords<T>(records: readonly T[], toSyncItem: (record: T) => SyncItem): void {
    const items = itemsByRecordList.get(records) ?? records.map(toSyncItem).map(toLocalItem);
    itemsByRecordList.set(records, items);
    items.forEach((localItem) => itemsById.set(localItem.cloudId, localItem));
  }

  addRecords(repository.colonyStore.getState().records, (record) => ({ kind: 'colony', record }));
  for (const journal of repository.journalStore.getState().journals.values()) {
    addRecords(journal, (record) => ({ kind: 'entry', record }));
  }
  addRecords(repository.favoriteStore.getState().records, (record) => ({
    kind: 'favorite',
    record,
  }));
  return itemsById;
}

/** Attempts the write of every storage key, then rejects with the first error. */
export function mergeCloudItems(repository: Repository, items: SyncItem[]): Promise<void> {
  const colonies = items.filter((item) => item.kind === 'colony').map((item) => item.record);
  const entries = items.filter((item) => item.kind === 'entry').map((item) => item.record);
  const favorites = items.filter((item) => item.kind === 'favorite').map((item) => item.record);
  const journalIds = [...new Set(entries.map((entry) => entry.colonyId))];

  const merges = journalIds.map((colonyId) => {
    const journalEntries = entries.filter((entry) => entry.colonyId === colonyId);
    return repository.mergeEntries(colonyId, journalEntries);
  });
  if (colonies.length > 0) merges.push(repository.mergeColonies(colonies));
  if (favorites.length > 0) merges.push(repository.mergeFavorites(favorites));
  return settleAll(merges).finally(repository.purgeDeletedColonies);
}
