import { LATERAL_QUEEN, LATERAL_WORKER, repeatAnt, type AntPaths } from '../antSilhouettes';
import {
  buildEllipsePath,
  repeatPath,
  transformPath,
  type Frame,
  type Transform,
} from '../pathData';

export const ITEM_KINDS = ['brood', 'cocoon', 'seed', 'wing', 'leaf'] as const;
type ItemKind = (typeof ITEM_KINDS)[number];

/** `frame` is in soil figure units, and all path data is relative to the frame's origin. */
export interface Chamber {
  frame: Frame;
  outline: string;
  ants: AntPaths[];
  items: Partial<Record<ItemKind, string>>;
}

const EGG = buildEllipsePath(0, 0, 2, 1.3);
const LARVA =
  'M-4,1.5C-5.5,-2 -1,-3.8 2,-2.6C4.5,-1.6 5.4,1 4,1.6C3,2 2.4,.4 1,.6C-.5,1 -2.5,3.6 -4,1.5ZM-2.4,-2.4L-1.4,.2M0,-3L0,-.6M2.4,-2.4L1.7,-.6';
const COCOON =
  'M-2.4,-2.3L2.4,-2.3C5.6,-2.3 5.6,2.3 2.4,2.3L-2.4,2.3C-5.6,2.3 -5.6,-2.3 -2.4,-2.3ZM3.2,-.8L3.2,.8';
const SEED = 'M-3.4,0C-2,-2.6 2,-2.4 3.6,0C2,2.4 -2,2.6 -3.4,0Z';
const WINGS =
  'M1,-7C-3,-10 -12,-11.5 -13,-9.5C-13,-7.5 -4,-6.5 1,-7ZM1,-7C-4,-8 -13,-8.5 -13.5,-6.5C-12,-4.5 -4,-5.5 1,-7Z';
const DRY_LEAF =
  'M-10,0Q-9,-4 -5,-3Q-3,-6.5 0,-4Q4,-6 5.5,-3Q9,-3.5 12,-.5Q9,2.5 6,2Q3,5 0,3Q-3,5 -5,2.5Q-9,3.5 -10,0ZM-15,1.5L-10,0M-10,0L9,-.5M-6,0L-3,-3M-1,0L3,-3M-5,0L-2,2.4M0,0L3,2.2';

const FRAME_SIZE = { width: 106, height: 66 };
const ALATE_TRANSFORM: Transform = [78, 61, -1, -5];

const FOUNDING_CHAMBER: Chamber = {
  frame: { x: 5, y: 15, ...FRAME_SIZE },
  outline:
    'M2,42C1,29 8,21 16,15C24,6 38,2 52,3C66,1 80,6 89,15C99,21 105,32 104,44C103,57 92,63 76,63.5C60,65 44,64 30,64C13,64 3,57 2,42Z',
  ants: [repeatAnt(LATERAL_QUEEN, [[28, 61.5, 1.12, 7]])],
  items: {
    brood: repeatPath(EGG, [
      [46, 60, 1, -10],
      [50.5, 60.4],
      [55, 60, 1, 14],
      [48.4, 57.6, 1, 12],
      [52.9, 57.7, 1, -16],
      [62, 60.3, 1, -8],
    ]),
  },
};

const INCIPIENT_CHAMBER: Chamber = {
  frame: { x: 127, y: 21, ...FRAME_SIZE },
  outline:
    'M2,40C2,27 9,16 22,11C31,4 44,2 56,2.5C70,2 80,7 88,13C99,19 104,30 104,42C104,56 94,63 79,63.5C62,64 46,65 29,63.5C12,62 2,55 2,40Z',
  ants: [repeatAnt(LATERAL_WORKER, [[82, 60.5, -0.9, -8]])],
  items: {
    brood: repeatPath(LARVA, [
      [19, 55.5, 1, 24],
      [29, 58.5, 1.05, 6],
      [40, 59.5, -0.85],
      [68, 59.5, 0.85],
    ]),
  },
};

const GROWING_CHAMBER: Chamber = {
  frame: { x: 249, y: 16, ...FRAME_SIZE },
  outline:
    'M2,44C1,32 7,21 17,15C26,6 40,2 53,3C68,1 83,6 91,16C100,22 104,31 104,42C104,57 92,64 76,64C60,64 46,65 30,63.5C14,63 3,57 2,44Z',
  ants: [
    repeatAnt(LATERAL_WORKER, [
      [23, 60.5, 1, 9],
      [83, 60.5, -1, -10],
      [86, 15.5, 0.85, 220],
    ]),
  ],
  items: {
    cocoon: repeatPath(COCOON, [
      [42, 59.5, 1, 4],
      [52.5, 60],
      [63, 59.5, -1, -5],
    ]),
  },
};

const MATURE_CHAMBER: Chamber = {
  frame: { x: 44, y: 89, ...FRAME_SIZE },
  outline:
    'M2,41C2,28 6,18 18,12C28,4 42,3 54,3C68,1 82,5 91,14C100,21 104,31 104,43C104,57 94,63 78,64C62,65 46,64 29,64C12,63 2,56 2,41Z',
  ants: [
    repeatAnt(LATERAL_QUEEN, [ALATE_TRANSFORM]),
    repeatAnt(LATERAL_WORKER, [
      [49, 62, -0.85],
      [19, 14.5, -0.85, 146],
    ]),
  ],
  items: {
    seed: repeatPath(SEED, [
      [13, 54, 1, 40],
      [19.5, 58, 1, 18],
      [27, 60, 1, 4],
      [34.5, 60.5, 0.9, -8],
      [19, 53.4, 1, 14],
      [25.5, 55.8, 0.95, 22],
      [13.5, 49.4, 0.9, 38],
    ]),
    wing: transformPath(WINGS, ALATE_TRANSFORM),
  },
};

const ARCHIVED_CHAMBER: Chamber = {
  frame: { x: 208, y: 90, ...FRAME_SIZE },
  outline:
    'M2,43C2,31 8,22 17,16C25,7 38,3 51,3C64,2 77,5 86,13C98,19 104,30 104,42C104,55 95,63 78,63.5C62,65 46,64 30,64C13,63 2,57 2,43Z',
  ants: [],
  items: { leaf: transformPath(DRY_LEAF, [82, 56.5, 0.9, -12]) },
};

export const CHAMBERS: readonly Chamber[] = [
  FOUNDING_CHAMBER,
  INCIPIENT_CHAMBER,
  GROWING_CHAMBER,
  MATURE_CHAMBER,
  ARCHIVED_CHAMBER,
];
