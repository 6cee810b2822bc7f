import { getSpecies } from '~/lib/catalog/catalog';
import { buildSheetModel } from '~/lib/sheet/buildSheetModel';
import type { SheetModel, SheetOptions } from '~/lib/sheet/sheetModel';
import { PALETTES } from '~/theme/colors';

import { useSettingsStore } from './useStores';
import { usePalette } from './useTheme';

export function useSheetModel(speciesId: string, medium: SheetOptions['medium']): SheetModel {
  const hemisphere = useSettingsStore((state) => state.hemisphere);
  const temperatureUnit = useSettingsStore((state) => state.temperatureUnit);
  const activePalette = usePalette();
  const palette = medium === 'pdf' ? PALETTES.light : activePalette;
  return buildSheetModel(getSpecies(speciesId), { medium, hemisphere, temperatureUnit, palette });
}
