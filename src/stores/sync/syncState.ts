import { SYNC_STATE_KEY } from '~/db/keys';
import { enqueueWrite, readValue, writeValue } from '~/db/storage';

interface StoredSyncState {
  /** The cloud account that this phone backs up to; null before the first run. */
  accountId: string | null;
  /** The release that could not read `skippedVersions`. */
  appVersion: string | null;
  skippedVersions: Record<string, string>;
}

const INITIAL_STATE: StoredSyncState = { accountId: null, appVersion: null, skippedVersions: {} };

export function readSyncState(): Promise<StoredSyncState> {
  return readValue(SYNC_STATE_KEY, INITIAL_STATE);
}

/** Writes only when `changes` differ from the stored state. */
export function updateSyncState(changes: Partial<StoredSyncState>): Promise<void> {
  return enqueueWrite(async () => {
    const previousState = await readSyncState();
    const state = { ...previousState, ...changes };
    if (JSON.stringify(state) !== JSON.stringify(previousState)) {
      await writeValue(SYNC_STATE_KEY, state);
    }
  });
}

export function resetSyncState(accountId: string): Promise<void> {
  return enqueueWrite(() => writeValue(SYNC_STATE_KEY, { ...INITIAL_STATE, accountId }));
}
