import { useState, type ReactNode } from 'react';

import { Button } from '~/components/ui/Button';
import { useServices } from '~/hooks/useServices';
import { useRepository } from '~/hooks/useStores';
import { t } from '~/i18n';
import { reportSaveError, showToast } from '~/services/feedback';

/** `uri` is a stored photo, which has no location data. */
export function SharePhotoButton({ uri }: { uri: string }): ReactNode {
  const { photoService, logger } = useServices();
  // True while the system share sheet is open: Android rejects a concurrent share.
  const [isSharing, setIsSharing] = useState(false);

  async function sharePhoto(): Promise<void> {
    setIsSharing(true);
    await photoService.sharePhoto(uri).catch((error: unknown) => {
      logger.logError('sharePhoto', error);
      showToast('error', t('journal.viewer.shareFailed'));
    });
    setIsSharing(false);
  }

  return (
    <Button
      label={t('journal.viewer.share')}
      icon="share-outline"
      tone="plain"
      className="grow"
      isBusy={isSharing}
      onPress={sharePhoto}
    />
  );
}

/** The cover is a copy of the file at `uri`, so it persists when the entry is deleted. */
export function SetCoverButton({ colonyId, uri }: { colonyId: string; uri: string }): ReactNode {
  const { updateColony } = useRepository();
  const [isSaving, setIsSaving] = useState(false);

  async function setCover(): Promise<void> {
    setIsSaving(true);
    await updateColony(colonyId, { photo: { kind: 'picked', uri } }).then(
      () => showToast('success', t('journal.viewer.coverChanged')),
      reportSaveError,
    );
    setIsSaving(false);
  }

  return (
    <Button
      label={t('journal.viewer.useAsCover')}
      icon="image-outline"
      tone="plain"
      className="grow"
      isBusy={isSaving}
      onPress={setCover}
    />
  );
}
