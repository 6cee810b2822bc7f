import { renderStroke } from '../svgElements';
import type { Anatomy } from './anatomy';
import type { Body } from './body';
import {
  createRange,
  getHeading,
  movePoint,
  SIDES,
  translatePoint,
  type PathPoint,
} from './geometry';
import { lightenColor } from './paint';
import { mapSurfacePoint, type Sclerite } from './sclerite';
import { scatterSurfacePoints } from './surface';
import { tracePolyline, traceQuadratic } from './tracing';

/** A midtone that contrasts with both a black cuticle and the illustration background. */
const SETA_COLOR = '#A98B58';

function traceSeta(base: PathPoint, heading: number, length: number, curvature: number): string {
  const handle = movePoint(base, heading, length / 2);
  return traceQuadratic(base, handle, movePoint(handle, heading + curvature, length / 2));
}

/** Traces setae along both margins, with headings from `frontHeading` to `rearHeading`. */
function traceFringe(
  sclerite: Sclerite,
  count: number,
  length: number,
  [frontHeading, rearHeading]: [number, number],
): string[] {
  return createRange(0.12, 0.95, Math.round(count)).map((y, index) => {
    const side = SIDES[index % 2];
    const heading = side * (frontHeading + (rearHeading - frontHeading) * y);
    const base = mapSurfacePoint(sclerite, [side * 0.95, y]);
    return traceSeta(base, heading, length * (1 - 0.16 * (index % 3)), side * 22);
  });
}

export function drawSetae(
  { surface, subcaste }: Anatomy,
  { head, mesosoma, gaster }: Body,
): string {
  const { hair } = surface;
  const length = 22 + 22 * hair;
  const margins = subcaste === 'replete' ? [] : gaster.tergiteMargins;
  const rows = margins.flatMap((y) =>
    createRange(-0.72, 0.72, Math.round(2 + 5 * hair)).map((x) => {
      const base = mapSurfacePoint(gaster, [x, y + 0.03 - 0.05 * x * x]);
      return traceSeta(base, 180 - x * 30, length * 0.85, x * 20);
    }),
  );
  const fringes = [
    ...traceFringe(head, 16 * hair, length * 0.8, [30, 110]),
    ...traceFringe(mesosoma, 12 * hair, length * 0.8, [50, 110]),
    ...traceFringe(gaster, 4 + 26 * hair, length, [85, 155]),
  ];
  return renderStroke([...rows, ...fringes], SETA_COLOR, 2, 0.85);
}

function tracePubescence(sclerite: Sclerite, count: number, length: number): string[] {
  return scatterSurfacePoints(count).map((position) => {
    const base = mapSurfacePoint(sclerite, position);
    const heading = getHeading(
      base,
      mapSurfacePoint(sclerite, translatePoint(position, [0, 0.06])),
    );
    return tracePolyline([base, movePoint(base, heading, length)]);
  });
}

/** Draws the fine hairs that lie flat on the cuticle. */
export function drawPubescence({ surface, gaster }: Anatomy, body: Body): string {
  if (!surface.pubescence) {
    const sparseHairs = tracePubescence(body.gaster, 80 * (1 - surface.gloss), 13);
    return renderStroke(sparseHairs, lightenColor(gaster.color, 1.4), 1.8, 0.3);
  }
  const hairs = [
    ...tracePubescence(body.head, 24, 12),
    ...tracePubescence(body.mesosoma, 30, 14),
    ...tracePubescence(body.gaster, 120, 24),
  ];
  return renderStroke(hairs, surface.pubescence, 2.2, 0.5);
}
