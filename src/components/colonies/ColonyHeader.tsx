import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SpeciesThumbnail } from '~/components/catalog/SpeciesThumbnail';
import { PhotoButton } from '~/components/journal/PhotoButton';
import { AppText } from '~/components/ui/AppText';
import { SecondaryText } from '~/components/ui/SecondaryText';
import { useToday } from '~/hooks/useClock';
import { useColonyStatus } from '~/hooks/useColonyStatus';
import { useIsLargeText } from '~/hooks/useIsLargeText';
import { useStoredPhotoUri } from '~/hooks/usePhotoUri';
import { t } from '~/i18n';
import { formatColonyAge } from '~/lib/time/dates';
import type { Colony } from '~/types/records';

import { SpeciesSummary } from './SpeciesSummary';
import { StageChip } from './StageChip';
import { StatusLine } from './StatusLine';

const PICTURE_SIZE = 96;

export function ColonyHeader({ colony }: { colony: Colony }): ReactNode {
  const today = useToday();
  const status = useColonyStatus(colony);
  const isLargeText = useIsLargeText();
  const coverUri = useStoredPhotoUri(colony.coverPhotoPath);

  return (
    <View className="gap-2">
      <View className={`gap-3.5 ${isLargeText ? '' : 'flex-row'}`}>
        {coverUri === null ? (
          <SpeciesThumbnail speciesId={colony.speciesId} size={PICTURE_SIZE} />
        ) : (
          <PhotoButton
            uri={coverUri}
            label={t('journal.viewCover')}
            viewerParams={{ colonyId: colony.id }}
            style={{ width: PICTURE_SIZE, height: PICTURE_SIZE }}
          />
        )}
        <View className={`justify-center gap-0.5 ${isLargeText ? '' : 'flex-1'}`}>
          <AppText role="heading" variant="value">
            {colony.name}
          </AppText>
          <SpeciesSummary colony={colony} />
          <SecondaryText>{formatColonyAge(colony.foundedOn, today)}</SecondaryText>
        </View>
      </View>
      <View className={`gap-x-3.5 ${isLargeText ? 'items-start' : 'flex-row items-center'}`}>
        <View style={{ minWidth: PICTURE_SIZE }}>
          <StageChip colony={colony} />
        </View>
        <View className="max-w-full shrink gap-0.5">
          {status?.feedingText && <StatusLine topic="feeding" text={status.feedingText} />}
          {status?.wateringText && <StatusLine topic="watering" text={status.wateringText} />}
        </View>
      </View>
    </View>
  );
}
