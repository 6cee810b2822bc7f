import { renderFill, renderPath } from '../svgElements';
import type { Anatomy } from './anatomy';
import { movePoint, scalePoint, SIDES, type PathPoint } from './geometry';
import { HEAD_SHAPES } from './headShapes';
import { darkenColor, getFlatPaint, HIGHLIGHT_COLOR, isDarkColor } from './paint';
import { mapSurfacePoint, type Sclerite } from './sclerite';
import { traceEllipse } from './tracing';

const EYE_COLOR = '#211916';
/** Contrasts with a head for which `isDarkColor` is true. */
const PALE_EYE_COLOR = '#52463A';
const EYE_SHEEN_COLOR = '#9A8C78';
const OCELLUS_COLOR = '#E3C99A';

/** Harpegnathos has its eyes next to the mandibles. */
const FRONTAL_EYE: PathPoint = [0.76, 0.28];

// prettier-ignore
const OCELLI: PathPoint[] = [[0, 0.66], [-0.17, 0.77], [0.17, 0.77]];

/** Draws the compound eyes, and the three ocelli of a queen or a male. */
export function drawEyes(anatomy: Anatomy, head: Sclerite): string {
  const { shape, size, eyeSize, color } = anatomy.head;
  const position = anatomy.mandibles.shape === 'forceps' ? FRONTAL_EYE : HEAD_SHAPES[shape].eye;
  const radius = 27 * eyeSize * Math.min(size, 1.1);
  // A large eye wraps around the side of the head, so it looks narrower from above.
  const halfWidth = radius * (0.7 - 0.08 * eyeSize);

  function traceLayer(scale: number, offset: number): string[] {
    return SIDES.map((side) => {
      const center = mapSurfacePoint(head, scalePoint(position, side, 1));
      const rotation = head.rotation - side * 10;
      return traceEllipse(
        movePoint(center, -35, radius * offset),
        halfWidth * scale,
        radius * scale,
        rotation,
      );
    });
  }

  const ocelli = anatomy.caste === 'worker' ? [] : OCELLI;
  return [
    renderPath(traceLayer(1, 0), {
      fill: isDarkColor(color) ? PALE_EYE_COLOR : EYE_COLOR,
      stroke: darkenColor(color, 0.6),
    }),
    renderFill(traceLayer(0.78, 0.1), EYE_SHEEN_COLOR, 0.25),
    renderFill(traceLayer(0.5, 0.22), EYE_SHEEN_COLOR, 0.35),
    renderFill(traceLayer(0.22, 0.32), HIGHLIGHT_COLOR, 0.45),
    renderPath(
      ocelli.map((point) => traceEllipse(mapSurfacePoint(head, point), 7, 7, 0)),
      getFlatPaint(OCELLUS_COLOR),
    ),
  ].join('');
}
