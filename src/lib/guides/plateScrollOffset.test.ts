import { getPlateScrollOffset } from './plateScrollOffset';

// At a width of 390 pt, the plate spans 54 to 412 and the zoom buttons span 412 to 460.
const LAYOUT = { pickerHeight: 54, plateSize: 358, viewerHeight: 406 };

test.each([
  ['does not scroll when everything fits', 460, 0.5, 0],
  ['scrolls past the picker when the plate and the zoom buttons fit', 445, 0.5, 54],
  ['ends the viewport above the zoom buttons when only the plate fits', 380, 0.5, 32],
  ["shows the plate's top for a part at its top", 250, 0, 54],
  ["shows the plate's bottom for a part at its bottom", 250, 1, 162],
])('%s', (_, viewportHeight, partY, expectedOffset) => {
  expect(getPlateScrollOffset({ ...LAYOUT, viewportHeight }, partY)).toBe(expectedOffset);
});
