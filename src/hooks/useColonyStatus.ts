import { getJournalKey } from '~/db/keys';
import { isKeyUnreadable } from '~/db/storage';
import { t } from '~/i18n';
import { describeColonyStatus, isDiapauseSeason } from '~/lib/journal/colonyStatus';
import { selectJournal } from '~/stores/journalStore';
import type { Colony } from '~/types/records';

import { useToday } from './useClock';
import { useJournalStore, useSettingsStore, useStorageStatus } from './useStores';

export interface ColonyStatus {
  /** Empty for an archived colony without a count. */
  summary: string;
  diapauseNote: string | null;
}

export function useIsJournalUnreadable(colonyId: string): boolean {
  return useStorageStatus((state) => isKeyUnreadable(state, getJournalKey(colonyId)));
}

export function useColonyStatus(colony: Colony): ColonyStatus {
  const today = useToday();
  const hemisphere = useSettingsStore((state) => state.hemisphere);
  const journal = useJournalStore((state) => selectJournal(state, colony.id));
  const isJournalUnreadable = useIsJournalUnreadable(colony.id);
  return {
    summary: isJournalUnreadable
      ? t('colonies.journalUnreadable')
      : describeColonyStatus(colony, journal, today),
    diapauseNote: isDiapauseSeason(colony, hemisphere, today) ? t('colonies.diapauseSeason') : null,
  };
}
