import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Badge } from '~/components/ui/Badge';
import { SecondaryText } from '~/components/ui/SecondaryText';
import { TouchTarget } from '~/components/ui/TouchTarget';
import { useIsLargeText } from '~/hooks/useIsLargeText';
import { useSettingsStore } from '~/hooks/useStores';
import { t } from '~/i18n';
import { getDifficultyBadge, getSpeciesWarnings } from '~/lib/catalog/badges';
import type { CatalogMatch } from '~/lib/catalog/searchCatalog';
import { formatCareSummary, listRegionLabels } from '~/lib/catalog/summaries';
import type { Region } from '~/types/species';

import { FavoriteToggle } from './FavoriteToggle';
import { SpeciesThumbnail } from './SpeciesThumbnail';

interface CatalogRowProps extends CatalogMatch {
  selectedRegions?: readonly Region[];
  onSelect(speciesId: string): void;
}

export const CatalogRow = memo(function CatalogRow({
  species,
  matchedSynonym,
  selectedRegions,
  onSelect,
}: CatalogRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const temperatureUnit = useSettingsStore((state) => state.temperatureUnit);
  const careSummary = formatCareSummary(species, temperatureUnit);
  const difficulty = getDifficultyBadge(species);
  const warnings = getSpeciesWarnings(species);
  const regions = listRegionLabels(species, selectedRegions);
  const otherName = matchedSynonym
    ? t('catalog.synonymMatch', { synonym: matchedSynonym })
    : species.commonName;
  const badgeLabels = [difficulty, ...warnings].map((badge) => badge.label);

  return (
    <View className="flex-row bg-surface pr-2">
      <TouchTarget
        label={[species.scientificName, otherName, careSummary, ...badgeLabels, ...regions].join(
          ', ',
        )}
        onPress={() => onSelect(species.id)}
        className="flex-1 flex-row items-center gap-3 py-2.5 pl-4"
      >
        {!isLargeText && <SpeciesThumbnail speciesId={species.id} size={68} />}
        <View className="flex-1">
          <AppText variant="species">{species.scientificName}</AppText>
          <SecondaryText color={matchedSynonym ? 'accent' : 'textSecondary'}>
            {otherName}
          </SecondaryText>
          <SecondaryText>{careSummary}</SecondaryText>
          <View className="mt-1 flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
            <Badge label={difficulty.label} tone={difficulty.tone} />
            {warnings.map(({ label, tone }) => (
              <Badge key={label} label={label} tone={tone} icon="warning" />
            ))}
            <SecondaryText className="shrink">{regions.join(' · ')}</SecondaryText>
          </View>
        </View>
      </TouchTarget>
      <FavoriteToggle species={species} />
    </View>
  );
});
