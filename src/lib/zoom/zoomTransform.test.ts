import * as fc from 'fast-check';

import { MAX_ZOOM_SCALE, panTransform, zoomTransform } from './zoomTransform';

const SIZE = { width: 300, height: 200 };

test('no sequence of zooms and pans leaves the bounds', () => {
  const point = fc.record({
    x: fc.integer({ min: -500, max: 500 }),
    y: fc.integer({ min: -500, max: 500 }),
  });
  const gesture = fc.record({
    factor: fc.double({ min: 0, max: 5, noNaN: true }),
    focus: point,
    offset: point,
  });

  fc.assert(
    fc.property(fc.array(gesture), (gestures) => {
      const { scale, x, y } = gestures.reduce(
        (transform, { factor, focus, offset }) =>
          zoomTransform(panTransform(transform, offset, SIZE), factor, focus, SIZE),
        { scale: 1, x: 0, y: 0 },
      );
      expect(scale).toBeLessThanOrEqual(MAX_ZOOM_SCALE);
      expect(Math.max(x, y)).toBeLessThanOrEqual(0);
      expect(x).toBeGreaterThanOrEqual(SIZE.width * (1 - scale));
      expect(y).toBeGreaterThanOrEqual(SIZE.height * (1 - scale));
    }),
    { seed: 1 },
  );
});
