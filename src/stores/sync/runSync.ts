import { StorageError } from '~/db/storageError';
import { TimeoutError } from '~/lib/async/applyTimeout';
import type { SyncContext } from '~/lib/sync/syncContext';
import { planPhotoTasks, runPhotoTasks } from '~/lib/sync/syncPhotos';
import { downloadRecords, uploadRecords } from '~/lib/sync/syncRecords';
import { createTimeoutCloudStore } from '~/lib/sync/timeoutCloudStore';
import { CloudError, isQuotaError, type CloudStore } from '~/types/cloud';
import type { PhotoService } from '~/types/photos';

import { hasUnreadableKeys, usePersistenceStore } from '../persistence';
import { getLocalItems, mergeCloudItems, storeCloudPhoto } from './localItems';
import { readSyncState, updateSyncState } from './syncState';
import type { SyncOutcome } from './syncStore';
import { AccountChangedError, verifyAccount } from './verifyAccount';

export interface SyncDependencies {
  cloudStore: CloudStore;
  photoService: PhotoService;
  appVersion: string;
}

async function listCloudVersions(cloudStore: CloudStore): Promise<ReadonlyMap<string, string>> {
  let listing = await cloudStore.list();
  while (listing.hasMore) listing = await cloudStore.list();
  return listing.versions;
}

/** A skipped record is read again once its cloud version or the app's version changes. */
async function loadSkippedVersions(
  cloudVersions: ReadonlyMap<string, string>,
  appVersion: string,
): Promise<Map<string, string>> {
  const state = await readSyncState();
  const entries = state.appVersion === appVersion ? Object.entries(state.skippedVersions) : [];
  return new Map(entries.filter(([cloudId, version]) => cloudVersions.get(cloudId) === version));
}

function toSyncOutcome(error: unknown): SyncOutcome {
  if (error instanceof AccountChangedError) {
    return { status: 'accountChanged', accountId: error.accountId };
  }
  if (error instanceof CloudError) return { status: 'failed', reason: error.reason };
  if (error instanceof TimeoutError) return { status: 'failed', reason: 'timeout' };
  return { status: 'failed', reason: error instanceof StorageError ? 'localStorage' : 'unknown' };
}

/** One run: records down, records up, then photos. It never rejects. */
export async function runSync(
  { photoService, appVersion, ...dependencies }: SyncDependencies,
  isNextRunQueued: () => boolean,
): Promise<SyncOutcome> {
  const cloudStore = createTimeoutCloudStore(dependencies.cloudStore);
  // These fail the run without stopping it: one unwritable journal must not block the others, and
  // a full cloud must not block photo downloads.
  const deferredErrors: unknown[] = [];
  const deferError = (error: unknown): void => void deferredErrors.push(error);

  try {
    await verifyAccount(cloudStore);
    const cloudVersions = await listCloudVersions(cloudStore);
    const skippedVersions = await loadSkippedVersions(cloudVersions, appVersion);
    const context: SyncContext = {
      cloudStore,
      photoService,
      cloudVersions,
      skippedVersions,
      isNextRunQueued,
      mergeItems: (items) => mergeCloudItems(photoService, items).catch(deferError),
      storePhoto: (path, bytes) => storeCloudPhoto(photoService, path, bytes),
      verifyAccount: () => verifyAccount(cloudStore),
    };

    await downloadRecords(context, getLocalItems());
    await updateSyncState({ appVersion, skippedVersions: Object.fromEntries(skippedVersions) });
    const localItems = getLocalItems();
    await uploadRecords(context, localItems).catch((error: unknown) => {
      if (isQuotaError(error)) deferError(error);
      else throw error;
    });
    // The cloud's photos change only when the cloud has the records that explain the change.
    const { removals, downloads, uploads } = planPhotoTasks(context, localItems);
    await runPhotoTasks(
      context,
      deferredErrors.some(isQuotaError) ? downloads : [...removals, ...downloads, ...uploads],
    );
    await verifyAccount(cloudStore);

    if (deferredErrors.length > 0) return toSyncOutcome(deferredErrors[0]);
    if (hasUnreadableKeys(usePersistenceStore.getState())) {
      return { status: 'failed', reason: 'localStorage' };
    }
    return { status: 'complete', skippedCount: skippedVersions.size };
  } catch (error) {
    return toSyncOutcome(error);
  }
}
