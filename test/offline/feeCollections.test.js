import { randomUUID } from 'node:crypto';

import { listSiteItems } from '../../dev/localServer/apiSession';
import { buildBooking } from '../../dev/sampleData/visitBuilders';
import { buildCollectFeeAction } from '../../offline/feeCollectionActions';
import { TestDevice } from '../support/TestDevice';
import { setUpServer } from '../support/testServers';
import { listServerVisits, submitCheckIn } from '../support/visitActionSteps';

const fixture = setUpServer();

test('an offline payment follows its visit to the ID of the delayed check-in', async () => {
  const { server, site, guard } = fixture;
  const booking = await guard.post('/visits', buildBooking(site, 'Kofi Mensah'));
  const device = await TestDevice.startDevice(server, guard);
  device.goOffline();
  await guard.delete(`/visits/${booking.id}`);
  await submitCheckIn(device, booking);
  const collectedAt = device.getTimestamp();
  const payment = { method: 'cash', amountMinor: 2000, currency: 'MYR', collectedAt };
  await device.submitAction(buildCollectFeeAction(randomUUID(), booking, payment));
  await device.restartApp();

  await device.goOnline();
  await device.waitUntilQueueIsEmpty();

  const [arrival] = await listServerVisits(guard);
  expect(await listSiteItems(guard, '/fee-collections')).toMatchObject([
    { visitId: arrival.id, amountMinor: 2000, flags: [] },
  ]);
});
