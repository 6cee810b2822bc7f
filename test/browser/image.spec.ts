import { expect } from '@playwright/test';
import sharp from 'sharp';

import { SPECIES_LIST } from '~/generated/speciesList';
import { getSpecies } from '~/lib/catalog/catalog';
import { buildSheetModel } from '~/lib/sheet/buildSheetModel';
import { PALETTES } from '~/theme/colors';

import { test } from './appFixture';
import { findMissingTexts } from './modelText';
import { downloadSheetImage, openSpeciesSheet, pressControl } from '../../scripts/preview/actions';

function findExtremes(getValue) {
  const sortedSpecies = [...SPECIES_LIST].sort((a, b) => getValue(a) - getValue(b));
  return [sortedSpecies[0], sortedSpecies.at(-1)];
}

const [shortestSheet, longestSheet] = findExtremes(
  ({ behavior, defenses, foraging, feeding, foundingSteps, legalNote }) =>
    [behavior, defenses, foraging, feeding, foundingSteps, legalNote].join().length,
);
const [smallestAnt, largestAnt] = findExtremes(({ sizesMm }) => sizesMm.queen + sizesMm.worker);

const CASES = {
  'the shortest sheet': shortestSheet,
  'the longest sheet': longestSheet,
  'the smallest ant': smallestAnt,
  'the largest ant': largestAnt,
  'a species with no diapause': SPECIES_LIST.find(
    (species) => species.diapauseRequirement === 'none',
  ),
  'a species active across midnight': SPECIES_LIST.findLast(
    ({ activeHours }) =>
      [0, 23].every((hour) => activeHours.includes(hour)) && !activeHours.includes(12),
  ),
};

async function openShareScreen(page, species = getSpecies('lasius-niger')) {
  await openSpeciesSheet(page, species.scientificName);
  await pressControl(page, 'Share');
  return page.getByTestId('exported-sheet').first();
}

for (const [caseName, species] of Object.entries(CASES)) {
  test(`the image of ${caseName} is opaque and holds the whole sheet at 2×`, async ({
    openApp,
  }) => {
    const page = await openApp();
    const sheet = await openShareScreen(page, species);
    const model = buildSheetModel(species, {
      medium: 'image',
      hemisphere: 'north',
      temperatureUnit: 'celsius',
      palette: PALETTES.light,
    });

    const image = sharp(await downloadSheetImage(page));

    const height = 2 * (await sheet.evaluate((element) => element.offsetHeight));
    const footer = await image
      .clone()
      .extract({ left: 0, top: height - 100, width: 780, height: 100 })
      .toBuffer();
    expect(await image.metadata()).toMatchObject({ format: 'png', width: 780, height });
    expect((await image.stats()).isOpaque).toBe(true);
    expect((await sharp(footer).stats()).entropy).toBeGreaterThan(0);
    expect(findMissingTexts({ ...model, notesTitle: '' }, await sheet.textContent())).toEqual([]);
  });
}

for (const [width, deviceScaleFactor] of [
  [320, 2],
  [412, 2.625],
  [440, 3],
]) {
  test(`the image is 780 px wide on a ${width} pt screen at ${deviceScaleFactor}×`, async ({
    openApp,
  }) => {
    const page = await openApp({ viewport: { width, height: 700 }, deviceScaleFactor });
    await openShareScreen(page);
    await pressControl(page, 'Summary', 'radio');

    expect((await sharp(await downloadSheetImage(page)).metadata()).width).toBe(780);
  });
}

for (const [colorScheme, palette] of Object.entries(PALETTES)) {
  test(`the image has the ${colorScheme} background in ${colorScheme} appearance`, async ({
    openApp,
  }) => {
    const page = await openApp({ colorScheme });
    await openShareScreen(page);

    const pixels = await sharp(await downloadSheetImage(page))
      .raw()
      .toBuffer();

    expect(`#${pixels.toString('hex', 0, 3).toUpperCase()}`).toBe(palette.background);
  });
}

// iOS paints any other background in a layer of its own, which the capture puts over the content.
test('each view with a background has one radius, and a uniform, clipping border or none', async ({
  openApp,
}) => {
  const sheet = await openShareScreen(await openApp(), getSpecies('solenopsis-invicta'));

  const styles = await sheet.locator('div').evaluateAll((elements) =>
    elements
      .map((element) => getComputedStyle(element))
      .filter(({ backgroundColor }) => backgroundColor !== 'rgba(0, 0, 0, 0)')
      .map(({ borderRadius, borderWidth, borderStyle, overflow, boxShadow, transform }) =>
        [borderRadius, borderWidth, borderStyle, overflow, boxShadow, transform].join(' '),
      ),
  );

  expect(styles.length).toBeGreaterThan(10);
  for (const style of styles)
    expect(style).toMatch(/^\d+px (0px solid \w+|1px solid hidden) none none$/);
});
