import { createPickedPhoto, SimulatedDevice } from '../../test/support/simulatedDevice';

let device;
let colonyId;

beforeEach(async () => {
  device = await SimulatedDevice.launch();
  colonyId = await device.addColony({
    name: 'Secret name',
    stage: 'Growing',
    photo: createPickedPhoto('old'),
  });
});

test('an update that changes no value writes nothing', async () => {
  device.beforeWrite = jest.fn();

  await device.repository.updateColony(colonyId, { stage: 'Growing' });

  expect(device.beforeWrite).not.toHaveBeenCalled();
});

test('an update keeps the versions of the other fields', async () => {
  const { name: _, ...otherVersions } = device.colonies[0].fieldVersions;

  await device.repository.updateColony(colonyId, { name: 'Renamed', stage: 'Growing' });

  expect(device.colonies[0].fieldVersions).toMatchObject(otherVersions);
});

test('an update with a replaced stored photo keeps the replacement', async () => {
  const stalePhoto = { kind: 'stored', path: device.colonies[0].coverPhotoPath };
  await device.repository.updateColony(colonyId, { photo: createPickedPhoto('new') });

  await device.repository.updateColony(colonyId, { photo: stalePhoto });

  expect(device.photos).toEqual({ [device.colonies[0].coverPhotoPath]: 'new' });
});

test('a deleted colony leaves no user content in storage', async () => {
  await device.addEntry(colonyId, { type: 'note', text: 'Secret note' });

  await device.repository.deleteColony(colonyId);

  expect([...device.storedValues.values()].join()).not.toContain('Secret');
});

test('a colony tombstone supersedes an entry whose updatedAt is in the future', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2999-01-01'));
  await device.addEntry(colonyId);
  Date.now.mockRestore();

  await device.repository.deleteColony(colonyId);

  expect(device.records[`colony.${colonyId}`].updatedAt).toBe('2999-01-01T00:00:00.001Z');
});

test('launch finishes a deletion that was killed after the tombstone', async () => {
  await device.addPhotoEntry(colonyId, 'brood');
  device.killAfterWrites(1);
  await device.repository.deleteColony(colonyId);

  await device.restartApp();

  expect([device.entries, device.photos]).toEqual([[], {}]);
});
