import { format } from 'date-fns/format';

import { t } from '~/i18n';
import type { NumberRange } from '~/lib/figures/rangeFigure';
import { groupCyclicValues } from '~/lib/time/cyclicRanges';
import type { TemperatureUnit } from '~/types/settings';
import type { Caste, Species } from '~/types/species';

const UNIT_SYMBOLS: Record<TemperatureUnit, string> = { celsius: '°C', fahrenheit: '°F' };

/** Jan to Dec. */
export const MONTH_NAMES = Array.from({ length: 12 }, (_, index) =>
  format(new Date(2000, index), 'MMM'),
);

export function formatRange({ min, max }: NumberRange): string {
  return min === max ? String(min) : `${min}–${max}`;
}

/** "A", "A and B", "A, B and C". */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return t('sheet.pair', { first: items.slice(0, -1).join(', '), last: items[items.length - 1] });
}

export function getOtherUnit(unit: TemperatureUnit): TemperatureUnit {
  return unit === 'celsius' ? 'fahrenheit' : 'celsius';
}

export function formatTemperatureRange(celsiusRange: NumberRange, unit: TemperatureUnit): string {
  const convertCelsius = (celsius: number): number =>
    unit === 'celsius' ? celsius : Math.round(celsius * 1.8 + 32);
  const range = { min: convertCelsius(celsiusRange.min), max: convertCelsius(celsiusRange.max) };
  return `${formatRange(range)}\u00a0${UNIT_SYMBOLS[unit]}`;
}

/** `months` are 1–12. A run across the new year reads "Nov–Feb". */
export function formatMonths(months: readonly number[]): string {
  if (months.length === 12) return t('sheet.calendar.allYear');
  return formatList(
    groupCyclicValues(months, 1, 12).map(({ first, last }) =>
      first === last
        ? MONTH_NAMES[first - 1]
        : `${MONTH_NAMES[first - 1]}–${MONTH_NAMES[last - 1]}`,
    ),
  );
}

export function formatHour(hour: number): string {
  return `${hour}:00`;
}

export function getCasteName(species: Species, caste: Caste): string {
  const isGamergate = caste === 'queen' && species.queenNumber === 'queenless';
  return t(`sheet.caste.${isGamergate ? 'gamergate' : caste}`);
}
