import { expect, test } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';

import { SPECIES_LIST } from '~/generated/speciesList';
import { getSpecies } from '~/lib/catalog/catalog';
import { renderSheetHtml } from '~/lib/sheet/html/renderSheetHtml';

import { findMissingTexts, MARKUP_TEXT } from './modelText';
import { buildPdfModel, printHtml } from '../../scripts/preview/printSheet';

const A4_POINTS = [595, 842];
const TWO_LINES_PX = 40;
const MM_PER_POINT = 25.4 / 72;

let page;

test.beforeAll(async ({ browser }) => {
  page = await browser.newPage({ colorScheme: 'dark', offline: true });
});

async function printSpecies(species) {
  const model = buildPdfModel(species);
  const bytes = await printHtml(page, renderSheetHtml(model));
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const { text } = await extractText(pdf, { mergePages: true });
  return { model, bytes, pdf, text };
}

async function listPageSizes(pdf) {
  const pages = await Promise.all(
    Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)),
  );
  return pages.map(({ view }) => view.slice(2).map(Math.round));
}

/** The portrait and the notes shrink to their minimum height before any text is clipped. */
function measureSpareHeight() {
  return page
    .locator('.portrait, .notes')
    .evaluateAll((elements) =>
      Math.min(
        ...elements.map(
          (element) => element.clientHeight - parseFloat(getComputedStyle(element).minHeight),
        ),
      ),
    );
}

function countOverflowingTexts() {
  return page
    .locator('p, h1, h2')
    .evaluateAll(
      (elements) => elements.filter((element) => element.scrollWidth > element.clientWidth).length,
    );
}

for (const species of SPECIES_LIST) {
  test(`${species.id} prints whole on two A4 pages, with two lines to spare`, async () => {
    const { model, bytes, pdf, text } = await printSpecies(species);

    expect(await listPageSizes(pdf)).toEqual([A4_POINTS, A4_POINTS]);
    expect(findMissingTexts(model, text)).toEqual([]);
    expect(await measureSpareHeight()).toBeGreaterThanOrEqual(TWO_LINES_PX);
    expect(await countOverflowingTexts()).toBe(0);
    expect(bytes.length).toBeLessThan(300_000);
  });
}

test('the longest text that the schema allows adds no page and loses nothing', async () => {
  const createText = (length) =>
    'Workers mow major workers, nanitics, repletes and honeydew. '.repeat(9).slice(0, length);
  const paragraph = createText(380);

  const { model, pdf, text } = await printSpecies({
    ...getSpecies('paraponera-clavata'),
    behavior: paragraph,
    defenses: paragraph,
    foraging: paragraph,
    feeding: paragraph,
    foundingSteps: Array(6).fill(createText(150)),
    legalNote: createText(170),
  });

  expect(pdf.numPages).toBe(2);
  expect(findMissingTexts(model, text)).toEqual([]);
  expect(await measureSpareHeight()).toBeGreaterThan(0);
});

test('the 1 cm bar is 10 mm long on the printed page', async () => {
  const { pdf } = await printSpecies(getSpecies('lasius-niger'));

  // The label's position in the PDF and in the layout gives the print scale.
  const { items } = await (await pdf.getPage(1)).getTextContent();
  const labelX = items.find(({ str }) => str === '1 cm').transform[4];
  const pointsPerPixel = labelX / (await page.getByText('1 cm').boundingBox()).x;
  const barWidth = await page
    .locator('.specimens svg > path')
    .evaluate((bar) => bar.getBoundingClientRect().width);

  expect(barWidth * pointsPerPixel * MM_PER_POINT).toBeCloseTo(10, 1);
});

test('the document has a title', async () => {
  const { pdf } = await printSpecies(getSpecies('lasius-niger'));

  expect((await pdf.getMetadata()).info.Title).toBe('Lasius niger care sheet');
});

test('the document embeds its four fonts and no other', async () => {
  const { bytes } = await printSpecies(getSpecies('solenopsis-invicta'));

  expect(
    bytes
      .toString('latin1')
      .match(/(?<=\/FontName \/\w+\+)[\w-]+/g)
      .sort(),
  ).toEqual(['Inter-Bold', 'Inter-Regular', 'Inter-SemiBold', 'SourceSerif4-SemiBoldItalic']);
});

test('the figures are vectors', async () => {
  const { bytes } = await printSpecies(getSpecies('myrmecocystus-mexicanus'));

  expect(bytes.includes('/Subtype /Image')).toBe(false);
});

test('text with <, & and quotes stays text', async () => {
  const { model, text } = await printSpecies({
    ...getSpecies('lasius-niger'),
    commonName: '</title> "ant"',
    behavior: MARKUP_TEXT,
    legalNote: MARKUP_TEXT,
  });

  expect(findMissingTexts(model, text)).toEqual([]);
  await expect(page.locator('script')).toHaveCount(0);
});
