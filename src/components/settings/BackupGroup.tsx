import { use, type ReactNode } from 'react';

import { GroupRow } from '~/components/ui/GroupRow';
import { RowGroup } from '~/components/ui/RowGroup';
import { SyncEngineContext } from '~/hooks/useAutoSync';
import { t } from '~/i18n';

import { SyncButton } from './SyncButton';
import { SyncStatusRow } from './SyncStatusRow';

export function BackupGroup(): ReactNode {
  const syncEngine = use(SyncEngineContext);
  return syncEngine ? (
    <RowGroup
      title={t('backup.title')}
      footer={`${t('backup.detail')} ${t('backup.platformLimit')}`}
    >
      <SyncStatusRow syncEngine={syncEngine} />
      <SyncButton
        syncEngine={syncEngine}
        label={t('backup.action')}
        busyLabel={t('backup.syncing')}
        className="mx-3.5 my-3"
      />
    </RowGroup>
  ) : (
    <RowGroup title={t('backup.title')} footer={t('backup.platformLimit')}>
      <GroupRow icon="cloud-outline" title={t('backup.system')} detail={t('backup.systemDetail')} />
      <GroupRow
        icon="images-outline"
        title={t('backup.systemPhotos')}
        detail={t('backup.systemPhotosDetail')}
      />
    </RowGroup>
  );
}
