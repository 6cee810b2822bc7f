import { t } from '~/i18n';
import { listNativeRegions } from '~/lib/catalog/catalog';
import { buildActivityFigure } from '~/lib/figures/activityFigure';
import { buildCalendarFigure } from '~/lib/figures/calendarFigure';
import { buildSizeFigure } from '~/lib/figures/sizeFigure';
import { preventQuantityLineBreaks } from '~/lib/text/preventQuantityLineBreaks';
import { groupCyclicValues } from '~/lib/time/cyclicRanges';
import { shiftMonth } from '~/lib/time/seasons';
import { CASTES, type Species } from '~/types/species';
import type { Hemisphere } from '~/types/time';

import { getFigureSizes, getFigureStyle } from './figureOptions';
import {
  formatHour,
  formatList,
  formatMonths,
  formatRange,
  formatTemperatureRange,
  getCasteName,
  getOtherUnit,
  MONTH_NAMES,
} from './formatting';
import type { ActivitySection, CalendarSection, SheetOptions, SizeSection } from './sheetModel';

function describeActivity(activeHours: readonly number[]): string {
  if (activeHours.length === 24) return t('sheet.activity.allDay');
  const ranges = groupCyclicValues(activeHours, 0, 23).map(
    ({ first, last }) => `${formatHour(first)}–${formatHour(last + 1)}`,
  );
  return t('sheet.activity.sentence', { ranges: formatList(ranges) });
}

export function buildActivitySection(species: Species, options: SheetOptions): ActivitySection {
  const { stripWidth } = getFigureSizes(options);
  return {
    title: t('sheet.activity.title'),
    figure: buildActivityFigure(
      species.activeHours,
      stripWidth,
      getFigureStyle(options, 'activity'),
    ),
    ticks: [0, 6, 12, 18, 24].map(formatHour),
    sentence: describeActivity(species.activeHours),
  };
}

function describeDiapause(species: Species, months: number[], options: SheetOptions): string {
  const { diapauseRequirement, diapauseTempC } = species;
  const isExport = options.medium !== 'screen';
  if (diapauseRequirement === 'none' || diapauseTempC === null) {
    return t(isExport ? 'sheet.calendar.noneExplained' : 'sheet.calendar.none');
  }
  const range = formatTemperatureRange(diapauseTempC, options.temperatureUnit);
  const otherRange = formatTemperatureRange(diapauseTempC, getOtherUnit(options.temperatureUnit));
  return t(`sheet.calendar.${diapauseRequirement}`, {
    months: formatMonths(months),
    temperature: preventQuantityLineBreaks(isExport ? `${range} (${otherRange})` : range),
  });
}

function getNativeHemisphere(species: Species): Hemisphere {
  return listNativeRegions(species).every((region) => region === 'SouthAmerica')
    ? 'south'
    : 'north';
}

/** Flight months are never shifted, so beside a diapause the sentence names their hemisphere. */
function describeFlights(species: Species, { medium }: SheetOptions): string | null {
  if (species.nuptialFlightMonths.length === 0) return null;
  const sentence = t(`sheet.calendar.${medium === 'screen' ? 'flights' : 'flightsExplained'}`, {
    months: formatMonths(species.nuptialFlightMonths),
  });
  if (species.diapauseRequirement === 'none') return sentence;
  return t(`sheet.calendar.nativeHemisphere.${getNativeHemisphere(species)}`, { sentence });
}

export function buildCalendarSection(species: Species, options: SheetOptions): CalendarSection {
  const { hemisphere, palette, medium } = options;
  const diapauseMonths = species.diapauseMonths.map((month) => shiftMonth(month, hemisphere));
  return {
    title: t(`sheet.calendar.title.${hemisphere}`),
    figure: buildCalendarFigure({
      diapauseMonths,
      isOptional: species.diapauseRequirement === 'optional',
      width: getFigureSizes(options).stripWidth,
      palette,
    }),
    monthLabels: MONTH_NAMES.map((name) => (medium === 'pdf' ? name : name[0])),
    sentence: describeDiapause(species, diapauseMonths, options),
    flightSentence: describeFlights(species, options),
  };
}

export function buildSizeSection(species: Species, options: SheetOptions): SizeSection {
  const { casteCenters, scaleBar, ...figure } = buildSizeFigure(species, {
    ...getFigureSizes(options).size,
    ...getFigureStyle(options, 'size'),
    barColor: options.palette.onIllustration,
  });
  return {
    title: t(options.medium === 'pdf' ? 'sheet.size.lifeSizeTitle' : 'sheet.size.title'),
    figure,
    casteLabels: CASTES.map((caste) => ({
      name: getCasteName(species, caste),
      length: t('sheet.size.length', {
        length:
          caste === 'worker' ? formatRange(species.workerSizeRangeMm) : species.sizesMm[caste],
      }),
      center: casteCenters[caste] / figure.width,
    })),
    barLabel: { text: t('sheet.size.bar'), left: (scaleBar.x + scaleBar.length) / figure.width },
    sentence: t('sheet.size.sentence', {
      caste: getCasteName(species, 'queen').toLowerCase(),
      ...species.sizesMm,
    }),
  };
}
