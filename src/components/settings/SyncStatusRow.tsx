import type { ComponentProps, ReactNode } from 'react';
import { useStore } from 'zustand';

import { GroupRow } from '~/components/ui/GroupRow';
import { useIs24HourClock, useToday } from '~/hooks/useClock';
import { useSettingsStore } from '~/hooks/useStores';
import { t } from '~/i18n';
import { formatRelativeDate, formatClockTime } from '~/lib/time/dates';
import type { SyncEngine } from '~/sync/syncEngine';
import { describeSyncProblem, type SyncProblem, type SyncStatus } from '~/sync/syncStatus';

type RowProps = ComponentProps<typeof GroupRow>;

function getProblemHeading({ reason }: SyncProblem): RowProps {
  switch (reason) {
    case 'accountChanged':
    case 'backupDeleted':
      return { icon: 'pause', title: t('backup.paused') };
    case 'deviceStorage':
    case 'skippedRecords':
      return { icon: 'cloud-offline-outline', title: t('backup.incomplete') };
    default:
      return { icon: 'cloud-offline-outline', title: t('backup.unavailable') };
  }
}

function describeStatus({ problem, isUpToDate, isSyncing }: SyncStatus): RowProps {
  if (problem)
    return { ...getProblemHeading(problem), tone: 'warning', detail: describeSyncProblem(problem) };
  if (isUpToDate)
    return { icon: 'cloud-done-outline', tone: 'success', title: t('backup.complete') };
  return {
    icon: 'cloud-outline',
    tone: 'neutral',
    title: t(isSyncing ? 'backup.running' : 'backup.pending'),
  };
}

export function SyncStatusRow({ syncEngine }: { syncEngine: SyncEngine }): ReactNode {
  const syncStatus = useStore(syncEngine.statusStore);
  const lastBackupAt = useSettingsStore((state) => state.lastBackupAt);
  const today = useToday();
  const uses24HourClock = useIs24HourClock();

  const status = describeStatus(syncStatus);
  const lastSync =
    lastBackupAt &&
    t('backup.lastSync', {
      date: formatRelativeDate(new Date(lastBackupAt), today),
      time: formatClockTime(new Date(lastBackupAt), uses24HourClock),
    });
  const detail = [status.detail, lastSync].filter(Boolean).join('\n');
  return <GroupRow {...status} detail={detail || undefined} />;
}
