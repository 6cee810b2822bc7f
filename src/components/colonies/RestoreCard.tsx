import { use, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';

import { SyncButton } from '~/components/settings/SyncButton';
import { CARD_CLASSES } from '~/components/ui/Card';
import { GroupRow } from '~/components/ui/GroupRow';
import { SyncEngineContext } from '~/hooks/useAutoSync';
import { useIsRestoring } from '~/hooks/useStores';
import { usePalette } from '~/hooks/useTheme';
import { t } from '~/i18n';
import type { SyncEngine } from '~/sync/syncEngine';
import { describeSyncProblem, type DownloadProgress } from '~/sync/syncStatus';

function ProgressBar({ doneCount, totalCount }: DownloadProgress): ReactNode {
  return (
    <View aria-hidden className="mx-3.5 mb-3.5 h-1.5 overflow-hidden rounded-full bg-border">
      <View
        className="h-full rounded-full bg-accent"
        style={{ width: `${(100 * doneCount) / totalCount}%` }}
      />
    </View>
  );
}

function RestoreStatus({ syncEngine }: { syncEngine: SyncEngine }): ReactNode {
  const { problem, progress } = useStore(syncEngine.statusStore);
  const { accent } = usePalette();
  const progressText = progress
    ? t(`backup.restore.progress.${progress.phase}`, { ...progress })
    : t('backup.restore.listing');

  return (
    <View className={`mb-2.5 ${CARD_CLASSES}`}>
      {problem ? (
        <GroupRow
          icon="cloud-offline-outline"
          tone="warning"
          title={t('backup.restore.stopped')}
          detail={`${describeSyncProblem(problem)}\n${progress ? progressText : t('backup.restore.found')}`}
        />
      ) : (
        <GroupRow
          icon="cloud-download-outline"
          title={t('backup.restore.running')}
          detail={progressText}
          accessory={<ActivityIndicator color={accent} />}
        />
      )}
      {progress && <ProgressBar {...progress} />}
      {problem && (
        <SyncButton
          syncEngine={syncEngine}
          label={t('common.retry')}
          busyLabel={t('backup.restore.retrying')}
          className="mx-3.5 mb-3.5"
        />
      )}
    </View>
  );
}

/** Shows only while the first restore is unfinished. */
export function RestoreCard(): ReactNode {
  const syncEngine = use(SyncEngineContext);
  return useIsRestoring() && syncEngine ? <RestoreStatus syncEngine={syncEngine} /> : null;
}
