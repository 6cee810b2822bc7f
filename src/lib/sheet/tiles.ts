import { t } from '~/i18n';
import { formatInteger } from '~/i18n/formatInteger';
import { buildRangeFigure, type NumberRange, type RangeScale } from '~/lib/figures/rangeFigure';
import { RANGE_COLORS } from '~/theme/figureColors';
import type { Species } from '~/types/species';

import { formatRange, formatTemperatureRange, getCasteName, getOtherUnit } from './formatting';
import type { SheetOptions, SheetTile } from './sheetModel';

const CELSIUS_SCALE: RangeScale = {
  domain: { min: 10, max: 40 },
  intervalCount: 6,
  bandColor: RANGE_COLORS.temperature,
};
const HUMIDITY_SCALE: RangeScale = {
  domain: { min: 0, max: 100 },
  intervalCount: 10,
  bandColor: RANGE_COLORS.humidity,
};
const ONE_MILLION = 1_000_000;

function getTickValues({ min, max }: NumberRange): number[] {
  return [min, (min + max) / 2, max];
}

export function buildTemperatureTile(species: Species, options: SheetOptions): SheetTile {
  const range = { min: species.tempMinC, max: species.tempMaxC };
  const unit = options.temperatureUnit;
  const otherUnit = getOtherUnit(unit);
  const isExport = options.medium !== 'screen';
  return {
    title: t('sheet.temperature.title'),
    value: formatTemperatureRange(range, unit),
    caption: isExport
      ? t('sheet.temperature.convertedCaption', { range: formatTemperatureRange(range, otherUnit) })
      : t('sheet.temperature.caption'),
    scale: {
      figure: buildRangeFigure(range, CELSIUS_SCALE, options.palette),
      tickRows: (isExport ? [unit, otherUnit] : [unit]).map((tickUnit) =>
        getTickValues(CELSIUS_SCALE.domain).map((celsius) =>
          formatTemperatureRange({ min: celsius, max: celsius }, tickUnit),
        ),
      ),
    },
  };
}

export function getHumidityLevel(species: Species): 'dry' | 'moderate' | 'humid' | 'wet' {
  const midpoint = (species.humidityMinPct + species.humidityMaxPct) / 2;
  if (midpoint < 45) return 'dry';
  if (midpoint <= 60) return 'moderate';
  return midpoint < 80 ? 'humid' : 'wet';
}

export function buildHumidityTile(species: Species, options: SheetOptions): SheetTile {
  const range = { min: species.humidityMinPct, max: species.humidityMaxPct };
  const level = getHumidityLevel(species);
  return {
    title: t('sheet.humidity.title'),
    value: `${formatRange(range)}%`,
    caption: t(`sheet.humidity.${level}`),
    scale: {
      figure: buildRangeFigure(range, HUMIDITY_SCALE, options.palette),
      tickRows: [getTickValues(HUMIDITY_SCALE.domain).map((percentage) => `${percentage}%`)],
      hint: t(level === 'wet' ? 'sheet.humidity.wetHint' : 'sheet.humidity.hint'),
    },
  };
}

export function buildColonySizeTile({ maxColonySize }: Species): SheetTile {
  return {
    title: t('sheet.colonySize.title'),
    value:
      maxColonySize < ONE_MILLION
        ? formatInteger(maxColonySize)
        : t('sheet.colonySize.millions', { millions: maxColonySize / ONE_MILLION }),
    caption: t('sheet.colonySize.caption'),
  };
}

export function buildQueenLifespanTile(species: Species): SheetTile {
  return {
    title: t('sheet.lifespan.title', { caste: getCasteName(species, 'queen') }),
    value: t('sheet.lifespan.years', { count: species.queenLifespanYears }),
    caption: t('sheet.lifespan.caption'),
  };
}

function describeFounding({ foundingType, queenNumber, isFedWhileFounding }: Species): string {
  if (queenNumber === 'queenless') return t('sheet.founding.caption.queenless');
  if (foundingType === 'claustral' && isFedWhileFounding)
    return t('sheet.founding.caption.fedClaustral');
  return t(`sheet.founding.caption.${foundingType}`);
}

export function buildFoundingTile(species: Species): SheetTile {
  const { foundingType, growsFungus } = species;
  const caption = describeFounding(species);
  return {
    title: t('sheet.founding.title'),
    value: t(`sheet.founding.type.${foundingType}`),
    caption: growsFungus ? `${caption} ${t('sheet.founding.fungus')}` : caption,
  };
}
