import { createContext, use, useEffect } from 'react';

import { startBackgroundSync, startForegroundSync } from '~/sync/autoSync';
import { startPreviewUpdates } from '~/sync/photoPreviews';
import type { SyncEngine } from '~/sync/syncEngine';

import { useIsAppActive } from './useIsAppActive';
import { useServices } from './useServices';
import { useRepository } from './useStores';

/** Null where the operating system runs the backup. */
export const SyncEngineContext = createContext<SyncEngine | null>(null);

/** Synchronizes the cloud, or the previews for the system's backup, with the loaded stores. */
export function useAutoSync(): void {
  const services = useServices();
  const repository = useRepository();
  const syncEngine = use(SyncEngineContext);
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!syncEngine) return;
    const startSync = isAppActive ? startForegroundSync : startBackgroundSync;
    return startSync(syncEngine, repository);
  }, [syncEngine, repository, isAppActive]);

  useEffect(() => {
    if (!services.previewStore) return;
    return startPreviewUpdates(services.previewStore, repository, services);
  }, [repository, services]);
}
