import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { IconDisc } from '~/components/ui/IconDisc';
import { SecondaryText } from '~/components/ui/SecondaryText';
import { TouchTarget } from '~/components/ui/TouchTarget';
import { useToday } from '~/hooks/useClock';
import { t } from '~/i18n';
import { describeEvent } from '~/lib/journal/describeEvent';
import type { TimelineEvent } from '~/lib/journal/timeline';
import { formatRelativeDate } from '~/lib/time/dates';
import { useStackNavigation } from '~/navigation/routes';

import { DayCardSegment } from './DayCardSegment';
import { EntryPhoto } from './EntryPhoto';
import { EVENT_STYLES } from './eventStyles';

interface EventRowProps {
  colonyId: string;
  event: TimelineEvent;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

export const EventRow = memo(function EventRow({
  colonyId,
  event,
  ...dayPosition
}: EventRowProps): ReactNode {
  const navigation = useStackNavigation();
  const date = new Date(event.at);
  const { title, detail } = describeEvent(event);
  const typeName = t(`journal.type.${event.type}`);
  const labelParts = new Set([typeName, title, detail, formatRelativeDate(date, useToday())]);

  function editEvent(): void {
    if (event.type === 'founding') navigation.navigate('ColonyForm', { colonyId });
    else navigation.navigate('EntryForm', { colonyId, entryId: event.id });
  }

  return (
    <DayCardSegment date={date} {...dayPosition}>
      <TouchTarget
        label={[...labelParts].filter(Boolean).join(', ')}
        onPress={editEvent}
        className="flex-row gap-2.5 px-2.5 py-1.5"
      >
        <IconDisc {...EVENT_STYLES[event.type]} isSmall />
        <View className="flex-1 justify-center">
          {title === null ? (
            <AppText className="py-[5px]">{detail}</AppText>
          ) : (
            <View className="flex-row flex-wrap items-baseline gap-x-2">
              <AppText variant="label" className="max-w-full">
                {title}
              </AppText>
              {detail !== null && <SecondaryText className="max-w-full">{detail}</SecondaryText>}
            </View>
          )}
        </View>
      </TouchTarget>
      {event.type === 'photo' && (
        <View className="px-2.5 pb-1.5 pt-0.5">
          <EntryPhoto entry={event} />
        </View>
      )}
    </DayCardSegment>
  );
});
