import { getHaltonValue } from '../pathData';
import { renderFill, renderStroke } from '../svgElements';
import type { Anatomy } from './anatomy';
import type { Body } from './body';
import { createRange, interpolateNumber, translatePoint, type PathPoint } from './geometry';
import { DARK_DETAIL_COLOR, HIGHLIGHT_COLOR, isDarkColor } from './paint';
import { mapSurfacePoint, type Sclerite } from './sclerite';
import { traceCurve, traceLens, tracePolyline } from './tracing';

export function scatterSurfacePoints(count: number): PathPoint[] {
  return Array.from({ length: Math.round(count) }, (_, index) => [
    interpolateNumber(-0.9, 0.9, getHaltonValue(index + 1, 2)),
    interpolateNumber(0.08, 0.88, getHaltonValue(index + 1, 3)),
  ]);
}

/** Traces a lens that follows the contour at `x`; all values are surface coordinates. */
function traceReflection(
  sclerite: Sclerite,
  [x, y]: PathPoint,
  halfWidth: number,
  halfLength: number,
): string {
  return traceLens(
    mapSurfacePoint(sclerite, [x, y - halfLength]),
    mapSurfacePoint(sclerite, [x + halfWidth, y]),
    mapSurfacePoint(sclerite, [x, y + halfLength]),
    mapSurfacePoint(sclerite, [x - halfWidth, y]),
  );
}

/** Draws the specular highlights on the lit side and the reflected light on the other. */
export function drawGloss({ surface }: Anatomy, { head, mesosoma, waist, gaster }: Body): string {
  const highlights = [
    { part: head, y: 0.56, length: 1 },
    { part: gaster, y: 0.36, length: 0.95 },
    { part: mesosoma, y: 0.78, length: 0.5 },
    ...[...mesosoma.plates, ...waist.nodes].map((part) => ({ part, y: 0.44, length: 1 })),
  ];
  function traceLayer(halfWidth: number, halfLength: number): string[] {
    return highlights.map(({ part, y, length }) =>
      traceReflection(part, [-0.42, y], halfWidth, halfLength * length),
    );
  }
  const rimLights = [head, gaster].map((part) => traceReflection(part, [0.84, 0.52], 0.06, 0.3));
  return [
    renderFill(
      [...traceLayer(0.25, 0.29), ...rimLights],
      HIGHLIGHT_COLOR,
      0.03 + 0.06 * surface.gloss,
    ),
    renderFill(traceLayer(0.14, 0.23), HIGHLIGHT_COLOR, 0.03 + 0.14 * surface.gloss),
    renderFill(traceLayer(0.055, 0.16), HIGHLIGHT_COLOR, 0.72 * surface.gloss ** 1.5),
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

function drawTexture({ surface }: Anatomy, sclerite: Sclerite, color: string): string {
  // On a blackish cuticle only the lit edges of the relief are visible.
  const [detailColor, opacity] = isDarkColor(color)
    ? [HIGHLIGHT_COLOR, 0.17]
    : [DARK_DETAIL_COLOR, 0.34];
  switch (surface.sculpture) {
    case 'smooth':
      return renderStroke(
        tracePunctures(sclerite, surface.pubescence ? 0 : sclerite.halfWidth * 0.4),
        detailColor,
        2.6,
        opacity * 0.8,
      );
    case 'striate':
      return renderStroke(
        traceStriae(sclerite, Math.round(sclerite.halfWidth / 8)),
        detailColor,
        2.4,
        opacity,
      );
    case 'punctate':
      return renderStroke(
        tracePunctures(sclerite, sclerite.halfWidth * 0.7),
        detailColor,
        5,
        opacity,
      );
  }
}

export function drawSculpture(anatomy: Anatomy, { head, mesosoma }: Body): string {
  return (
    drawTexture(anatomy, head, anatomy.head.color) +
    drawTexture(anatomy, mesosoma, anatomy.mesosoma.color)
  );
}
