import { ANATOMY_PLATES } from '~/lib/guides/guides';
import { PLATE_IDS } from '~/types/anatomy';

import { checkAnatomy } from './checkAnatomy';

const [plate] = ANATOMY_PLATES;
const [firstPart, secondPart] = plate.parts;

test.each([
  ['a duplicate part number', { number: 1 }, 'part number 1 is not unique'],
  [
    'a coordinate outside 0–1',
    { x: 1.2 },
    'parts.1.x (1.2): Number must be less than or equal to 1',
  ],
  [
    'overlapping touch targets',
    { markerX: firstPart.markerX + 0.15, markerY: firstPart.markerY },
    'markers 1 and 2 overlap at 320 pt',
  ],
])('rejects %s', (_, overrides, expectedProblem) => {
  const parts = [firstPart, { ...secondPart, ...overrides }];

  expect(checkAnatomy([{ ...plate, parts }], ['body'])).toEqual([
    `plate "body": ${expectedProblem}`,
  ]);
});

test('the bundled plates are in the order of PLATE_IDS', () => {
  expect(ANATOMY_PLATES.map(({ id }) => id)).toEqual(PLATE_IDS);
});

test('the bundled plates have 50 parts', () => {
  expect(ANATOMY_PLATES.flatMap(({ parts }) => parts)).toHaveLength(50);
});
