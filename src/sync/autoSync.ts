import type { Repository } from '~/stores/repository';

import type { SyncEngine } from './syncEngine';
import type { SyncProblem } from './syncStatus';

const EDIT_DEBOUNCE_MS = 2000;
const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 60_000;

/** The engine retries a throttle. Every other reason requires a user action. */
const TRANSIENT_REASONS: SyncProblem['reason'][] = ['offline', 'timeout', 'unknown'];

type StopAutoSync = () => void;

/** Syncs now, shortly after each edit, and with exponential backoff after a transient problem. */
export function startForegroundSync(engine: SyncEngine, repository: Repository): StopAutoSync {
  let editTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  const unsubscribeFromEdits = repository.subscribeToEdits(() => {
    clearTimeout(editTimer);
    editTimer = setTimeout(() => syncPendingChanges(engine), EDIT_DEBOUNCE_MS);
  });

  const unsubscribeFromStatus = engine.statusStore.subscribe((status, previousStatus) => {
    if (status.isSyncing === previousStatus.isSyncing) return;
    clearTimeout(retryTimer);
    if (status.isSyncing) return;
    if (status.problem && TRANSIENT_REASONS.includes(status.problem.reason)) {
      retryTimer = setTimeout(engine.requestSync, retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    } else {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    }
  });

  void engine.requestSync();
  return () => {
    unsubscribeFromEdits();
    unsubscribeFromStatus();
    clearTimeout(editTimer);
    clearTimeout(retryTimer);
  };
}

/** Syncs pending changes without a debounce, because the system is about to suspend the app. */
export function startBackgroundSync(engine: SyncEngine, repository: Repository): StopAutoSync {
  syncPendingChanges(engine);
  return repository.subscribeToEdits(() => syncPendingChanges(engine));
}

function syncPendingChanges(engine: SyncEngine): void {
  if (!engine.statusStore.getState().isUpToDate) void engine.requestSync();
}
