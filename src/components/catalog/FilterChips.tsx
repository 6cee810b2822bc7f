import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChipButton } from '~/components/ui/ChipButton';
import { ChipScroller } from '~/components/ui/ChipScroller';
import { t } from '~/i18n';
import { toggleValue, type CatalogFilters } from '~/lib/catalog/filters';
import { DIFFICULTIES, REGIONS } from '~/types/species';

interface FilterChipsProps {
  filters: CatalogFilters;
  onChange(filters: CatalogFilters): void;
}

export function FilterChips({ filters, onChange }: FilterChipsProps): ReactNode {
  const { regions, difficulties, favoritesOnly, noDiapauseOnly } = filters;

  const regionChips = REGIONS.map((region) => (
    <ChipButton
      key={region}
      label={t(`catalog.region.${region}`)}
      isSelected={regions.includes(region)}
      onPress={() => onChange({ ...filters, regions: toggleValue(regions, region) })}
    />
  ));
  const difficultyChips = DIFFICULTIES.map((difficulty) => (
    <ChipButton
      key={difficulty}
      label={t(`catalog.difficulty.level${difficulty}`)}
      isSelected={difficulties.includes(difficulty)}
      onPress={() => onChange({ ...filters, difficulties: toggleValue(difficulties, difficulty) })}
    />
  ));
  const favoritesChip = (
    <ChipButton
      key="favorites"
      label={t('catalog.favorites')}
      icon="star"
      isSelected={favoritesOnly}
      onPress={() => onChange({ ...filters, favoritesOnly: !favoritesOnly })}
    />
  );
  const diapauseChip = (
    <ChipButton
      key="diapause"
      label={t('catalog.noDiapauseNeeded')}
      isSelected={noDiapauseOnly}
      onPress={() => onChange({ ...filters, noDiapauseOnly: !noDiapauseOnly })}
    />
  );

  return (
    <View className="border-b border-border pb-1.5">
      <ChipScroller rows={[regionChips, difficultyChips, [diapauseChip, favoritesChip]]} />
    </View>
  );
}
