import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { CARD_CLASSES } from '~/components/ui/Card';
import type { IconName } from '~/components/ui/Icon';
import { IconDisc } from '~/components/ui/IconDisc';
import { SecondaryText } from '~/components/ui/SecondaryText';
import { TouchTarget } from '~/components/ui/TouchTarget';
import { useToday } from '~/hooks/useClock';
import { useIsLargeText } from '~/hooks/useIsLargeText';
import { useStoredPhotoUri } from '~/hooks/useStoredPhotoUri';
import { t } from '~/i18n';
import { describeEntry } from '~/lib/journal/describeEntry';
import { getPhotoPath } from '~/lib/journal/photoPaths';
import { formatRelativeDate } from '~/lib/time/dates';
import { useStackNavigation } from '~/navigation/routes';
import type { EntryType, JournalEntry } from '~/types/records';

import { PhotoButton } from './PhotoButton';

const ENTRY_ICONS: Record<EntryType, IconName> = {
  feeding: 'restaurant-outline',
  watering: 'water-outline',
  count: 'stats-chart-outline',
  photo: 'camera-outline',
  move: 'swap-horizontal',
  note: 'document-text-outline',
};

export const EntryRow = memo(function EntryRow({ entry }: { entry: JournalEntry }): ReactNode {
  const navigation = useStackNavigation();
  const isLargeText = useIsLargeText();
  const photoUri = useStoredPhotoUri(getPhotoPath(entry));
  const date = formatRelativeDate(new Date(entry.at), useToday());
  const { title, detail } = describeEntry(entry);
  const labelParts = new Set([t(`journal.type.${entry.type}`), title, detail, date]);

  return (
    <View className={CARD_CLASSES}>
      <TouchTarget
        label={[...labelParts].filter(Boolean).join(', ')}
        onPress={() =>
          navigation.navigate('EntryForm', { colonyId: entry.colonyId, entryId: entry.id })
        }
        className="flex-row gap-3 p-3"
      >
        <IconDisc icon={ENTRY_ICONS[entry.type]} tone="accent" />
        <View className="flex-1 justify-center">
          <View className={isLargeText ? '' : 'flex-row justify-between gap-2'}>
            <AppText variant="label" className="shrink" numberOfLines={2}>
              {title}
            </AppText>
            <SecondaryText>{date}</SecondaryText>
          </View>
          {detail !== null && <SecondaryText numberOfLines={4}>{detail}</SecondaryText>}
        </View>
      </TouchTarget>
      {entry.type === 'photo' && (
        <View className="px-3 pb-3">
          <PhotoButton uri={photoUri} caption={entry.caption ?? ''} />
        </View>
      )}
    </View>
  );
});
