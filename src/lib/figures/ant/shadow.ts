import type { Body } from './body';
import { translatePoint } from './geometry';
import type { Point } from './geometry';
import type { Leg } from './legs';
import { traceCone } from './limbSegment';
import { drawFill, traceShape } from './markup';

const SHADOW_COLOR = '#5A3C14';
const BODY_HEIGHT = 26;
const KNEE_HEIGHT = 42;
const ANKLE_HEIGHT = 12;

function projectPoint(point: Point, height: number): Point {
  return translatePoint(point, [height, height * 0.55]);
}

/** The shadow meets the leg at its tip, which makes the ant stand on the page. */
function traceLegShadow({ coxa, femur, tibia, tarsus }: Leg): string[] {
  const hip = projectPoint(coxa.start, BODY_HEIGHT);
  const knee = projectPoint(femur.end, KNEE_HEIGHT);
  const ankle = projectPoint(tibia.end, ANKLE_HEIGHT);
  return [
    traceCone({ start: knee, end: hip, radius: femur.radius }),
    traceCone({ start: ankle, end: knee, radius: tibia.radius }),
    traceCone({ start: tarsus[tarsus.length - 1].end, end: ankle, radius: tarsus[0].radius }),
  ];
}

export function projectBodyShadow({ head, mesosoma, waist, gaster }: Body): Point[][] {
  return [head, mesosoma, ...waist.nodes, gaster].map(({ outline }) =>
    outline.map((point) => projectPoint(point, BODY_HEIGHT)),
  );
}

export function drawShadow(body: Body, legs: Leg[]): string {
  const subpaths = [...projectBodyShadow(body).map(traceShape), ...legs.flatMap(traceLegShadow)];
  return drawFill(subpaths, SHADOW_COLOR, 0.11);
}
