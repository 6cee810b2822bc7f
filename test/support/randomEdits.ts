import * as fc from 'fast-check';

import { STAGES } from '~/types/records';

import { createPickedPhoto } from './simulatedDevice';

const COLONY_EDITS = {
  renameColony: ({ repository }, { id }, text) => repository.updateColony(id, { name: text }),
  setSpecies: ({ repository }, { id }, text) => repository.updateColony(id, { speciesName: text }),
  setCover: ({ repository }, { id }, text) =>
    repository.updateColony(id, { photo: createPickedPhoto(text) }),
  removeCover: ({ repository }, { id }) => repository.updateColony(id, { photo: null }),
  advanceStage: ({ repository }, { id, stage }) =>
    repository.updateColony(id, { stage: STAGES[(STAGES.indexOf(stage) + 1) % STAGES.length] }),
  deleteColony: ({ repository }, { id }) => repository.deleteColony(id),
  addNote: (device, { id }, text) => device.addEntry(id, { type: 'note', text }),
  addPhoto: (device, { id }, text) => device.addPhotoEntry(id, text),
};

const ENTRY_EDITS = {
  editText: ({ repository }, entry, text) =>
    repository.updateEntry(entry, entry.type === 'note' ? { text } : { caption: text }),
  replacePhoto: ({ repository }, entry, text) =>
    repository.updateEntry(entry, { photo: createPickedPhoto(text) }),
  deleteEntry: ({ repository }, entry) => repository.deleteEntry(entry),
};

export const editArbitrary = fc.record({
  kind: fc.constantFrom(
    'addColony',
    'toggleFavorite',
    'addNote',
    'addPhoto',
    ...Object.keys({ ...COLONY_EDITS, ...ENTRY_EDITS }),
  ),
  targetIndex: fc.nat(20),
  text: fc.stringMatching(/^[a-z]{6}$/),
});

/** Edits only what a screen would show. Without a colony or an entry to edit, it adds one. */
export function applyEdit(device, { kind, targetIndex, text }) {
  if (kind === 'toggleFavorite')
    return device.repository.toggleFavorite(`species-${targetIndex % 2}`);

  const colony = device.colonies[targetIndex % device.colonies.length];
  if (kind === 'addColony' || !colony) return device.addColony({ name: text });
  if (kind in COLONY_EDITS) return COLONY_EDITS[kind](device, colony, text);

  const entries = device.entries.filter(({ colonyId }) => colonyId === colony.id);
  const entry = entries[targetIndex % entries.length];
  return entry ? ENTRY_EDITS[kind](device, entry, text) : device.addPhotoEntry(colony.id, text);
}
