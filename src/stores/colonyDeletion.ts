import { getJournalKey } from '~/db/keys';
import type { TypedStorage } from '~/db/storage';
import { listEntries } from '~/lib/journal/entries';
import { getPhotoDirectory } from '~/lib/journal/photoPaths';
import { isWinningTombstone, mergeColonyRecords } from '~/lib/records/mergeColonyRecords';
import { buildRecoveredColony } from '~/lib/records/recoveredColony';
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
    await this.resolveOrphanedJournals();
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

  /**
   * For each journal without a live colony: removes its entries and photos if the colony's tombstone
   * wins, and otherwise recovers the colony. Never rejects, because each launch and sync repeats it.
   */
  async resolveOrphanedJournals(): Promise<void> {
    if (!this.storage.isWritable('colonies')) return;
    const records = new Map(
      this.colonies.state.getState().records.map((record) => [record.id, record]),
    );
    const colonyIds = new Set([
      ...records.keys(),
      ...this.journals.state.getState().journals.keys(),
    ]);
    for (const colonyId of colonyIds) {
      const record = records.get(colonyId);
      if (record?.deleted === false || !this.storage.isWritable(getJournalKey(colonyId))) continue;
      await this.resolveJournal(colonyId, record).catch((error) =>
        this.services.logger.logError('resolveJournal', error),
      );
    }
  }

  private async resolveJournal(colonyId: string, tombstone?: ColonyRecord): Promise<void> {
    const journal = this.journals.getJournal(colonyId);
    if (tombstone && isWinningTombstone(tombstone, journal)) {
      await this.journals.removeLiveEntries(colonyId);
      await this.storage.removeQuarantinedValues(getJournalKey(colonyId));
      await this.services.photoService.removePhotoDirectory(getPhotoDirectory(colonyId));
      return;
    }
    const oldestEntry = listEntries(journal).at(-1);
    if (oldestEntry)
      await this.colonies.commitRecords([buildRecoveredColony(oldestEntry, tombstone)]);
  }
}
