import { createStore } from 'zustand/vanilla';

import { StorageError, type TypedStorage } from '~/db/storage';
import type { ColonyInput } from '~/lib/forms/colonyForm';
import { buildColony, editColonyFields } from '~/lib/records/colonyFields';
import { mergeByVersion } from '~/lib/records/versions';
import type { PhotoSelection } from '~/types/photos';
import type { Colony, ColonyRecord } from '~/types/records';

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

  findRecord(colonyId: string): ColonyRecord | undefined {
    return this.state.getState().records.find(({ id }) => id === colonyId);
  }

  requireColony(colonyId: string): Colony {
    const colony = selectColony(this.state.getState(), colonyId);
    if (colony) return colony;
    throw new StorageError('recordDeleted', `colonyId "${colonyId}" is deleted or absent`);
  }

  async commitRecords(changedRecords: readonly ColonyRecord[]): Promise<void> {
    const previousRecords = this.state.getState().records;
    const records = mergeByVersion(previousRecords, changedRecords, (record) => record.id);
    if (records === previousRecords) return;
    await this.storage.writeValue('colonies', records);
    this.state.setState({ records });
    await this.photoFiles.removeDroppedPhotos(previousRecords, records);
  }

  /** A repeated call with the same `colonyId` updates that colony. */
  async addColony(colonyId: string, input: ColonyInput): Promise<void> {
    if (this.findRecord(colonyId)) return this.updateColony(colonyId, input);
    const { photo, ...values } = input;
    await this.commitWithCover(colonyId, photo, (cover) =>
      buildColony(colonyId, { ...values, coverPhotoPath: null, ...cover }),
    );
  }

  /** Writes nothing when `changes` equal the stored values. */
  async updateColony(colonyId: string, { photo, ...changes }: Partial<ColonyInput>): Promise<void> {
    const colony = this.requireColony(colonyId);
    await this.commitWithCover(colonyId, photo, (cover) =>
      editColonyFields(colony, { ...changes, ...cover }),
    );
  }

  /** A `stored` photo is no change: a sync may have replaced the cover after the form opened. */
  private commitWithCover(
    colonyId: string,
    photo: PhotoSelection | null | undefined,
    buildRecord: (cover: { coverPhotoPath?: string | null }) => Colony,
  ): Promise<void> {
    if (photo?.kind !== 'picked') {
      return this.commitRecords([buildRecord(photo === null ? { coverPhotoPath: null } : {})]);
    }
    return this.photoFiles.commitWithPhoto(colonyId, photo.uri, (coverPhotoPath) =>
      this.commitRecords([buildRecord({ coverPhotoPath })]),
    );
  }
}
