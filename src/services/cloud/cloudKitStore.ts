import { requireNativeModule } from 'expo';

import type { CloudAvailability, CloudStore } from '~/types/cloud';

import {
  getFailureReason,
  isRecordMissing,
  isZoneMissing,
  throwCloudError,
} from './cloudKitErrors';
import type { NativeCloudStore, RecordInput, RecordResult } from './nativeCloudStore';
import { createRecordBatcher } from './recordBatcher';
import { createZoneIndex } from './zoneIndex';

export async function getAvailability(nativeStore: NativeCloudStore): Promise<CloudAvailability> {
  try {
    switch (await nativeStore.getAccountStatus()) {
      case 'available':
        return { available: true, accountId: await nativeStore.getAccountId() };
      case 'restricted':
        return { available: false, reason: 'restricted' };
      case 'noAccount':
        return { available: false, reason: 'signedOut' };
      default:
        return { available: false, reason: 'unknown' };
    }
  } catch (error) {
    return { available: false, reason: getFailureReason(error) };
  }
}

function ignoreMissingRecord(error: unknown): null {
  return isRecordMissing(error) ? null : throwCloudError(error);
}

/** Throws where the native module is absent: on Android and in Expo Go. */
export function createCloudKitStore(): CloudStore {
  const nativeStore = requireNativeModule<NativeCloudStore>('CloudStore');
  const zoneIndex = createZoneIndex(nativeStore);

  /** When the zone is missing, creates it and calls `sendRequest` once more. */
  async function saveInZone<T>(sendRequest: () => Promise<T>): Promise<T> {
    try {
      return await sendRequest();
    } catch (error) {
      if (!isZoneMissing(error)) throw error;
      zoneIndex.discardSnapshot();
      await nativeStore.createZone();
      return sendRequest();
    }
  }

  /** CloudKit reports a missing zone for the request or for each record. This rejects for both. */
  async function saveRecords(records: RecordInput[]): Promise<RecordResult[]> {
    const results = await nativeStore.saveRecords(records);
    const zoneError = results.map(({ error }) => error).find(isZoneMissing);
    if (zoneError) throw zoneError;
    return results;
  }

  const enqueueRead = createRecordBatcher((records) =>
    nativeStore.fetchRecords(records.map(({ id }) => id)),
  );
  const enqueueWrite = createRecordBatcher((records: RecordInput[]) =>
    saveInZone(() => saveRecords(records)),
  );

  return {
    isAvailable: () => getAvailability(nativeStore),
    list: () => zoneIndex.fetchNextPage().catch(throwCloudError),
    read: (id) => enqueueRead({ id }).catch(ignoreMissingRecord),
    readPhoto: (id) => nativeStore.fetchPhoto(id).catch(ignoreMissingRecord),
    write: async (id, json, version) => {
      await enqueueWrite({ id, json, version }).catch(throwCloudError);
    },
    writePhoto: (id, bytes, version) =>
      saveInZone(() => nativeStore.savePhoto(id, bytes, version)).catch(throwCloudError),
    remove: async (id) => {
      await nativeStore.deleteRecord(id).catch(ignoreMissingRecord);
    },
  };
}
