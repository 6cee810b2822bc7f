import { use, type ReactNode } from 'react';

import { GroupRow } from '~/components/ui/GroupRow';
import { RowGroup } from '~/components/ui/RowGroup';
import { SyncEngineContext } from '~/hooks/useAutoSync';
import { t } from '~/i18n';

import { SyncActionRow } from './SyncActionRow';
import { SyncStatusRow } from './SyncStatusRow';

export function BackupGroup(): ReactNode {
  const syncEngine = use(SyncEngineContext);
  return syncEngine ? (
    <RowGroup title={t('backup.title')} footer={t('backup.detail')}>
      <SyncStatusRow syncEngine={syncEngine} />
      <SyncActionRow syncEngine={syncEngine} />
    </RowGroup>
  ) : (
    <RowGroup title={t('backup.title')}>
      <GroupRow icon="cloud-outline" title={t('backup.system')} detail={t('backup.systemDetail')} />
      <GroupRow
        icon="images-outline"
        tone="warning"
        title={t('backup.systemPhotos')}
        detail={t('backup.systemPhotosDetail')}
      />
    </RowGroup>
  );
}
