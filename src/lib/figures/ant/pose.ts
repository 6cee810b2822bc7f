/** Headings in degrees, from the ant's front toward the side of the limb. */
export type LegHeadings = [femur: number, tibia: number, tarsus: number];

export interface SidePose {
  antenna: [scape: number, funiculus: number];
  legs: [fore: LegHeadings, middle: LegHeadings, hind: LegHeadings];
}

export interface Pose {
  /** Clockwise, in degrees. */
  headRotation: number;
  gasterRotation: number;
  left: SidePose;
  right: SidePose;
}

/** One step of the tripod gait: the left fore, right middle and left hind legs are ahead. */
// prettier-ignore
export const WALKING_POSE: Pose = {
  headRotation: 4,
  gasterRotation: -4,
  left: { antenna: [52, 2], legs: [[60, 20, 42], [100, 152, 136], [128, 168, 152]] },
  right: { antenna: [56, 12], legs: [[74, 26, 48], [80, 146, 132], [136, 173, 160]] },
};

// prettier-ignore
const SPECIMEN_SIDE: SidePose = {
  antenna: [78, 30],
  legs: [[76, 34, 58], [94, 146, 130], [124, 164, 148]],
};

/** A straight body, so that its length can be compared with a scale bar. */
export const SPECIMEN_POSE: Pose = {
  headRotation: 0,
  gasterRotation: 0,
  left: SPECIMEN_SIDE,
  right: SPECIMEN_SIDE,
};
