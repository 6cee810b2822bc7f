import { enqueueWrite } from '~/db/storage';
import type { PhotoService } from '~/types/photos';

import { loadColonies } from './colonyStore';
import { purgeDeletedColonies } from './deleteColony';
import { loadFavorites } from './favoriteStore';
import { loadJournals } from './journalStore';
import { loadSettings } from './settingsStore';

/** Fills the stores and finishes an interrupted delete. `usePersistenceStore` lists failures. */
export function loadStores(photoService: PhotoService): Promise<void> {
  return enqueueWrite(async () => {
    await Promise.all([loadSettings(), loadFavorites(), loadColonies(), loadJournals()]);
    await purgeDeletedColonies(photoService);
  });
}
