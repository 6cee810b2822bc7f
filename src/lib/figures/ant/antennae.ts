import type { Anatomy } from './anatomy';
import { SIDES, createRange } from './geometry';
import { createChain, traceClub, traceCone, traceLimbHighlight, traceSpindle } from './limbSegment';
import type { LimbSegment } from './limbSegment';
import { drawFill, drawPath, traceCircle } from './markup';
import { getFlatPaint, lightenColor } from './paint';
import type { Pose } from './pose';
import { mapSurfacePoint } from './sclerite';
import type { Sclerite } from './sclerite';

export interface Antenna {
  scape: LimbSegment;
  funiculus: LimbSegment[];
}

function getFuniculusSizes({ caste, limbs, build }: Anatomy): { length: number; radius: number }[] {
  const segmentCount = caste === 'male' ? 12 : 11;
  return createRange(0, 1, segmentCount).map((position, index) => {
    const isClub = index >= segmentCount - limbs.clubSegments;
    const isTerminal = index === 0 || index === segmentCount - 1;
    return {
      length: limbs.length * (20 + (isClub ? 7 : 0) + (isTerminal ? 10 : 0)),
      radius: Math.sqrt(build) * (6 + position * (isClub ? 6 : 2)),
    };
  });
}

export function createAntennae(anatomy: Anatomy, head: Sclerite, pose: Pose): Antenna[] {
  const { caste, limbs, build } = anatomy;
  const hasLateralSockets = ['shield', 'truncate'].includes(anatomy.head.shape);
  // Only formicine males have a long scape, and they have a scale for a petiole.
  const hasShortScape = hasLateralSockets || (caste === 'male' && anatomy.petiole !== 'scale');
  const scapeLength = (hasShortScape ? 100 : 180) * limbs.length * Math.sqrt(anatomy.head.size);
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
      side * 2.4,
      getFuniculusSizes(anatomy),
    );
    return { scape, funiculus };
  });
}

export function drawAntennae({ limbs }: Anatomy, antennae: Antenna[]): string {
  const scapes = antennae.map(({ scape }) => scape);
  const sockets = scapes.map(({ start }) => traceCircle(start, 9));
  const funiculi = antennae.flatMap(({ funiculus }) => [
    ...funiculus.slice(0, -1).map(traceCone),
    ...funiculus.slice(-1).map(traceSpindle),
  ]);
  return [
    drawPath(funiculi, getFlatPaint(lightenColor(limbs.color, 0.15))),
    drawPath([...sockets, ...scapes.map(traceClub)], getFlatPaint(limbs.color)),
    drawFill(scapes.map(traceLimbHighlight), lightenColor(limbs.color, 1.1), 0.6),
  ].join('');
}
