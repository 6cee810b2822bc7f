import { createPickedPhoto, SimulatedDevice } from '../../test/support/simulatedDevice';

let device;
let colonyId;

beforeEach(async () => {
  device = await SimulatedDevice.launch();
  colonyId = await device.addColony();
});

test('concurrent saves all persist', async () => {
  await Promise.all(
    ['a', 'b', 'c'].map((text) => device.addEntry(colonyId, { type: 'note', text })),
  );
  await device.restartApp();

  expect(device.entries.map(({ text }) => text)).toEqual(['c', 'b', 'a']);
});

test("a save writes only its own colony's key", async () => {
  device.beforeWrite = jest.fn();

  await device.addEntry(colonyId);

  expect(device.beforeWrite.mock.calls).toEqual([['setItem', `journalEntries:${colonyId}`]]);
});

test('a journal is sorted by `at` regardless of insertion order', async () => {
  for (const day of [3, 1, 5, 2, 4]) {
    await device.addEntry(colonyId, {
      type: 'note',
      text: `${day}`,
      at: `2026-06-0${day}T12:00:00.000Z`,
    });
  }

  expect(device.entries.map(({ text }) => text).join('')).toBe('54321');
});

test('a duplicate `at` is incremented to the next unused millisecond', async () => {
  for (let index = 0; index < 3; index += 1) await device.addEntry(colonyId);

  expect(device.entries.map(({ at }) => at.slice(-4))).toEqual(['002Z', '001Z', '000Z']);
});

test('a repeated addEntry with one key leaves one entry', async () => {
  const key = await device.addEntry(colonyId, { type: 'watering' });

  await device.repository.addEntry(key, { type: 'watering', at: device.entries[0].at });

  expect(device.entries).toHaveLength(1);
});

test('an update that changes no value writes nothing', async () => {
  const key = await device.addEntry(colonyId, { type: 'note', text: 'Eggs' });
  device.beforeWrite = jest.fn();

  await device.repository.updateEntry(key, { text: 'Eggs' });

  expect(device.beforeWrite).not.toHaveBeenCalled();
});

test('a journal over 1.9 MB of UTF-8 is rejected, although it has fewer characters', async () => {
  const input = { type: 'note', text: '蟻'.repeat(640_000) };

  await expect(device.addEntry(colonyId, input)).rejects.toMatchObject({ code: 'tooLarge' });
});

test('an entry cannot be added to a deleted colony', async () => {
  await device.repository.deleteColony(colonyId);

  await expect(device.addEntry(colonyId)).rejects.toMatchObject({ code: 'recordDeleted' });
});

test('a deleted entry cannot be updated', async () => {
  const key = await device.addEntry(colonyId);
  await device.repository.deleteEntry(key);

  await expect(device.repository.updateEntry(key, { text: 'Larvae' })).rejects.toMatchObject({
    code: 'recordDeleted',
  });
});

describe('replacing a photo', () => {
  let key;

  beforeEach(async () => {
    key = await device.addPhotoEntry(colonyId, 'old');
    await device.repository.updateEntry(key, { photo: createPickedPhoto('new') });
  });

  test('leaves a tombstone for the old entry', () => {
    expect(device.records[`entry.${colonyId}.${key.id}`].deleted).toBe(true);
  });

  test('leaves only the new file', () => {
    expect(device.photos).toEqual({ [device.entries[0].photoPath]: 'new' });
  });
});
