import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '~/components/ui/Button';
import { useServices } from '~/hooks/useServices';
import { t } from '~/i18n';
import type { SyncEngine } from '~/sync/syncEngine';

interface SyncButtonProps {
  syncEngine: SyncEngine;
  label: string;
  busyLabel: string;
  className: string;
}

interface SyncAction {
  label: string;
  onPress(): Promise<void>;
}

/** Starts a sync. While the backup is paused, it requests a confirmation and resumes the backup. */
export function SyncButton({
  syncEngine,
  label,
  busyLabel,
  className,
}: SyncButtonProps): ReactNode {
  const { dialogService } = useServices();
  const { isSyncing, problem } = useStore(syncEngine.statusStore);

  function createResumeAction(
    reason: 'accountChanged' | 'backupDeleted',
    resumeBackup: () => Promise<void>,
  ): SyncAction {
    const confirmLabel = t(`backup.resume.${reason}.action`);
    return {
      label: confirmLabel,
      async onPress() {
        const isConfirmed = await dialogService.requestConfirmation({
          title: t(`backup.resume.${reason}.title`),
          message: t(`backup.resume.${reason}.detail`),
          confirmLabel,
          cancelLabel: t('common.cancel'),
        });
        if (isConfirmed) await resumeBackup();
      },
    };
  }

  function getAction(): SyncAction {
    switch (problem?.reason) {
      case 'accountChanged':
        return createResumeAction(problem.reason, () =>
          syncEngine.confirmCloudAccount(problem.accountId),
        );
      case 'backupDeleted':
        return createResumeAction(problem.reason, syncEngine.recreateBackup);
      default:
        return { label, onPress: syncEngine.requestSync };
    }
  }

  const action = getAction();
  return (
    <Button
      label={isSyncing ? busyLabel : action.label}
      icon="sync"
      tone="accent"
      isBusy={isSyncing}
      className={className}
      onPress={action.onPress}
    />
  );
}
