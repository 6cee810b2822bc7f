import { create } from 'zustand';

import { COLONIES_KEY } from '~/db/keys';
import { enqueueWrite } from '~/db/storage';
import { StorageError } from '~/db/storageError';
import type { ColonyInput } from '~/lib/forms/colonyForm';
import { createVersion, mergeByUpdatedAt } from '~/lib/sync/versions';
import type { PhotoService } from '~/types/photos';
import type { Colony, ColonyRecord, Stage } from '~/types/records';

import { loadValue, persistValue } from './persistence';
import { commitWithPhoto, removeDroppedPhotos } from './photoFiles';

interface ColonyState {
  records: readonly ColonyRecord[];
}

export const useColonyStore = create<ColonyState>(() => ({ records: [] }));

/** Returns undefined when the colony is deleted or absent. */
export function selectColony(state: ColonyState, colonyId: string | undefined): Colony | undefined {
  const record = state.records.find(({ id }) => id === colonyId);
  return record?.deleted ? undefined : record;
}

export function getColony(colonyId: string): Colony {
  const colony = selectColony(useColonyStore.getState(), colonyId);
  if (!colony) throw new StorageError('recordDeleted', `colonyId "${colonyId}" is deleted`);
  return colony;
}

export async function loadColonies(): Promise<void> {
  useColonyStore.setState({ records: await loadValue(COLONIES_KEY, []) });
}

/** Call it inside `enqueueWrite`. */
export async function commitColonies(
  photoService: PhotoService,
  changedRecords: readonly ColonyRecord[],
): Promise<void> {
  const previousRecords = useColonyStore.getState().records;
  const records = mergeByUpdatedAt(previousRecords, changedRecords, (record) => record.id);
  await persistValue(COLONIES_KEY, records);
  useColonyStore.setState({ records });
  await removeDroppedPhotos(photoService, previousRecords, records);
}

/** Creates or updates the colony. A repeated call with the same `colonyId` leaves one colony. */
export function saveColony(
  photoService: PhotoService,
  colonyId: string,
  { photo, ...fields }: ColonyInput,
): Promise<void> {
  return enqueueWrite(async () => {
    const isNew = useColonyStore.getState().records.every(({ id }) => id !== colonyId);
    const currentColony = isNew ? undefined : getColony(colonyId);
    const version = createVersion(currentColony);
    const createdAt = currentColony?.createdAt ?? version.updatedAt;
    const currentPath = currentColony?.coverPhotoPath ?? null;
    await commitWithPhoto(photoService, { colonyId, photo, currentPath }, (coverPhotoPath) =>
      commitColonies(photoService, [
        { id: colonyId, ...fields, coverPhotoPath, createdAt, ...version, deleted: false },
      ]),
    );
  });
}

export function setColonyStage(
  photoService: PhotoService,
  colonyId: string,
  stage: Stage,
): Promise<void> {
  return enqueueWrite(async () => {
    const colony = getColony(colonyId);
    await commitColonies(photoService, [{ ...colony, stage, ...createVersion(colony) }]);
  });
}
