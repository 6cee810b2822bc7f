import { buildEllipsePath, repeatPath, type Transform } from './pathData';
import { renderFill, renderStroke } from './svgElements';

/** Path data of one or more ants: `body` is filled and `limbs` is stroked. */
export interface AntPaths {
  body: string;
  limbs: string;
}

// Each ant faces right. Its body lists the gaster, petiole, mesosoma and head, and its limbs list
// the body axis, the legs and the antennae. The lateral views stand on y = 0.

export const LATERAL_WORKER: AntPaths = {
  body:
    buildEllipsePath(-6, -4.6, 3.2, 2.2, -14) +
    buildEllipsePath(-2.1, -5, 0.6, 1.1) +
    buildEllipsePath(1, -5, 2.4, 1.2, -16) +
    buildEllipsePath(5.3, -5.7, 2, 1.5, 30),
  limbs:
    'M-4,-4.6L0,-4.6L5,-6' +
    'M-.4,-4.4L-3.2,-2.6L-5.6,0M0,-4.4L-1.8,-2.4L-3,0M.8,-4.4L0,-2.2L-.6,0M1.2,-4.4L2,-2.4L1.8,0M2,-4.6L3.6,-2.6L4,0M2.4,-4.8L5,-2.8L6.6,0' +
    'M5.6,-6.6L6.2,-9.4L9.2,-8.8M6,-6.4L8,-7.8L10,-5.8',
};

export const LATERAL_QUEEN: AntPaths = {
  body:
    buildEllipsePath(-7.4, -4.4, 4.7, 2.8, -8) +
    buildEllipsePath(-2.1, -5, 0.6, 1.2) +
    buildEllipsePath(1, -5.4, 2.6, 1.9, -10) +
    buildEllipsePath(5.4, -5.7, 1.9, 1.5, 30),
  limbs: LATERAL_WORKER.limbs,
};

export const DORSAL_WORKER: AntPaths = {
  body:
    buildEllipsePath(-5.6, 0, 3, 2.1) +
    buildEllipsePath(-2, 0, 0.6, 0.7) +
    buildEllipsePath(0.9, 0, 2.2, 1.1) +
    buildEllipsePath(4.9, 0, 1.7, 1.55),
  limbs:
    'M-4,0L5,0' +
    'M0,0L-2.4,-3L-5.6,-4.4M0,0L-2.4,3L-5.6,4.4M.8,0L.4,-3L-1,-4.8M.8,0L.4,3L-1,4.8M1.6,0L2.6,-2.8L4,-4.4M1.6,0L2.6,2.8L4,4.4' +
    'M5.8,-.6L6.6,-3L9.4,-2.2M5.8,.6L6.6,3L9.4,2.2',
};

export function repeatAnt(ant: AntPaths, transforms: readonly Transform[]): AntPaths {
  return { body: repeatPath(ant.body, transforms), limbs: repeatPath(ant.limbs, transforms) };
}

export function renderAnts(ants: readonly AntPaths[], color: string): string {
  if (ants.length === 0) return '';
  return (
    renderStroke(ants.map((ant) => ant.limbs).join(''), color, 0.55) +
    renderFill(ants.map((ant) => ant.body).join(''), color)
  );
}
