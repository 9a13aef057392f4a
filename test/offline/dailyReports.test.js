import { randomUUID } from 'node:crypto';

import { dailyReportCollection } from '../../caching/dailyReportQueries';
import { buildDailyReport, getSiteDate } from '../../dev/sampleData/dailyReports';
import {
  buildDeleteDailyReportAction,
  buildSubmitDailyReportAction,
} from '../../offline/dailyReportActions';
import { TestDevice } from '../support/TestDevice';
import { FAULTS } from '../support/faultProxy';
import { setUpServer } from '../support/testServers';

const fixture = setUpServer();

async function listServerReports() {
  const { items } = await fixture.guard.get('/daily-reports');
  return items;
}

describe('an offline submission for a report that another device created', () => {
  let device;
  let serverReport;
  beforeEach(async () => {
    const { server, site, guard } = fixture;
    const date = getSiteDate(site);
    device = await TestDevice.startDevice(server, guard);
    device.goOffline();
    serverReport = await guard.post('/daily-reports', buildDailyReport(site, { date }));
    const body = { date, summary: 'Written offline', submittedAt: device.getTimestamp() };
    await device.submitAction(buildSubmitDailyReportAction(randomUUID(), site, body));
  });

  test('updates the existing report', async () => {
    await device.goOnline();

    expect(await listServerReports()).toMatchObject([
      { id: serverReport.id, summary: 'Written offline' },
    ]);
  });

  test("is cached once, under the server's ID", async () => {
    await device.goOnline();

    expect(device.getVisibleRecords(dailyReportCollection)).toMatchObject([
      { id: serverReport.id, summary: 'Written offline' },
    ]);
  });

  test('has the replaced text after a lost response and a restart', async () => {
    device.failQueuedWrites(FAULTS.lostResponse);
    await device.syncWithServer();
    await device.restartApp();

    await device.goOnline();

    expect(device.getVisibleRecords(dailyReportCollection)).toMatchObject([
      { replacedTexts: [{ summary: 'Quiet shift' }] },
    ]);
  });

  test('has the replaced text at the next sign-in when it was sent after a handover', async () => {
    await device.stores.session.signOut();
    await device.goOnline();

    await device.signIn(fixture.guard);

    expect(device.getVisibleRecords(dailyReportCollection)).toMatchObject([
      { replacedTexts: [{ summary: 'Quiet shift' }] },
    ]);
  });

  test("retargets a queued delete to the server's ID", async () => {
    const [pendingReport] = device.getVisibleRecords(dailyReportCollection);
    await device.submitAction(buildDeleteDailyReportAction(pendingReport));

    await device.goOnline();

    expect(await listServerReports()).toEqual([]);
  });
});

test('restores the current report from the cache after an offline restart', async () => {
  await fixture.guard.post('/daily-reports', buildDailyReport(fixture.site));
  const device = await TestDevice.startDevice(fixture.server, fixture.guard);
  device.goOffline();

  await device.restartApp();

  expect(device.getVisibleRecords(dailyReportCollection)).toMatchObject([
    { summary: 'Quiet shift' },
  ]);
});
