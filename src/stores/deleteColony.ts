import { getJournalKey } from '~/db/keys';
import { enqueueWrite } from '~/db/storage';
import { listEntries } from '~/lib/journal/entries';
import { getPhotoDirectory } from '~/lib/journal/photoPaths';
import { createVersion } from '~/lib/sync/versions';
import type { PhotoService } from '~/types/photos';

import { commitColonies, getColony, useColonyStore } from './colonyStore';
import { commitEntries, createEntryTombstone, getJournal } from './journalStore';
import { assertWritable } from './persistence';

async function purgeColony(photoService: PhotoService, colonyId: string): Promise<void> {
  assertWritable(getJournalKey(colonyId));
  const tombstones = listEntries(getJournal(colonyId)).map(createEntryTombstone);
  if (tombstones.length > 0) await commitEntries(photoService, colonyId, tombstones);
  await photoService.removePhotoDirectory(getPhotoDirectory(colonyId));
}

/**
 * Deletes the entries, then the photos, of each of `colonyIds` that has a tombstone. It never
 * rejects, because the next launch or sync repeats it. Call it inside `enqueueWrite`.
 */
export async function purgeDeletedColonies(
  photoService: PhotoService,
  colonyIds?: ReadonlySet<string>,
): Promise<void> {
  const { records } = useColonyStore.getState();
  const tombstones = records.filter(({ id, deleted }) => deleted && (colonyIds?.has(id) ?? true));
  await Promise.allSettled(tombstones.map(({ id }) => purgeColony(photoService, id)));
}

export function deleteColony(photoService: PhotoService, colonyId: string): Promise<void> {
  return enqueueWrite(async () => {
    assertWritable(getJournalKey(colonyId));
    const version = createVersion(getColony(colonyId));
    await commitColonies(photoService, [{ id: colonyId, ...version, deleted: true }]);
    await purgeDeletedColonies(photoService, new Set([colonyId]));
  });
}
