import type { Repository } from '~/stores/repository';

// The transitions of `SyncState.firstRestore`.

export async function startFirstRestore(repository: Repository): Promise<void> {
  if (repository.syncStateStore.getState().firstRestore !== 'pending') return;
  await repository.updateSyncState({ firstRestore: 'started' });
}

export function finishFirstRestore(repository: Repository): Promise<void> {
  return repository.updateSyncState({ firstRestore: 'finished' });
}
