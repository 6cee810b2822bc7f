import { useRef, useState } from 'react';

import { t } from '~/i18n';
import { announceMessage, showToast } from '~/services/feedback';
import type { PhotoSelection, PickerSource } from '~/types/photos';

import { useExclusiveTask } from './useExclusiveTask';
import { useServices } from './useServices';

export interface PhotoPicker {
  /** True until the photo has loaded, which on iOS is after the system picker closes. */
  isPicking: boolean;
  isDenied: boolean;
  pickPhoto(source: PickerSource): Promise<void>;
  removePhoto(): void;
  /** Resolves once no pick is pending, to false if the pending one returned no photo. */
  waitForPick(): Promise<boolean>;
  /** Deletes the temporary file of the form's photo, and that of a pending pick. */
  releaseFiles(): Promise<void>;
}

/** Owns the picker's temporary files, which still have their location data. */
export function usePhotoPicker(
  getPhoto: () => PhotoSelection | null,
  setPhoto: (photo: PhotoSelection | null) => void,
): PhotoPicker {
  const { photoService, logger } = useServices();
  const { isRunning: isPicking, runTask } = useExclusiveTask();
  const [isDenied, setIsDenied] = useState(false);
  const pendingPickRef = useRef<Promise<boolean>>(null);

  function discardPickedFile(): void {
    const photo = getPhoto();
    if (photo?.kind !== 'picked') return;
    photoService
      .discardPickedPhoto(photo.uri)
      .catch((error: unknown) => logger.logError('discardPickedPhoto', error));
  }

  function replacePhoto(photo: PhotoSelection | null): void {
    discardPickedFile();
    setPhoto(photo);
  }

  async function requestPhoto(source: PickerSource): Promise<boolean> {
    try {
      const result = await photoService.requestPhoto(source);
      setIsDenied(result.status === 'denied');
      if (result.status === 'denied') announceMessage(t('forms.photoDenied'));
      if (result.status !== 'picked') return false;
      replacePhoto({ kind: 'picked', uri: result.uri, takenAt: result.takenAt });
      return true;
    } catch (error) {
      logger.logError('requestPhoto', error);
      showToast('error', t('forms.photoFailed'));
      return false;
    }
  }

  function pickPhoto(source: PickerSource): Promise<void> {
    return runTask(async () => {
      pendingPickRef.current = requestPhoto(source);
      await pendingPickRef.current;
      pendingPickRef.current = null;
    });
  }

  async function waitForPick(): Promise<boolean> {
    return pendingPickRef.current ?? true;
  }

  return {
    isPicking,
    isDenied,
    pickPhoto,
    waitForPick,
    removePhoto: () => replacePhoto(null),
    releaseFiles: () => waitForPick().then(discardPickedFile),
  };
}
