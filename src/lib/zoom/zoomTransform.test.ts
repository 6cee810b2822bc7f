import * as fc from 'fast-check';

import { applyPan, applyZoom, createZoomBounds, IDENTITY_TRANSFORM } from './zoomTransform';

const VIEWPORT = { width: 300, height: 600 };
const TOLERANCE = 1e-6;

const pointArbitrary = fc.record({
  x: fc.integer({ min: -900, max: 900 }),
  y: fc.integer({ min: -900, max: 900 }),
});
const gestureArbitrary = fc.record({
  factor: fc.integer({ min: 1, max: 50 }).map((tenths) => tenths / 10),
  focus: pointArbitrary,
  offset: pointArbitrary,
});

/** The empty lengths of the viewport before and after the content, on one axis. */
function measureMargins(translation, scale, viewportLength, contentLength) {
  const start = translation + (scale * (viewportLength - contentLength)) / 2;
  return [start, viewportLength - start - scale * contentLength].map((gap) => Math.max(0, gap));
}

test.each([
  ['fills the viewport', undefined],
  ['is a panorama', 6],
  ['is a tall strip', 0.1],
])(
  'opposite margins are equal after any gesture sequence when the content %s',
  (_, aspectRatio) => {
    const bounds = createZoomBounds(VIEWPORT, aspectRatio);

    fc.assert(
      fc.property(fc.array(gestureArbitrary), (gestures) => {
        const { scale, x, y } = gestures.reduce(
          (transform, { factor, focus, offset }) =>
            applyZoom(applyPan(transform, offset, bounds), factor, focus, bounds),
          IDENTITY_TRANSFORM,
        );
        const [left, right] = measureMargins(x, scale, VIEWPORT.width, bounds.content.width);
        const [top, bottom] = measureMargins(y, scale, VIEWPORT.height, bounds.content.height);
        expect(Math.abs(left - right) + Math.abs(top - bottom)).toBeLessThan(TOLERANCE);
      }),
      { seed: 1 },
    );
  },
);

test.each([
  [0.2, 1],
  [10, 3],
])('applyZoom clamps a factor of %d to a scale of %d', (factor, expectedScale) => {
  const bounds = createZoomBounds(VIEWPORT);

  expect(applyZoom(IDENTITY_TRANSFORM, factor, { x: 0, y: 0 }, bounds).scale).toBe(expectedScale);
});

test.each([
  [6, { width: 300, height: 50 }],
  [0.25, { width: 150, height: 600 }],
])('createZoomBounds fits an aspect ratio of %d as %j', (aspectRatio, expectedSize) => {
  expect(createZoomBounds(VIEWPORT, aspectRatio).content).toEqual(expectedSize);
});
