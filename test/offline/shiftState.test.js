import { latestTimeEntryCollection } from '../../caching/timeEntryQueries';
import { createDepotSite } from '../../dev/localServer/apiSession';
import { TestDevice } from '../support/TestDevice';
import { FAULTS } from '../support/faultProxy';
import { setUpServer } from '../support/testServers';
import { submitClockIn } from '../support/timeEntryActionSteps';

const fixture = setUpServer();

describe('after an offline site switch', () => {
  let device;
  let otherSite;
  beforeEach(async () => {
    device = await TestDevice.startDevice(fixture.server, fixture.admin);
    otherSite = await createDepotSite(fixture.admin);
    await device.syncWithServer();
  });

  test('a sent clock-in is still the latest time entry', async () => {
    await submitClockIn(device);
    device.goOffline();

    await device.stores.session.switchSite(otherSite.id);

    expect(device.getVisibleRecords(latestTimeEntryCollection)).toMatchObject([{ kind: 'in' }]);
  });

  test('a pending clock-in is still the latest time entry', async () => {
    device.goOffline();
    await submitClockIn(device);

    await device.stores.session.switchSite(otherSite.id);

    expect(device.getVisibleRecords(latestTimeEntryCollection)).toMatchObject([
      { isPending: true },
    ]);
  });
});

test('a pending clock-in is not visible to the next user of the device', async () => {
  const device = await TestDevice.startDevice(fixture.server, fixture.guard);
  device.failQueuedWrites(FAULTS.lostRequest);
  await submitClockIn(device);
  await device.stores.session.signOut();

  await device.signIn(fixture.supervisor);

  expect(device.getVisibleRecords(latestTimeEntryCollection)).toEqual([]);
});
