import { applyTimeout } from '~/lib/async/applyTimeout';
import {
  CloudError,
  type CloudAvailability,
  type CloudPage,
  type CloudStore,
  type ThrottleError,
} from '~/types/cloud';

import { hasErrorCode, isThrottleError, toCloudError, toThrottleError } from './cloudKitErrors';
import type { NativeCloudStore, RecordInput, RecordResult } from './nativeCloudStore';
import { createRecordBatcher } from './recordBatcher';

const CLOUD_TIMEOUT_MS = 15_000;

const STATUS_REASONS = {
  noAccount: 'signedOut',
  restricted: 'restricted',
  unknown: 'unknown',
} as const;

function throwCloudError(error: unknown): never {
  throw toCloudError(error);
}

function ignoreMissingRecord(error: unknown): null {
  return hasErrorCode(error, 'unknownItem') ? null : throwCloudError(error);
}

export function createCloudKitStore(nativeStore: NativeCloudStore): CloudStore {
  let lastThrottle: ThrottleError | null = null;

  async function sendRequest<T>(request: () => Promise<T>): Promise<T> {
    if (lastThrottle && performance.now() < lastThrottle.retryTime) throw lastThrottle;
    try {
      return await request();
    } catch (error) {
      if (!isThrottleError(error)) throw error;
      lastThrottle = toThrottleError(error);
      throw lastThrottle;
    }
  }

  function sendTimedRequest<T>(request: () => Promise<T>): Promise<T> {
    return sendRequest(() => applyTimeout(request(), CLOUD_TIMEOUT_MS));
  }

  /** CloudKit reports a throttle for the request or for its records. This rejects for both. */
  function sendRecordRequest(request: () => Promise<RecordResult[]>): Promise<RecordResult[]> {
    return sendTimedRequest(async () => {
      const results = await request();
      const throttledResult = results.find(({ error }) => error && isThrottleError(error));
      if (throttledResult) throw throttledResult.error;
      return results;
    });
  }

  const batchRecordRead = createRecordBatcher((records) =>
    sendRecordRequest(() => nativeStore.fetchRecords(records.map(({ id }) => id))),
  );
  const batchRecordWrite = createRecordBatcher((records: RecordInput[]) =>
    sendRecordRequest(() => nativeStore.saveRecords(records)),
  );
  const batchRecordRemoval = createRecordBatcher((records) =>
    sendRecordRequest(() => nativeStore.deleteRecords(records.map(({ id }) => id))),
  );

  async function getAvailability(): Promise<CloudAvailability> {
    try {
      const status = await sendTimedRequest(() => nativeStore.getAccountStatus());
      return status === 'available'
        ? { available: true, accountId: await sendTimedRequest(() => nativeStore.getAccountId()) }
        : { available: false, error: new CloudError(STATUS_REASONS[status]) };
    } catch (error) {
      return { available: false, error: toCloudError(error) };
    }
  }

  async function fetchPage(cursor: string | null): Promise<CloudPage> {
    try {
      const page = await sendTimedRequest(() => nativeStore.fetchChanges(cursor));
      return {
        changedItems: page.changedRecords,
        removedIds: page.deletedIds,
        cursor: page.changeToken,
        isFirstPage: cursor === null,
        hasMore: page.moreComing,
      };
    } catch (error) {
      const isCursorExpired = cursor !== null && hasErrorCode(error, 'changeTokenExpired');
      return isCursorExpired ? fetchPage(null) : throwCloudError(error);
    }
  }

  return {
    isAvailable: getAvailability,
    createBackup: () => sendTimedRequest(() => nativeStore.createZone()).catch(throwCloudError),
    list: fetchPage,
    read: (id) => batchRecordRead({ id }).catch(ignoreMissingRecord),
    async write(id, json, version) {
      await batchRecordWrite({ id, json, version }).catch(throwCloudError);
    },
    readPhoto: (id) => sendRequest(() => nativeStore.fetchPhoto(id)).catch(ignoreMissingRecord),
    writePhoto: (id, bytes, version) =>
      sendRequest(() => nativeStore.savePhoto(id, bytes, version)).catch(throwCloudError),
    async remove(id) {
      await batchRecordRemoval({ id }).catch(ignoreMissingRecord);
    },
  };
}
