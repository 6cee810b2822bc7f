import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SpeciesThumbnail } from '~/components/catalog/SpeciesThumbnail';
import { PhotoButton } from '~/components/journal/PhotoButton';
import { AppText } from '~/components/ui/AppText';
import { Icon } from '~/components/ui/Icon';
import { SecondaryText } from '~/components/ui/SecondaryText';
import { TouchTarget } from '~/components/ui/TouchTarget';
import { useToday } from '~/hooks/useClock';
import { useColonyStatus } from '~/hooks/useColonyStatus';
import { useIsLargeText } from '~/hooks/useIsLargeText';
import { useStoredPhotoUri } from '~/hooks/useStoredPhotoUri';
import { t } from '~/i18n';
import { findSpecies } from '~/lib/catalog/catalog';
import { formatColonyAge } from '~/lib/time/dates';
import { useStackNavigation } from '~/navigation/routes';
import type { Colony } from '~/types/records';
import type { Species } from '~/types/species';

import { StatusLines } from './StatusLines';

const PICTURE_SIZE = 96;

function SpeciesLink({ species }: { species: Species }): ReactNode {
  const navigation = useStackNavigation();
  return (
    <TouchTarget
      role="link"
      label={t('sheet.documentTitle', { name: species.scientificName })}
      onPress={() => navigation.navigate('SpeciesSheet', { speciesId: species.id })}
      className="z-10 -my-2.5 flex-row items-center gap-0.5 py-2.5"
    >
      <AppText variant="species" color="accent" className="shrink">
        {species.scientificName}
      </AppText>
      <Icon name="chevron-forward" color="accent" size={14} />
    </TouchTarget>
  );
}

export function ColonyHeader({ colony }: { colony: Colony }): ReactNode {
  const today = useToday();
  const status = useColonyStatus(colony);
  const isLargeText = useIsLargeText();
  const photoUri = useStoredPhotoUri(colony.coverPhotoPath);
  const species = findSpecies(colony.speciesId);

  return (
    <View className={`gap-3.5 ${isLargeText ? '' : 'flex-row'}`}>
      {photoUri === null ? (
        <SpeciesThumbnail speciesId={colony.speciesId} size={PICTURE_SIZE} />
      ) : (
        <PhotoButton
          uri={photoUri}
          caption={colony.name}
          style={{ width: PICTURE_SIZE, height: PICTURE_SIZE }}
        />
      )}
      <View className={`gap-0.5 ${isLargeText ? '' : 'flex-1'}`}>
        <AppText role="heading" variant="value">
          {colony.name}
        </AppText>
        {species ? (
          <SpeciesLink species={species} />
        ) : (
          <AppText color="textSecondary">{t('colonies.unknownSpecies')}</AppText>
        )}
        <SecondaryText>{formatColonyAge(colony.foundedOn, today)}</SecondaryText>
        <StatusLines {...status} />
      </View>
    </View>
  );
}
