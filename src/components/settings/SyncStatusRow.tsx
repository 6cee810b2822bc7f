import type { ComponentProps, ReactNode } from 'react';
import { useStore } from 'zustand';

import { GroupRow } from '~/components/ui/GroupRow';
import { useIs24HourClock, useToday } from '~/hooks/useClock';
import { useSettingsStore } from '~/hooks/useStores';
import { t } from '~/i18n';
import { formatRelativeDate, formatClockTime } from '~/lib/time/dates';
import type { SyncOutcome } from '~/sync/runSync';
import type { SyncEngine } from '~/sync/syncEngine';

function describeOutcome(
  outcome: SyncOutcome | null,
  hasBackup: boolean,
): ComponentProps<typeof GroupRow> {
  if (outcome?.status === 'failed') {
    return {
      icon: 'cloud-offline-outline',
      tone: 'warning',
      title: t(outcome.reason === 'deviceStorage' ? 'backup.incomplete' : 'backup.unavailable'),
      detail: t(`backup.reason.${outcome.reason}`),
    };
  }
  if (outcome?.status === 'accountChanged') {
    const detail = t('backup.pausedDetail');
    return { icon: 'pause', tone: 'warning', title: t('backup.paused'), detail };
  }
  if (!hasBackup) return { icon: 'cloud-outline', title: t('backup.never') };
  return {
    icon: 'cloud-done-outline',
    tone: 'success',
    title: t('backup.complete'),
    detail: outcome?.skippedCount
      ? t('backup.skipped', { count: outcome.skippedCount })
      : undefined,
  };
}

export function SyncStatusRow({ syncEngine }: { syncEngine: SyncEngine }): ReactNode {
  const outcome = useStore(syncEngine.statusStore, (state) => state.outcome);
  const lastBackupAt = useSettingsStore((state) => state.lastBackupAt);
  const today = useToday();
  const uses24HourClock = useIs24HourClock();

  const status = describeOutcome(outcome, lastBackupAt !== null);
  const lastSync =
    lastBackupAt &&
    t('backup.lastSync', {
      date: formatRelativeDate(new Date(lastBackupAt), today),
      time: formatClockTime(new Date(lastBackupAt), uses24HourClock),
    });
  const detail = [status.detail, lastSync].filter(Boolean).join('\n');
  return <GroupRow {...status} detail={detail || undefined} />;
}
