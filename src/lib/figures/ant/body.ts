import { renderStroke, type Attributes } from '../svgElements';
import type { Anatomy } from './anatomy';
import { createGaster, type Gaster } from './gaster';
import { createHead, drawHeadFeatures } from './head';
import { createMandibles, drawMandibles, type Mandible } from './mandibles';
import { createMesosoma, drawSutures, type Mesosoma } from './mesosoma';
import { createGradient, darkenColor } from './paint';
import type { Pose } from './pose';
import { drawSclerite, mapProfilePoint, type Sclerite } from './sclerite';
import { drawMarking, drawTergites } from './tergites';
import { tracePolyline } from './tracing';
import { createWaist, type Waist } from './waist';

/** The parts that count toward the body length. */
export interface Body {
  mandibles: Mandible[];
  head: Sclerite;
  mesosoma: Mesosoma;
  waist: Waist;
  gaster: Gaster;
}

const REPLETE_COLOR = '#E39A26';

export function createBody(anatomy: Anatomy, pose: Pose): Body {
  const head = createHead(anatomy, pose.headRotation);
  const mesosoma = createMesosoma(anatomy);
  const waist = createWaist(anatomy, mesosoma);
  const gaster = createGaster(anatomy, waist.end, pose.gasterRotation);
  return {
    mandibles: createMandibles(anatomy, head, pose.mandibleOpening),
    head,
    mesosoma,
    waist,
    gaster,
  };
}

/** Draws the neck and the stalk of the waist as one line under the sclerites. */
function drawJoints({ mesosoma, build }: Anatomy, { head, waist }: Body): string {
  const axis = tracePolyline([mapProfilePoint(head, [0, 0.7]), [0, 0], waist.end]);
  return renderStroke([axis], darkenColor(mesosoma.color, 0.35), 32 * build, 1);
}

export function drawBody(anatomy: Anatomy, body: Body, idPrefix: string): string {
  const { marking, subcaste, surface } = anatomy;
  const { mandibles, head, mesosoma, waist, gaster } = body;

  // Parts of the same color share one gradient.
  const definitions = new Set<string>();
  function registerGradient(color: string): Attributes {
    const gradient = createGradient(`${idPrefix}-${color.slice(1)}`, color, surface.gloss);
    definitions.add(gradient.definition);
    return gradient.paint;
  }

  const mesosomaPaint = registerGradient(anatomy.mesosoma.color);
  const gasterPaint = registerGradient(
    subcaste === 'replete' ? REPLETE_COLOR : anatomy.gaster.color,
  );
  const layers = [
    drawJoints(anatomy, body),
    drawSclerite(gaster, gasterPaint),
    marking
      ? drawMarking(gaster, marking.pattern, registerGradient(marking.color), `${idPrefix}-marking`)
      : '',
    drawTergites(anatomy, gaster),
    ...[mesosoma, ...mesosoma.plates, ...waist.nodes].map((part) =>
      drawSclerite(part, mesosomaPaint),
    ),
    drawSutures(anatomy, mesosoma),
    drawMandibles(anatomy, mandibles),
    drawSclerite(head, registerGradient(anatomy.head.color)),
    drawHeadFeatures(anatomy, head),
  ];
  return `<defs>${Array.from(definitions).join('')}</defs><g id="${idPrefix}-body">${layers.join('')}</g>`;
}
