import { createPickedPhoto, SimulatedDevice } from '../../test/support/simulatedDevice';

let device;
let colonyId;

beforeEach(async () => {
  device = new SimulatedDevice();
  colonyId = await device.saveColony({ name: 'Secret name' });
});

test('concurrent saves all survive', async () => {
  await Promise.all(['a', 'b', 'c'].map((text) => device.saveEntry(colonyId, { text })));
  await device.restart();

  expect(device.entries.map(({ text }) => text).sort()).toEqual(['a', 'b', 'c']);
});

test("a save writes only its own colony's key", async () => {
  device.beforeWrite = jest.fn();

  await device.saveEntry(colonyId);

  expect(device.beforeWrite.mock.calls).toEqual([[`journalEntries:${colonyId}`]]);
});

test('a journal over 1.9 MB of UTF-8 is refused, although it has fewer characters', async () => {
  await expect(device.saveEntry(colonyId, { text: '蟻'.repeat(640_000) })).rejects.toMatchObject({
    code: 'tooLarge',
  });
});

test('tombstones keep no user content', async () => {
  await device.saveEntry(colonyId, { text: 'Secret note' });

  await device.deleteColony(colonyId);

  expect([...device.storage.values()].join()).not.toContain('Secret');
});

test('an entry cannot be saved to a deleted colony', async () => {
  await device.deleteColony(colonyId);

  await expect(device.saveEntry(colonyId)).rejects.toMatchObject({ code: 'recordDeleted' });
});

test('a deleted entry cannot be saved again', async () => {
  const entryId = await device.saveEntry(colonyId);
  await device.deleteEntry(colonyId, entryId);

  await expect(device.saveEntry(colonyId, {}, entryId)).rejects.toMatchObject({
    code: 'recordDeleted',
  });
});

test('a form that holds a replaced photo keeps the replacement', async () => {
  const entryId = await device.saveEntry(colonyId, { photo: createPickedPhoto('old') });
  const stalePhoto = { kind: 'stored', path: device.entries[0].photoPath };
  await device.saveEntry(colonyId, { photo: createPickedPhoto('new') }, entryId);

  await device.saveEntry(colonyId, { photo: stalePhoto }, entryId);

  expect(device.photos).toEqual({ [device.entries[0].photoPath]: 'new' });
});
