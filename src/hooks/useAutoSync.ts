import { useEffect, useMemo } from 'react';

import { APP_VERSION } from '~/services/appVersion';
import { useColonyStore } from '~/stores/colonyStore';
import { useFavoriteStore } from '~/stores/favoriteStore';
import { useJournalStore } from '~/stores/journalStore';
import { requestSync } from '~/stores/sync/requestSync';
import type { SyncDependencies } from '~/stores/sync/runSync';

import { useIsAppActive } from './useIsAppActive';
import { useServices } from './useServices';

const SYNC_DEBOUNCE_MS = 2000;

/** Null where the operating system runs the backup. */
export function useSyncDependencies(): SyncDependencies | null {
  const { cloudStore, photoService } = useServices();
  return useMemo(
    () => cloudStore && { cloudStore, photoService, appVersion: APP_VERSION },
    [cloudStore, photoService],
  );
}

/** Syncs on mount, on each return to the foreground, and shortly after an edit. */
export function useAutoSync(): void {
  const dependencies = useSyncDependencies();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (dependencies && isAppActive) void requestSync(dependencies);
  }, [dependencies, isAppActive]);

  useEffect(() => {
    if (!dependencies) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const scheduleSync = (): void => {
      clearTimeout(timer);
      timer = setTimeout(() => requestSync(dependencies), SYNC_DEBOUNCE_MS);
    };
    const unsubscribers = [useColonyStore, useJournalStore, useFavoriteStore].map((store) =>
      store.subscribe(scheduleSync),
    );
    return () => {
      clearTimeout(timer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }, [dependencies]);
}
