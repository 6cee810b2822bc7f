import { mkdir } from 'node:fs/promises';

import sharp from 'sharp';

import { listBaseNames } from '../content/readContent';
import { resolveProjectPath } from '../paths';

/** The density at which sharp maps one SVG user unit to one pixel. */
const BASE_DENSITY_DPI = 72;

/** Renders each `<name>.svg` in `sourceDirectory` to `<name>.webp`, with alpha. */
export async function renderDrawings(
  sourceDirectory: string,
  outputDirectory: string,
  getWidthPx: (name: string) => number,
): Promise<void> {
  await mkdir(resolveProjectPath(outputDirectory), { recursive: true });
  await Promise.all(
    listBaseNames(sourceDirectory, '.svg').map(async (name) => {
      const sourcePath = resolveProjectPath(sourceDirectory, `${name}.svg`);
      const { width: sourceWidth } = await sharp(sourcePath).metadata();
      await sharp(sourcePath, { density: (BASE_DENSITY_DPI * getWidthPx(name)) / sourceWidth })
        .resize({ width: getWidthPx(name) })
        .webp({ quality: 82, alphaQuality: 90, smartSubsample: true })
        .toFile(resolveProjectPath(outputDirectory, `${name}.webp`));
    }),
  );
}
