import { mixColors } from '../colorMath';
import { renderPath, renderStroke } from '../svgElements';
import type { Anatomy } from './anatomy';
import { rotatePoint, scalePoint, SIDES, type PathPoint } from './geometry';
import { HEAD_SHAPES } from './headShapes';
import { darkenColor, getFlatPaint } from './paint';
import { createSclerite, mapProfilePoint, type Sclerite } from './sclerite';
import { traceCurve, traceShape } from './tracing';

const FRONTAL_LOBE_COLOR = '#B9772F';

// prettier-ignore
const HEAD_FEATURES = {
  clypeus: [[-0.56, 0.1], [-0.3, 0.17], [0, 0.22], [0.3, 0.17], [0.56, 0.1]],
  frontalCarina: [[0.12, 0.21], [0.26, 0.33], [0.24, 0.44]],
  ocularFurrow: [[0.1, 0.46], [0.46, 0.5], [0.8, 0.62]],
  frontalLobe: [[0.3, 0.05, 'corner'], [0.58, 0], [0.9, 0.22], [0.98, 0.58, 'corner'], [0.66, 0.3]],
  truncation: [[0, 0], [0.94, 0.05, 'corner'], [0.66, 0.2], [0, 0.25], [-0.66, 0.2], [-0.94, 0.05, 'corner']],
} satisfies Record<string, PathPoint[]>;

export function createHead({ head, build }: Anatomy, rotation: number): Sclerite {
  const shape = HEAD_SHAPES[head.shape];
  const length = shape.length * head.size;
  const halfWidth = shape.halfWidth * head.size * Math.sqrt(build);
  const origin = rotatePoint([0, 8 - length], rotation);
  return createSclerite({ profile: shape.profile, length, halfWidth }, origin, rotation);
}

function mirrorFeature(points: PathPoint[]): PathPoint[][] {
  return SIDES.map((side) => points.map((point) => scalePoint(point, side, 1)));
}

function mapFeatures(head: Sclerite, features: PathPoint[][]): PathPoint[][] {
  return features.map((points) => points.map((point) => mapProfilePoint(head, point)));
}

/** Draws the sutures, or the plates that replace them on a shield or a truncate head. */
export function drawHeadFeatures(anatomy: Anatomy, head: Sclerite): string {
  const { shape, color } = anatomy.head;
  if (shape === 'shield') {
    const lobes = mapFeatures(head, mirrorFeature(HEAD_FEATURES.frontalLobe));
    return renderPath(
      lobes.map(traceShape),
      getFlatPaint(mixColors(color, FRONTAL_LOBE_COLOR, 0.6)),
    );
  }
  if (shape === 'truncate') {
    const plates = mapFeatures(head, [HEAD_FEATURES.truncation]);
    return renderPath(plates.map(traceShape), getFlatPaint(darkenColor(color, 0.12)));
  }
  const hasLobes = ['bilobed', 'heart', 'pear'].includes(shape);
  const furrow: PathPoint[] = [
    [0, 0.28],
    hasLobes ? head.profile[head.profile.length - 1] : [0, 0.5],
  ];
  const sutures = mapFeatures(head, [
    HEAD_FEATURES.clypeus,
    furrow,
    ...mirrorFeature(HEAD_FEATURES.frontalCarina),
    ...(shape === 'pear' ? mirrorFeature(HEAD_FEATURES.ocularFurrow) : []),
  ]);
  return renderStroke(sutures.map(traceCurve), darkenColor(color, 0.6), 3, 0.6);
}
