import { t } from '~/i18n';
import { buildRangeFigure, type NumberRange } from '~/lib/figures/rangeFigure';
import { formatInteger } from '~/lib/text/formatInteger';
import type { Species } from '~/types/species';

import { getFigureStyle } from './figureOptions';
import { formatRange, formatTemperatureRange, getCasteName, getOtherUnit } from './formatting';
import type { SheetOptions, SheetTile } from './sheetModel';

const TEMPERATURE_DOMAIN_C = { min: 10, max: 40 };
const HUMIDITY_DOMAIN_PCT = { min: 0, max: 100 };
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
      figure: buildRangeFigure(
        'temperature',
        range,
        TEMPERATURE_DOMAIN_C,
        getFigureStyle(options, 'temperature'),
      ),
      tickRows: (isExport ? [unit, otherUnit] : [unit]).map((tickUnit) =>
        getTickValues(TEMPERATURE_DOMAIN_C).map((celsius) =>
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
  return {
    title: t('sheet.humidity.title'),
    value: `${formatRange(range)}%`,
    caption: t(`sheet.humidity.${getHumidityLevel(species)}`),
    scale: {
      figure: buildRangeFigure(
        'humidity',
        range,
        HUMIDITY_DOMAIN_PCT,
        getFigureStyle(options, 'humidity'),
      ),
      tickRows: [getTickValues(HUMIDITY_DOMAIN_PCT).map((percentage) => `${percentage}%`)],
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

export function buildFoundingTile({ foundingType, queenNumber, growsFungus }: Species): SheetTile {
  const caption = t(
    `sheet.founding.caption.${queenNumber === 'queenless' ? queenNumber : foundingType}`,
  );
  return {
    title: t('sheet.founding.title'),
    value: t(`sheet.founding.type.${foundingType}`),
    caption: growsFungus ? `${caption} ${t('sheet.founding.fungus')}` : caption,
  };
}
