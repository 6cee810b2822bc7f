import { createStore } from 'zustand/vanilla';

import type { TypedStorage } from '~/db/storage';
import { StorageError } from '~/db/storageError';
import type { ColonyInput } from '~/lib/forms/colonyForm';
import { createVersion, mergeByVersion } from '~/lib/records/versions';
import type { Colony, ColonyRecord, Stage } from '~/types/records';

import type { PhotoFiles } from './photoFiles';

export interface ColonyState {
  records: readonly ColonyRecord[];
}

/** Returns undefined when the colony is deleted or absent. */
export function selectColony(state: ColonyState, colonyId: string | undefined): Colony | undefined {
  const record = state.records.find(({ id }) => id === colonyId);
  return record?.deleted ? undefined : record;
}

export class ColonyStore {
  readonly state = createStore<ColonyState>(() => ({ records: [] }));

  constructor(
    private readonly storage: TypedStorage,
    private readonly photoFiles: PhotoFiles,
  ) {}

  async loadRecords(): Promise<void> {
    this.state.setState({ records: (await this.storage.readValue('colonies')) ?? [] });
  }

  requireColony(colonyId: string): Colony {
    const colony = selectColony(this.state.getState(), colonyId);
    if (colony) return colony;
    throw new StorageError('recordDeleted', `colonyId "${colonyId}" is deleted or absent`);
  }

  async commitRecords(changedRecords: readonly ColonyRecord[]): Promise<void> {
    const previousRecords = this.state.getState().records;
    const records = mergeByVersion(previousRecords, changedRecords, (record) => record.id);
    await this.storage.writeValue('colonies', records);
    this.state.setState({ records });
    await this.photoFiles.removeDroppedPhotos(previousRecords, records);
  }

  async saveColony(colonyId: string, { photo, ...fields }: ColonyInput): Promise<void> {
    const isNew = this.state.getState().records.every(({ id }) => id !== colonyId);
    const currentColony = isNew ? undefined : this.requireColony(colonyId);
    const version = createVersion(currentColony);
    const createdAt = currentColony?.createdAt ?? version.updatedAt;
    const currentPath = currentColony?.coverPhotoPath ?? null;
    await this.photoFiles.commitWithPhoto({ colonyId, photo, currentPath }, (coverPhotoPath) =>
      this.commitRecords([
        { id: colonyId, ...fields, coverPhotoPath, createdAt, ...version, deleted: false },
      ]),
    );
  }

  async setColonyStage(colonyId: string, stage: Stage): Promise<void> {
    const colony = this.requireColony(colonyId);
    await this.commitRecords([{ ...colony, stage, ...createVersion(colony) }]);
  }
}
