import { roundCoordinate } from '~/lib/figures/figure';
import type { Point, Size } from '~/types/geometry';

export type Frame = Point & Size;

/** A negative scale mirrors the shape horizontally. Rotation is clockwise. */
export type Transform = readonly [x: number, y: number, scale?: number, rotationDegrees?: number];

const COORDINATE_PAIR_PATTERN = /(-?[\d.]+),(-?[\d.]+)/g;

export const UNIT_CIRCLE =
  'M1,0C1,.552 .552,1 0,1C-.552,1 -1,.552 -1,0C-1,-.552 -.552,-1 0,-1C.552,-1 1,-.552 1,0Z';

function mapCoordinates(
  pathData: string,
  mapPoint: (x: number, y: number) => [number, number],
): string {
  return pathData.replace(COORDINATE_PAIR_PATTERN, (_pair, x: string, y: string) =>
    mapPoint(Number(x), Number(y)).map(roundCoordinate).join(','),
  );
}

/** pathData must use only absolute M, L, Q, C and Z commands, with each point written as `x,y`. */
export function transformPath(pathData: string, transform: Transform): string {
  const [offsetX, offsetY, scale = 1, rotationDegrees = 0] = transform;
  const cosine = Math.cos((rotationDegrees * Math.PI) / 180);
  const sine = Math.sin((rotationDegrees * Math.PI) / 180);
  return mapCoordinates(pathData, (x, y) => {
    const scaledX = x * scale;
    const scaledY = y * Math.abs(scale);
    return [
      offsetX + scaledX * cosine - scaledY * sine,
      offsetY + scaledX * sine + scaledY * cosine,
    ];
  });
}

/** Merges one copy per transform into a single path, because each SVG element is a native view. */
export function repeatPath(pathData: string, transforms: readonly Transform[]): string {
  return transforms.map((transform) => transformPath(pathData, transform)).join('');
}

export function buildEllipsePath(
  centerX: number,
  centerY: number,
  radiusX: number,
  radiusY: number,
  rotationDegrees = 0,
): string {
  const ellipse = mapCoordinates(UNIT_CIRCLE, (x, y) => [x * radiusX, y * radiusY]);
  return transformPath(ellipse, [centerX, centerY, 1, rotationDegrees]);
}

/** Returns a value in [0, 1) from the Halton sequence, which is even, irregular and repeatable. */
export function getHaltonValue(index: number, base: number): number {
  return index === 0 ? 0 : ((index % base) + getHaltonValue(Math.floor(index / base), base)) / base;
}

export function scatterTransforms(
  frame: Frame,
  count: number,
  [minScale, maxScale]: readonly [number, number],
  maxRotationDegrees = 0,
): Transform[] {
  return Array.from({ length: count }, (_value, index) => [
    frame.x + frame.width * getHaltonValue(index + 1, 2),
    frame.y + frame.height * getHaltonValue(index + 1, 3),
    minScale + (maxScale - minScale) * getHaltonValue(index + 1, 5),
    maxRotationDegrees * (2 * getHaltonValue(index + 1, 7) - 1),
  ]);
}
