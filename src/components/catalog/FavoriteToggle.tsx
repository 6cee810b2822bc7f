import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { TouchTarget } from '~/components/ui/TouchTarget';
import { useFavoriteStore, useRepository } from '~/hooks/useStores';
import { t } from '~/i18n';
import { playLightHaptic, reportSaveError } from '~/services/feedback';
import { selectFavoriteIds } from '~/stores/favoriteStore';
import type { Species } from '~/types/species';

interface FavoriteToggleProps {
  species: Species;
  /** Draws the disc of a header button. */
  hasDisc?: boolean;
}

export function FavoriteToggle({ species, hasDisc = false }: FavoriteToggleProps): ReactNode {
  const repository = useRepository();
  const isFavorite = useFavoriteStore((state) => selectFavoriteIds(state).includes(species.id));

  function toggleFavorite(): void {
    playLightHaptic();
    repository.toggleFavorite(species.id).catch(reportSaveError);
  }

  return (
    <TouchTarget
      label={t('catalog.favorite', { name: species.scientificName })}
      isSelected={isFavorite}
      onPress={toggleFavorite}
      className="items-center justify-center"
    >
      <View className={`rounded-full p-2 ${hasDisc ? 'bg-surfaceSecondary' : ''}`}>
        <Icon
          name={isFavorite ? 'star' : 'star-outline'}
          color={isFavorite ? 'warning' : 'textSecondary'}
        />
      </View>
    </TouchTarget>
  );
}
