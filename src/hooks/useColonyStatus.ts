import { describeColonyStatus, type ColonyStatus } from '~/lib/journal/colonyStatus';
import type { Colony } from '~/types/records';

import { useToday } from './useClock';
import { useIsJournalUnreadable, useJournal } from './useStores';

/** Null while the colony's journal is unreadable. */
export function useColonyStatus(colony: Colony): ColonyStatus | null {
  const today = useToday();
  const journal = useJournal(colony.id);
  return useIsJournalUnreadable(colony.id) ? null : describeColonyStatus(colony, journal, today);
}
