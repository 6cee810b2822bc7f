import { create } from 'zustand';

import type { CloudFailureReason } from '~/types/cloud';

/** `localStorage` means that a record could not be read or written on this phone. */
export type SyncFailureReason = CloudFailureReason | 'localStorage';

export type SyncOutcome =
  | { status: 'complete'; skippedCount: number }
  | { status: 'failed'; reason: SyncFailureReason }
  | { status: 'accountChanged'; accountId: string };

interface SyncStoreState {
  isSyncing: boolean;
  /** The outcome of the last run since launch. */
  outcome: SyncOutcome | null;
}

export const useSyncStore = create<SyncStoreState>(() => ({ isSyncing: false, outcome: null }));
