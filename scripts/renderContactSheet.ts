import sharp from 'sharp';

import { SPECIES_LIST } from '~/generated/speciesList';
import { createFigure } from '~/lib/figures/figure';
import { buildPortraitFigure } from '~/lib/figures/portraitFigure';
import { PALETTES } from '~/theme/colors';
import type { Species } from '~/types/species';

const COLUMN_COUNT = 10;
const CELL_WIDTH = 358;
const PORTRAIT_HEIGHT = 190;
const CELL_HEIGHT = 226;

function drawCell({ id, scientificName, portrait }: Species, index: number): string {
  const x = (index % COLUMN_COUNT) * CELL_WIDTH;
  const y = Math.floor(index / COLUMN_COUNT) * CELL_HEIGHT;
  const { svg } = buildPortraitFigure(portrait, {
    width: CELL_WIDTH,
    height: PORTRAIT_HEIGHT,
    idPrefix: id,
  });
  return `<svg x="${x}" y="${y}" width="${CELL_WIDTH}" height="${PORTRAIT_HEIGHT}">${svg}</svg>
    <text x="${x + CELL_WIDTH / 2}" y="${y + PORTRAIT_HEIGHT + 20}" text-anchor="middle"
      font-family="serif" font-style="italic" font-size="20"
      fill="${PALETTES.light.onIllustration}">${scientificName}</text>`;
}

/** Renders every species' portrait into one image for visual review. */
async function renderContactSheet(outputFile: string): Promise<void> {
  const cells = SPECIES_LIST.map(drawCell);
  const background = `<rect width="100%" height="100%" fill="${PALETTES.light.illustrationBackground}"/>`;
  const height = Math.ceil(cells.length / COLUMN_COUNT) * CELL_HEIGHT;
  const { svg } = createFigure(COLUMN_COUNT * CELL_WIDTH, height, background + cells.join(''));
  await sharp(Buffer.from(svg)).toFile(outputFile);
}

const [outputFile] = process.argv.slice(2);
if (outputFile) {
  void renderContactSheet(outputFile);
} else {
  console.error('usage: npm run export:portraits -- <outputFile>');
  process.exitCode = 2;
}
