import * as fc from 'fast-check';

import { visitCollection } from '../../caching/visitQueries';
import { startFakeServer } from '../../dev/fakeServer';
import { createStaffedSite } from '../../dev/localServer/apiSession';
import { buildCheckOutAction, buildUpdateVisitAction } from '../../offline/visitActions';
import { TestDevice } from '../support/TestDevice';
import { addCleanup, runCleanups } from '../support/cleanup';
import { FAULTS } from '../support/faultProxy';
import { buildWalkInAction } from '../support/visitActionSteps';

const RUN_COUNT = Number(process.env.FAULT_RUN_COUNT ?? 50);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 10_000;

const stepArbitrary = fc.record({
  kind: fc.constantFrom('walkIn', 'walkIn', 'edit', 'checkOut', 'restart', 'refresh'),
  visitIndex: fc.nat(),
});
const faultArbitrary = fc.constantFrom('none', 'lostRequest', 'lostResponse', 'serverError');

function buildActionInput(device, { kind, visitIndex }, stepIndex) {
  const visits = device
    .getVisibleRecords(visitCollection)
    .filter((visit) => visit.status === 'on_site');
  const visit = visits[visitIndex % visits.length];
  if (kind === 'walkIn' || !visit) return buildWalkInAction(device, `Visitor ${stepIndex}`);
  if (kind === 'edit') return buildUpdateVisitAction(visit, { destination: `Room ${stepIndex}` });
  return buildCheckOutAction(visit, device.getTimestamp(), null);
}

/** Returns the action inputs that the device confirmed, and the writes that the server committed. */
async function runSequence(steps, faultNames) {
  const server = await startFakeServer();
  addCleanup(server.stopServer);
  const { guard } = await createStaffedSite(server.baseUrl);
  const device = await TestDevice.startDevice(server, guard);
  const remainingFaultNames = [...faultNames];
  device.failQueuedWrites((forwardRequest) =>
    FAULTS[remainingFaultNames.shift() ?? 'none'](forwardRequest)
  );

  const confirmedInputs = [];
  for (const [stepIndex, step] of steps.entries()) {
    if (step.kind === 'restart') {
      await device.restartApp();
    } else if (step.kind === 'refresh') {
      // Not awaited, so that later steps run while its requests are in flight.
      device.syncWithServer();
    } else {
      const actionInput = buildActionInput(device, step, stepIndex);
      await device.submitAction(actionInput);
      confirmedInputs.push(actionInput);
    }
  }
  await device.goOnline();
  return {
    confirmedInputs,
    committedWrites: server.committedWrites,
    remainingActions: device.getActions(),
  };
}

test(
  'under any mix of faults, the server commits each confirmed action once and in order',
  async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 1, maxLength: 16, size: 'max' }),
      fc.array(faultArbitrary, { maxLength: 24, size: 'max' }),
      async (steps, faultNames) => {
        const { confirmedInputs, committedWrites, remainingActions } = await runSequence(
          steps,
          faultNames
        );

        const expectedWrites = confirmedInputs.map(({ recordId, payload }) => ({
          recordId,
          body: JSON.parse(JSON.stringify(payload.body)),
        }));
        expect(committedWrites).toMatchObject(expectedWrites);
        expect(remainingActions).toEqual([]);
      }
    );

    await fc.assert(property.afterEach(runCleanups), { numRuns: RUN_COUNT, seed: SEED });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS
);
