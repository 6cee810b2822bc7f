import sharp from 'sharp';

import { getBounds, type Bounds, type PathPoint } from '~/lib/figures/ant/geometry';
import type { Figure } from '~/lib/figures/figure';

/** The density at which sharp maps one viewBox unit to one pixel. */
const BASE_DENSITY_DPI = 72;
const MIN_VISIBLE_ALPHA = 16;
const OPAQUE_ALPHA = 255;

/** Rasterizes `svg` and returns the bounds of its visible pixels in viewBox units. */
export async function measureVisibleBounds(svg: string, pixelsPerUnit: number): Promise<Bounds> {
  const { data, info } = await sharp(Buffer.from(svg), {
    density: BASE_DENSITY_DPI * pixelsPerUnit,
  })
    .threshold(MIN_VISIBLE_ALPHA, { grayscale: false })
    .extractChannel('alpha')
    .raw()
    .toBuffer({ resolveWithObject: true });

  const corners: PathPoint[] = [];
  for (let y = 0; y < info.height; y += 1) {
    const row = data.subarray(y * info.width, (y + 1) * info.width);
    const left = row.indexOf(OPAQUE_ALPHA);
    if (left >= 0) {
      const right = row.lastIndexOf(OPAQUE_ALPHA) + 1;
      corners.push([left, y], [right, y + 1]);
    }
  }
  if (corners.length === 0) {
    throw new Error(`svg (${info.width} × ${info.height} px) has no visible pixels`);
  }
  return getBounds(corners.map(([x, y]) => [x / pixelsPerUnit, y / pixelsPerUnit]));
}

/** Returns the distance from the visible pixels to the nearest edge of the viewBox. */
export async function measureMargin({ svg, width, height }: Figure): Promise<number> {
  const bounds = await measureVisibleBounds(svg, 1);
  return Math.min(
    bounds.left,
    bounds.top,
    width - bounds.left - bounds.width,
    height - bounds.top - bounds.height,
  );
}

export function getElementIds(svg: string): string[] {
  return Array.from(svg.matchAll(/ id="([^"]+)"/g), (match) => match[1]);
}
