import { act, screen, waitFor } from '@testing-library/react-native';

import { createStaffedSite } from '../../dev/localServer/apiSession';
import { buildDailyReport, getSiteDate } from '../../dev/sampleData/dailyReports';
import { buildTimeEntry } from '../../dev/sampleData/timeEntryBuilders';
import { buildWalkIn } from '../../dev/sampleData/visitBuilders';
import {
  createFakeSite,
  fillFields,
  openMenuEntry,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';

// The form's default date is that of the open shift.
const SHIFT_START = '2026-03-02T14:00:00.000Z';
const SHIFT_DATE = '2026-03-02';

let server, site, guard, supervisor;
beforeEach(async () => {
  ({ server, site, guard, supervisor } = await createFakeSite({ timezone: 'Asia/Kuala_Lumpur' }));
  await guard.post('/time-entries', buildTimeEntry(site, 'in', { at: SHIFT_START }));
});

function createShiftReport() {
  return guard.post('/daily-reports', buildDailyReport(site, { date: SHIFT_DATE }));
}

async function openForm() {
  const services = await renderSignedIn(server, guard);
  await screen.findByText('On shift');
  await pressButton('Daily report');
  return services;
}

describe('the form', () => {
  test('defaults to the date of the open shift', async () => {
    await openForm();

    expect(await screen.findByLabelText(/^Date: Mon 2 Mar/)).toBeOnTheScreen();
  });

  test('needs a summary', async () => {
    await openForm();

    await pressButton('Submit report');

    expect(await screen.findByText('Enter a summary')).toBeOnTheScreen();
  });

  test('shows the counted activity', async () => {
    await guard.post('/visits', buildWalkIn(site, 'Jonas Berg', { checkInAt: SHIFT_START }));

    await openForm();

    expect(await screen.findByLabelText('Check-ins: 1')).toBeOnTheScreen();
  });

  test('opens prefilled after a submission that is waiting to send', async () => {
    await openForm();
    server.switches.isOffline = true;
    await fillFields({ Summary: 'Written offline' });
    await pressButton('Submit report');

    await pressButton('Daily report');

    expect(await screen.findByDisplayValue('Written offline')).toBeOnTheScreen();
  });
});

describe("when another device's report arrives during typing", () => {
  beforeEach(async () => {
    const services = await openForm();
    await fillFields({ Summary: 'Typed here' });
    await createShiftReport();
    act(() => services.appLifecycle.emitForeground());
    await screen.findByText(/^This edits the report/);
  });

  test('the typed text stays', () => {
    expect(screen.getByLabelText('Summary')).toHaveDisplayValue('Typed here');
  });

  test('submitting asks before it replaces that report', async () => {
    await pressButton('Submit report');

    expect(await screen.findByText('It now reads: Quiet shift')).toBeOnTheScreen();
  });
});

describe('a previous report', () => {
  beforeEach(async () => {
    await guard.post('/daily-reports', buildDailyReport(site, { date: '2026-02-01' }));
    await renderSignedIn(server, guard);
    await openMenuEntry('Daily reports');
    await pressLabel(/^Sun 1 Feb/);
  });

  test('is edited under its own date', async () => {
    await pressButton('Edit daily report');
    await fillFields({ Notes: 'Barrier sticks' });

    await pressButton('Submit report');

    await waitFor(() =>
      expect([...server.tables.dailyReports.values()]).toMatchObject([
        { date: '2026-02-01', summary: 'Quiet shift', notes: 'Barrier sticks' },
      ])
    );
  });

  test('can be deleted', async () => {
    await pressButton('Delete daily report');
    await pressDialogButton('Delete this daily report?', 'Delete');

    expect(await screen.findByText('No daily reports yet')).toBeOnTheScreen();
  });
});

describe("a supervisor's list", () => {
  beforeEach(async () => {
    const depot = await createStaffedSite(server.baseUrl, {
      name: 'North Depot',
      timezone: 'Europe/Berlin',
    });
    const fields = { date: getSiteDate(site), summary: 'Depot shift', submittedAt: SHIFT_START };
    await depot.guard.post('/daily-reports', buildDailyReport(depot.site, fields));
    await renderSignedIn(server, supervisor);
    await openMenuEntry('Daily reports');
    await screen.findByText('Depot shift');
  });

  test("shows another site's report in that site's timezone", async () => {
    await pressLabel(/Depot shift/);

    expect(await screen.findByText(/^Mon 2 Mar.*, 15:00$/)).toBeOnTheScreen();
  });

  test("offers no delete for another site's report", async () => {
    await pressLabel(/Depot shift/);
    await screen.findByText('Last submitted');

    expect(screen.queryByText('Delete daily report')).toBeNull();
  });

  test("does not show another site's cached report as the selected site's", async () => {
    server.switches.isOffline = true;

    await pressButton('Site: All sites');
    await pressLabel('Harbour Tower');

    expect(screen.queryByText('Depot shift')).toBeNull();
  });
});
