import type { Anatomy } from './anatomy';
import { SIDES, createRange, movePoint, rotatePoint, scalePoint, translatePoint } from './geometry';
import type { Point } from './geometry';
import { HEAD_SHAPES } from './headShapes';
import { drawFill, drawPath, traceCircle, traceShape } from './markup';
import { HIGHLIGHT_COLOR, getFlatPaint, lightenColor } from './paint';
import { mapSurfacePoint } from './sclerite';
import type { Sclerite } from './sclerite';

const EYE_COLOR = '#15100F';
const EYE_SHEEN_COLOR = '#8A7D6E';
const OCELLUS_COLOR = '#E3C99A';

/** Harpegnathos has its eyes next to the mandibles. */
const FRONTAL_EYE: Point = [0.76, 0.28];

// prettier-ignore
const OCELLI: Point[] = [[0, 0.66], [-0.17, 0.77], [0.17, 0.77]];

function traceEllipse(center: Point, radius: number, rotation: number): string {
  const points = createRange(0, 300, 6).map((heading) => {
    const point = scalePoint(movePoint([0, 0], heading, radius), 0.66, 1);
    return translatePoint(rotatePoint(point, rotation), center);
  });
  return traceShape(points);
}

/** Draws the compound eyes, and the three ocelli of a queen or a male. */
export function drawEyes(anatomy: Anatomy, head: Sclerite): string {
  const { shape, size, eyeSize, color } = anatomy.head;
  const position = anatomy.mandibles.shape === 'forceps' ? FRONTAL_EYE : HEAD_SHAPES[shape].eye;
  const radius = 27 * eyeSize * Math.min(size, 1.1);

  function traceLayer(scale: number, offset: number): string[] {
    return SIDES.map((side) => {
      const center = mapSurfacePoint(head, scalePoint(position, side, 1));
      const rotation = head.rotation - side * 10;
      return traceEllipse(movePoint(center, -35, radius * offset), radius * scale, rotation);
    });
  }

  const ocelli = anatomy.caste === 'worker' ? [] : OCELLI;
  return [
    drawPath(traceLayer(1, 0), { fill: EYE_COLOR, stroke: lightenColor(color, 0.4) }),
    drawFill(traceLayer(0.66, 0.16), EYE_SHEEN_COLOR, 0.35),
    drawFill(traceLayer(0.24, 0.38), HIGHLIGHT_COLOR, 0.85),
    drawPath(
      ocelli.map((point) => traceCircle(mapSurfacePoint(head, point), 7)),
      getFlatPaint(OCELLUS_COLOR),
    ),
  ].join('');
}
