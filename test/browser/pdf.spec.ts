import { expect, test } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';

import { SPECIES_LIST } from '~/generated/speciesList';
import { getSpecies } from '~/lib/catalog/catalog';
import { renderSheetHtml } from '~/lib/sheet/html/renderSheetHtml';
import { addSheetNote } from '~/lib/sheet/sheetNote';

import { findMissingTexts, MARKUP_TEXT } from './modelText';
import { buildPdfModel, printHtml } from '../../scripts/preview/printSheet';

const A4_POINTS = [595, 842];
const TWO_LINES_PX = 36;
const MM_PER_POINT = 25.4 / 72;
const MM_PER_PIXEL = 25.4 / 96;
const A4_HEIGHT_MM = 297;
const EMOJI_NOTE = '🐜'.repeat(200);

let page;

test.beforeAll(async ({ browser }) => {
  page = await browser.newPage({ colorScheme: 'dark', offline: true });
});

async function printSpecies(species, note = null) {
  const model = addSheetNote(buildPdfModel(species), note);
  const bytes = await printHtml(page, renderSheetHtml(model));
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const { text: pageTexts } = await extractText(pdf);
  return { model, bytes, pdf, pageTexts, text: pageTexts.join('') };
}

async function listPageSizes(pdf) {
  const pages = await Promise.all(
    Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)),
  );
  return pages.map(({ view }) => view.slice(2).map(Math.round));
}

/** Returns the smaller of the pages' differences between fixed height and content height. */
async function measureSpareHeight() {
  const spareHeights = await page.locator('.page').evaluateAll((pages) =>
    pages.map((element) => {
      element.style.height = 'auto';
      const contentHeight = element.offsetHeight;
      element.style.height = '';
      return element.offsetHeight - contentHeight;
    }),
  );
  return Math.min(...spareHeights);
}

function listOverflowingTexts() {
  return page
    .locator('p, h2, .title')
    .evaluateAll((elements) =>
      elements
        .filter((element) => element.scrollWidth > element.clientWidth)
        .map((element) => element.textContent),
    );
}

async function findTextPosition(pdf, pageNumber, text) {
  const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
  const [x, y] = items.find(({ str }) => str === text).transform.slice(4);
  return { x, y };
}

function createText(length) {
  return 'Workers mow major workers, nanitics, repletes and honeydew. '.repeat(9).slice(0, length);
}

const SCHEMA_LIMIT_SPECIES = {
  ...getSpecies('paraponera-clavata'),
  behavior: createText(380),
  defenses: createText(380),
  foraging: createText(380),
  feeding: createText(380),
  foundingSteps: Array(6).fill(createText(150)),
  legalNote: createText(170),
};

for (const species of SPECIES_LIST) {
  test.describe(`${species.id} with a note of 200 emoji`, () => {
    // One worker runs these tests in order, on one print.
    test.describe.configure({ mode: 'default' });
    let result;

    test.beforeAll(async () => {
      result = await printSpecies(species, EMOJI_NOTE);
    });

    test('prints on two A4 pages', async () => {
      expect(await listPageSizes(result.pdf)).toEqual([A4_POINTS, A4_POINTS]);
    });

    test('contains every text of its model', () => {
      expect(findMissingTexts(result.model, result.text)).toEqual([]);
    });

    test('has two spare lines on each page', async () => {
      expect(await measureSpareHeight()).toBeGreaterThanOrEqual(TWO_LINES_PX);
    });

    test('has no text wider than its box', async () => {
      expect(await listOverflowingTexts()).toEqual([]);
    });

    test('has its name at the fixed position', async () => {
      expect(await page.locator('h1').boundingBox()).toMatchObject({ x: 72, y: 73 });
    });
  });
}

test('the maximum text lengths of the schema fit both pages', async () => {
  await printSpecies(SCHEMA_LIMIT_SPECIES, EMOJI_NOTE);

  expect(await measureSpareHeight()).toBeGreaterThanOrEqual(0);
});

test('the heading of the ruled lines is omitted when no line fits', async () => {
  const { pageTexts } = await printSpecies(SCHEMA_LIMIT_SPECIES);

  expect(pageTexts[1]).not.toContain('Notes');
});

test('page 1 contains the heading, tiles, activity, calendar, feeding and note', async () => {
  const { model, pageTexts } = await printSpecies(getSpecies('solenopsis-invicta'), 'Stall 14');

  const { heading, temperature, humidity, colonySize, queenLifespan, founding } = model;
  const tiles = [temperature, humidity, colonySize, queenLifespan, founding];
  const sections = [heading, tiles, model.activity, model.calendar, model.feeding, model.note];
  expect(findMissingTexts(sections, pageTexts[0])).toEqual([]);
});

for (const pageIndex of [0, 1]) {
  test(`page ${pageIndex + 1} has margins of 15 mm at the top and 24 mm at the bottom`, async () => {
    await printSpecies(getSpecies('solenopsis-invicta'), EMOJI_NOTE);

    const { top, bottom } = await page
      .locator('.page')
      .nth(pageIndex)
      .evaluate((element) => {
        const { y } = element.getBoundingClientRect();
        return {
          top: element.firstElementChild.getBoundingClientRect().top - y,
          bottom: element.lastElementChild.getBoundingClientRect().bottom - y,
        };
      });

    expect(top * MM_PER_PIXEL).toBeGreaterThanOrEqual(15);
    expect(A4_HEIGHT_MM - bottom * MM_PER_PIXEL).toBeGreaterThanOrEqual(24);
  });
}

for (const [scriptName, note] of Object.entries({
  'unbroken Latin': 'W'.repeat(200),
  Chinese: '蚁'.repeat(200),
  Arabic: 'متجر النمل '.repeat(18),
  Tamil: 'எறும்புக் கடை '.repeat(25),
})) {
  test(`a note of the maximum length in ${scriptName} is not clipped`, async () => {
    await printSpecies(getSpecies('solenopsis-invicta'), note);

    const overflow = await page
      .locator('.note')
      .evaluate((element) => [
        element.scrollWidth - element.clientWidth,
        element.scrollHeight - element.clientHeight,
      ]);

    expect(overflow).toEqual([0, 0]);
  });
}

test('the 1 cm bar is 10 mm long on the printed page', async () => {
  const { pdf } = await printSpecies(getSpecies('lasius-niger'));

  // The label's position in the PDF and in the layout gives the print scale.
  const { x: labelX } = await findTextPosition(pdf, 2, '1 cm');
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

test('the file is smaller than 300 KB', async () => {
  const { bytes } = await printSpecies(getSpecies('paraponera-clavata'));

  expect(bytes.length).toBeLessThan(300_000);
});

test('the figures are vectors', async () => {
  const { bytes } = await printSpecies(getSpecies('myrmecocystus-mexicanus'));

  expect(bytes.includes('/Subtype /Image')).toBe(false);
});

test('markup in species text and in the note is printed as text', async () => {
  const { model, text } = await printSpecies(
    {
      ...getSpecies('lasius-niger'),
      commonName: '</title> "ant"',
      behavior: MARKUP_TEXT,
      legalNote: MARKUP_TEXT,
    },
    `<img src="x"> ${MARKUP_TEXT}`,
  );

  expect(findMissingTexts(model, text)).toEqual([]);
});
