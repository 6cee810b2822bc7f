import type { Portrait } from '~/types/portrait';

import { drawAnt, measureAnt, positionAnt } from './ant/drawAnt';
import type { PathPoint } from './ant/geometry';
import { adaptPose, COMPACT_POSE, WALKING_POSE } from './ant/pose';
import { createFigure, type Figure } from './figure';

interface PortraitOptions {
  width: number;
  height: number;
  /** Starts every SVG id; it must be unique in the document. */
  idPrefix: string;
}

/** The placeholder for a colony of unknown species. */
export const GENERIC_PORTRAIT: Portrait = {
  build: 1,
  head: { color: '#75685B', shape: 'oval', size: 1, eyeSize: 0.9 },
  mandibles: { color: '#6B5B4B', shape: 'triangular' },
  mesosoma: { color: '#75685B', shape: 'hourglass', spines: 'none' },
  waistSegments: 1,
  petiole: 'scale',
  gaster: { color: '#665B50', shape: 'oval', size: 1 },
  limbs: { color: '#75685B', length: 0.9, clubSegments: 0 },
  surface: { gloss: 0.4, sculpture: 'smooth', hair: 0.2 },
};

/** Fraction of the frame's shorter side that stays empty at each edge. */
const MARGIN_RATIO = 0.035;

// The rotations are candidates, in degrees clockwise from head-up.
const LANDSCAPE_LAYOUT = { pose: WALKING_POSE, rotations: [62, 66, 70, 74, 78, 82, 86] };
const DIAGONAL_LAYOUT = { pose: COMPACT_POSE, rotations: [41, 43, 45, 47, 49] };
const MIN_LANDSCAPE_RATIO = 1.2;

/** Draws a worker from above, as large as the frame allows. */
export function buildPortraitFigure(portrait: Portrait, options: PortraitOptions): Figure {
  const { width, height, idPrefix } = options;
  const { pose, rotations } =
    width / height >= MIN_LANDSCAPE_RATIO ? LANDSCAPE_LAYOUT : DIAGONAL_LAYOUT;
  const drawing = drawAnt({ ...portrait, caste: 'worker' }, adaptPose(pose, portrait), idPrefix);
  const margins = 2 * MARGIN_RATIO * Math.min(width, height);

  const candidates = rotations.map((rotation) => {
    const bounds = measureAnt(drawing, rotation);
    const scale = Math.min((width - margins) / bounds.width, (height - margins) / bounds.height);
    return { rotation, bounds, scale };
  });
  const { rotation, bounds, scale } = candidates.reduce((largestCandidate, candidate) =>
    candidate.scale > largestCandidate.scale ? candidate : largestCandidate,
  );

  const origin: PathPoint = [
    width / 2 - (bounds.left + bounds.width / 2) * scale,
    height / 2 - (bounds.top + bounds.height / 2) * scale,
  ];
  return createFigure(width, height, positionAnt(drawing.markup, origin, scale, rotation));
}
