import type { StoreApi } from 'zustand/vanilla';

import type { DataServices } from '~/services/services';
import type { Repository } from '~/stores/repository';
import type { CloudStore } from '~/types/cloud';

import type { CloudIndex } from './cloudIndex';
import type { IndexCheckpoint } from './indexCheckpoint';
import type { SyncStatus } from './syncStatus';

export interface SyncServices extends DataServices {
  cloudStore: CloudStore;
}

/** The state that all runs share. */
export interface SyncContext extends SyncServices {
  repository: Repository;
  statusStore: StoreApi<SyncStatus>;
  checkpoint: IndexCheckpoint;
  /** The photo transfers in flight, by cloud id. A transfer outlives a run that ends or times out. */
  activeTransfers: Map<string, Promise<void>>;
}

/** The state of one run. */
export interface SyncRun extends SyncContext {
  cloudIndex: CloudIndex;
  /** The groups with a downloaded record that could not be stored. */
  failedGroupIds: Set<string>;
  /** These errors fail the run without stopping it. */
  deferredErrors: unknown[];
}

/** The number of records in one cloud request. */
const BATCH_SIZE = 100;

export function splitIntoBatches<T>(values: readonly T[]): T[][] {
  return Array.from({ length: Math.ceil(values.length / BATCH_SIZE) }, (_, index) =>
    values.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}
