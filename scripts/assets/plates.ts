import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

/** 3.2 px per unit of the 1000-unit viewBox, which keeps a plate sharp at 3× zoom. */
const PLATE_WIDTH_PX = 3200;
const COMPARISON_WIDTH_PX = 900;
const COMPARISON_NAME_PREFIX = 'waist-';
/** The density at which sharp maps one SVG user unit to one pixel. */
const BASE_DENSITY_DPI = 72;

async function renderWebp(sourcePath: string, outputPath: string, widthPx: number): Promise<void> {
  const { width: sourceWidth } = await sharp(sourcePath).metadata();
  await sharp(sourcePath, { density: (BASE_DENSITY_DPI * widthPx) / sourceWidth })
    .resize({ width: widthPx })
    .webp({ quality: 82, alphaQuality: 90, smartSubsample: true })
    .toFile(outputPath);
}

/** Renders each `<name>.svg` in `sourceDirectory` to `<name>.webp`, with alpha, in `outputDirectory`. */
export async function generatePlateImages(
  sourceDirectory: string,
  outputDirectory: string,
): Promise<void> {
  const fileNames = (await readdir(sourceDirectory)).filter((name) => name.endsWith('.svg'));
  await mkdir(outputDirectory, { recursive: true });

  await Promise.all(
    fileNames.map((fileName) => {
      const name = path.basename(fileName, '.svg');
      return renderWebp(
        path.join(sourceDirectory, fileName),
        path.join(outputDirectory, `${name}.webp`),
        name.startsWith(COMPARISON_NAME_PREFIX) ? COMPARISON_WIDTH_PX : PLATE_WIDTH_PX,
      );
    }),
  );
}
