import { createContext, use, useEffect } from 'react';

import type { SyncEngine } from '~/sync/syncEngine';

import { useIsAppActive } from './useIsAppActive';
import { useRepository } from './useStores';

const SYNC_DEBOUNCE_MS = 2000;

/** Null where the operating system runs the backup. */
export const SyncEngineContext = createContext<SyncEngine | null>(null);

/** Syncs on mount, on each return to the foreground, and shortly after an edit. */
export function useAutoSync(): void {
  const syncEngine = use(SyncEngineContext);
  const { colonyStore, journalStore, favoriteStore } = useRepository();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (isAppActive) void syncEngine?.requestSync();
  }, [syncEngine, isAppActive]);

  useEffect(() => {
    if (!syncEngine) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const scheduleSync = (): void => {
      clearTimeout(timer);
      timer = setTimeout(syncEngine.requestSync, SYNC_DEBOUNCE_MS);
    };
    const unsubscribers = [colonyStore, journalStore, favoriteStore].map((store) =>
      store.subscribe(scheduleSync),
    );
    return () => {
      clearTimeout(timer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }, [syncEngine, colonyStore, journalStore, favoriteStore]);
}
