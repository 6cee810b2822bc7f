import { enqueueWrite } from '~/db/storage';
import { StorageError } from '~/db/storageError';
import { settleAll } from '~/lib/async/settleAll';
import { getPhotoColonyId, getPhotoPath } from '~/lib/journal/photoPaths';
import { getCloudId, type SyncItem } from '~/lib/sync/cloudRecords';
import type { LocalItem } from '~/lib/sync/syncContext';
import { serializeVersion } from '~/lib/sync/versions';
import type { PhotoService } from '~/types/photos';

import { commitColonies, useColonyStore } from '../colonyStore';
import { purgeDeletedColonies } from '../deleteColony';
import { commitFavorites, useFavoriteStore } from '../favoriteStore';
import { commitEntries, getJournal, useJournalStore } from '../journalStore';

// A change replaces one list of records, so a sync after an edit derives only that list's items.
const itemsByRecordList = new WeakMap<object, LocalItem[]>();

function toLocalItem(item: SyncItem): LocalItem {
  return { item, cloudId: getCloudId(item), version: serializeVersion(item.record) };
}

export function getLocalItems(): Map<string, LocalItem> {
  const itemsById = new Map<string, LocalItem>();

  function addRecords<T>(records: readonly T[], toSyncItem: (record: T) => SyncItem): void {
    const items = itemsByRecordList.get(records) ?? records.map(toSyncItem).map(toLocalItem);
    itemsByRecordList.set(records, items);
    items.forEach((localItem) => itemsById.set(localItem.cloudId, localItem));
  }

  addRecords(useColonyStore.getState().records, (record) => ({ kind: 'colony', record }));
  for (const journal of useJournalStore.getState().journals.values()) {
    addRecords(journal, (record) => ({ kind: 'entry', record }));
  }
  addRecords(useFavoriteStore.getState().records, (record) => ({ kind: 'favorite', record }));
  return itemsById;
}

function isPhotoReferenced(path: string): boolean {
  const records = [...useColonyStore.getState().records, ...getJournal(getPhotoColonyId(path))];
  return records.some((record) => getPhotoPath(record) === path);
}

export async function storeCloudPhoto(
  photoService: PhotoService,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  try {
    await enqueueWrite(async () => {
      if (isPhotoReferenced(path)) await photoService.writePhoto(path, bytes);
    });
  } catch (cause) {
    throw new StorageError('writeFailed', `cannot write photo "${path}"`, { cause });
  }
}

/** Attempts the write of every storage key, then rejects with the first error. */
export function mergeCloudItems(photoService: PhotoService, items: SyncItem[]): Promise<void> {
  const colonies = items.filter((item) => item.kind === 'colony').map((item) => item.record);
  const entries = items.filter((item) => item.kind === 'entry').map((item) => item.record);
  const favorites = items.filter((item) => item.kind === 'favorite').map((item) => item.record);
  const journalIds = [...new Set(entries.map((entry) => entry.colonyId))];
  const colonyIds = new Set([...journalIds, ...colonies.map((colony) => colony.id)]);

  return enqueueWrite(() => {
    const commits = journalIds.map((colonyId) => {
      const journalEntries = entries.filter((entry) => entry.colonyId === colonyId);
      return commitEntries(photoService, colonyId, journalEntries);
    });
    if (colonies.length > 0) commits.push(commitColonies(photoService, colonies));
    if (favorites.length > 0) commits.push(commitFavorites(favorites));
    return settleAll(commits).finally(() => purgeDeletedColonies(photoService, colonyIds));
  });
}
