import { formatDeletionMessage } from './deletionMessage';
import { createColony, createEntry } from '../../../dev/recordFactories';

const COVER_PATH = 'photos/colony/cover.jpg';

test.each([
  [[], null, 'It has no entries or photos.'],
  [[], COVER_PATH, 'Its cover photo will be deleted with it.'],
  [['note'], null, 'Its only entry will be deleted with it.'],
  [['note', 'feeding'], null, 'Its 2 entries will be deleted with it.'],
  [['note', 'photo'], null, 'Its 2 entries and 1 photo will be deleted with it.'],
  [['photo'], COVER_PATH, 'Its 1 entry and 2 photos will be deleted with it.'],
])('an archived colony with entries %j and cover %s', (types, coverPhotoPath, expectedMessage) => {
  const colony = createColony({ stage: 'Archived', coverPhotoPath });
  const journal = types.map((type) => createEntry(colony.id, { type }));

  expect(formatDeletionMessage(colony, journal, false)).toBe(expectedMessage);
});

test('suggests Archived for a colony at another stage', () => {
  expect(formatDeletionMessage(createColony({ stage: 'Growing' }), [], false)).toBe(
    'It has no entries or photos. To keep it, set its stage to Archived instead.',
  );
});

test('does not count a tombstone', () => {
  const colony = createColony({ stage: 'Archived' });
  const journal = [createEntry(colony.id, { deleted: true })];

  expect(formatDeletionMessage(colony, journal, false)).toBe('It has no entries or photos.');
});
