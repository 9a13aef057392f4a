import { randomUUID } from 'node:crypto';

import { buildRecurringPass } from '../../dev/sampleData/recurringPasses';
import { buildBooking } from '../../dev/sampleData/visitBuilders';
import { buildContactHostAction } from '../../offline/hostActions';
import { buildDeletePassAction, buildRevokePassAction } from '../../offline/recurringPassActions';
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
