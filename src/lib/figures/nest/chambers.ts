import type { ChamberColors } from '~/theme/nestColors';

import { renderAnts, repeatAnt } from '../antSilhouettes';
import { CHAMBERS, ITEM_KINDS, type Chamber } from './chamberLayout';
import { transformPath } from '../pathData';
import { renderFill, renderOutlinedFill, renderStroke } from '../svgElements';

const ITEM_STROKE_WIDTH = 0.45;
const FLOOR =
  'M6,51C20,57 36,55 53,56C70,55 86,57 100,51C94,61 84,62.5 74,63L32,63C22,62.5 12,61 6,51Z';

/** Merges one path per chamber, converting frame coordinates to soil figure coordinates. */
function mergeChamberPaths(getPathData: (chamber: Chamber) => string): string {
  return CHAMBERS.map((chamber) =>
    transformPath(getPathData(chamber), [chamber.frame.x, chamber.frame.y]),
  ).join('');
}

const OUTLINES = mergeChamberPaths(({ outline }) => outline);
const OUTER_INTERIORS = mergeChamberPaths(({ outline }) =>
  transformPath(outline, [1.6, 1.6, 0.97]),
);
const INNER_INTERIORS = mergeChamberPaths(({ outline }) => transformPath(outline, [5.3, 5.5, 0.9]));
const FLOORS = mergeChamberPaths(() => FLOOR);
const ANTS = CHAMBERS.flatMap(({ ants, frame }) =>
  ants.map((ant) => repeatAnt(ant, [[frame.x, frame.y]])),
);
const ITEMS = ITEM_KINDS.map((kind) => ({
  kind,
  pathData: mergeChamberPaths(({ items }) => items[kind] ?? ''),
}));

export function renderChamberWalls(colors: ChamberColors, shadowColor: string): string {
  return (
    renderStroke(transformPath(OUTLINES, [0, 1]), shadowColor, 7, 0.22) +
    renderStroke(OUTLINES, colors.wall, 3)
  );
}

export function renderChamberInteriors(colors: ChamberColors): string {
  return [
    renderFill(OUTLINES, colors.tunnel),
    renderFill(OUTER_INTERIORS, colors.edge),
    renderFill(INNER_INTERIORS, colors.center),
    renderOutlinedFill(FLOORS, colors.floor, colors.floor, 2),
    renderAnts(ANTS, colors.ant),
    ...ITEMS.map(({ kind, pathData }) =>
      renderOutlinedFill(pathData, colors[kind], colors.itemOutline, ITEM_STROKE_WIDTH),
    ),
  ].join('');
}

/** Draws in frame coordinates. The contents are repeated in strokeColor, as the fill hides them. */
export function renderSelectedChamber(
  chamber: Chamber,
  fillColor: string,
  strokeColor: string,
): string {
  return [
    renderOutlinedFill(chamber.outline, fillColor, strokeColor, 3),
    renderAnts(chamber.ants, strokeColor),
    renderOutlinedFill(
      Object.values(chamber.items).join(''),
      strokeColor,
      fillColor,
      ITEM_STROKE_WIDTH,
    ),
  ].join('');
}
