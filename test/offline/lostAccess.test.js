import { randomUUID } from 'node:crypto';

import { listSiteItems } from '../../dev/localServer/apiSession';
import { buildBooking, buildWalkIn } from '../../dev/sampleData/visitBuilders';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { selectWaitReasons } from '../../offline/outbox/waitReasons';
import { TestDevice } from '../support/TestDevice';
import { FAULTS } from '../support/faultProxy';
import { listServerIncidents, submitIncident } from '../support/incidentActionSteps';
import { setUpServer } from '../support/testServers';
import {
  listServerVisits,
  submitCheckIn,
  submitCheckOut,
  submitWalkIn,
} from '../support/visitActionSteps';

const fixture = setUpServer();
let device;
beforeEach(async () => {
  device = await TestDevice.startDevice(fixture.server, fixture.guard);
  device.goOffline();
});

/** The guard signs out, an admin changes their account, and the supervisor signs in. */
async function handOverDevice(accountChanges = { isActive: false }) {
  await device.stores.session.signOut();
  await fixture.admin.patch(`/users/${fixture.guard.id}`, accountChanges);
  await device.goOnline();
  await device.signIn(fixture.supervisor);
}

async function sendAsDelegate() {
  await device.stores.outbox.sendAsDelegate(device.getActions()[0]);
  await device.syncWithServer();
}

function listWaitCauses() {
  const waitReasons = selectWaitReasons(device.getActions(), device.stores.outbox.canSendAction);
  return [...waitReasons.values()].map(({ cause }) => cause);
}

describe.each([
  ['is deactivated', { isActive: false }, 'author_signed_out'],
  ['is removed from the site', { siteIds: [] }, 'author_removed'],
  ['has a reset password', { password: TEST_PASSWORD }, 'author_signed_out'],
])('after the author %s', (_change, accountChanges, expectedCause) => {
  describe("a colleague's check-out of their check-in", () => {
    beforeEach(async () => {
      const booking = await fixture.guard.post(
        '/visits',
        buildBooking(fixture.site, 'Kofi Mensah')
      );
      await submitCheckIn(device, booking);
      await handOverDevice(accountChanges);
      await submitCheckOut(device, booking);
    });

    test('waits for that check-in', () => {
      expect(listWaitCauses()).toEqual([expectedCause, expect.stringMatching(/^earlier_/)]);
    });

    test('follows it when a delegate sends it', async () => {
      await sendAsDelegate();

      expect(await listServerVisits(fixture.supervisor)).toMatchObject([
        { checkInBy: fixture.guard.id, checkOutBy: fixture.supervisor.id },
      ]);
    });
  });

  test('a delegate sends their incident with its photos', async () => {
    const { photoPaths } = await submitIncident(device, { photoCount: 2 });
    await handOverDevice(accountChanges);

    await sendAsDelegate();

    await device.waitUntilQueueIsEmpty();
    expect(await listServerIncidents(fixture.supervisor)).toMatchObject([
      { reporterId: fixture.guard.id, photoPaths },
    ]);
  });
});

test("a removed author's check-out is not mistaken for that of a deleted visit", async () => {
  const visit = await fixture.guard.post('/visits', buildWalkIn(fixture.site, 'Jonas Berg'));
  await submitCheckOut(device, visit);

  await handOverDevice({ siteIds: [] });

  expect(listWaitCauses()).toEqual(['author_removed']);
});

test('a delegate sends a roll call', async () => {
  const time = device.getTimestamp();
  const people = [{ id: randomUUID(), kind: 'visitor', fullName: 'Jonas Berg', safeAt: time }];
  await device.submitAction({
    type: 'rollCall.save',
    recordId: randomUUID(),
    payload: { startedAt: time, finishedAt: time, people },
  });
  await handOverDevice();

  await sendAsDelegate();

  expect(await listSiteItems(fixture.supervisor, '/roll-calls')).toMatchObject([
    { guardId: fixture.guard.id, safeCount: 1, finishedAt: time },
  ]);
});

test('a delegate does not repeat an action whose response was lost', async () => {
  device.failQueuedWrites(FAULTS.lostResponse);
  await submitWalkIn(device, 'Jonas Berg');
  await handOverDevice();

  await sendAsDelegate();

  expect(device.getActions()).toEqual([]);
  expect(await listServerVisits(fixture.supervisor)).toHaveLength(1);
});

test("a signed-out delegate's token is kept until the action is sent", async () => {
  await submitWalkIn(device, 'Jonas Berg');
  await handOverDevice();
  device.failQueuedWrites(FAULTS.lostRequest);
  await sendAsDelegate();
  await device.stores.session.signOut();
  await device.restartApp();

  await device.goOnline();

  expect(await listServerVisits(fixture.supervisor)).toMatchObject([
    { checkInBy: fixture.guard.id },
  ]);
});

describe('after the author has signed in on another device', () => {
  beforeEach(async () => {
    await submitWalkIn(device, 'Jonas Berg');
    await handOverDevice({ password: TEST_PASSWORD });
    await TestDevice.startDevice(fixture.server, fixture.guard);
    await sendAsDelegate();
  });

  test('the delegate is rejected, and the action stays pending', () => {
    expect(device.getActions()).toMatchObject([
      { status: 'pending', delegateId: null, lastError: { code: 'delegation_not_allowed' } },
    ]);
  });

  test('the action is sent when the author signs in on this one', async () => {
    await device.stores.session.signOut();

    await device.signIn(fixture.guard);

    expect(await listServerVisits(fixture.supervisor)).toHaveLength(1);
  });
});
