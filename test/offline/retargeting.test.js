import { randomUUID } from 'node:crypto';

import { buildDailyReport, getSiteDate } from '../../dev/sampleData/dailyReports';
import { buildSubmitDailyReportAction } from '../../offline/dailyReportActions';
import { TestDevice } from '../support/TestDevice';
import { FAULTS } from '../support/faultProxy';
import { setUpServer } from '../support/testServers';
import { submitWalkIn } from '../support/visitActionSteps';

const fixture = setUpServer();

describe("after an upsert returns the ID of another device's record", () => {
  let device;
  let serverReport;
  let laterAction;
  let unrelatedAction;

  function submitReport(reportId, summary) {
    const body = { date: serverReport.date, summary, submittedAt: device.getTimestamp() };
    return device.submitAction(buildSubmitDailyReportAction(reportId, fixture.site, body));
  }

  function sendOnlyFirstAction() {
    const [{ id }] = device.getActions();
    device.network.selectFault = (request) =>
      request.headers['idempotency-key'] === id ? FAULTS.none : FAULTS.lostRequest;
    return device.syncWithServer();
  }

  beforeEach(async () => {
    const { server, site, guard } = fixture;
    device = await TestDevice.startDevice(server, guard);
    device.goOffline();
    const body = buildDailyReport(site, { date: getSiteDate(site) });
    serverReport = await guard.post('/daily-reports', body);
    const localReportId = randomUUID();
    await submitReport(localReportId, 'First version');
    await submitReport(localReportId, 'Second version');
    await submitWalkIn(device, 'Jonas Berg');
    [, laterAction, unrelatedAction] = device.getActions();
    await sendOnlyFirstAction();
  });

  test('the new recordId is persisted for only the later actions on that record', async () => {
    await device.restartApp();

    expect(device.getActions()).toMatchObject([
      { sequence: laterAction.sequence, recordId: serverReport.id },
      { id: unrelatedAction.id, recordId: unrelatedAction.recordId },
    ]);
  });

  test('a later action gets a new idempotency key, since its request has changed', () => {
    expect(device.getActions().map((action) => action.id)).not.toContain(laterAction.id);
  });

  test('a later action updates the existing record', async () => {
    await device.goOnline();

    expect(await fixture.guard.get('/daily-reports')).toMatchObject({
      items: [{ id: serverReport.id, summary: 'Second version' }],
    });
  });
});
