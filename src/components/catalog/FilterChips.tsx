import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '~/components/ui/Chip';
import { t } from '~/i18n';
import { toggleValue, type CatalogFilters } from '~/lib/catalog/filters';
import { DIFFICULTIES, REGIONS } from '~/types/species';

interface FilterChipsProps {
  filters: CatalogFilters;
  onChange(filters: CatalogFilters): void;
}

/** Two rows that scroll sideways where they do not fit, which leaves the height to the list. */
export function FilterChips({ filters, onChange }: FilterChipsProps): ReactNode {
  const { regions, difficulties, favoritesOnly } = filters;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
    >
      <View className="px-4 pb-1.5">
        <View className="flex-row gap-1.5">
          {REGIONS.map((region) => (
            <Chip
              key={region}
              label={t(`catalog.region.${region}`)}
              isSelected={regions.includes(region)}
              onPress={() => onChange({ ...filters, regions: toggleValue(regions, region) })}
            />
          ))}
        </View>
        <View className="flex-row gap-1.5">
          {DIFFICULTIES.map((difficulty) => (
            <Chip
              key={difficulty}
              label={t(`catalog.difficulty.level${difficulty}`)}
              isSelected={difficulties.includes(difficulty)}
              onPress={() =>
                onChange({ ...filters, difficulties: toggleValue(difficulties, difficulty) })
              }
            />
          ))}
          <Chip
            label={t('catalog.favorites')}
            icon="star"
            isSelected={favoritesOnly}
            onPress={() => onChange({ ...filters, favoritesOnly: !favoritesOnly })}
          />
        </View>
      </View>
    </ScrollView>
  );
}
