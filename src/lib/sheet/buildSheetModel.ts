import { t } from '~/i18n';
import { getDifficultyBadge, getSpeciesWarnings } from '~/lib/catalog/badges';
import { buildPortraitFigure } from '~/lib/figures/portraitFigure';
import type { Species } from '~/types/species';

import { getFigureSizes, getFigureStyle } from './figureOptions';
import { buildActivitySection, buildCalendarSection, buildSizeSection } from './figureSections';
import { formatList, getCasteName } from './formatting';
import type { SheetHeading, SheetModel, SheetOptions } from './sheetModel';
import { findSheetTerms } from './terms';
import {
  buildColonySizeTile,
  buildFoundingTile,
  buildHumidityTile,
  buildQueenLifespanTile,
  buildTemperatureTile,
} from './tiles';

function buildHeading(species: Species, options: SheetOptions): SheetHeading {
  const regions = formatList(species.regions.map((region) => t(`catalog.region.${region}`)));
  return {
    scientificName: species.scientificName,
    subtitle: `${species.commonName} · ${species.subfamily}`,
    portrait: buildPortraitFigure(species.portrait, {
      ...getFigureSizes(options).portrait,
      ...getFigureStyle(options, 'portrait'),
    }),
    portraitLabel: t('sheet.portrait', { name: species.scientificName }),
    warnings: getSpeciesWarnings(species),
    badges: [
      getDifficultyBadge(species),
      { label: t('sheet.nativeTo', { regions }), tone: 'neutral' },
      { label: t(`sheet.queenNumber.${species.queenNumber}`), tone: 'neutral' },
    ],
  };
}

export function buildSheetModel(species: Species, options: SheetOptions): SheetModel {
  const { behavior, defenses, foraging, feeding, foundingSteps } = species;
  const documentTitle = t('sheet.documentTitle', { name: species.scientificName });
  const founding = buildFoundingTile(species);
  const calendar = buildCalendarSection(species, options);
  const prose = [founding.caption, calendar.sentence, calendar.flightSentence ?? ''].concat(
    [behavior, defenses, foraging, feeding],
    foundingSteps,
  );

  return {
    documentTitle,
    fileName: (documentTitle.match(/[a-z0-9]+/gi) ?? []).join('-'),
    heading: buildHeading(species, options),
    temperature: buildTemperatureTile(species, options),
    humidity: buildHumidityTile(species, options),
    colonySize: buildColonySizeTile(species),
    queenLifespan: buildQueenLifespanTile(species),
    founding,
    activity: buildActivitySection(species, options),
    calendar,
    behavior: { title: t('sheet.section.behavior'), text: behavior },
    defenses: { title: t('sheet.section.defenses'), text: defenses },
    foraging: { title: t('sheet.section.foraging'), text: foraging },
    foundingSteps: { title: t('sheet.section.foundingSteps'), steps: foundingSteps },
    feeding: { title: t('sheet.section.feeding'), text: feeding },
    lifespans: {
      title: t('sheet.section.lifespans'),
      rows: species.casteLifespans.map(({ caste, value }) => ({
        caste: getCasteName(species, caste),
        value,
      })),
    },
    size: buildSizeSection(species, options),
    terms: { title: t('sheet.section.terms'), items: findSheetTerms(prose) },
    notesTitle: t('sheet.section.notes'),
    footer: {
      appName: t('common.appName'),
      description: t('sheet.footer.description'),
      notice: t('sheet.footer.notice'),
    },
  };
}
