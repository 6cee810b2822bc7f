import { getJournalKey } from '~/db/keys';
import { t } from '~/i18n';
import { describeColonyStatus, isDiapauseSeason } from '~/lib/journal/colonyStatus';
import { selectJournal, useJournalStore } from '~/stores/journalStore';
import { isKeyUnreadable, usePersistenceStore } from '~/stores/persistence';
import { useSettingsStore } from '~/stores/settingsStore';
import type { Colony } from '~/types/records';

import { useToday } from './useClock';

export interface ColonyStatus {
  /** Empty for an archived colony without a count. */
  summary: string;
  diapauseNote: string | null;
}

export function useIsJournalUnreadable(colonyId: string): boolean {
  return usePersistenceStore((state) => isKeyUnreadable(state, getJournalKey(colonyId)));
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
