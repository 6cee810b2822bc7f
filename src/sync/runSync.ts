import { hasUnreadableKeys } from '~/db/storage';
import { StorageError } from '~/db/storageError';
import { TimeoutError } from '~/lib/async/applyTimeout';
import {
  CloudError,
  isQuotaError,
  type CloudFailureReason,
  type CloudStore,
  type SyncState,
} from '~/types/cloud';

import { AccountChangedError, verifyAccount, type SyncConnection } from './syncContext';
import { planPhotoTasks, runPhotoTasks } from './syncPhotos';
import { downloadRecords, uploadRecords } from './syncRecords';

export type SyncOutcome =
  | { status: 'complete'; skippedCount: number }
  | { status: 'failed'; reason: CloudFailureReason | 'deviceStorage' }
  | { status: 'accountChanged'; accountId: string };

async function listCloudVersions(cloudStore: CloudStore): Promise<ReadonlyMap<string, string>> {
  let listing = await cloudStore.list();
  while (listing.hasMore) listing = await cloudStore.list();
  return listing.versions;
}

/** A skipped record is read again once its cloud version or the app's version changes. */
function getSkippedVersions(
  state: SyncState,
  cloudVersions: ReadonlyMap<string, string>,
  appVersion: string,
): Map<string, string> {
  const entries = state.appVersion === appVersion ? Object.entries(state.skippedVersions) : [];
  return new Map(entries.filter(([cloudId, version]) => cloudVersions.get(cloudId) === version));
}

function toSyncOutcome(error: unknown): SyncOutcome {
  if (error instanceof AccountChangedError) {
    return { status: 'accountChanged', accountId: error.accountId };
  }
  if (error instanceof CloudError) return { status: 'failed', reason: error.reason };
  if (error instanceof TimeoutError) return { status: 'failed', reason: 'timeout' };
  return { status: 'failed', reason: error instanceof StorageError ? 'deviceStorage' : 'unknown' };
}

/** One run: records down, records up, then photos. It never rejects. */
export async function runSync(
  connection: SyncConnection,
  isNextRunQueued: () => boolean,
): Promise<SyncOutcome> {
  const { repository, cloudStore, appVersion, logger } = connection;
  const deferredErrors: unknown[] = [];

  try {
    await verifyAccount(connection);
    const cloudVersions = await listCloudVersions(cloudStore);
    const state = repository.syncStateStore.getState();
    const skippedVersions = getSkippedVersions(state, cloudVersions, appVersion);
    const context = {
      ...connection,
      cloudVersions,
      skippedVersions,
      deferredErrors,
      isNextRunQueued,
    };

    await downloadRecords(context);
    await repository.updateSyncState({
      appVersion,
      skippedVersions: Object.fromEntries(skippedVersions),
    });
    await uploadRecords(context).catch((error: unknown) => {
      if (isQuotaError(error)) deferredErrors.push(error);
      else throw error;
    });
    // The cloud's photos change only when the cloud has the records that explain the change.
    const { removals, downloads, uploads } = planPhotoTasks(context);
    await runPhotoTasks(
      context,
      deferredErrors.some(isQuotaError) ? downloads : [...removals, ...downloads, ...uploads],
    );
    await verifyAccount(connection);

    if (deferredErrors.length > 0) return toSyncOutcome(deferredErrors[0]);
    if (hasUnreadableKeys(repository.storageStatusStore.getState())) {
      return { status: 'failed', reason: 'deviceStorage' };
    }
    const lastBackupAt = new Date().toISOString();
    if (!isNextRunQueued()) await repository.updateSettings({ lastBackupAt });
    return { status: 'complete', skippedCount: skippedVersions.size };
  } catch (error) {
    logger.logError('runSync', error);
    return toSyncOutcome(error);
  }
}
