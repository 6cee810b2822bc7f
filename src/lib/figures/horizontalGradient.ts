import { roundCoordinate } from './figure';

/** The stops are opaque, because iOS drops a gradient's alpha in a PDF. */
export function renderHorizontalGradient(
  id: string,
  width: number,
  stops: readonly (readonly [offset: number, color: string])[],
): string {
  const stopElements = stops.map(
    ([offset, color]) => `<stop offset="${roundCoordinate(offset)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" gradientUnits="userSpaceOnUse" x1="0" y1="0" x2="${width}" y2="0">${stopElements.join('')}</linearGradient>`;
}
