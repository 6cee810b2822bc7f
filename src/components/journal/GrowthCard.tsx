import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Caption } from '~/components/ui/Caption';
import { Card } from '~/components/ui/Card';
import { RoundButton } from '~/components/ui/RoundButton';
import { SecondaryText } from '~/components/ui/SecondaryText';
import { useIs24HourClock, useToday } from '~/hooks/useClock';
import { t } from '~/i18n';
import { describeLastChange, summarizeGrowth, type WorkerCount } from '~/lib/journal/workerCounts';
import { formatFullDate, formatClockTime } from '~/lib/time/dates';

import { GrowthChart } from './GrowthChart';

interface GrowthCardProps {
  counts: WorkerCount[];
  onAddCount(): void;
}

/** The heading shows the last count, or the count that the user has touched in the chart. */
export function GrowthCard({ counts, onAddCount }: GrowthCardProps): ReactNode {
  const today = useToday();
  const uses24HourClock = useIs24HourClock();
  const [touchedCount, setTouchedCount] = useState<WorkerCount | null>(null);
  // A change to the journal replaces `counts`, which ends the selection.
  const selectedIndex = touchedCount ? counts.indexOf(touchedCount) : -1;
  const shownCount = counts.at(selectedIndex);

  function describeShownCount({ time }: WorkerCount): string {
    if (selectedIndex === -1) return describeLastChange(counts, today);
    return `${formatFullDate(new Date(time))}, ${formatClockTime(new Date(time), uses24HourClock)}`;
  }

  return (
    <Card>
      <View className="flex-row items-start">
        <View className="flex-1 gap-1">
          <Caption>{t('chart.title')}</Caption>
          {shownCount ? (
            <View accessible testID="shown-count">
              <AppText variant="value">
                {t('journal.workers', { count: shownCount.workers })}
              </AppText>
              <SecondaryText>{describeShownCount(shownCount)}</SecondaryText>
            </View>
          ) : (
            <AppText color="textSecondary">{t('chart.empty')}</AppText>
          )}
        </View>
        <RoundButton icon="add" tone="accent" label={t('chart.addCount')} onPress={onAddCount} />
      </View>
      {shownCount && (
        <GrowthChart
          counts={counts}
          summary={summarizeGrowth(counts, today)}
          selectedIndex={selectedIndex}
          onSelectIndex={(index) => setTouchedCount(counts[index])}
        />
      )}
    </Card>
  );
}
