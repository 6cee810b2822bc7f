import type { Portrait } from '~/types/portrait';

import { mixColors } from '../colorMath';

/** The parameters of one individual. */
export interface Anatomy extends Portrait {
  caste: 'queen' | 'worker' | 'male';
}

const DEFAULT_MALE_COLOR = '#26211F';

const MINOR_HEAD_SHAPES: Partial<Record<Portrait['head']['shape'], Portrait['head']['shape']>> = {
  trapezoid: 'oval',
  bilobed: 'round',
  truncate: 'round',
};

function applyBodyColor(anatomy: Anatomy, color: string): Anatomy {
  return {
    ...anatomy,
    head: { ...anatomy.head, color },
    mesosoma: { ...anatomy.mesosoma, color },
    gaster: { ...anatomy.gaster, color },
    limbs: { ...anatomy.limbs, color: mixColors(anatomy.limbs.color, color, 0.5) },
  };
}

/** Returns the typical worker, also when the portrait shows a major or a replete. */
export function deriveWorker(portrait: Portrait): Anatomy {
  const worker: Anatomy = { ...portrait, caste: 'worker', subcaste: undefined };
  if (portrait.subcaste !== 'major') {
    return worker;
  }
  const { head, mandibles } = portrait;
  return {
    ...worker,
    head: { ...head, shape: MINOR_HEAD_SHAPES[head.shape] ?? head.shape, size: 1 },
    mandibles: {
      ...mandibles,
      shape: mandibles.shape === 'heavy' ? 'triangular' : mandibles.shape,
    },
  };
}

export function deriveGamergate(portrait: Portrait): Anatomy {
  const worker = deriveWorker(portrait);
  return { ...worker, gaster: { ...worker.gaster, size: worker.gaster.size * 1.06 } };
}

export function deriveQueen(portrait: Portrait): Anatomy {
  const { head, mesosoma, limbs, queenColor } = portrait;
  const hasReducedSpines = ['thorny', 'horned', 'lateral'].includes(mesosoma.spines);
  const queen: Anatomy = {
    ...portrait,
    caste: 'queen',
    subcaste: undefined,
    head: { ...head, size: Math.min(head.size * 1.04, 1.18), eyeSize: Math.max(head.eyeSize, 1) },
    mesosoma: { ...mesosoma, spines: hasReducedSpines ? 'short' : mesosoma.spines },
    limbs: { ...limbs, length: Math.min(limbs.length * 1.22, 1.2) },
  };
  return queenColor ? applyBodyColor(queen, queenColor) : queen;
}

export function deriveMale(portrait: Portrait): Anatomy {
  const { head, mandibles, mesosoma, petiole, gaster, limbs, surface } = portrait;
  const male: Anatomy = {
    caste: 'male',
    build: Math.min(portrait.build, 1) * 0.88,
    head: { ...head, shape: 'round', size: 0.7, eyeSize: 2.1 },
    mandibles: { ...mandibles, shape: 'short' },
    mesosoma: { ...mesosoma, spines: 'none' },
    waistSegments: portrait.waistSegments,
    petiole: petiole === 'scale' ? 'scale' : 'node',
    gaster: {
      ...gaster,
      shape: gaster.shape === 'constricted' ? 'constricted' : 'pointed',
      size: 1.1,
    },
    limbs: { ...limbs, length: 0.92, clubSegments: 0 },
    surface: { gloss: surface.gloss, sculpture: 'smooth', hair: surface.hair / 2 },
  };
  const color = portrait.maleColor ?? mixColors(gaster.color, DEFAULT_MALE_COLOR, 0.85);
  return applyBodyColor(male, color);
}
