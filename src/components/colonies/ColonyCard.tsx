import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Badge } from '~/components/ui/Badge';
import { CARD_CLASSES } from '~/components/ui/Card';
import { RoundButton } from '~/components/ui/RoundButton';
import { TouchTarget } from '~/components/ui/TouchTarget';
import { useColonyStatus, useIsJournalUnreadable } from '~/hooks/useColonyStatus';
import { useIsLargeText } from '~/hooks/useIsLargeText';
import { t } from '~/i18n';
import { findSpecies } from '~/lib/catalog/catalog';
import { useStackNavigation } from '~/navigation/routes';
import type { Colony } from '~/types/records';

import { ColonyPicture } from './ColonyPicture';
import { StatusLines } from './StatusLines';

export const ColonyCard = memo(function ColonyCard({ colony }: { colony: Colony }): ReactNode {
  const navigation = useStackNavigation();
  const status = useColonyStatus(colony);
  const isJournalUnreadable = useIsJournalUnreadable(colony.id);
  const isLargeText = useIsLargeText();
  const species = findSpecies(colony.speciesId);
  const speciesName = species?.scientificName ?? t('colonies.unknownSpecies');
  const stageName = t(`colonies.stage.${colony.stage}`);
  const labelParts = [colony.name, speciesName, stageName, status.summary, status.diapauseNote];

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
          <AppText variant={species ? 'speciesSmall' : 'secondary'} color="textSecondary">
            {speciesName}
          </AppText>
          <StatusLines {...status} />
        </View>
      </TouchTarget>
      {colony.stage !== 'Archived' && !isJournalUnreadable && (
        <RoundButton
          icon="restaurant-outline"
          tone="accent"
          label={t('colonies.feed', { name: colony.name })}
          onPress={() => navigation.navigate('EntryForm', { colonyId: colony.id, type: 'feeding' })}
        />
      )}
    </View>
  );
});
