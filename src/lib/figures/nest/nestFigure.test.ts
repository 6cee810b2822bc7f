import { SEASONS, SKY_PHASES } from '~/types/time';

import {
  buildSelectedChamberFigure,
  buildSoilFigure,
  buildSurfaceFigure,
  CHAMBER_FRAMES,
} from './nestFigure';
import type { Frame } from '../pathData';

const panelMarkups = SKY_PHASES.flatMap((skyPhase) =>
  SEASONS.map(
    (season) => buildSurfaceFigure(skyPhase, season).svg + buildSoilFigure(skyPhase, season).svg,
  ),
);

function hasOverlap(first: Frame, second: Frame): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

describe('surface and soil figures', () => {
  test('differ for all 16 combinations of sky phase and season', () => {
    expect(new Set(panelMarkups).size).toBe(16);
  });

  test('contain at most 130 elements together', () => {
    const elementCounts = panelMarkups.map((markup) => markup.split(/<[a-z]/).length - 1);
    expect(Math.max(...elementCounts)).toBeLessThanOrEqual(130);
  });

  test('have unique ids', () => {
    for (const markup of panelMarkups) {
      const ids = markup.match(/ id="[^"]+"/g) ?? [];
      expect(new Set(ids).size).toBe(ids.length);
    }
  });

  test('contain no NaN or undefined value', () => {
    expect(panelMarkups.join('').match(/NaN|undefined/)).toBeNull();
  });
});

describe('CHAMBER_FRAMES', () => {
  test('has no overlapping frames', () => {
    const overlappingFrames = CHAMBER_FRAMES.filter((frame) =>
      CHAMBER_FRAMES.some((other) => other !== frame && hasOverlap(frame, other)),
    );
    expect(overlappingFrames).toEqual([]);
  });

  test('has frames of at least 44 pt when the panel is 288 pt wide', () => {
    const scale = 288 / buildSoilFigure('day', 'summer').width;
    const sideLengths = CHAMBER_FRAMES.flatMap(({ width, height }) => [width, height]);
    expect(Math.min(...sideLengths) * scale).toBeGreaterThanOrEqual(44);
  });
});

describe('buildSelectedChamberFigure', () => {
  test.each([0, 1, 2, 3, 4])('returns the frame size for chamberIndex %i', (chamberIndex) => {
    const { width, height } = CHAMBER_FRAMES[chamberIndex];
    expect(buildSelectedChamberFigure(chamberIndex, 'teal', 'white')).toMatchObject({
      width,
      height,
    });
  });
});
