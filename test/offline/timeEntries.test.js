import { randomUUID } from 'node:crypto';

import { listSiteItems } from '../../dev/localServer/apiSession';
import { addMinutesToNow } from '../../dev/sampleData/time';
import { buildPosition, buildTimeEntry } from '../../dev/sampleData/timeEntryBuilders';
import { buildCreateTimeEntryAction } from '../../offline/timeEntryActions';
import { TestDevice } from '../support/TestDevice';
import { setUpServer } from '../support/testServers';

const DELAYED_FLAGS = ['delayed_sync', 'out_of_sequence'];

const fixture = setUpServer();
let device;
beforeEach(async () => {
  device = await TestDevice.startDevice(fixture.server, fixture.guard);
  device.goOffline();
});

/** Returns the entry's `id` and `at`, which is 30 seconds ago. */
async function queueEntry(kind) {
  const entry = { id: randomUUID(), at: addMinutesToNow(-0.5) };
  const body = { kind, at: entry.at, ...buildPosition(fixture.site) };
  await device.submitAction(buildCreateTimeEntryAction(entry.id, body));
  return entry;
}

function clockInOnOtherDevice() {
  return fixture.guard.post('/time-entries', buildTimeEntry(fixture.site, 'in'));
}

function fetchEntry(id) {
  return fixture.guard.get(`/time-entries/${id}`);
}

describe('a clock-out that is retried after a newer clock-in', () => {
  let entry;
  beforeEach(async () => {
    entry = await queueEntry('out');
    await clockInOnOtherDevice();
    await device.goOnline();
  });

  test('keeps its own time and is flagged', async () => {
    expect(await fetchEntry(entry.id)).toMatchObject({ at: entry.at, flags: DELAYED_FLAGS });
  });

  test('leaves the newer shift open', async () => {
    expect(await listSiteItems(fixture.guard, '/shifts')).toMatchObject([{ isOpen: true }]);
  });
});

test('a queued clock-out without a clock-in is flagged instead of rejected', async () => {
  const { id, at } = await queueEntry('out');

  await device.goOnline();

  expect(await fetchEntry(id)).toMatchObject({ at, flags: DELAYED_FLAGS });
});

test('a queued second clock-in is flagged instead of rejected', async () => {
  const { id, at } = await queueEntry('in');
  await clockInOnOtherDevice();

  await device.goOnline();

  expect(await fetchEntry(id)).toMatchObject({ at, flags: DELAYED_FLAGS });
});

test('a corrected entry that is out of sequence is flagged instead of rejected', async () => {
  const { id } = await queueEntry('out');
  await fixture.supervisor.patch(`/sites/${fixture.site.id}`, { geofenceLat: 4 });
  await device.goOnline();
  const [action] = device.getActions();
  const body = { ...action.payload.body, overrideReason: 'Escort' };

  await device.stores.outbox.correctAction(action, buildCreateTimeEntryAction(id, body));

  await device.waitUntilQueueIsEmpty();
  expect((await fetchEntry(id)).flags).toEqual(['outside_zone', ...DELAYED_FLAGS]);
});
