import { enqueueWrite } from '~/db/storage';
import { StorageError } from '~/db/storageError';
import { settleAll } from '~/lib/async/settleAll';
import { getPhotoColonyId, getPhotoPath } from '~/lib/journal/photoPaths';
import { getCloudId, type SyncItem } from '~/lib/sync/cloudRecords';
import type { PhotoService } from '~/types/photos';

import { commitColonies, useColonyStore } from '../colonyStore';
import { purgeDeletedColonies } from '../deleteColony';
import { commitFavorites, useFavoriteStore } from '../favoriteStore';
import { commitEntries, getJournal, useJournalStore } from '../journalStore';

export function getLocalItems(): Map<string, SyncItem> {
  const itemsById = new Map<string, SyncItem>();
  const addItem = (item: SyncItem): void => void itemsById.set(getCloudId(item), item);

  for (const record of useColonyStore.getState().records) addItem({ kind: 'colony', record });
  for (const journal of Object.values(useJournalStore.getState().journals)) {
    for (const record of journal) addItem({ kind: 'entry', record });
  }
  for (const record of useFavoriteStore.getState().records) addItem({ kind: 'favorite', record });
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
