import { renderStroke } from '../svgElements';
import type { Anatomy } from './anatomy';
import type { PathPoint } from './geometry';
import { darkenColor } from './paint';
import {
  createSclerite,
  ELLIPSE_PROFILE,
  mapSurfacePoint,
  type Sclerite,
  type ScleriteShape,
} from './sclerite';
import { traceQuadratic } from './tracing';

/** Position and size in fractions of the mesosoma's `length` and `halfWidth`. */
type PlateShape = [profile: PathPoint[], start: number, end: number, halfWidth: number];

interface MesosomaShape extends ScleriteShape {
  /** Dorsal plates in painting order. */
  plates: PlateShape[];
  /** Transverse grooves, as fractions of `length`. */
  sutures: number[];
}

export interface Mesosoma extends Sclerite {
  plates: Sclerite[];
  sutures: number[];
}

// prettier-ignore
const PRONOTUM: PathPoint[] = [[0, 0], [0.56, 0.12], [1, 0.56], [0.72, 0.92], [0, 1]];
// prettier-ignore
const NOTUM: PathPoint[] = [[0, 0], [0.92, 0.26], [0.72, 0.86], [0, 1]];
// prettier-ignore
const TAPERED_NOTUM: PathPoint[] = [[0, 0], [0.94, 0.16], [0.82, 0.55], [0.62, 0.9], [0, 1]];
// prettier-ignore
const SCUTUM: PathPoint[] = [[0, 0], [0.72, 0.16], [1, 0.62], [0.74, 0.95], [0, 1]];

// prettier-ignore
const WORKER_SHAPES: Record<Anatomy['mesosoma']['shape'], MesosomaShape> = {
  tapered: {
    length: 315, halfWidth: 74,
    profile: [[0, 0], [0.36, 0.03], [0.98, 0.26], [0.8, 0.5], [0.64, 0.72], [0.5, 0.94], [0, 1]],
    plates: [[PRONOTUM, 0.04, 0.5, 1], [TAPERED_NOTUM, 0.38, 1, 0.78]], sutures: [0.64],
  },
  hourglass: {
    length: 295, halfWidth: 68,
    profile: [
      [0, 0], [0.36, 0.03], [0.98, 0.26], [0.74, 0.48], [0.58, 0.62], [0.72, 0.8], [0.54, 0.96], [0, 1],
    ],
    plates: [[PRONOTUM, 0.62, 1, 0.72], [PRONOTUM, 0.03, 0.46, 1]], sutures: [0.58],
  },
  domed: {
    length: 280, halfWidth: 70,
    profile: [
      [0, 0], [0.38, 0.03], [0.98, 0.26], [0.78, 0.5], [0.58, 0.65], [0.64, 0.82], [0.48, 0.97], [0, 1],
    ],
    plates: [[ELLIPSE_PROFILE, 0.04, 0.56, 1]], sutures: [0.65],
  },
  cylindrical: {
    length: 320, halfWidth: 68,
    profile: [
      [0, 0], [0.42, 0.03], [0.98, 0.22], [0.82, 0.44], [0.74, 0.62], [0.76, 0.82], [0.58, 0.97], [0, 1],
    ],
    plates: [[PRONOTUM, 0.02, 0.42, 1]], sutures: [0.56],
  },
  slender: {
    length: 335, halfWidth: 62,
    profile: [
      [0, 0], [0.32, 0.04], [0.96, 0.28], [0.62, 0.48], [0.52, 0.6], [0.72, 0.8], [0.52, 0.96], [0, 1],
    ],
    plates: [[PRONOTUM, 0.62, 1, 0.72], [PRONOTUM, 0.06, 0.46, 1]], sutures: [],
  },
  armored: {
    length: 285, halfWidth: 108,
    profile: [
      [0, 0], [0.5, 0.05], [0.98, 0.16, 'corner'], [0.86, 0.42], [0.6, 0.52, 'corner'],
      [0.54, 0.66, 'corner'], [0.68, 0.76], [0.52, 0.96, 'corner'], [0, 1],
    ],
    plates: [], sutures: [0.4, 0.64],
  },
  shield: {
    length: 215, halfWidth: 102,
    profile: [
      [0, 0], [0.5, 0.06], [1, 0.16, 'corner'], [0.9, 0.46], [0.72, 0.56, 'corner'], [0.76, 0.76],
      [0.5, 0.95, 'corner'], [0, 1],
    ],
    plates: [], sutures: [],
  },
};

/** The flight muscles of a queen or a male lie under a large scutum and a scutellum. */
// prettier-ignore
const ALATE_SHAPE: MesosomaShape = {
  length: 370, halfWidth: 114,
  profile: [[0, 0], [0.5, 0.05], [0.96, 0.28], [0.98, 0.54], [0.74, 0.8], [0.5, 0.97], [0, 1]],
  plates: [[NOTUM, 0.54, 0.8, 0.58], [SCUTUM, 0.09, 0.6, 0.9]], sutures: [0.81],
};

export function createMesosoma({ caste, mesosoma, mandibles, build }: Anatomy): Mesosoma {
  const shape = caste === 'worker' ? WORKER_SHAPES[mesosoma.shape] : ALATE_SHAPE;
  // Ponerine queens hunt while founding, and store little in their flight muscles.
  const isPredator = mesosoma.shape === 'cylindrical' || mandibles.shape === 'trapJaw';
  const queenScale = isPredator ? 0.76 * build : Math.max(1, build);
  const halfWidth = shape.halfWidth * (caste === 'queen' ? queenScale : build);
  const plates = shape.plates.map(([profile, start, end, plateWidth]) =>
    createSclerite(
      { profile, length: (end - start) * shape.length, halfWidth: plateWidth * halfWidth },
      [0, start * shape.length],
    ),
  );
  return { ...createSclerite({ ...shape, halfWidth }, [0, 0]), plates, sutures: shape.sutures };
}

export function drawSutures(anatomy: Anatomy, mesosoma: Mesosoma): string {
  const sutures = mesosoma.sutures.map((y) =>
    traceQuadratic(
      mapSurfacePoint(mesosoma, [-1, y]),
      mapSurfacePoint(mesosoma, [0, y + 0.07]),
      mapSurfacePoint(mesosoma, [1, y]),
    ),
  );
  return renderStroke(sutures, darkenColor(anatomy.mesosoma.color, 0.6), 4, 0.75);
}
