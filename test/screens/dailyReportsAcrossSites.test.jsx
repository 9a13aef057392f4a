import { screen } from '@testing-library/react-native';

import { createStaffedSite } from '../../dev/localServer/apiSession';
import { startTemporaryServer } from '../../dev/localServer/localServer';
import { buildDailyReport, getSiteDate } from '../../dev/sampleData/dailyReports';
import { startFaultProxy } from '../support/faultProxy';
import { openMenuEntry, pressButton, pressLabel, renderSignedIn } from '../support/renderApp';
import { setUpDedicatedServer } from '../support/testServers';

// A supervisor's list has every site of the server.
const backend = setUpDedicatedServer(startTemporaryServer);

let site, supervisor;
beforeAll(async () => {
  ({ site, supervisor } = await createStaffedSite(backend.baseUrl, {
    timezone: 'Asia/Kuala_Lumpur',
  }));
  const depot = await createStaffedSite(backend.baseUrl, {
    name: 'North Depot',
    timezone: 'Europe/Berlin',
  });
  const report = buildDailyReport(depot.site, {
    date: getSiteDate(depot.site),
    summary: 'Depot shift',
    submittedAt: '2026-03-02T14:00:00.000Z',
  });
  await depot.guard.post('/daily-reports', report);
});

let server;
beforeEach(async () => {
  server = await startFaultProxy(backend.baseUrl);
  await renderSignedIn(server, supervisor);
  await openMenuEntry('Daily reports');
  await screen.findByText('Depot shift');
});

test("shows another site's report in that site's timezone", async () => {
  await pressLabel(/Depot shift/);

  expect(await screen.findByText(/^Mon 2 Mar.*, 15:00$/)).toBeOnTheScreen();
});

test("hides Delete for another site's report", async () => {
  await pressLabel(/Depot shift/);
  await screen.findByText('Last submitted');

  expect(screen.queryByText('Delete daily report')).toBeNull();
});

test("does not show another site's cached report as the selected site's", async () => {
  server.switches.isOffline = true;

  await pressButton('Site: All sites');
  await pressLabel(site.name);

  expect(screen.queryByText('Depot shift')).toBeNull();
});
