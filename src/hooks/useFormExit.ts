import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { t } from '~/i18n';
import { playLightHaptic } from '~/services/feedback';

import { useExclusiveTask } from './useExclusiveTask';
import { useServices } from './useServices';

export interface FormExit {
  isWriting: boolean;
  /** Runs one `write` at a time, and ignores back navigation meanwhile. */
  runWrite(write: () => Promise<unknown>): Promise<void>;
  /** Leaves without a confirmation, after a successful write. `navigate` defaults to going back. */
  closeForm(navigate?: () => void): void;
}

interface FormExitOptions {
  /** Replaces the confirmation's default text, which says that nothing is saved. */
  discardPrompt?: { title: string; message: string; confirmLabel: string };
  onDiscard?(): void;
  /** Follows a discard or a write. */
  onClose?(): void;
}

/** Confirms back navigation if `hasChanges`. */
export function useFormExit(
  hasChanges: boolean,
  { discardPrompt, onDiscard, onClose }: FormExitOptions = {},
): FormExit {
  const { dialogService } = useServices();
  const navigation = useNavigation();
  const { isRunning: isWriting, runTask: runWrite } = useExclusiveTask();
  const isWrittenRef = useRef(false);

  usePreventRemove(hasChanges || isWriting, async ({ data }) => {
    if (isWrittenRef.current) return navigation.dispatch(data.action);
    if (isWriting) return;
    const isConfirmed = await dialogService.requestConfirmation({
      title: t('forms.discardTitle'),
      message: t('forms.discardDetail'),
      confirmLabel: t('forms.discard'),
      cancelLabel: t('forms.keepEditing'),
      ...discardPrompt,
    });
    if (!isConfirmed) return;
    onDiscard?.();
    onClose?.();
    navigation.dispatch(data.action);
  });

  function closeForm(navigate?: () => void): void {
    isWrittenRef.current = true;
    playLightHaptic();
    onClose?.();
    const leaveScreen = navigate ?? navigation.goBack;
    // During a slow write, the user may have opened the form's photo on top of it.
    if (navigation.isFocused()) leaveScreen();
    else navigation.addListener('focus', () => leaveScreen());
  }

  return { isWriting, runWrite, closeForm };
}
