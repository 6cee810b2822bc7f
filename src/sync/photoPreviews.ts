import pLimit from 'p-limit';

import { listEntries } from '~/lib/journal/entries';
import type { DataServices, KeyValueStore } from '~/services/services';
import type { Repository } from '~/stores/repository';
import { MAX_PREVIEW_BYTES, type PreviewStore } from '~/types/photos';

/** Android's Auto Backup skips the whole app above 25 MB. */
const MAX_BACKUP_BYTES = 20_000_000;
/** For the records that are written before the next photo change or launch. */
const RESERVED_BYTES = 1_000_000;
/** SQLite's write-ahead log, which is backed up too, can hold a second copy of a value. */
const DATABASE_SIZE_FACTOR = 2;
const DEBOUNCE_MS = 1000;

function listPhotosNewestFirst({ colonyStore, journalStore }: Repository): string[] {
  const covers = colonyStore
    .getState()
    .records.flatMap((colony) =>
      colony.deleted || colony.coverPhotoPath === null
        ? []
        : { photoPath: colony.coverPhotoPath, at: colony.fieldVersions.cover.updatedAt },
    );
  const journals = [...journalStore.getState().journals.values()];
  return [...covers, ...journals.flatMap((journal) => listEntries(journal, 'photo'))]
    .sort((a, b) => (a.at < b.at ? 1 : -1))
    .map(({ photoPath }) => photoPath);
}

async function measureStoredBytes(keyValueStore: KeyValueStore): Promise<number> {
  let byteCount = 0;
  for (const key of await keyValueStore.getAllKeys()) {
    byteCount += new TextEncoder().encode((await keyValueStore.getItem(key)) ?? '').length;
  }
  return byteCount;
}

/** Keeps a preview of as many of the newest photos as fit the backup. Returns the stop function. */
export function startPreviewUpdates(
  previewStore: PreviewStore,
  repository: Repository,
  { keyValueStore, logger }: DataServices,
): () => void {
  const updateQueue = pLimit(1);
  let lastPhotoList: string | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function updatePreviews(): Promise<void> {
    const photoPaths = listPhotosNewestFirst(repository);
    if (photoPaths.join() === lastPhotoList) return;

    const databaseBytes = DATABASE_SIZE_FACTOR * (await measureStoredBytes(keyValueStore));
    const freeBytes = Math.max(0, MAX_BACKUP_BYTES - RESERVED_BYTES - databaseBytes);
    const expectedPaths = new Set(photoPaths.slice(0, Math.floor(freeBytes / MAX_PREVIEW_BYTES)));
    const existingPaths = new Set(previewStore.listPhotoPaths());
    for (const path of existingPaths) {
      if (!expectedPaths.has(path)) await previewStore.evictPreview(path);
    }
    for (const path of expectedPaths) {
      if (existingPaths.has(path)) continue;
      await previewStore
        .createPreview(path)
        .catch((error) => logger.logError('createPreview', error));
    }
    lastPhotoList = photoPaths.join();
  }

  function scheduleUpdate(): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      updateQueue(updatePreviews).catch((error) => logger.logError('updatePreviews', error));
    }, DEBOUNCE_MS);
  }

  scheduleUpdate();
  const unsubscribe = repository.subscribeToEdits(scheduleUpdate);
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
