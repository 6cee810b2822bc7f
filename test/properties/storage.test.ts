import * as fc from 'fast-check';

import { listPhotoPaths } from '~/lib/journal/photoPaths';

import { applyEdit, editArbitrary } from '../support/randomEdits';
import { SimulatedDevice } from '../support/simulatedDevice';

const stepArbitrary = fc.record({
  edit: editArbitrary,
  // A failure affects one write. A crash affects that write and every later one, until the restart.
  fault: fc.constantFrom('restart', 'failure', 'crash'),
  faultWriteIndex: fc.nat(2),
});

function injectFault(device, { fault, faultWriteIndex }) {
  let writeIndex = -1;
  device.beforeWrite = () => {
    writeIndex += 1;
    const isAffected =
      fault === 'crash'
        ? writeIndex >= faultWriteIndex
        : fault === 'failure' && writeIndex === faultWriteIndex;
    if (isAffected) throw new Error(`injected ${fault} at write ${writeIndex}`);
  };
}

/** Resolves to the text of each acknowledged colony and entry, by id. */
async function runSteps(device, steps) {
  let savedChanges = [];
  const { photoService } = device;
  const removeDirectory = photoService.removePhotoDirectory.bind(photoService);
  photoService.removePhotoDirectory = async (path) => {
    device.beforeWrite();
    await removeDirectory(path);
  };

  for (const step of steps) {
    injectFault(device, step);
    const change = await applyEdit(device, step.edit).catch(() => undefined);
    if (change?.text === null) {
      savedChanges = savedChanges.filter(({ id, colonyId }) => ![id, colonyId].includes(change.id));
    } else if (change) savedChanges.push(change);

    device.beforeWrite = () => {};
    if (step.fault !== 'failure') await device.restart();
  }
  await device.restart();
  return Object.fromEntries(savedChanges.map(({ id, text }) => [id, text]));
}

function checkAfterRandomSteps(checkDevice) {
  return fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 10, maxLength: 40 }), async (steps) => {
      const device = new SimulatedDevice();
      checkDevice(device, await runSteps(device, steps));
    }),
    { seed: 1, numRuns: 60 },
  );
}

test('exactly the acknowledged saves survive, and no entry outlives its colony', () =>
  checkAfterRandomSteps(({ colonies, entries }, expectedTexts) => {
    const texts = [...colonies, ...entries].map(({ id, name, text }) => [id, name ?? text]);
    expect(Object.fromEntries(texts)).toEqual(expectedTexts);
  }));

test('the photo files are exactly those that a record refers to', () =>
  checkAfterRandomSteps(({ colonies, entries, photos }) => {
    expect(Object.keys(photos).sort()).toEqual(listPhotoPaths([...colonies, ...entries]).sort());
  }));
