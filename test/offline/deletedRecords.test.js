import { randomUUID } from 'node:crypto';

import { buildRecurringPass } from '../../dev/sampleData/recurringPasses';
import { buildBooking, buildWalkIn } from '../../dev/sampleData/visitBuilders';
import { getActionType } from '../../offline/actionTypes';
import { buildContactHostAction } from '../../offline/hostActions';
import { buildDeletePassAction, buildRevokePassAction } from '../../offline/recurringPassActions';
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

  test('its queued edit is rejected, and has no correction', async () => {
    await device.submitAction(buildUpdateVisitAction(booking, { destination: 'Dock 9' }));

    await device.goOnline();

    const [action] = device.getActions();
    expect(action.status).toBe('rejected');
    expect(getActionType(action.type).getCorrection(action)).toBeNull();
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
