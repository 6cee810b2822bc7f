import { getJournalKey } from '~/db/keys';
import { isKeyUnreadable } from '~/db/storage';
import { describeColonyStatus, type ColonyStatus } from '~/lib/journal/colonyStatus';
import type { Journal } from '~/lib/journal/entries';
import { selectJournal } from '~/stores/journalStore';
import type { Colony } from '~/types/records';

import { useToday } from './useClock';
import { useJournalStore, useStorageStatus } from './useStores';

export function useJournal(colonyId: string): Journal {
  return useJournalStore((state) => selectJournal(state, colonyId));
}

export function useIsJournalUnreadable(colonyId: string): boolean {
  return useStorageStatus((state) => isKeyUnreadable(state, getJournalKey(colonyId)));
}

/** Null while the colony's journal is unreadable. */
export function useColonyStatus(colony: Colony): ColonyStatus | null {
  const today = useToday();
  const journal = useJournal(colony.id);
  return useIsJournalUnreadable(colony.id) ? null : describeColonyStatus(colony, journal, today);
}
