import { useState } from 'react';

import { t } from '~/i18n';
import { listColonyIds, type RoundEntry } from '~/lib/journal/round';
import { showToast } from '~/services/feedback';
import type { JournalState } from '~/stores/journalStore';
import type { Repository } from '~/stores/repository';
import { saveRound, undoRound, type RoundResult, type SavedRoundEntry } from '~/stores/saveRound';

import { useServices } from './useServices';
import { useJournalStore, useRepository } from './useStores';

interface RoundSaving extends RoundResult {
  /** Frozen at the first attempt, so that the round's own entries do not change its plan. */
  journals: JournalState['journals'];
  /** Resolves to true, and shows the confirmation, once every entry is saved. */
  saveEntries(entries: RoundEntry[]): Promise<boolean>;
  /** Shows the confirmation for the `savedEntries` of a failed attempt. */
  confirmPartialSave(): void;
}

function showConfirmation(
  repository: Repository,
  savedEntries: SavedRoundEntry[],
  message: string,
): void {
  function undoEntries(): void {
    undoRound(repository, savedEntries).then(
      () => showToast('info', t('round.undone')),
      () =>
        showToast('error', t('round.undoFailed'), {
          label: t('common.retry'),
          onPress: undoEntries,
        }),
    );
  }

  showToast('success', message, { label: t('round.undo'), onPress: undoEntries });
}

export function useRoundSaving(): RoundSaving {
  const repository = useRepository();
  const { createId, analytics } = useServices();
  const [result, setResult] = useState<RoundResult>({ savedEntries: [], failures: [] });
  const [frozenJournals, setFrozenJournals] = useState<JournalState['journals']>();
  const journals = useJournalStore((state) => frozenJournals ?? state.journals);

  function finishRound({ savedEntries }: RoundResult, message: string): void {
    savedEntries.forEach(() => analytics.track('entry_created'));
    showConfirmation(repository, savedEntries, message);
  }

  async function saveEntries(entries: RoundEntry[]): Promise<boolean> {
    setFrozenJournals(journals);
    const newResult = await saveRound(repository, createId, entries, result.savedEntries);
    if (newResult.failures.length > 0) {
      setResult(newResult);
      return false;
    }
    const count = listColonyIds(newResult.savedEntries).length;
    finishRound(newResult, t('round.saved', { count }));
    return true;
  }

  return {
    ...result,
    journals,
    saveEntries,
    confirmPartialSave: () => finishRound(result, t('round.partlySaved')),
  };
}
