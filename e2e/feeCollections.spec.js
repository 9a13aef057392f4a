import { expect, test } from './support/fixtures.js';
import { openActiveVisit } from './support/visitSteps.js';
import { listSiteItems } from '../dev/localServer/apiSession.js';
import { addMinutesToNow } from '../dev/sampleData/time.js';
import { buildCarParkingRule, buildWalkIn, SAMPLE_CAR } from '../dev/sampleData/visitBuilders.js';

test('cash taken offline is totalled after its visit was deleted', async ({
  app,
  site,
  guard,
  supervisor,
}) => {
  await supervisor.patch(`/sites/${site.id}`, { guardsCollectFees: true });
  await supervisor.post('/parking-rules', buildCarParkingRule(site));
  const fields = { vehicle: SAMPLE_CAR, checkInAt: addMinutesToNow(-130) };
  const visit = await guard.post('/visits', buildWalkIn(site, 'Noemí Díaz', fields));
  await app.signIn(guard);
  await openActiveVisit(app, 'Noemí Díaz');
  await app.setAirplaneMode(true);
  await app.pressButton('Check out');
  await app.pressDialogButton('Cash');
  await app.getButton('Print receipt').waitFor();
  await supervisor.post(`/visits/${visit.id}/check-out`);
  await supervisor.delete(`/visits/${visit.id}`);

  await app.setAirplaneMode(false);

  await expect
    .poll(() => listSiteItems(supervisor, '/collected-fee-totals'))
    .toMatchObject([{ guardId: guard.id, method: 'cash', amountMinor: 6000 }]);
});
