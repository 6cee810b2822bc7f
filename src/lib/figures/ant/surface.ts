import type { Anatomy } from './anatomy';
import type { Body } from './body';
import { createRange, translatePoint } from './geometry';
import type { Point } from './geometry';
import { drawFill, drawStroke, traceCurve, tracePolyline, traceShape } from './markup';
import { HIGHLIGHT_COLOR, INK_COLOR } from './paint';
import { mapSurfacePoint } from './sclerite';
import type { Sclerite } from './sclerite';

/** Returns evenly scattered surface points from the R2 low-discrepancy sequence. */
export function scatterSurfacePoints(count: number): Point[] {
  return Array.from({ length: Math.round(count) }, (_, index) => [
    ((0.3 + index * 0.754878) % 1) * 1.8 - 0.9,
    ((0.6 + index * 0.56984) % 1) * 0.8 + 0.08,
  ]);
}

/** Traces a lens that follows the contour; all values are in surface coordinates. */
function traceLens(
  sclerite: Sclerite,
  [x, y]: Point,
  halfWidth: number,
  halfLength: number,
): string {
  // prettier-ignore
  const points: Point[] = [[x, y - halfLength, 'corner'], [x + halfWidth, y], [x, y + halfLength, 'corner'], [x - halfWidth, y]];
  return traceShape(points.map((point) => mapSurfacePoint(sclerite, point)));
}

/** Draws the specular highlights on the lit side and the reflected light on the other. */
export function drawGloss({ surface }: Anatomy, { head, mesosoma, waist, gaster }: Body): string {
  const largeParts = [head, gaster];
  const allParts = [...largeParts, ...mesosoma.plates, ...waist.nodes];
  const sheen = largeParts.flatMap((part) => [
    traceLens(part, [-0.42, 0.42], 0.24, 0.27),
    traceLens(part, [0.84, 0.55], 0.06, 0.26),
  ]);
  const halos = allParts.map((part) => traceLens(part, [-0.42, 0.41], 0.15, 0.2));
  const cores = allParts.map((part) => traceLens(part, [-0.43, 0.4], 0.06, 0.13));
  return [
    drawFill(sheen, HIGHLIGHT_COLOR, 0.03 + 0.08 * surface.gloss),
    drawFill(halos, HIGHLIGHT_COLOR, 0.03 + 0.15 * surface.gloss),
    drawFill(cores, HIGHLIGHT_COLOR, 0.75 * surface.gloss ** 1.5),
  ].join('');
}

function traceStriae(sclerite: Sclerite, count: number): string[] {
  return createRange(-0.86, 0.86, count).map((x, index) => {
    const positions = createRange(0.2 + 0.04 * (index % 2), 0.88 - 0.04 * (index % 3), 4);
    return traceCurve(positions.map((y) => mapSurfacePoint(sclerite, [x, y])));
  });
}

function tracePunctures(sclerite: Sclerite, count: number): string[] {
  return scatterSurfacePoints(count).map((position) => {
    const point = mapSurfacePoint(sclerite, position);
    return tracePolyline([point, translatePoint(point, [0, 1])]);
  });
}

export function drawSculpture({ surface }: Anatomy, { head, mesosoma }: Body): string {
  switch (surface.sculpture) {
    case 'smooth':
      return '';
    case 'striate':
      return drawStroke(
        [...traceStriae(head, 14), ...traceStriae(mesosoma, 7)],
        INK_COLOR,
        2.6,
        0.36,
      );
    case 'punctate':
      return drawStroke(
        [...tracePunctures(head, 60), ...tracePunctures(mesosoma, 45)],
        INK_COLOR,
        5.5,
        0.34,
      );
  }
}
