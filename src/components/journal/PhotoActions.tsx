import type { ReactNode } from 'react';

import { Button } from '~/components/ui/Button';
import { useExclusiveTask } from '~/hooks/useExclusiveTask';
import { useServices } from '~/hooks/useServices';
import { useRepository } from '~/hooks/useStores';
import { t } from '~/i18n';
import { reportSaveError, showToast } from '~/services/feedback';

/** `uri` is a stored photo, which has no location data. */
export function SharePhotoButton({ uri }: { uri: string }): ReactNode {
  const { photoService, logger } = useServices();
  // The task runs until the system share sheet closes: Android rejects a concurrent share.
  const { isRunning, runTask } = useExclusiveTask();

  async function sharePhoto(): Promise<void> {
    await photoService.sharePhoto(uri).catch((error: unknown) => {
      logger.logError('sharePhoto', error);
      showToast('error', t('journal.viewer.shareFailed'));
    });
  }

  return (
    <Button
      label={t('journal.viewer.share')}
      icon="share-outline"
      tone="plain"
      className="grow"
      isBusy={isRunning}
      onPress={() => runTask(sharePhoto)}
    />
  );
}

/** The cover is a copy of the file at `uri`, so it persists when the entry is deleted. */
export function SetCoverButton({ colonyId, uri }: { colonyId: string; uri: string }): ReactNode {
  const { updateColony } = useRepository();
  const { isRunning, runTask } = useExclusiveTask();

  async function setCover(): Promise<void> {
    await updateColony(colonyId, { photo: { kind: 'picked', uri } }).then(
      () => showToast('success', t('journal.viewer.coverChanged')),
      reportSaveError,
    );
  }

  return (
    <Button
      label={t('journal.viewer.useAsCover')}
      icon="image-outline"
      tone="plain"
      className="grow"
      isBusy={isRunning}
      onPress={() => runTask(setCover)}
    />
  );
}
