import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Card } from '~/components/ui/Card';
import { RoundButton } from '~/components/ui/RoundButton';
import { SecondaryText } from '~/components/ui/SecondaryText';
import { useIs24HourClock, useToday } from '~/hooks/useClock';
import { t } from '~/i18n';
import { omitFutureEntries, type Journal } from '~/lib/journal/entries';
import {
  describeLastChange,
  listWorkerCounts,
  summarizeGrowth,
  type WorkerCount,
} from '~/lib/journal/workerCounts';
import { formatDateTime } from '~/lib/time/dates';

import { GrowthChart } from './GrowthChart';

/** The delay from the end of a touch until its selection is cleared. */
const SELECTION_TIMEOUT_MS = 3000;

interface GrowthCardProps {
  journal: Journal;
  onAddCount(): void;
}

/** The heading shows the last count, or the count that is selected in the chart. */
export function GrowthCard({ journal, onAddCount }: GrowthCardProps): ReactNode {
  const today = useToday();
  const uses24HourClock = useIs24HourClock();
  const [selection, setSelection] = useState<{ time: number; isHeld: boolean } | null>(null);
  const counts = listWorkerCounts(omitFutureEntries(journal, today));
  const selectedCount = counts.find(({ time }) => time === selection?.time);
  const shownCount = selectedCount ?? counts.at(-1);

  useEffect(() => {
    if (selection === null || selection.isHeld) return undefined;
    const timer = setTimeout(() => setSelection(null), SELECTION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [selection]);

  function selectCount({ time }: WorkerCount, isHeld: boolean): void {
    setSelection({ time, isHeld });
  }

  return (
    <Card>
      <View className="-mr-1 flex-row items-center gap-2">
        {shownCount ? (
          <View accessible testID="shown-count" className="flex-1">
            <AppText variant="value">{t('journal.workers', { count: shownCount.workers })}</AppText>
            <SecondaryText>
              {selectedCount
                ? formatDateTime(new Date(selectedCount.time), uses24HourClock)
                : describeLastChange(counts, today)}
            </SecondaryText>
          </View>
        ) : (
          <AppText color="textSecondary" className="flex-1">
            {t('chart.empty')}
          </AppText>
        )}
        <RoundButton icon="add" tone="accent" label={t('chart.addCount')} onPress={onAddCount} />
      </View>
      {shownCount && (
        <GrowthChart
          counts={counts}
          summary={summarizeGrowth(counts, today)}
          highlightedIndex={counts.indexOf(shownCount)}
          onSelectCount={selectCount}
        />
      )}
    </Card>
  );
}
