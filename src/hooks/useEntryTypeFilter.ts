import { useEffect, useState } from 'react';

import { listEntries } from '~/lib/journal/entries';
import { selectJournal, type JournalState } from '~/stores/journalStore';
import type { EntryType } from '~/types/records';

import { useRepository } from './useStores';

type TypeFilter = EntryType | null;

/** The timeline's filter. It clears when an entry that it would hide is added to the journal. */
export function useEntryTypeFilter(colonyId: string): [TypeFilter, (type: TypeFilter) => void] {
  const { journalStore } = useRepository();
  const [typeFilter, setTypeFilter] = useState<TypeFilter>(null);

  useEffect(() => {
    if (typeFilter === null) return undefined;
    const countHiddenEntries = (state: JournalState): number =>
      listEntries(selectJournal(state, colonyId)).filter(({ type }) => type !== typeFilter).length;
    return journalStore.subscribe((state, previousState) => {
      if (countHiddenEntries(state) > countHiddenEntries(previousState)) setTypeFilter(null);
    });
  }, [journalStore, colonyId, typeFilter]);

  return [typeFilter, setTypeFilter];
}
