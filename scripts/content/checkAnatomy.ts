import { MIN_SCREEN_WIDTH, MIN_TOUCH_TARGET, SCREEN_GUTTER } from '~/theme/layout';
import { anatomyPlateSchema, type AnatomyPlate } from '~/types/anatomy';

import { findDuplicates, parseRecords } from './problems';

/** A touch target's size as a fraction of the plate, on the narrowest screen. */
const TARGET_FRACTION = MIN_TOUCH_TARGET / (MIN_SCREEN_WIDTH - 2 * SCREEN_GUTTER);

function* checkPlate({ parts, imageAsset }: AnatomyPlate, imageNames: string[]): Generator<string> {
  if (!imageNames.includes(imageAsset)) yield `imageAsset (${imageAsset}) does not exist`;
  for (const number of findDuplicates(parts.map((part) => part.number))) {
    yield `part number ${number} is not unique`;
  }
  for (const [index, part] of parts.entries()) {
    for (const otherPart of parts.slice(index + 1)) {
      const distance = Math.max(
        Math.abs(part.markerX - otherPart.markerX),
        Math.abs(part.markerY - otherPart.markerY),
      );
      if (distance < TARGET_FRACTION) {
        yield `markers ${part.number} and ${otherPart.number} overlap at ${MIN_SCREEN_WIDTH} pt`;
      }
    }
  }
}

export function checkAnatomy(values: readonly unknown[], imageNames: string[]): string[] {
  const { records, problems } = parseRecords('plate', anatomyPlateSchema, values);
  return [
    ...problems,
    ...records.flatMap((plate) =>
      [...checkPlate(plate, imageNames)].map((problem) => `plate "${plate.id}": ${problem}`),
    ),
  ];
}
