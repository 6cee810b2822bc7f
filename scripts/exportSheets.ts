import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { SPECIES_LIST } from '~/generated/speciesList';
import { findSpecies, getSpecies } from '~/lib/catalog/catalog';
import { renderSheetHtml } from '~/lib/sheet/html/renderSheetHtml';
import type { Species } from '~/types/species';

import { downloadSheetImage, goBack, openSpeciesSheet, pressControl } from './preview/actions';
import { getChromiumOptions } from './preview/chromium';
import { buildPreview, openPreview } from './preview/preview';
import { buildPdfModel, printHtml } from './preview/printSheet';

async function exportSheets(
  outputDirectory: string,
  speciesList: readonly Species[],
): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  buildPreview();
  const browser = await chromium.launch(getChromiumOptions());
  const appPage = await openPreview(browser);
  const printPage = await browser.newPage();

  for (const species of speciesList) {
    const basePath = path.join(outputDirectory, species.id);
    const html = renderSheetHtml(buildPdfModel(species));
    await writeFile(`${basePath}.html`, html);
    await writeFile(`${basePath}.pdf`, await printHtml(printPage, html));

    await openSpeciesSheet(appPage, species.scientificName);
    await pressControl(appPage, 'Share');
    await writeFile(`${basePath}.png`, await downloadSheetImage(appPage));
    await goBack(appPage, 2);
    console.log(`${basePath}.{png,html,pdf}`);
  }
  await browser.close();
}

const [outputDirectory, ...speciesIds] = process.argv.slice(2);
const unknownIds = speciesIds.filter((speciesId) => !findSpecies(speciesId));
if (!outputDirectory || unknownIds.length > 0) {
  for (const speciesId of unknownIds)
    console.error(`speciesId "${speciesId}" is not in the catalog`);
  console.error('usage: npm run export:sheets -- <outputDirectory> [speciesId ...]');
  process.exitCode = 2;
} else {
  void exportSheets(
    outputDirectory,
    speciesIds.length > 0 ? speciesIds.map(getSpecies) : SPECIES_LIST,
  );
}
