import * as fc from 'fast-check';

import { listPhotoPaths } from '~/lib/journal/photoPaths';

import { applyEdit, editArbitrary } from '../support/randomEdits';
import { SimulatedDevice } from '../support/simulatedDevice';

const stepArbitrary = fc.record({ edit: editArbitrary, writeCountBeforeKill: fc.nat(4) });

/** The colonies, and the entries of those colonies. */
function listVisibleRecords({ colonies, entries }) {
  const colonyIds = colonies.map(({ id }) => id);
  return [...colonies, ...entries.filter(({ colonyId }) => colonyIds.includes(colonyId))];
}

/** Applies random edits, each with a kill and a restart, and calls `checkStep` after each. */
function checkRandomSteps(checkStep) {
  return fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 10, maxLength: 40 }), async (steps) => {
      const device = await SimulatedDevice.launch();
      for (const { edit, writeCountBeforeKill } of steps) {
        const previousRecords = listVisibleRecords(device);
        device.killAfterWrites(writeCountBeforeKill);
        const [{ status }] = await Promise.allSettled([applyEdit(device, edit)]);
        const acknowledgedRecords =
          status === 'fulfilled' ? listVisibleRecords(device) : previousRecords;
        await device.restartApp();
        checkStep(device, acknowledgedRecords);
      }
    }),
    { seed: 1, numRuns: 60 },
  );
}

test('exactly the acknowledged records persist', () =>
  checkRandomSteps(({ colonies, entries }, acknowledgedRecords) => {
    expect([...colonies, ...entries]).toEqual(acknowledgedRecords);
  }));

test('every referenced photo has its file', () =>
  checkRandomSteps(({ photos }, acknowledgedRecords) => {
    expect(listPhotoPaths(acknowledgedRecords).filter((path) => !(path in photos))).toEqual([]);
  }));
