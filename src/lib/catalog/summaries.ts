import { SPECIES_LIST } from '~/generated/speciesList';
import { t } from '~/i18n';
import { formatList, formatTemperatureRange } from '~/lib/sheet/formatting';
import type { TemperatureUnit } from '~/types/settings';
import type { Region, Species } from '~/types/species';

import { listNativeRegions } from './catalog';

/** "22–28 °C · Diapause" */
export function formatCareSummary(species: Species, unit: TemperatureUnit): string {
  return t(`catalog.careSummary.${species.diapauseRequirement}`, {
    temperature: formatTemperatureRange({ min: species.tempMinC, max: species.tempMaxC }, unit),
  });
}

/** The native regions, plus the introduced ones when only those match `selectedRegions`. */
export function listRegionLabels(
  species: Species,
  selectedRegions: readonly Region[] = [],
): string[] {
  const getRegionName = (region: Region): string => t(`catalog.region.${region}`);
  const isSelected = (region: Region): boolean => selectedRegions.includes(region);
  const nativeRegions = listNativeRegions(species);
  const nativeNames = nativeRegions.map(getRegionName);
  const introducedNames = species.introducedRegions.filter(isSelected).map(getRegionName);

  if (introducedNames.length === 0 || nativeRegions.some(isSelected)) return nativeNames;
  return [...nativeNames, t('catalog.introducedIn', { regions: formatList(introducedNames) })];
}

export function formatSpeciesCount(matchCount: number): string {
  const counts = { shown: matchCount, total: SPECIES_LIST.length };
  return t(counts.shown < counts.total ? 'catalog.filteredCount' : 'catalog.speciesCount', counts);
}
