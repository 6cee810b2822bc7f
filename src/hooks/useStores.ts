import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { getJournalKey } from '~/db/keys';
import { isKeyUnreadable, type StorageStatus } from '~/db/storage';
import type { Journal } from '~/lib/journal/entries';
import type { ColonyState } from '~/stores/colonyStore';
import type { FavoriteState } from '~/stores/favoriteStore';
import { selectJournal, type JournalState } from '~/stores/journalStore';
import type { Repository } from '~/stores/repository';
import type { Settings } from '~/types/settings';

export const RepositoryContext = createContext<Repository | null>(null);

export function useRepository(): Repository {
  const repository = use(RepositoryContext);
  if (repository === null) throw new Error('useRepository was called outside RepositoryContext');
  return repository;
}

export function useColonyStore<T>(selector: (state: ColonyState) => T): T {
  return useStore(useRepository().colonyStore, selector);
}

export function useJournalStore<T>(selector: (state: JournalState) => T): T {
  return useStore(useRepository().journalStore, selector);
}

export function useFavoriteStore<T>(selector: (state: FavoriteState) => T): T {
  return useStore(useRepository().favoriteStore, selector);
}

export function useSettingsStore<T>(selector: (settings: Settings) => T): T {
  return useStore(useRepository().settingsStore, selector);
}

export function useStorageStatus<T>(selector: (status: StorageStatus) => T): T {
  return useStore(useRepository().storageStatusStore, selector);
}

export function useJournal(colonyId: string): Journal {
  return useJournalStore((state) => selectJournal(state, colonyId));
}

export function useIsJournalUnreadable(colonyId: string): boolean {
  return useStorageStatus((status) => isKeyUnreadable(status, getJournalKey(colonyId)));
}

/** True from the first listed cloud record until this device has every record and photo. */
export function useIsRestoring(): boolean {
  return useStore(useRepository().syncStateStore, (state) => state.firstRestore === 'started');
}
