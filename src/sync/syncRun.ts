import type { DataServices } from '~/services/services';
import type { Repository } from '~/stores/repository';
import type { CloudStore } from '~/types/cloud';

import type { CloudIndex } from './cloudIndex';

export interface SyncServices extends DataServices {
  cloudStore: CloudStore;
}

/** `totalCount` includes the items that an earlier run downloaded. */
export interface DownloadProgress {
  phase: 'records' | 'photos';
  doneCount: number;
  totalCount: number;
}

/** What the steps of one run share. */
export interface SyncRun extends SyncServices {
  repository: Repository;
  cloudIndex: CloudIndex;
  /** The cloud records that this run could not read or store. It neither writes nor removes them. */
  protectedIds: Set<string>;
  /** These errors fail the run without stopping it. */
  deferredErrors: unknown[];
  reportProgress(progress: DownloadProgress): void;
}

/** The number of records in one cloud request. */
const BATCH_SIZE = 100;

export function splitIntoBatches<T>(values: readonly T[]): T[][] {
  return Array.from({ length: Math.ceil(values.length / BATCH_SIZE) }, (_, index) =>
    values.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}
