import { renderFill, renderStroke } from '../svgElements';
import type { Body } from './body';
import { translatePoint, type PathPoint } from './geometry';
import type { Leg } from './legs';
import { tracePolyline, traceShape } from './tracing';

const SHADOW_COLOR = '#5A3C14';
const BODY_HEIGHT = 26;
const KNEE_HEIGHT = 42;
const ANKLE_HEIGHT = 12;

function projectPoint(point: PathPoint, height: number): PathPoint {
  return translatePoint(point, [height, height * 0.55]);
}

/** Each joint is offset by its height, which is 0 at the tip of the tarsus. */
function traceLegShadow({ femur, tibia, tarsus }: Leg): string {
  return tracePolyline([
    projectPoint(femur.start, BODY_HEIGHT),
    projectPoint(femur.end, KNEE_HEIGHT),
    projectPoint(tibia.end, ANKLE_HEIGHT),
    tarsus[tarsus.length - 1].start,
  ]);
}

export function projectBodyShadow({ head, mesosoma, waist, gaster }: Body): PathPoint[][] {
  return [head, mesosoma, ...waist.nodes, gaster].map(({ outline }) =>
    outline.map((point) => projectPoint(point, BODY_HEIGHT)),
  );
}

export function drawShadow(body: Body, legs: Leg[]): string {
  return (
    renderStroke(legs.map(traceLegShadow), SHADOW_COLOR, legs[0].femur.radius, 0.1) +
    renderFill(projectBodyShadow(body).map(traceShape), SHADOW_COLOR, 0.13)
  );
}
