import { randomUUID } from 'node:crypto';

import { buildRecurringPass } from '../../dev/sampleData/recurringPasses';
import { buildBooking, buildWalkIn } from '../../dev/sampleData/visitBuilders';
import { getActionType } from '../../offline/actionTypes';
import { buildContactHostAction } from '../../offline/hostActions';
import {
  buildDeletePassAction,
  buildRevokePassAction,
  buildUpdatePassAction,
} from '../../offline/recurringPassActions';
import {
  buildCancelVisitAction,
  buildCheckOutAction,
  buildDeleteVisitAction,
  buildUpdateVisitAction,
} from '../../offline/visitActions';
import { TestDevice } from '../support/TestDevice';
import { setUpServer } from '../support/testServers';

const fixture = setUpServer();
let device;
beforeEach(async () => {
  device = await TestDevice.startDevice(fixture.server, fixture.guard);
  device.goOffline();
});

/** The state of the first queued action, and what Pending changes shows of it. */
function describeQueuedAction() {
  const [action] = device.getActions();
  const { describeAction, getCorrection } = getActionType(action.type);
  return {
    status: action.status,
    message: action.lastError.message,
    details: describeAction(action).details,
    correction: getCorrection?.(action),
  };
}

describe('a queued host contact attempt', () => {
  let visit;
  beforeEach(async () => {
    visit = await fixture.guard.post('/visits', buildBooking(fixture.site, 'Ana Costa'));
    await device.submitAction(buildContactHostAction(visit, { id: randomUUID(), outcome: 'told' }));
  });

  test('leaves the queue when its visit was deleted', async () => {
    await fixture.supervisor.delete(`/visits/${visit.id}`);

    await device.goOnline();

    expect(device.getActions()).toEqual([]);
  });

  test('stays in the queue when its author was removed from the site', async () => {
    await fixture.admin.patch(`/users/${fixture.guard.id}`, { siteIds: [] });

    await device.goOnline();

    expect(device.getActions()).toMatchObject([{ lastError: { code: 'site_not_allowed' } }]);
  });
});

test.each([
  ['revocation', buildRevokePassAction],
  ['deletion', buildDeletePassAction],
])('the %s of a deleted pass leaves the queue', async (_name, buildAction) => {
  const body = buildRecurringPass(fixture.site, 'Ana Costa');
  const pass = await fixture.guard.post('/recurring-passes', body);
  await device.submitAction(buildAction(pass));
  await fixture.supervisor.delete(`/recurring-passes/${pass.id}`);

  await device.goOnline();

  expect(device.getActions()).toEqual([]);
});

test('the edit of a deleted pass is rejected with that cause', async () => {
  const body = buildRecurringPass(fixture.site, 'Ana Costa');
  const pass = await fixture.guard.post('/recurring-passes', body);
  await device.submitAction(buildUpdatePassAction(pass, { lastDate: '2099-03-10' }));
  await fixture.supervisor.delete(`/recurring-passes/${pass.id}`);

  await device.goOnline();

  expect(describeQueuedAction()).toEqual({
    status: 'rejected',
    message: 'This pass was deleted, so the edit could not be saved',
    details: 'Last day: Tue 10 Mar 2099',
    correction: null,
  });
});

describe('a booking that a colleague has deleted', () => {
  let booking;
  beforeEach(async () => {
    booking = await fixture.guard.post('/visits', buildBooking(fixture.site, 'Ana Costa'));
    await fixture.supervisor.delete(`/visits/${booking.id}`);
  });

  test.each([
    ['cancellation', buildCancelVisitAction],
    ['deletion', buildDeleteVisitAction],
  ])('its queued %s leaves the queue', async (_name, buildAction) => {
    await device.submitAction(buildAction(booking));

    await device.goOnline();

    expect(device.getActions()).toEqual([]);
  });

  test('its queued edit is rejected, and is corrected as a new booking', async () => {
    await device.submitAction(buildUpdateVisitAction(booking, { gateNote: 'Issue a hard hat' }));

    await device.goOnline();

    expect(describeQueuedAction()).toEqual({
      status: 'rejected',
      message: 'This booking was deleted, so the edit could not be saved',
      details: 'Issue a hard hat',
      correction: { label: 'Book again', screen: 'NewBooking' },
    });
  });
});

describe('a visit that a colleague has checked out', () => {
  let visit;
  beforeEach(async () => {
    visit = await fixture.guard.post('/visits', buildWalkIn(fixture.site, 'Ana Costa'));
    await fixture.supervisor.post(`/visits/${visit.id}/check-out`);
  });

  test("a guard's queued edit is rejected, and has no correction", async () => {
    await device.submitAction(buildUpdateVisitAction(visit, { destination: 'Dock 9' }));

    await device.goOnline();

    expect(describeQueuedAction()).toMatchObject({ status: 'rejected', correction: null });
  });

  test('after its deletion, a queued edit is rejected, and has no correction', async () => {
    await device.submitAction(buildUpdateVisitAction(visit, { destination: 'Dock 9' }));
    await fixture.supervisor.delete(`/visits/${visit.id}`);

    await device.goOnline();

    expect(describeQueuedAction()).toEqual({
      status: 'rejected',
      message: 'This visit was deleted, so the edit could not be saved',
      details: 'Dock 9',
      correction: null,
    });
  });

  test('after its deletion, a queued check-out is rejected with that cause', async () => {
    await device.submitAction(buildCheckOutAction(visit, device.getTimestamp(), null));
    await fixture.supervisor.delete(`/visits/${visit.id}`);

    await device.goOnline();

    expect(describeQueuedAction().message).toBe('This visit was deleted, so it needs no check-out');
  });
});

test("a check-out after its author's removal from the site names that cause", async () => {
  const visit = await fixture.guard.post('/visits', buildWalkIn(fixture.site, 'Ana Costa'));
  await device.submitAction(buildCheckOutAction(visit, new Date().toISOString(), null));
  await fixture.admin.patch(`/users/${fixture.guard.id}`, { siteIds: [] });

  await device.goOnline();

  expect(device.getActions()).toMatchObject([
    { lastError: { message: 'You are not assigned to this site' } },
  ]);
});
