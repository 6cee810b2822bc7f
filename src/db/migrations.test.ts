import { listPhotoPaths } from '~/lib/journal/photoPaths';

import { FakeCloudAccount } from '../../dev/fakes/FakeCloudAccount';
import cloudV1 from '../../test/fixtures/cloud-v1.json';
import storageV1 from '../../test/fixtures/storage-v1.json';
import storageV2 from '../../test/fixtures/storage-v2.json';
import { SimulatedDevice, syncInOrder } from '../../test/support/simulatedDevice';

// Every later release must pass these tests with the fixtures unchanged.

const [colonyV1] = storageV1.colonies.data;

function launchWithFixture(fixture, account) {
  const storedValues = Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]);
  return SimulatedDevice.launch(account, storedValues);
}

function createFormat1Cloud() {
  const account = new FakeCloudAccount();
  for (const [id, { version, json, photo }] of Object.entries(cloudV1)) {
    const content = photo ? new TextEncoder().encode(photo) : JSON.stringify(json);
    account.writeItem(id, { content, version });
  }
  return account;
}

/** A matcher for each record of `fixture`, by its non-null fields. */
function listRecordMatchers(fixture) {
  return Object.values(fixture)
    .flatMap(({ data }) => (Array.isArray(data) ? data : []))
    .map((record) => Object.entries(record).filter(([, value]) => value !== null))
    .map((fields) => expect.objectContaining(Object.fromEntries(fields)));
}

function expectAllRecords(device, fixture) {
  expect(Object.values(device.records)).toEqual(
    expect.arrayContaining(listRecordMatchers(fixture)),
  );
}

describe.each([
  [1, storageV1],
  [2, storageV2],
])('storage of format %i', (_, fixture) => {
  test('opens with every record and tombstone', async () => {
    expectAllRecords(await launchWithFixture(fixture), fixture);
  });

  test('opens with its settings', async () => {
    expect((await launchWithFixture(fixture)).settings).toMatchObject(fixture.settings.data);
  });

  test('opens with its cloud account and no unfinished restore', async () => {
    const { repository } = await launchWithFixture(fixture);

    expect(repository.syncStateStore.getState()).toMatchObject({
      accountId: 'dev-account',
      firstRestore: 'finished',
    });
  });

  test('restores on another device', async () => {
    const account = new FakeCloudAccount();
    const device = await launchWithFixture(fixture, account);
    const otherDevice = await SimulatedDevice.launch(account);

    await syncInOrder(device, otherDevice);

    expect(otherDevice.records).toEqual(device.records);
  });
});

test('a migrated entry has only the fields of its type', async () => {
  const { entries } = await launchWithFixture(storageV1);

  expect(Object.keys(entries.find(({ type }) => type === 'count')).sort()).toEqual(
    'at colonyId deleted eggs id larvae pupae revision type updatedAt workers'.split(' '),
  );
});

test.each([0, 1, 2, 3])(
  'a kill after %i of the first writes in format 2 loses no record',
  async (writeCount) => {
    const device = await launchWithFixture(storageV1);
    device.killAfterWrites(writeCount);

    await Promise.allSettled([
      device.addColony(),
      device.addEntry(colonyV1.id),
      device.repository.toggleFavorite('lasius-niger'),
    ]);
    await device.restartApp();

    expectAllRecords(device, storageV1);
  },
);

describe('a cloud of format 1', () => {
  let account;
  let newDevice;

  beforeEach(async () => {
    account = createFormat1Cloud();
    newDevice = await SimulatedDevice.launch(account);
  });

  test('restores every record', async () => {
    await newDevice.runSync();

    expectAllRecords(newDevice, storageV1);
  });

  test('restores every photo', async () => {
    await newDevice.runSync();

    const paths = listPhotoPaths([...newDevice.colonies, ...newDevice.entries]);
    expect(paths.map((path) => newDevice.photos[path])).toEqual([
      'JPEG of the colony',
      'JPEG of the entry',
    ]);
  });

  test('receives no upload from a device that only migrated', async () => {
    const device = await launchWithFixture(storageV1, account);

    await device.runSync();

    expect(account.items).toEqual(createFormat1Cloud().items);
  });

  test('restores together with records of format 2', async () => {
    const device = await launchWithFixture(storageV1, account);
    await device.addEntry(colonyV1.id, { type: 'watering' });
    await device.repository.updateColony(colonyV1.id, {
      speciesId: null,
      speciesName: 'Lasius sp.',
    });

    await syncInOrder(device, newDevice);

    expect(newDevice.records).toEqual(device.records);
  });

  test('merges a later edit in format 1 without reverting a field edited in format 2', async () => {
    const device = await launchWithFixture(storageV1, account);
    await device.repository.updateColony(colonyV1.id, { name: 'Renamed' });
    const record = { ...colonyV1, stage: 'Mature', updatedAt: '2999-01-01T00:00:00.000Z' };
    account.writeItem(`colony.${record.id}`, {
      content: JSON.stringify({ formatVersion: 1, kind: 'colony', record }),
      version: `${record.updatedAt}/${record.revision}`,
    });

    await device.runSync();

    expect(device.colonies[0]).toMatchObject({ name: 'Renamed', stage: 'Mature' });
  });
});
