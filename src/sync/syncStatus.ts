import { StorageError } from '~/db/storage';
import { t } from '~/i18n';
import { TimeoutError } from '~/lib/async/applyTimeout';
import { CloudError, type CloudFailureReason } from '~/types/cloud';

import { AccountChangedError } from './verifyAccount';

/** `accountChanged` and `backupDeleted` pause the backup until the user confirms. */
export type SyncProblem =
  | { reason: CloudFailureReason | 'deviceStorage' | 'backupDeleted' }
  | { reason: 'accountChanged'; accountId: string }
  | { reason: 'skippedRecords'; count: number };

/** `totalCount` includes the items that an earlier run downloaded. */
export interface DownloadProgress {
  phase: 'records' | 'photos';
  doneCount: number;
  totalCount: number;
}

export interface SyncStatus {
  isSyncing: boolean;
  /** Whether a run since launch has confirmed that the cloud has every local change. */
  isUpToDate: boolean;
  /** Why the last run did not complete. It is cleared once another run has listed the cloud. */
  problem: SyncProblem | null;
  /** The last progress that a download reported since launch. */
  progress: DownloadProgress | null;
}

export function toSyncProblem(error: unknown): SyncProblem {
  if (error instanceof AccountChangedError) {
    return { reason: 'accountChanged', accountId: error.accountId };
  }
  if (error instanceof CloudError) {
    return { reason: error.reason === 'backupMissing' ? 'backupDeleted' : error.reason };
  }
  if (error instanceof TimeoutError) return { reason: 'timeout' };
  return { reason: error instanceof StorageError ? 'deviceStorage' : 'unknown' };
}

export function describeSyncProblem(problem: SyncProblem): string {
  return problem.reason === 'skippedRecords'
    ? t('backup.skipped', { count: problem.count })
    : t(`backup.reason.${problem.reason}`);
}
