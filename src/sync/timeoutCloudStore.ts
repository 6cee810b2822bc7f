import { applyTimeout } from '~/lib/async/applyTimeout';
import type { CloudStore } from '~/types/cloud';

export const SYNC_TIMEOUT_MS = 15_000;

/** Wraps `cloudStore` so that each call rejects after SYNC_TIMEOUT_MS. */
export function createTimeoutCloudStore(cloudStore: CloudStore): CloudStore {
  const limitDuration = <T>(call: Promise<T>): Promise<T> => applyTimeout(call, SYNC_TIMEOUT_MS);
  return {
    isAvailable: () => limitDuration(cloudStore.isAvailable()),
    list: () => limitDuration(cloudStore.list()),
    read: (id) => limitDuration(cloudStore.read(id)),
    write: (id, json, version) => limitDuration(cloudStore.write(id, json, version)),
    // planPhotoTasks applies this call's timeout, because it keeps a late result.
    readPhoto: (id) => cloudStore.readPhoto(id),
    writePhoto: (id, bytes, version) => limitDuration(cloudStore.writePhoto(id, bytes, version)),
    remove: (id) => limitDuration(cloudStore.remove(id)),
  };
}
