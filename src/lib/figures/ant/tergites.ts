import { mixColors } from '../colorMath';
import { renderFill, renderPath, type Attributes } from '../svgElements';
import type { Anatomy } from './anatomy';
import type { Gaster } from './gaster';
import { SIDES, type PathPoint } from './geometry';
import { darkenColor, getFlatPaint } from './paint';
import { drawSclerite, mapProfilePoint, mapSurfacePoint } from './sclerite';
import { traceEllipse, traceShape } from './tracing';

type Pattern = NonNullable<Anatomy['marking']>['pattern'];

const MARGIN_COLOR = '#E6C88E';
const REPLETE_PLATE_TINT = '#7A4414';

/** How far a margin bows to the rear at the midline, as a fraction of the gaster's length. */
const MARGIN_CURVATURE = 0.055;

/** Traces a crescent along a tergite margin; a negative `thickness` lies in front of it. */
function traceMargin(gaster: Gaster, position: number, thickness: number): string {
  return traceShape([
    mapSurfacePoint(gaster, [-1, position, 'corner']),
    mapProfilePoint(gaster, [0, position + MARGIN_CURVATURE]),
    mapSurfacePoint(gaster, [1, position, 'corner']),
    mapSurfacePoint(gaster, [1, position + thickness / 2, 'corner']),
    mapProfilePoint(gaster, [0, position + MARGIN_CURVATURE + thickness]),
    mapSurfacePoint(gaster, [-1, position + thickness / 2, 'corner']),
  ]);
}

function traceBand(gaster: Gaster, start: number, end: number): string {
  // prettier-ignore
  const points: PathPoint[] = [
    [-1.1, start, 'corner'], [0, start + MARGIN_CURVATURE], [1.1, start, 'corner'],
    [1.1, end, 'corner'], [0, end + MARGIN_CURVATURE], [-1.1, end, 'corner'],
  ];
  return traceShape(points.map((point) => mapProfilePoint(gaster, point)));
}

function tracePattern(gaster: Gaster, pattern: Pattern): string[] {
  const margins = gaster.tergiteMargins;
  switch (pattern) {
    case 'base':
      return [traceBand(gaster, -0.1, Math.min(margins[0], 0.34))];
    case 'tip':
      return [traceBand(gaster, margins[margins.length - 2], 1.1)];
    case 'band':
      return [traceBand(gaster, margins[0] - 0.22, margins[0])];
    case 'stripes':
      return margins.map((margin) => traceBand(gaster, margin - 0.08, margin));
    case 'spots':
      return SIDES.map((side) => {
        const center = mapSurfacePoint(gaster, [side * 0.62, margins[0] + 0.13]);
        return traceEllipse(
          center,
          gaster.halfWidth * 0.4,
          gaster.length * 0.085,
          gaster.rotation - side * 12,
        );
      });
  }
}

/** Repaints the gaster inside the pattern, so that both colors have the same shading. */
export function drawMarking(
  gaster: Gaster,
  pattern: Pattern,
  paint: Attributes,
  clipId: string,
): string {
  const pathData = tracePattern(gaster, pattern).join('');
  const clipPath = `<defs><clipPath id="${clipId}"><path d="${pathData}"/></clipPath></defs>`;
  return clipPath + drawSclerite(gaster, { ...paint, 'clip-path': `url(#${clipId})` });
}

/** The tergites of a replete lie apart on the stretched membrane. */
function traceRepletePlate(gaster: Gaster, position: number): string {
  const width = 0.56 - 0.56 * Math.abs(position - 0.42);
  // prettier-ignore
  const points: PathPoint[] = [
    [-width, -0.02, 'corner'], [0, -0.03], [width, -0.02, 'corner'],
    [width * 0.76, 0.07], [0, 0.1], [-width * 0.76, 0.07],
  ];
  return traceShape(
    points.map(([x, y, corner]) => mapProfilePoint(gaster, [x, y + position, corner])),
  );
}

export function drawTergites(anatomy: Anatomy, gaster: Gaster): string {
  const { color } = anatomy.gaster;
  const margins = gaster.tergiteMargins;
  if (anatomy.subcaste === 'replete') {
    const plates = margins.map((position) => traceRepletePlate(gaster, position));
    return renderPath(plates, getFlatPaint(mixColors(color, REPLETE_PLATE_TINT, 0.5)));
  }
  const edges = margins.map((position) => traceMargin(gaster, position, -0.026));
  const shadows = margins.map((position) => traceMargin(gaster, position, 0.02));
  return (
    renderFill(edges, mixColors(color, MARGIN_COLOR, 0.7), 0.38) +
    renderFill(shadows, darkenColor(color, 0.65), 0.55)
  );
}
