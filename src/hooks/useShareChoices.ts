import { useState } from 'react';

import { sheetNoteSchema } from '~/lib/sheet/sheetNote';
import { announceMessage, describeSaveError } from '~/services/feedback';
import type { Settings } from '~/types/settings';

import { useRepository } from './useStores';

type ShareChoices = Pick<Settings, 'exportFormat' | 'imageLayout' | 'shareNote'>;

interface ShareChoicesState {
  choices: ShareChoices;
  /** Set when the last change could not be stored. */
  saveErrorMessage: string | null;
  changeChoices(changes: Partial<ShareChoices>): void;
}

/** Holds a copy of the stored choices, so that sharing works even when a write fails. */
export function useShareChoices(): ShareChoicesState {
  const { settingsStore, updateSettings } = useRepository();
  const [choices, setChoices] = useState<ShareChoices>(settingsStore.getState);
  const [saveErrorMessage, setSaveErrorMessage] = useState<string | null>(null);

  function changeChoices(changes: Partial<ShareChoices>): void {
    setChoices({ ...choices, ...changes });
    setSaveErrorMessage(null);
    // An invalid note stays in its field for editing, and is not stored.
    if (!sheetNoteSchema.optional().safeParse(changes.shareNote).success) return;
    updateSettings(changes).catch((error: unknown) => {
      setSaveErrorMessage(describeSaveError(error));
      announceMessage(describeSaveError(error));
    });
  }

  return { choices, saveErrorMessage, changeChoices };
}
