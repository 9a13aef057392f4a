import { randomUUID } from 'node:crypto';

import { recurringPassCollection } from '../../caching/recurringPassQueries';
import { visitCollection } from '../../caching/visitQueries';
import { buildPassEntry, buildRecurringPass } from '../../dev/sampleData/recurringPasses';
import { addMinutesToNow } from '../../dev/sampleData/time';
import { buildCreatePassAction } from '../../offline/recurringPassActions';
import { buildCheckInAction, buildPassVisit } from '../../offline/visitActions';
import { TestDevice } from '../support/TestDevice';
import { setUpServer } from '../support/testServers';
import { listReviewCauses, listServerVisits, submitCheckOut } from '../support/visitActionSteps';

const fixture = setUpServer();
let pass;
let device;
beforeEach(async () => {
  const body = buildRecurringPass(fixture.site, 'Ana Costa');
  pass = await fixture.supervisor.post('/recurring-passes', body);
  device = await TestDevice.startDevice(fixture.server, fixture.guard);
});

function submitEntry(shownPass) {
  const visit = buildPassVisit(shownPass, randomUUID());
  return device.submitAction(buildCheckInAction(visit, { checkInAt: device.getTimestamp() }));
}

function revokePass() {
  return fixture.supervisor.post(`/recurring-passes/${pass.id}/revoke`);
}

function deletePass() {
  return fixture.supervisor.delete(`/recurring-passes/${pass.id}`);
}

function postEntryAtOtherGate() {
  return fixture.supervisor.post(
    '/visits',
    buildPassEntry(pass, { checkInAt: addMinutesToNow(-10) })
  );
}

test('a live entry on a pass that has just been revoked is rejected', async () => {
  await revokePass();

  await expect(submitEntry(pass)).rejects.toThrow('This pass was revoked');
});

test.each([
  ['pass_revoked', revokePass],
  ['pass_deleted', deletePass],
])('an offline entry is recorded and reviewed for %s', async (cause, changePass) => {
  device.goOffline();
  await changePass();
  await submitEntry(pass);

  await device.goOnline();

  expect(device.getActions()).toEqual([]);
  expect(await listReviewCauses(fixture.supervisor)).toEqual([cause]);
});

test('the guard is warned when an offline entry was on a revoked pass', async () => {
  device.goOffline();
  await revokePass();
  await submitEntry(pass);

  await device.goOnline();

  expect(device.stores.feedback.getState().message.text).toBe(
    'The pass of Ana Costa is no longer valid, tell a supervisor'
  );
});

test('the warning names each holder whose offline entry was invalid', async () => {
  const body = buildRecurringPass(fixture.site, 'Chen Wei');
  const otherPass = await fixture.supervisor.post('/recurring-passes', body);
  device.goOffline();
  await revokePass();
  await fixture.supervisor.delete(`/recurring-passes/${otherPass.id}`);
  await submitEntry(pass);
  await submitEntry(otherPass);

  await device.goOnline();

  expect(device.stores.feedback.getState().message.text).toMatch(/Ana Costa.*\n.*Chen Wei/);
});

test("an offline entry is merged with another gate's", async () => {
  device.goOffline();
  const { id } = await postEntryAtOtherGate();
  await submitEntry(pass);

  await device.goOnline();

  expect(device.getVisibleRecords(visitCollection)).toMatchObject([{ id, status: 'on_site' }]);
});

test('a queued check-out follows its merged entry', async () => {
  device.goOffline();
  const { id } = await postEntryAtOtherGate();
  await submitEntry(pass);
  await submitCheckOut(device, device.getVisibleRecords(visitCollection)[0]);

  await device.goOnline();

  expect(await listServerVisits(fixture.guard)).toMatchObject([{ id, status: 'completed' }]);
});

test('a pass that is created offline admits its holder, also across a restart', async () => {
  const passId = randomUUID();
  const visitor = { id: randomUUID(), fullName: 'Chen Wei' };
  device.goOffline();
  await device.submitAction(
    buildCreatePassAction(passId, buildRecurringPass({}, null, { visitor }))
  );
  await device.restartApp();
  await submitEntry(
    device.getVisibleRecords(recurringPassCollection).find(({ id }) => id === passId)
  );

  await device.goOnline();

  expect(await listServerVisits(fixture.guard)).toMatchObject([
    { recurringPassId: passId, visitor, flags: [] },
  ]);
});
