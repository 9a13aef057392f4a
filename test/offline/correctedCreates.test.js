import { applyFields } from '@gatebook/domain/edits';
import { randomUUID } from 'node:crypto';

import { listSiteItems } from '../../dev/localServer/apiSession';
import { buildRecurringPass } from '../../dev/sampleData/recurringPasses';
import { buildWalkIn } from '../../dev/sampleData/visitBuilders';
import { buildLateCorrection } from '../../offline/correctedCreates';
import { buildCreatePassAction } from '../../offline/recurringPassActions';
import { TestDevice } from '../support/TestDevice';
import { FAULTS } from '../support/faultProxy';
import { listServerIncidents, stagePhotos, submitIncident } from '../support/incidentActionSteps';
import { setUpServer } from '../support/testServers';
import { buildWalkInAction, listServerVisits, submitWalkIn } from '../support/visitActionSteps';

const BOOKING_FIELDS = {
  status: 'expected',
  checkInAt: undefined,
  scheduledAt: '2030-03-02T09:00:00.000Z',
  bookingCode: null,
};

const fixture = setUpServer();
let device;
beforeEach(async () => {
  device = await TestDevice.startDevice(fixture.server, fixture.guard);
});

/** Commits the action of `submitCreate` without a response, and leaves the device offline. */
async function loseResponse(submitCreate) {
  device.failQueuedWrites(FAULTS.lostResponse);
  await submitCreate();
  await device.stores.outbox.processQueue();
  device.goOffline();
}

function buildCorrection({ type, recordId, payload, photoPaths }, changes) {
  return { type, recordId, photoPaths, payload: { body: applyFields(payload.body, changes) } };
}

async function correctFirstAction(changes) {
  const { outbox } = device.stores;
  await outbox.rejectAction(device.getActions()[0]);
  const [action] = device.getActions();
  await outbox.correctAction(action, buildCorrection(action, changes));
}

describe('the correction of a committed walk-in', () => {
  let visit;
  beforeEach(async () => {
    await loseResponse(() => submitWalkIn(device, 'Helen Okafor'));
    [visit] = await listServerVisits(fixture.guard);
  });

  test("keeps a colleague's change of another field", async () => {
    await fixture.supervisor.patch(`/visits/${visit.id}`, { purpose: 'Audit' });
    await correctFirstAction({ destination: 'Level 2' });

    await device.goOnline();

    expect(await listServerVisits(fixture.guard)).toMatchObject([
      { purpose: 'Audit', destination: 'Level 2' },
    ]);
  });

  test("conflicts with a colleague's change of the same field", async () => {
    await fixture.supervisor.patch(`/visits/${visit.id}`, { destination: 'Level 9' });
    await correctFirstAction({ destination: 'Level 2' });

    await device.goOnline();

    expect(device.getActions()).toMatchObject([
      { type: 'visit.update', lastError: { code: 'edit_conflict' } },
    ]);
  });

  test('includes the changes of an earlier correction', async () => {
    await correctFirstAction({ destination: 'Level 2' });
    await correctFirstAction({ purpose: 'Audit' });
    await device.restartApp();

    await device.goOnline();

    expect(await listServerVisits(fixture.guard)).toMatchObject([
      { purpose: 'Audit', destination: 'Level 2' },
    ]);
  });

  test('leaves the queue when it changes nothing and the visit is completed', async () => {
    await fixture.supervisor.post(`/visits/${visit.id}/check-out`);
    await correctFirstAction({});

    await device.goOnline();

    expect(device.getActions()).toEqual([]);
  });
});

test('the correction of a committed booking keeps its generated code', async () => {
  await loseResponse(() => submitWalkIn(device, 'Helen Okafor', BOOKING_FIELDS));
  const [{ bookingCode }] = await listServerVisits(fixture.guard);
  await correctFirstAction({ scheduledAt: '2030-03-03T09:00:00.000Z' });

  await device.goOnline();

  expect(await listServerVisits(fixture.guard)).toMatchObject([
    { bookingCode, scheduledAt: '2030-03-03T09:00:00.000Z' },
  ]);
});

test.each([
  ['has another visit', false],
  ['has a merged visit', true],
])(
  'a correction to another person does not rename a visitor who %s',
  async (_name, mergesDuplicates) => {
    const { visitor } = await fixture.guard.post(
      '/visits',
      buildWalkIn(fixture.site, 'Helen Okafor')
    );
    await loseResponse(() => submitWalkIn(device, 'Helen Okafor', { visitor, mergesDuplicates }));
    await correctFirstAction({ visitor: { id: randomUUID(), fullName: 'Helena Okada' } });

    await device.goOnline();

    expect(device.getActions()).toMatchObject([{ lastError: { code: 'saved_for_other_visitor' } }]);
    expect(await fixture.guard.get(`/visitors/${visitor.id}`)).toMatchObject({
      fullName: 'Helen Okafor',
    });
  }
);

describe('the correction of a committed multi-day pass', () => {
  function commitPass(visitor) {
    const body = buildRecurringPass(fixture.site, null, { visitor });
    return loseResponse(() => device.submitAction(buildCreatePassAction(randomUUID(), body)));
  }

  test('edits the pass and its holder', async () => {
    await commitPass({ id: randomUUID(), fullName: 'Ana Cotsa' });
    const visitor = { id: randomUUID(), fullName: 'Ana Costa' };
    await correctFirstAction({ visitor, lastDate: '2099-03-10' });

    await device.goOnline();

    expect(await listSiteItems(fixture.guard, '/recurring-passes')).toMatchObject([
      { visitor: { fullName: 'Ana Costa' }, lastDate: '2099-03-10' },
    ]);
  });

  test('does not rename a holder who has other visits', async () => {
    const { visitor } = await fixture.guard.post('/visits', buildWalkIn(fixture.site, 'Ana Costa'));
    await commitPass(visitor);
    await correctFirstAction({ visitor: { id: randomUUID(), fullName: 'Chen Wei' } });

    await device.goOnline();

    expect(device.getActions()).toMatchObject([{ lastError: { code: 'saved_for_other_visitor' } }]);
  });
});

test('a correction without earlierBodies conflicts in the fields that differ', async () => {
  const actionInput = buildWalkInAction(device, 'Helen Okafor', { destination: 'Level 9' });
  await device.submitAction(actionInput);

  await device.stores.outbox.enqueueAction(
    buildCorrection(actionInput, { destination: 'Level 2' })
  );
  await device.syncWithServer();

  expect(device.getActions()[0].lastError.conflict.currentValues).toEqual({
    destination: 'Level 9',
  });
});

test('the correction of a committed incident edits it and uploads its photo', async () => {
  await loseResponse(() => submitIncident(device, { photoCount: 1 }));
  await correctFirstAction({ severity: 'low' });

  await device.goOnline();
  await device.waitUntilQueueIsEmpty();

  expect(await listServerIncidents(fixture.guard)).toMatchObject([
    { severity: 'low', photoPaths: [expect.any(String)] },
  ]);
});

test('the correction of an incident that has left the queue replaces its text and photo', async () => {
  const sentInput = await submitIncident(device, { photoCount: 2 });
  await device.waitUntilQueueIsEmpty();
  const photoPaths = [sentInput.photoPaths[1], ...(await stagePhotos(device, 1))];
  const correction = buildCorrection({ ...sentInput, photoPaths }, { severity: 'low' });

  await device.stores.outbox.enqueueAction(buildLateCorrection(sentInput, correction));
  await device.waitUntilQueueIsEmpty();

  expect(await listServerIncidents(fixture.guard)).toMatchObject([{ severity: 'low', photoPaths }]);
});
