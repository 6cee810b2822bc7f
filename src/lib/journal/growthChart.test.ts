import * as fc from 'fast-check';

import { buildChartLayout } from './growthChart';

const NARROW_SIZE = { width: 256, height: 140, fontScale: 1.3 };
const START_TIME = new Date(2026, 0, 1, 9).getTime();
const HOUR_MS = 3_600_000;

function buildLayout(...counts) {
  return buildChartLayout(
    counts.map(([time, workers]) => ({ time: Number(time), workers })),
    NARROW_SIZE,
  );
}

function listLabels(ticks) {
  return ticks.map(({ label }) => label);
}

test('points are spaced by time, not by index', () => {
  const { points } = buildLayout(
    [new Date('2026-01-01'), 1],
    [new Date('2026-01-02'), 2],
    [new Date('2026-06-01'), 3],
  );

  expect((points[2].x - points[0].x) / (points[1].x - points[0].x)).toBeCloseTo(151);
});

test.each([
  [0, ['0', '1']],
  [2, ['0', '1', '2']],
  [212, ['0', '100', '200', '300']],
  [1_000_000, ['0', '500,000', '1,000,000']],
])('a maximum count of %i has the worker ticks %j', (workers, expectedLabels) => {
  expect(
    listLabels(buildLayout([START_TIME, 0], [START_TIME + HOUR_MS, workers]).workerTicks),
  ).toEqual(expectedLabels);
});

test.each([
  [1, ['0', '2']],
  [5, ['0', '10']],
  [100, ['0', '200']],
])('a single count of %i is between the worker ticks %j', (workers, expectedLabels) => {
  expect(listLabels(buildLayout([START_TIME, workers]).workerTicks)).toEqual(expectedLabels);
});

describe('for any worker count', () => {
  const layouts = fc
    .sample(fc.oneof(fc.nat(20), fc.nat(1_000_000)), { seed: 1, numRuns: 500 })
    .map((workers) => buildLayout([START_TIME, workers], [START_TIME + HOUR_MS, 0]));

  test('there are two to six worker ticks', () => {
    for (const { workerTicks } of layouts) expect([2, 3, 4, 5, 6]).toContain(workerTicks.length);
  });

  test('the last worker tick is at or above the point', () => {
    for (const { workerTicks, points } of layouts) {
      expect(workerTicks.at(-1).position).toBeLessThanOrEqual(points[0].y);
    }
  });
});

test('time labels never overlap, for any span up to ten years', () => {
  fc.assert(
    fc.property(fc.nat(9000), fc.oneof(fc.nat(2000), fc.nat(88_000)), (startHour, hourCount) => {
      const start = START_TIME + startHour * HOUR_MS;
      const { timeTicks } = buildLayout([start, 1], [start + hourCount * HOUR_MS, 1_000_000]);
      expect(timeTicks.length).toBeGreaterThan(hourCount > 24 ? 1 : 0);
      timeTicks.slice(1).forEach(({ frame }, index) => {
        expect(frame.left).toBeGreaterThanOrEqual(
          timeTicks[index].frame.left + timeTicks[index].frame.width,
        );
      });
    }),
    { seed: 1, numRuns: 1000 },
  );
});

describe('two counts on one day', () => {
  const { points, timeTicks } = buildLayout([START_TIME, 5], [START_TIME + HOUR_MS, 6]);

  test('are more than 100 pt apart', () => {
    expect(points[1].x - points[0].x).toBeGreaterThan(100);
  });

  test('have one time label', () => {
    expect(listLabels(timeTicks)).toEqual(['Jan 1']);
  });
});

test('the labels of a span over several years name the years', () => {
  const { timeTicks } = buildLayout([new Date(2024, 0, 1, 9), 5], [new Date(2025, 6, 4), 5000]);

  expect(listLabels(timeTicks).join()).toMatch(/24.*25/);
});
