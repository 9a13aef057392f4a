import * as fc from 'fast-check';

import { visitCollection } from '../../caching/visitQueries';
import { createStaffedSite, listSiteItems } from '../../dev/localServer/apiSession';
import { buildCheckOutAction, buildUpdateVisitAction } from '../../offline/visitActions';
import { TestDevice } from '../support/TestDevice';
import { runCleanups } from '../support/cleanup';
import { FAULTS } from '../support/faultProxy';
import { sharedServer } from '../support/testServers';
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

/** An audit entry commits with its write, so a repeated write would have a second entry. */
function buildExpectedAuditEntry({ recordId, payload }) {
  const { visitor, ...newValues } = JSON.parse(JSON.stringify(payload.body));
  return { recordId, newValues, ...(visitor && { recordName: visitor.fullName }) };
}

/** Returns the action inputs that the device confirmed, and the audit entries, oldest first. */
async function runSequence(steps, faultNames) {
  const { guard, supervisor } = await createStaffedSite(sharedServer.baseUrl);
  const device = await TestDevice.startDevice(sharedServer, guard);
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
  const auditEntries = await listSiteItems(supervisor, '/audit-entries', { recordType: 'visit' });
  return {
    confirmedInputs,
    auditEntries: auditEntries.reverse(),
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
        const { confirmedInputs, auditEntries, remainingActions } = await runSequence(
          steps,
          faultNames
        );

        expect(auditEntries).toMatchObject(confirmedInputs.map(buildExpectedAuditEntry));
        expect(remainingActions).toEqual([]);
      }
    );

    await fc.assert(property.afterEach(runCleanups), { numRuns: RUN_COUNT, seed: SEED });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS
);
