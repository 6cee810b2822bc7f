import { expect } from '@playwright/test';
import sharp from 'sharp';

import { SPECIES_LIST } from '~/generated/speciesList';
import { getSpecies } from '~/lib/catalog/catalog';
import { buildSheetModel } from '~/lib/sheet/buildSheetModel';
import { PALETTES } from '~/theme/colors';

import { test } from './appFixture';
import { findMissingTexts } from './modelText';
import {
  downloadSheetImage,
  fillField,
  openSpeciesSheet,
  pressControl,
} from '../../scripts/preview/actions';
import { openPreview } from '../../scripts/preview/preview';

/** At 2×, a chat app's limit of 1,600 px then leaves at least 1.25 px per point. */
const MAX_WHOLE_SHEET_HEIGHT = 1280;
const MAX_SPARE_HEIGHT_FRACTION = 1 / 3;

async function openShareScreen(page, species = getSpecies('lasius-niger')) {
  await openSpeciesSheet(page, species.scientificName);
  await pressControl(page, 'Share');
  return page.getByTestId('exported-sheet').first();
}

/** Unlike `pressControl`, this does not wait for TapGuard, which costs 0.9 s per navigation. */
function dispatchClick(page, name) {
  return page.getByRole('button', { name, exact: true }).first().dispatchEvent('click');
}

/** Runs in the page. The first card is skipped, because its portrait scales with it. */
function measureColumns(row) {
  const columns = [...row.children];
  const cards = columns.flatMap((column) => [...column.children]).slice(1);
  const heights = cards.map((card) => card.offsetHeight);
  const columnBottoms = columns.map(
    ({ lastChild }) => lastChild.offsetTop + lastChild.offsetHeight,
  );
  row.style.alignItems = 'flex-start';
  const spareFractions = cards.map((card, index) => 1 - card.offsetHeight / heights[index]);
  return { columnBottoms, spareFractions };
}

test.describe('the whole-sheet layout', () => {
  // One worker runs these tests in order, on one page.
  test.describe.configure({ mode: 'default' });
  let page;

  test.beforeAll(async ({ browser }) => {
    page = await openPreview(browser);
    await pressControl(page, 'Catalog', 'tab');
  });
  test.afterAll(() => page.close());

  for (const species of SPECIES_LIST) {
    test.describe(species.id, () => {
      let layout;

      test.beforeAll(async () => {
        await fillField(page, 'Search species', species.scientificName);
        await dispatchClick(page, new RegExp(`^${species.scientificName},`));
        await dispatchClick(page, 'Share');
        const sheet = page.getByTestId('exported-sheet');
        layout = {
          text: await sheet.textContent(),
          height: await sheet.evaluate((element) => element.offsetHeight),
          ...(await sheet.getByTestId('sheet-columns').evaluate(measureColumns)),
        };
        await dispatchClick(page, 'Back');
        await dispatchClick(page, 'Back');
      });

      test('contains every text of its model', () => {
        const model = buildSheetModel(species, {
          medium: 'image',
          hemisphere: 'north',
          temperatureUnit: 'celsius',
          palette: PALETTES.light,
        });

        expect(findMissingTexts({ ...model, ruledLinesTitle: null }, layout.text)).toEqual([]);
      });

      test(`is at most ${MAX_WHOLE_SHEET_HEIGHT} pt high`, () => {
        expect(layout.height).toBeLessThanOrEqual(MAX_WHOLE_SHEET_HEIGHT);
      });

      test('has columns that end within 1 pt of each other', () => {
        const { columnBottoms } = layout;

        expect(Math.max(...columnBottoms) - Math.min(...columnBottoms)).toBeLessThanOrEqual(1);
      });

      test('has no card that is more than one third spare height', () => {
        expect(Math.max(...layout.spareFractions)).toBeLessThanOrEqual(MAX_SPARE_HEIGHT_FRACTION);
      });
    });
  }
});

for (const [layoutName, width] of [
  ['Whole sheet', 2260],
  ['Summary', 780],
]) {
  test(`the ${layoutName} image has twice the size of its preview's layout`, async ({
    openApp,
  }) => {
    const page = await openApp({ viewport: { width: 320, height: 568 } });
    const sheet = await openShareScreen(page);
    await pressControl(page, layoutName, 'radio');
    await fillField(page, 'Your note', 'Stall 14');

    const image = sharp(await downloadSheetImage(page));

    const height = 2 * (await sheet.evaluate((element) => element.offsetHeight));
    expect(await image.metadata()).toMatchObject({ format: 'png', width, height });
  });

  test(`the ${layoutName} preview is entirely visible at 320 × 568`, async ({ openApp }) => {
    const page = await openApp({ viewport: { width: 320, height: 568 } });
    const sheet = await openShareScreen(page);

    await pressControl(page, layoutName, 'radio');

    await expect.poll(async () => (await sheet.boundingBox()).height).toBeGreaterThan(150);
    await expect(sheet).toBeInViewport({ ratio: 0.99 });
  });
}

test('Zoom in enlarges the preview beyond the screen width', async ({ openApp }) => {
  const page = await openApp();
  const sheet = await openShareScreen(page);

  await pressControl(page, 'Zoom in');

  await expect.poll(async () => (await sheet.boundingBox()).width).toBeGreaterThan(390);
});

test('the image is opaque', async ({ openApp }) => {
  const page = await openApp();
  await openShareScreen(page);

  const { isOpaque } = await sharp(await downloadSheetImage(page)).stats();

  expect(isOpaque).toBe(true);
});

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
  const page = await openApp();
  const sheet = await openShareScreen(page, getSpecies('solenopsis-invicta'));
  await fillField(page, 'Your note', 'Stall 14');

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
