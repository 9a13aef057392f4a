import { screen, waitFor } from '@testing-library/react-native';

import { listSiteItems } from '../../dev/localServer/apiSession';
import { buildDailyReport } from '../../dev/sampleData/dailyReports';
import {
  createTestSite,
  fillFields,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
  restoreConnection,
} from '../support/renderApp';

let server, site, guard;
beforeEach(async () => {
  ({ server, site, guard } = await createTestSite());
});

function submitOnOtherDevice(fields) {
  return guard.post('/daily-reports', buildDailyReport(site, fields));
}

function expectServerReport(expectedFields) {
  return waitFor(async () =>
    expect(await listSiteItems(guard, '/daily-reports')).toMatchObject([expectedFields])
  );
}

describe('an edit of a loaded report', () => {
  let report, services;
  beforeEach(async () => {
    report = await submitOnOtherDevice();
    services = await renderSignedIn(server, guard);
    await pressButton('Daily report');
    await screen.findByDisplayValue('Quiet shift');
    await fillFields({ Notes: 'Barrier sticks' });
  });

  async function submitOffline(changeReport) {
    server.switches.isOffline = true;
    await changeReport();
    await pressButton('Submit report');
    await screen.findByText('Daily report saved · waiting to send');
    restoreConnection(server, services);
  }

  test("keeps another device's change of the other text", async () => {
    const edit = { summary: 'Busy shift', expectedValues: { summary: 'Quiet shift' } };

    await submitOffline(() => submitOnOtherDevice(edit));

    await expectServerReport({ summary: 'Busy shift', notes: 'Barrier sticks', replacedTexts: [] });
  });

  test("replaces another device's change of the same text after a choice", async () => {
    await submitOffline(() =>
      submitOnOtherDevice({ notes: 'Lift 2 is out', expectedValues: { notes: null } })
    );
    await pressLabel(/1 change not sent/);
    await pressButton('Choose');
    await screen.findByLabelText('Saved now: Lift 2 is out');

    await pressLabel('Yours: Barrier sticks');
    await pressButton('Submit report');

    await expectServerReport({ summary: 'Quiet shift', notes: 'Barrier sticks' });
  });

  test('creates the report again when it was deleted', async () => {
    await guard.delete(`/daily-reports/${report.id}`);
    await waitFor(() => expect(screen.queryByText(/^This edits the report/)).not.toBeOnTheScreen());

    await pressButton('Submit report');

    await expectServerReport({ summary: 'Quiet shift', notes: 'Barrier sticks' });
  });
});

test('a submission for a report that was never loaded leads to the replaced text', async () => {
  const services = await renderSignedIn(server, guard);
  server.switches.isOffline = true;
  await submitOnOtherDevice({ summary: 'Morning', submittedAt: '2026-03-02T09:00:00Z' });
  await pressButton('Daily report');
  await fillFields({ Summary: 'Evening' });
  await pressButton('Submit report');
  await screen.findByText('Daily report saved · waiting to send');

  restoreConnection(server, services);
  await pressLabel(/^Check your report for/);

  expect(await screen.findByText('Morning')).toBeOnTheScreen();
  await expectServerReport({ summary: 'Evening' });
});

describe('the replaced text of an earlier date, on a device that never had it', () => {
  beforeEach(async () => {
    await submitOnOtherDevice({ date: '2026-02-01', summary: 'Morning', notes: 'Barrier sticks' });
    await submitOnOtherDevice({ date: '2026-02-01', summary: 'Evening' });
    await renderSignedIn(server, guard);
    await pressLabel(/^Check your report for Sun 1 Feb/);
  });

  test('can be restored', async () => {
    await pressButton('Restore');
    await pressDialogButton('Restore this version?', 'Restore');

    await expectServerReport({ summary: 'Morning', notes: 'Barrier sticks', replacedTexts: [] });
  });

  test('can be combined with the current text', async () => {
    await pressButton('Keep both');

    await expectServerReport({
      summary: 'Morning\n\nEvening',
      notes: 'Barrier sticks',
      replacedTexts: [],
    });
  });

  test('can be dismissed', async () => {
    await pressButton('Dismiss');
    await pressDialogButton('Dismiss this version?', 'Dismiss');

    await expectServerReport({ summary: 'Evening', notes: null, replacedTexts: [] });
  });
});
