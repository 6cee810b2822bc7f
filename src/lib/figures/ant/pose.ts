import type { Portrait } from '~/types/portrait';

/** Headings in degrees, from the ant's front toward the side of the limb. */
type LegHeadings = [femur: number, tibia: number, tarsus: number];

interface SidePose {
  antenna: [scape: number, funiculus: number];
  legs: [fore: LegHeadings, middle: LegHeadings, hind: LegHeadings];
}

export interface Pose {
  /** Clockwise, in degrees. */
  headRotation: number;
  gasterRotation: number;
  /** Degrees that each mandible is turned outward. */
  mandibleOpening: number;
  /** 0 lays the limbs flat; higher values raise long limbs, which shortens them from above. */
  limbElevation: number;
  left: SidePose;
  right: SidePose;
}

/** Limbs up to this scale factor are never raised. */
const SHORT_LIMB_LENGTH = 0.7;

/** One step of the tripod gait: the left fore, right middle and left hind legs are ahead. */
// prettier-ignore
export const WALKING_POSE: Pose = {
  headRotation: 4,
  gasterRotation: -4,
  mandibleOpening: 3,
  limbElevation: 0,
  left: { antenna: [60, -8], legs: [[66, 22, 40], [100, 152, 138], [128, 168, 154]] },
  right: { antenna: [64, 2], legs: [[76, 26, 46], [84, 148, 136], [134, 172, 160]] },
};

/** Keeps the limbs near the body axis, so that the body can span the diagonal of a square. */
// prettier-ignore
export const COMPACT_POSE: Pose = {
  ...WALKING_POSE,
  limbElevation: 0.62,
  left: { antenna: [72, -18], legs: [[72, 28, 52], [94, 138, 116], [124, 170, 172]] },
  right: { antenna: [74, -12], legs: [[78, 36, 60], [88, 132, 112], [126, 172, 174]] },
};

/** The middle and hind legs spread around the swollen gaster. */
// prettier-ignore
const REPLETE_LEGS: SidePose['legs'] = [[58, 20, 38], [80, 126, 130], [108, 150, 168]];

/** Trap jaws are latched wide open, with the antennae reaching over them. */
const TRAP_JAW_OPENING = 70;
const TRAP_JAW_ANTENNA: SidePose['antenna'] = [22, -12];

/** The antennae stay clear of long mandibles. */
const FORCEPS_ANTENNA: SidePose['antenna'] = [76, 14];

// prettier-ignore
const SPECIMEN_SIDE: SidePose = {
  antenna: [76, 16],
  legs: [[76, 34, 54], [94, 148, 134], [124, 164, 152]],
};

/** A straight body with closed mandibles, so that its length can be compared with a scale bar. */
export const SPECIMEN_POSE: Pose = {
  headRotation: 0,
  gasterRotation: 0,
  mandibleOpening: 0,
  limbElevation: 0.32,
  left: SPECIMEN_SIDE,
  right: SPECIMEN_SIDE,
};

function overrideSides(pose: Pose, overrides: Partial<SidePose>): Pose {
  return { ...pose, left: { ...pose.left, ...overrides }, right: { ...pose.right, ...overrides } };
}

/** Adapts a portrait's pose to a swollen gaster or to specialized mandibles. */
export function adaptPose(pose: Pose, { subcaste, mandibles }: Portrait): Pose {
  if (subcaste === 'replete') {
    return overrideSides(pose, { legs: REPLETE_LEGS });
  }
  if (mandibles.shape === 'trapJaw') {
    return overrideSides(
      { ...pose, mandibleOpening: TRAP_JAW_OPENING },
      { antenna: TRAP_JAW_ANTENNA },
    );
  }
  return mandibles.shape === 'forceps' ? overrideSides(pose, { antenna: FORCEPS_ANTENNA }) : pose;
}

/** Returns the scale factor of limb length as seen from above. */
export function foreshortenLimb(length: number, { limbElevation }: Pose): number {
  return length - limbElevation * Math.max(0, length - SHORT_LIMB_LENGTH);
}
