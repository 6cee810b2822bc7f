import { t } from '~/i18n';
import { getDifficultyBadge, getSpeciesWarnings, type SpeciesBadge } from '~/lib/catalog/badges';
import { listNativeRegions } from '~/lib/catalog/catalog';
import { prefixFigureIds } from '~/lib/figures/figure';
import { memoizeByIdentity } from '~/lib/figures/memoizeByIdentity';
import { buildPortraitFigure } from '~/lib/figures/portraitFigure';
import type { Region, Species } from '~/types/species';

import { formatList } from './formatting';
import type { SheetHeading, SheetOptions } from './sheetModel';

/** Draws the portrait once per species. Each renderer fits it to its own frame. */
const getPortraitFigure = memoizeByIdentity(({ portrait }: Species) =>
  buildPortraitFigure(portrait, { width: 350, height: 250, idPrefix: 'portrait' }),
);

function buildRegionBadges(origin: 'nativeTo' | 'introducedIn', regions: Region[]): SpeciesBadge[] {
  if (regions.length === 0) return [];
  const regionNames = formatList(regions.map((region) => t(`catalog.region.${region}`)));
  return [{ label: t(`sheet.${origin}`, { regions: regionNames }), tone: 'neutral' }];
}

export function buildHeading(species: Species, { medium }: SheetOptions): SheetHeading {
  return {
    scientificName: species.scientificName,
    subtitle: `${species.commonName} · ${species.subfamily}`,
    portrait: prefixFigureIds(getPortraitFigure(species), medium),
    portraitLabel: t('sheet.portrait', { name: species.scientificName }),
    warnings: getSpeciesWarnings(species),
    badges: [
      getDifficultyBadge(species),
      { label: t(`sheet.queenNumber.${species.queenNumber}`), tone: 'neutral' },
      ...buildRegionBadges('nativeTo', listNativeRegions(species)),
      ...buildRegionBadges('introducedIn', species.introducedRegions),
    ],
  };
}
