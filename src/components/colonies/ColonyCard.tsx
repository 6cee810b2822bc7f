import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Badge } from '~/components/ui/Badge';
import { CARD_CLASSES } from '~/components/ui/Card';
import { SecondaryText } from '~/components/ui/SecondaryText';
import { TouchTarget } from '~/components/ui/TouchTarget';
import { useToday } from '~/hooks/useClock';
import { useColonyStatus } from '~/hooks/useColonyStatus';
import { useIsLargeText } from '~/hooks/useIsLargeText';
import { useScreenWidth } from '~/hooks/useScreenWidth';
import { useSettingsStore } from '~/hooks/useStores';
import { t } from '~/i18n';
import { findSpeciesName } from '~/lib/journal/colonies';
import { findDiapauseHint } from '~/lib/journal/colonyHints';
import { useStackNavigation } from '~/navigation/routes';
import type { Colony } from '~/types/records';

import { ColonyPicture } from './ColonyPicture';
import { FeedButton } from './FeedButton';
import { StatusLine } from './StatusLine';

/** The screen width at which the worker count and the last feeding share a line. */
const MIN_INLINE_SUMMARY_WIDTH = 360;
const SEPARATOR = ' · ';

export const ColonyCard = memo(function ColonyCard({ colony }: { colony: Colony }): ReactNode {
  const navigation = useStackNavigation();
  const isLargeText = useIsLargeText();
  const isSummaryStacked = useScreenWidth() < MIN_INLINE_SUMMARY_WIDTH || isLargeText;
  const status = useColonyStatus(colony);
  const hemisphere = useSettingsStore((settings) => settings.hemisphere);
  const diapauseHint = findDiapauseHint(colony, hemisphere, useToday());

  const speciesName = findSpeciesName(colony);
  const speciesText = speciesName ?? t('colonies.unknownSpecies');
  const stageName = t(`colonies.stage.${colony.stage}`);
  const summary = status
    ? [status.workerText, status.feedingText].filter(Boolean).join(SEPARATOR)
    : t('colonies.journalUnreadable');
  const wateringText = status?.wateringText;
  const diapauseText = diapauseHint && t(`colonies.${diapauseHint}`);
  const labelParts = [colony.name, speciesText, stageName, summary, wateringText, diapauseText];

  return (
    <View className={`flex-row pr-2 ${CARD_CLASSES}`}>
      <TouchTarget
        label={labelParts.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('ColonyDetail', { colonyId: colony.id })}
        className="flex-1 flex-row items-center gap-3 py-3 pl-3"
      >
        {!isLargeText && <ColonyPicture colony={colony} size={68} />}
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <AppText variant="title" className="max-w-full">
              {colony.name}
            </AppText>
            <Badge label={stageName} tone="neutral" />
          </View>
          <AppText variant={speciesName ? 'speciesSmall' : 'secondary'} color="textSecondary">
            {speciesText}
          </AppText>
          {summary !== '' && (
            <SecondaryText>
              {isSummaryStacked ? summary.replace(SEPARATOR, '\n') : summary}
            </SecondaryText>
          )}
          {wateringText && <StatusLine topic="watering" text={wateringText} />}
          {diapauseText && <StatusLine topic="diapause" text={diapauseText} />}
        </View>
      </TouchTarget>
      {status && colony.stage !== 'Archived' && <FeedButton colony={colony} />}
    </View>
  );
});
