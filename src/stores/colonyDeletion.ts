import { getJournalKey } from '~/db/keys';
import type { TypedStorage } from '~/db/storage';
import { getPhotoDirectory } from '~/lib/journal/photoPaths';
import { isWinningTombstone, mergeColonyRecords } from '~/lib/records/mergeColonyRecords';
import { createVersion, findNewestVersion } from '~/lib/records/versions';
import type { DataServices } from '~/services/services';
import type { ColonyRecord } from '~/types/records';

import type { ColonyStore } from './colonyStore';
import type { JournalStore } from './journalStore';

/** The changes that compare a colony's tombstone with its journal. */
export class ColonyDeletion {
  constructor(
    private readonly storage: TypedStorage,
    private readonly colonies: ColonyStore,
    private readonly journals: JournalStore,
    private readonly services: DataServices,
  ) {}

  async deleteColony(colonyId: string): Promise<void> {
    this.storage.assertWritable(getJournalKey(colonyId));
    const records = [this.colonies.requireColony(colonyId), ...this.journals.getJournal(colonyId)];
    const version = createVersion(findNewestVersion(records));
    await this.colonies.commitRecords([{ id: colonyId, ...version, deleted: true }]);
    await this.purgeColony(colonyId);
  }

  /** Ignores a tombstone whose journal is unreadable, since that journal may have newer entries. */
  async mergeColonies(cloudRecords: readonly ColonyRecord[]): Promise<void> {
    const records = cloudRecords
      .filter(({ id, deleted }) => !deleted || this.storage.isWritable(getJournalKey(id)))
      .map((record) =>
        mergeColonyRecords(
          this.colonies.findRecord(record.id),
          record,
          this.journals.getJournal(record.id),
        ),
      );
    await this.colonies.commitRecords(records);
  }

  /** Removes the live entries and the photos of each colony whose tombstone wins. */
  async purgeDeletedColonies(): Promise<void> {
    for (const record of this.colonies.state.getState().records) {
      const isJournalLoaded = this.storage.isWritable(getJournalKey(record.id));
      if (isJournalLoaded && isWinningTombstone(record, this.journals.getJournal(record.id))) {
        await this.purgeColony(record.id);
      }
    }
  }

  /** Never rejects, because the next launch or sync repeats it. */
  private async purgeColony(colonyId: string): Promise<void> {
    try {
      await this.journals.removeLiveEntries(colonyId);
      await this.services.photoService.removePhotoDirectory(getPhotoDirectory(colonyId));
    } catch (error) {
      this.services.logger.logError('purgeColony', error);
    }
  }
}
