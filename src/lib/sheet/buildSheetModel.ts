import { t } from '~/i18n';
import type { Species } from '~/types/species';

import { buildActivitySection, buildCalendarSection, buildSizeSection } from './figureSections';
import { getCasteName } from './formatting';
import { buildHeading } from './heading';
import type { SheetModel, SheetOptions, SheetOverview } from './sheetModel';
import { findSheetTerms } from './terms';
import {
  buildColonySizeTile,
  buildFoundingTile,
  buildHumidityTile,
  buildQueenLifespanTile,
  buildTemperatureTile,
} from './tiles';

export function buildSheetOverview(species: Species, options: SheetOptions): SheetOverview {
  return {
    heading: buildHeading(species, options),
    temperature: buildTemperatureTile(species, options),
    humidity: buildHumidityTile(species, options),
    colonySize: buildColonySizeTile(species),
    queenLifespan: buildQueenLifespanTile(species),
    founding: buildFoundingTile(species),
  };
}

export function buildSheetModel(species: Species, options: SheetOptions): SheetModel {
  const { behavior, defenses, foraging, feeding, foundingSteps } = species;
  const documentTitle = t('sheet.documentTitle', { name: species.scientificName });
  const overview = buildSheetOverview(species, options);
  const calendar = buildCalendarSection(species, options);
  const bodyTexts = [
    overview.founding.caption,
    calendar.sentence,
    calendar.flightSentence ?? '',
    behavior,
    defenses,
    foraging,
    feeding,
    ...foundingSteps,
  ];

  return {
    ...overview,
    documentTitle,
    fileName: (documentTitle.match(/[a-z0-9]+/gi) ?? []).join('-'),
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
    terms: { title: t('sheet.section.terms'), items: findSheetTerms(bodyTexts) },
    note: null,
    ruledLinesTitle: t('sheet.section.ruledLines'),
    footer: {
      appName: t('common.appName'),
      description: t('sheet.footer.description'),
      notice: t('sheet.footer.notice'),
    },
  };
}
