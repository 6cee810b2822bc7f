import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import type { DraftParams } from '~/types/formDraft';

import { useServices } from './useServices';
import { useRepository } from './useStores';

/**
 * Keeps the form's route and values in storage while `isEnabled`. Unmounting removes nothing,
 * because Android unmounts the app when it destroys the activity. A form that closes calls the
 * returned function, which removes the draft.
 */
export function useFormDraft(
  { draftValues, initialValues }: DraftParams<object>,
  isEnabled: boolean,
): () => void {
  const { name, params } = useRoute();
  const { logger } = useServices();
  const { saveFormDraft, removeFormDraft } = useRepository();
  // Constant while disabled, so that typing does not run the effect.
  const storedValues = isEnabled ? draftValues : undefined;

  useEffect(() => {
    const writePromise = storedValues
      ? saveFormDraft({ name, params: { ...params, draftValues: storedValues, initialValues } })
      : removeFormDraft();
    writePromise.catch((error: unknown) => logger.logError('updateFormDraft', error));
  }, [storedValues, initialValues, name, params, saveFormDraft, removeFormDraft, logger]);

  return () => void removeFormDraft().catch((error) => logger.logError('closeForm', error));
}
