import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { useToday } from '~/hooks/useClock';
import { useIsLargeText } from '~/hooks/useIsLargeText';
import { t } from '~/i18n';

/** Hidden from screen readers, because the label of each row has the date. */
function DayLabel({ date, isInline }: { date: Date; isInline: boolean }): ReactNode {
  const isToday = isSameDay(date, useToday());
  return (
    <View
      aria-hidden
      className={isInline ? 'flex-row items-baseline gap-2 pb-1' : 'items-center pt-2'}
    >
      <AppText variant="title" color={isToday ? 'accent' : 'text'}>
        {date.getDate()}
      </AppText>
      <AppText variant={isToday ? 'badge' : 'tick'} color={isToday ? 'accent' : 'textSecondary'}>
        {isToday ? t('common.today') : format(date, 'EEE')}
      </AppText>
    </View>
  );
}

interface DayCardSegmentProps {
  date: Date;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  children: ReactNode;
}

/** One list row's part of a day's card. The first part has the date. */
export function DayCardSegment({
  date,
  isFirstOfDay,
  isLastOfDay,
  children,
}: DayCardSegmentProps): ReactNode {
  const isLargeText = useIsLargeText();
  const topClasses = isFirstOfDay ? 'rounded-t-2xl border-t pt-1' : '';
  const bottomClasses = isLastOfDay ? 'mb-2 rounded-b-2xl border-b pb-1' : '';
  return (
    <View className={`px-4 ${isLargeText ? '' : 'flex-row'}`}>
      <View className={isLargeText ? '' : '-ml-1.5 mr-1.5 w-11'}>
        {isFirstOfDay && <DayLabel date={date} isInline={isLargeText} />}
      </View>
      <View
        className={`border-x border-border bg-surface ${isLargeText ? '' : 'flex-1'} ${topClasses} ${bottomClasses}`}
      >
        {children}
      </View>
    </View>
  );
}
