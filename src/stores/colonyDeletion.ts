import { getJournalKey } from '~/db/keys';
import type { TypedStorage } from '~/db/storage';
import { listEntries } from '~/lib/journal/entries';
import { getPhotoDirectory } from '~/lib/journal/photoPaths';
import { createVersion } from '~/lib/records/versions';
import type { DataServices } from '~/services/services';

import type { ColonyStore } from './colonyStore';
import { createEntryTombstone, type JournalStore } from './journalStore';

/** The changes that involve both a colony's tombstone and its journal. */
export class ColonyDeletion {
  constructor(
    private readonly storage: TypedStorage,
    private readonly colonies: ColonyStore,
    private readonly journals: JournalStore,
    private readonly services: DataServices,
  ) {}

  async deleteColony(colonyId: string): Promise<void> {
    this.storage.assertWritable(getJournalKey(colonyId));
    const version = createVersion(this.colonies.requireColony(colonyId));
    await this.colonies.commitRecords([{ id: colonyId, ...version, deleted: true }]);
    await this.purgeDeletedColonies();
  }

  /** Never rejects, because the next launch or sync repeats it. */
  async purgeDeletedColonies(): Promise<void> {
    for (const { id, deleted } of this.colonies.state.getState().records) {
      if (!deleted || !this.storage.isWritable(getJournalKey(id))) continue;
      try {
        const tombstones = listEntries(this.journals.getJournal(id)).map(createEntryTombstone);
        if (tombstones.length > 0) await this.journals.mergeRecords(id, tombstones);
        await this.services.photoService.removePhotoDirectory(getPhotoDirectory(id));
      } catch (error) {
        this.services.logger.logError('purgeColony', error);
      }
    }
  }
}
