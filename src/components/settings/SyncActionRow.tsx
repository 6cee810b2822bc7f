import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '~/components/ui/Button';
import { useServices } from '~/hooks/useServices';
import { t } from '~/i18n';
import { reportSaveError } from '~/services/feedback';
import type { SyncEngine } from '~/sync/syncEngine';

export function SyncActionRow({ syncEngine }: { syncEngine: SyncEngine }): ReactNode {
  const { dialogService } = useServices();
  const { isSyncing, outcome } = useStore(syncEngine.statusStore);

  async function confirmAccount(accountId: string): Promise<void> {
    const isConfirmed = await dialogService.requestConfirmation({
      title: t('backup.confirmTitle'),
      message: t('backup.confirmDetail'),
      confirmLabel: t('backup.confirmAction'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) await syncEngine.confirmCloudAccount(accountId).catch(reportSaveError);
  }

  const action =
    outcome?.status === 'accountChanged'
      ? { label: t('backup.confirmAction'), run: () => confirmAccount(outcome.accountId) }
      : { label: t('backup.action'), run: syncEngine.requestSync };

  return (
    <Button
      label={isSyncing ? t('backup.syncing') : action.label}
      icon="cloud-upload-outline"
      tone="accent"
      isBusy={isSyncing}
      className="mx-3.5 my-3"
      onPress={action.run}
    />
  );
}
