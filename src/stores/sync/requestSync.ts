import { updateSettings } from '../settingsStore';
import { runSync, type SyncDependencies } from './runSync';
import { resetSyncState } from './syncState';
import { useSyncStore, type SyncOutcome } from './syncStore';

let activeRuns: Promise<void> | null = null;
let isNextRunQueued = false;

async function recordBackupTime(outcome: SyncOutcome): Promise<SyncOutcome> {
  if (outcome.status !== 'complete') return outcome;
  try {
    await updateSettings({ lastBackupAt: new Date().toISOString() });
    return outcome;
  } catch {
    return { status: 'failed', reason: 'localStorage' };
  }
}

async function runQueuedSyncs(dependencies: SyncDependencies): Promise<void> {
  useSyncStore.setState({ isSyncing: true });
  while (isNextRunQueued) {
    isNextRunQueued = false;
    const outcome = await runSync(dependencies, () => isNextRunQueued);
    // With a run queued, this run may have left its photos to that one.
    if (!isNextRunQueued) useSyncStore.setState({ outcome: await recordBackupTime(outcome) });
  }
  activeRuns = null;
  useSyncStore.setState({ isSyncing: false });
}

/** Starts a run, or queues one behind the active run. Resolves when no run is left. */
export function requestSync(dependencies: SyncDependencies): Promise<void> {
  isNextRunQueued = true;
  activeRuns ??= runQueuedSyncs(dependencies);
  return activeRuns;
}

export async function confirmCloudAccount(
  dependencies: SyncDependencies,
  accountId: string,
): Promise<void> {
  await updateSettings({ lastBackupAt: null });
  await resetSyncState(accountId);
  await requestSync(dependencies);
}
