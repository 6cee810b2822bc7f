import { t } from '~/i18n';
import { describeColonyStatus, type ColonyStatus } from '~/lib/journal/colonyStatus';
import type { Colony } from '~/types/records';

import { useToday } from './useClock';
import { useIsJournalUnreadable, useIsRestoring, useJournal } from './useStores';

/** Null while the colony's journal is unreadable. */
export function useColonyStatus(colony: Colony): ColonyStatus | null {
  const today = useToday();
  const journal = useJournal(colony.id);
  const isRestoring = useIsRestoring();
  if (useIsJournalUnreadable(colony.id)) return null;
  if (isRestoring && journal.length === 0) {
    return { workerText: null, feedingText: t('colonies.restoring'), wateringText: null };
  }
  return describeColonyStatus(colony, journal, today);
}
