import { buildRecurringPassValue } from '@gatebook/domain/passes';
import { screen, waitFor } from '@testing-library/react-native';
import { DateTime } from 'luxon';

import { listSiteItems } from '../../dev/localServer/apiSession';
import { getSiteDate } from '../../dev/sampleData/dailyReports';
import { buildPassEntry, buildRecurringPass } from '../../dev/sampleData/recurringPasses';
import { addMinutesToNow } from '../../dev/sampleData/time';
import {
  createTestSite,
  fillFields,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';
import { createScannerServices, scanQrCode } from '../support/scannerServices';
import { listServerVisits } from '../support/visitActionSteps';
import { searchVisits } from '../support/visitSteps';

let server, site, guard, supervisor;
beforeEach(async () => {
  ({ server, site, guard, supervisor } = await createTestSite());
});

function createPass(fields) {
  return guard.post('/recurring-passes', buildRecurringPass(site, 'Ana Costa', fields));
}

async function createRevokedPass() {
  return guard.post(`/recurring-passes/${(await createPass()).id}/revoke`);
}

function createEntry(pass, minuteCount) {
  return guard.post('/visits', buildPassEntry(pass, { checkInAt: addMinutesToNow(minuteCount) }));
}

function expectPasses(expectedPasses) {
  return waitFor(async () =>
    expect(await listSiteItems(guard, '/recurring-passes')).toMatchObject(expectedPasses)
  );
}

async function openPass() {
  await renderSignedIn(server, guard);
  await searchVisits('costa');
  await pressLabel(/^Ana Costa, .*Multi-day pass/);
}

describe('the scanner', () => {
  async function scanPassOffline(pass) {
    await renderSignedIn(server, guard, createScannerServices());
    server.switches.isOffline = true;
    await pressButton('Check in');
    await pressButton('Scan');
    await scanQrCode(buildRecurringPassValue(pass));
  }

  function getTomorrowsWeekday() {
    return DateTime.fromISO(getSiteDate(site, 1)).weekday;
  }

  test.each([
    ['is not valid until', () => createPass({ firstDate: getSiteDate(site, 1) })],
    ['is not valid today, only', () => createPass({ weekdays: [getTomorrowsWeekday()] })],
    ['has expired', () => createPass({ lastDate: getSiteDate(site, -1) })],
    ['was revoked', createRevokedPass],
  ])('shows "%s" offline', async (reason, createInvalidPass) => {
    await scanPassOffline(await createInvalidPass());

    expect(
      await screen.findByText(new RegExp(`^The pass of Ana Costa ${reason}`))
    ).toBeOnTheScreen();
  });

  test('opens the check-out of a holder whose pass was deleted', async () => {
    const pass = await createPass();
    await createEntry(pass, -60);
    await guard.delete(`/recurring-passes/${pass.id}`);

    await scanPassOffline(pass);

    expect(await screen.findByText('Check out Ana Costa?')).toBeOnTheScreen();
  });

  describe('after a check-out', () => {
    async function checkOutAndRescan(checkInMinuteCount) {
      const pass = await createPass();
      await createEntry(pass, checkInMinuteCount);
      await scanPassOffline(pass);
      await pressDialogButton('Check out Ana Costa?', 'Check out');
      await screen.findByText(/^Ana Costa checked out/);
      // The trailing space avoids QrScanner's timeout for a repeated value.
      await scanQrCode(`${buildRecurringPassValue(pass)} `);
    }

    test.each([1, 14])('starts no check-in when the stay was %i h long', async (hourCount) => {
      await checkOutAndRescan(-hourCount * 60);

      expect(await screen.findByText(/^Ana Costa has already left/)).toBeOnTheScreen();
    });

    test('starts a check-in when the stay was 24 h long', async () => {
      await checkOutAndRescan(-24 * 60);

      expect(await screen.findByLabelText('Destination')).toHaveDisplayValue('Plant room');
    });
  });
});

test('a holder who is found by name is checked in on the pass', async () => {
  const pass = await createPass();
  await openPass();
  await pressButton('Check in');
  await fillFields({ Destination: 'Roof' });

  await pressButton('Check in');

  await waitFor(async () =>
    expect(await listServerVisits(guard)).toMatchObject([
      { recurringPassId: pass.id, status: 'on_site', destination: 'Roof' },
    ])
  );
});

describe('Walk-in', () => {
  async function typeName() {
    await renderSignedIn(server, guard);
    await pressButton('Walk-in');
    await fillFields({ Name: 'costa' });
  }

  test('checks a holder in on their pass', async () => {
    const pass = await createPass();
    await typeName();
    await pressLabel(/^Ana Costa .*Multi-day pass.*Check in$/);
    await screen.findByLabelText('Pass details');

    await pressButton('Check in');

    await waitFor(async () =>
      expect(await listServerVisits(guard)).toMatchObject([{ recurringPassId: pass.id }])
    );
  });

  test("shows that a holder's pass was revoked", async () => {
    await createRevokedPass();

    await typeName();

    expect(await screen.findByLabelText(/^Ana Costa .*Revoked · Open$/)).toBeOnTheScreen();
  });
});

test('More has no passes for a guard of a site without any', async () => {
  await renderSignedIn(server, guard);

  await pressLabel('More');

  await screen.findByText('Visitors');
  expect(screen.queryByText('Multi-day passes')).toBeNull();
});

test("an edit of the holder's name is saved after a confirmation", async () => {
  const { visitorId } = await createPass();
  await openPass();
  await pressButton('Edit pass');
  await fillFields({ Name: 'Ana Ribeiro' });

  await pressButton('Save pass');
  await pressDialogButton('Is Ana Ribeiro the same person?', 'Correct the name');

  await expectPasses([{ visitorId, visitor: { fullName: 'Ana Ribeiro' } }]);
});

test('Edit visit requires a choice before it gives a holder a similar name', async () => {
  await createEntry(await createPass(), -10);
  await renderSignedIn(server, guard);
  await pressLabel('Visits');
  await pressLabel(/^Ana Costa.*On site/);
  await pressButton('Edit visit');
  await fillFields({ Name: 'Rui Costa' });

  await pressButton('Save visit');

  expect(await screen.findByText('Is Rui Costa the same person?')).toBeOnTheScreen();
});

test.each([
  ['2:30', 'Add am or pm'],
  ['13am', 'Enter a time, such as 09:30'],
])('the arrival time "%s" is rejected', async (text, message) => {
  await createPass();
  await openPass();
  await pressButton('Edit pass');
  await fillFields({ 'Arrival time': text });

  await pressButton('Save pass');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('an edit that selects every weekday clears weekdays', async () => {
  await createPass({ weekdays: [1, 2, 3, 4, 5, 6] });
  await openPass();
  await pressButton('Edit pass');

  await pressLabel('Sunday');
  await pressButton('Save pass');

  await expectPasses([{ weekdays: null }]);
});

test('an edit saves the ID of a listed host', async () => {
  const host = await supervisor.post('/hosts', { siteId: site.id, fullName: 'Lena Fischer' });
  await createPass();
  await openPass();
  await pressButton('Edit pass');
  await fillFields({ Host: 'Lena' });

  await pressLabel('Lena Fischer');
  await pressButton('Save pass');

  await expectPasses([{ hostId: host.id, hostName: 'Lena Fischer' }]);
});

test('a pass that is revoked offline can no longer be checked in', async () => {
  await createPass();
  await openPass();
  server.switches.isOffline = true;

  await pressButton('Revoke pass');
  await pressDialogButton('Revoke pass?', 'Revoke');

  expect(await screen.findByText(/^The pass of Ana Costa was revoked/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Check in' })).toBeNull();
});

test('the replacement of a revoked pass belongs to the same visitor', async () => {
  const { visitorId } = await createRevokedPass();
  await openPass();

  await pressButton('Issue a new pass');
  await pressButton('Save pass');

  await expectPasses([{ visitorId }, { visitorId }]);
});
