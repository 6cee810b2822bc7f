import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const IMAGE_NAMES = ['icon', 'adaptive-foreground', 'monochrome', 'splash', 'launch-nest'];

/** Renders each `<name>.svg` in sourceDirectory to `<name>.png` at the size of its viewBox. */
export async function generateIdentityImages(
  sourceDirectory: string,
  outputDirectory: string,
): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  for (const imageName of IMAGE_NAMES) {
    const image = sharp(path.join(sourceDirectory, `${imageName}.svg`));
    // The App Store rejects an icon that has an alpha channel.
    if (imageName === 'icon') image.removeAlpha();
    await image.png({ compressionLevel: 9 }).toFile(path.join(outputDirectory, `${imageName}.png`));
  }
}
