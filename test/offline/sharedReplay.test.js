import { visitCollection } from '../../caching/visitQueries';
import { applyPendingActions, getOfflineState } from '../../offline/applyPendingActions';
import { buildDeleteDailyReportAction } from '../../offline/dailyReportActions';
import { TestDevice } from '../support/TestDevice';
import { setUpServer } from '../support/testServers';
import { buildWalkInAction, submitWalkIn } from '../support/visitActionSteps';

const fixture = setUpServer();
let device;
let initialVisits;

function replayVisits() {
  const { user, siteId } = device.stores.session.getState();
  const scope = { user, siteId, collection: visitCollection };
  return applyPendingActions(getOfflineState(device.stores), scope);
}

beforeEach(async () => {
  device = await TestDevice.startDevice(fixture.server, fixture.guard);
  device.goOffline();
  await submitWalkIn(device, 'Jonas Berg');
  initialVisits = replayVisits();
});

test('returns the same Map after a failed attempt', async () => {
  await device.syncWithServer();

  expect(replayVisits()).toBe(initialVisits);
});

test('returns the same Map after an action on another collection', async () => {
  await device.submitAction(buildDeleteDailyReportAction({ id: 'report', date: '2027-01-08' }));

  expect(replayVisits()).toBe(initialVisits);
});

test('returns the same record object after an action on another visit', async () => {
  const [visit] = initialVisits.values();

  await submitWalkIn(device, 'Kofi Mensah');

  expect(replayVisits().get(visit.id)).toBe(visit);
});

test('recomputes a record after its action is corrected', async () => {
  const [action] = device.getActions();
  const { recordId } = action;

  await device.stores.outbox.correctAction(action, {
    ...buildWalkInAction(device, 'Jonas Borg'),
    recordId,
  });

  expect(replayVisits().get(recordId).visitor.fullName).toBe('Jonas Borg');
});
