import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { GENERIC_PORTRAIT, buildPortraitFigure } from '~/lib/figures/portraitFigure';
import type { Portrait } from '~/types/portrait';
import type { Species } from '~/types/species';

const THUMBNAIL_SIZE_PX = 256;

async function writeThumbnail(portrait: Portrait, outputPath: string): Promise<void> {
  const { svg } = buildPortraitFigure(portrait, {
    width: THUMBNAIL_SIZE_PX,
    height: THUMBNAIL_SIZE_PX,
    idPrefix: 'thumbnail',
  });
  await sharp(Buffer.from(svg))
    .webp({ quality: 78, alphaQuality: 50, smartSubsample: true })
    .toFile(outputPath);
}

/** Writes a transparent `<id>.webp` for each species, and `unknown.webp`, to `outputDirectory`. */
export async function generateThumbnails(
  speciesList: Species[],
  outputDirectory: string,
): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  const entries = [...speciesList, { id: 'unknown', portrait: GENERIC_PORTRAIT }];
  await Promise.all(
    entries.map(({ id, portrait }) =>
      writeThumbnail(portrait, path.join(outputDirectory, `${id}.webp`)),
    ),
  );
}
