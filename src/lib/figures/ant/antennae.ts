import { renderFill, renderPath } from '../svgElements';
import type { Anatomy } from './anatomy';
import { createRange, SIDES } from './geometry';
import {
  createChain,
  traceClub,
  traceCone,
  traceLimbHighlight,
  traceSpindle,
  type LimbSegment,
  type SegmentSize,
} from './limbSegment';
import { getFlatPaint, lightenColor } from './paint';
import { foreshortenLimb, type Pose } from './pose';
import { mapSurfacePoint, type Sclerite } from './sclerite';

interface Antenna {
  scape: LimbSegment;
  funiculus: LimbSegment[];
}

const TIP_SEGMENT_COUNT = 4;

function getFuniculusSizes({ caste, limbs, build }: Anatomy, lengthScale: number): SegmentSize[] {
  const segmentCount = caste === 'male' ? 12 : 11;
  return createRange(0, 1, segmentCount).map((position, index) => {
    const isClub = index >= segmentCount - limbs.clubSegments;
    const isTerminal = index === 0 || index === segmentCount - 1;
    return {
      length: lengthScale * (19 + (isClub ? 7 : 0) + (isTerminal ? 10 : 0)),
      radius: Math.sqrt(build) * (5.4 + position * (isClub ? 6 : 1.8)),
    };
  });
}

export function createAntennae(anatomy: Anatomy, head: Sclerite, pose: Pose): Antenna[] {
  const { caste, limbs, build } = anatomy;
  const lengthScale = foreshortenLimb(limbs.length, pose);
  const hasLateralSockets = ['shield', 'truncate'].includes(anatomy.head.shape);
  // Only formicine males have a long scape, and they have a scale for a petiole.
  const hasShortScape = hasLateralSockets || (caste === 'male' && anatomy.petiole !== 'scale');
  const scapeLength = (hasShortScape ? 100 : 176) * lengthScale * Math.cbrt(anatomy.head.size);
  return SIDES.map((side) => {
    const [scapeHeading, funiculusHeading] = (side < 0 ? pose.left : pose.right).antenna.map(
      (heading) => side * heading + head.rotation,
    );
    const socket = mapSurfacePoint(
      head,
      hasLateralSockets ? [side * 0.94, 0.36] : [side * 0.3, 0.22],
    );
    const [scape] = createChain(socket, scapeHeading, 0, [
      { length: scapeLength, radius: 9 * Math.sqrt(build) },
    ]);
    const funiculus = createChain(
      scape.end,
      funiculusHeading,
      side * 2.2,
      getFuniculusSizes(anatomy, lengthScale),
    );
    return { scape, funiculus };
  });
}

export function drawAntennae({ limbs }: Anatomy, antennae: Antenna[]): string {
  const scapes = antennae.map(({ scape }) => scape);
  const shafts = antennae.flatMap(({ funiculus }) =>
    funiculus.slice(0, -TIP_SEGMENT_COUNT).map(traceCone),
  );
  const tips = antennae.flatMap(({ funiculus }) => [
    ...funiculus.slice(-TIP_SEGMENT_COUNT, -1).map(traceCone),
    ...funiculus.slice(-1).map(traceSpindle),
  ]);
  return [
    renderPath(tips, getFlatPaint(limbs.antennaTipColor ?? lightenColor(limbs.color, 0.3))),
    renderPath(shafts, getFlatPaint(lightenColor(limbs.color, 0.2))),
    renderPath(scapes.map(traceClub), getFlatPaint(limbs.color)),
    renderFill(scapes.map(traceLimbHighlight), lightenColor(limbs.color, 1.1), 0.6),
  ].join('');
}
