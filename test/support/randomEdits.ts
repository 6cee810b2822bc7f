import * as fc from 'fast-check';

import { createPickedPhoto } from './simulatedDevice';

export const editArbitrary = fc.record({
  kind: fc.constantFrom(
    'addColony',
    'editColony',
    'deleteColony',
    'addEntry',
    'addEntry',
    'editEntry',
    'deleteEntry',
    'toggleFavorite',
  ),
  targetIndex: fc.nat(20),
  text: fc.stringMatching(/^[a-z]{6}$/),
  hasPhoto: fc.boolean(),
});

/** Resolves to the id and new text (null for a delete) of the changed colony or entry, if any. */
export async function applyEdit(device, { kind, targetIndex, text, hasPhoto }) {
  const colony = device.colonies[targetIndex % device.colonies.length];
  const entry = device.entries[targetIndex % device.entries.length];
  const photo = hasPhoto ? createPickedPhoto(text) : null;

  if (kind === 'toggleFavorite')
    return device.repository.toggleFavorite(`species-${targetIndex % 2}`);
  if (kind === 'addColony' || !colony)
    return { id: await device.saveColony({ name: text, photo }), text };
  if (kind === 'editColony')
    return { id: await device.saveColony({ name: text, photo }, colony.id), text };
  if (kind === 'deleteColony') {
    await device.deleteColony(colony.id);
    return { id: colony.id, text: null };
  }

  const { colonyId, id } = kind === 'addEntry' || !entry ? { colonyId: colony.id } : entry;
  if (kind === 'deleteEntry' && entry) {
    await device.deleteEntry(colonyId, id);
    return { id, text: null };
  }
  return { id: await device.saveEntry(colonyId, { text, photo }, id), colonyId, text };
}
