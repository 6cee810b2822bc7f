import { buildSheetModel, buildSheetOverview } from '~/lib/sheet/buildSheetModel';
import type { SheetModel, SheetOptions, SheetOverview } from '~/lib/sheet/sheetModel';
import { PALETTES } from '~/theme/colors';
import type { Species } from '~/types/species';

import { useSettingsStore } from './useStores';
import { usePalette } from './useTheme';

function useSheetOptions(medium: SheetOptions['medium']): SheetOptions {
  const hemisphere = useSettingsStore((state) => state.hemisphere);
  const temperatureUnit = useSettingsStore((state) => state.temperatureUnit);
  const activePalette = usePalette();
  const palette = medium === 'pdf' ? PALETTES.light : activePalette;
  return { medium, hemisphere, temperatureUnit, palette };
}

export function useSheetOverview(species: Species): SheetOverview {
  return buildSheetOverview(species, useSheetOptions('screen'));
}

export function useSheetModel(species: Species, medium: SheetOptions['medium']): SheetModel {
  return buildSheetModel(species, useSheetOptions(medium));
}
