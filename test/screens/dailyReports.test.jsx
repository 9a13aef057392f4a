import { addDays } from '@gatebook/domain/dateRanges';
import { addMinutes } from '@gatebook/domain/time';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listSiteItems } from '../../dev/localServer/apiSession';
import { buildDailyReport } from '../../dev/sampleData/dailyReports';
import { reportIncident } from '../../dev/sampleData/incidents';
import { addMinutesToNow, getMorningTimezone } from '../../dev/sampleData/time';
import { buildTimeEntry } from '../../dev/sampleData/timeEntryBuilders';
import { buildWalkIn } from '../../dev/sampleData/visitBuilders';
import { formatDate, getLocalDate } from '../../utils/dates';
import {
  createTestSite,
  fillFields,
  openMenuEntry,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
  restoreConnection,
} from '../support/renderApp';

// The form's default date is that of the open shift, which started yesterday evening.
const TIMEZONE = getMorningTimezone();
const SHIFT_START = addMinutesToNow(-720);
const SHIFT_DATE = getLocalDate(SHIFT_START, TIMEZONE);
const TODAY = addDays(SHIFT_DATE, 1);
const OFFLINE_NOTE = /^Counted from what this device has/;

let server, site, guard;
beforeEach(async () => {
  ({ server, site, guard } = await createTestSite({ timezone: TIMEZONE }));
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

async function reportIncidentOffline() {
  server.switches.isOffline = true;
  await pressButton('Incident');
  await fillFields({ Description: 'Fence cut' });
  await pressButton('Report incident');
}

function findDateField(date) {
  return screen.findByLabelText(`Date: ${formatDate(date, TODAY)}`);
}

describe('the form', () => {
  test('defaults to the date of the open shift', async () => {
    await openForm();

    expect(await findDateField(SHIFT_DATE)).toBeOnTheScreen();
  });

  test('gives each weekday of the calendar the width of its column', async () => {
    await renderSignedIn(server, guard);
    await openMenuEntry('Daily reports');
    await pressButton('New daily report');

    fireEvent.press(await findDateField(TODAY));

    expect(await screen.findByText('Mon', { includeHiddenElements: true })).toHaveStyle({
      flex: 1,
    });
  });

  test('offers no future date', async () => {
    await renderSignedIn(server, guard);
    await openMenuEntry('Daily reports');
    await pressButton('New daily report');
    fireEvent.press(await findDateField(TODAY));

    fireEvent.press(await screen.findByLabelText('Next month', { includeHiddenElements: true }));

    expect(await screen.findByLabelText(/^\w{3} 1 \w{3}$/)).toBeDisabled();
  });

  test('has the current date when it is opened by "New daily report"', async () => {
    await openForm();
    await pressLabel('Previous reports');

    await pressButton('New daily report');

    expect(await findDateField(TODAY)).toBeOnTheScreen();
  });

  test('counts an unsent incident', async () => {
    await renderSignedIn(server, guard);
    await screen.findByText('On shift');
    await reportIncidentOffline();

    await pressButton('Daily report');

    expect(await screen.findByLabelText('Incidents: 1')).toBeOnTheScreen();
  });

  test('counts an incident once, before and after it is sent', async () => {
    await reportIncident(guard);
    const services = await openForm();
    await screen.findByLabelText('Incidents: 1');
    await pressButton('Back');
    await reportIncidentOffline();
    await pressButton('Daily report');
    await screen.findByText(OFFLINE_NOTE);
    expect(screen.getByLabelText('Incidents: 2')).toBeOnTheScreen();

    await restoreConnection(server, services);

    await waitFor(async () => expect(await listSiteItems(guard, '/incidents')).toHaveLength(2));
    await waitFor(() => expect(screen.queryByText(OFFLINE_NOTE)).toBeNull());
    expect(await screen.findByLabelText('Incidents: 2')).toBeOnTheScreen();
  });

  test('requires a summary', async () => {
    await openForm();

    await pressButton('Submit report');

    expect(await screen.findByText('Enter a summary')).toBeOnTheScreen();
  });

  test('shows the counted activity', async () => {
    await guard.post('/visits', buildWalkIn(site, 'Jonas Berg', { checkInAt: SHIFT_START }));

    await openForm();

    expect(await screen.findByLabelText('Check-ins: 1')).toBeOnTheScreen();
  });

  test('is prefilled from a pending submission', async () => {
    await openForm();
    server.switches.isOffline = true;
    await fillFields({ Summary: 'Written offline' });
    await pressButton('Submit report');

    await pressButton('Daily report');

    expect(await screen.findByDisplayValue('Written offline')).toBeOnTheScreen();
  });
});

describe("when another device's report is loaded while the form has a draft", () => {
  beforeEach(async () => {
    const services = await openForm();
    await screen.findByLabelText('Check-ins: 0');
    await fillFields({ Summary: 'Typed here' });
    await createShiftReport();
    act(() => services.appLifecycle.emitForeground());
    await screen.findByText(/^This edits the report/);
  });

  test('the draft is preserved', () => {
    expect(screen.getByLabelText('Summary')).toHaveDisplayValue('Typed here');
  });

  test('submitting requires confirmation to replace that report', async () => {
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

    await waitFor(async () =>
      expect(await listSiteItems(guard, '/daily-reports')).toMatchObject([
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

test('offline hours include a clock-out that was sent after the last count', async () => {
  await openForm();
  await screen.findByLabelText(/^Hours so far: /);
  await pressButton('Back');
  const at = addMinutes(SHIFT_START, 600).toISOString();
  await guard.post('/time-entries', buildTimeEntry(site, 'out', { at }));
  await screen.findByText('Off shift');
  server.switches.isOffline = true;

  await pressButton('Daily report');

  expect(await screen.findByLabelText('Hours: 10 h')).toBeOnTheScreen();
});
