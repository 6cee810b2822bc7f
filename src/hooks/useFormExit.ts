import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { t } from '~/i18n';
import { playLightHaptic, reportSaveError } from '~/services/feedback';

import { useServices } from './useServices';

type CommitForm = (write: () => Promise<void>, leaveScreen: () => void) => Promise<void>;

/**
 * Asks before the user leaves a form with changes. The returned function runs `write` once however
 * often it is called, then `leaveScreen`; after a failure the form stays open with its input.
 */
export function useFormExit(hasChanges: boolean): CommitForm {
  const { dialogService } = useServices();
  const navigation = useNavigation();
  const phaseRef = useRef<'editing' | 'writing' | 'written'>('editing');

  usePreventRemove(hasChanges, async ({ data }) => {
    if (phaseRef.current === 'writing') return;
    const canLeave =
      phaseRef.current === 'written' ||
      (await dialogService.requestConfirmation({
        title: t('forms.discardTitle'),
        message: t('forms.discardDetail'),
        confirmLabel: t('forms.discard'),
        cancelLabel: t('forms.keepEditing'),
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return async (write, leaveScreen) => {
    if (phaseRef.current !== 'editing') return;
    phaseRef.current = 'writing';
    try {
      await write();
    } catch (error) {
      phaseRef.current = 'editing';
      reportSaveError(error);
      return;
    }
    phaseRef.current = 'written';
    playLightHaptic();
    // During a slow save, the user may have opened the form's photo on top of it.
    if (navigation.isFocused()) leaveScreen();
    else navigation.addListener('focus', () => leaveScreen());
  };
}
