import { buildPassValue } from '@gatebook/domain/passes';
import { screen } from '@testing-library/react-native';

import { listSiteItems } from '../../dev/localServer/apiSession';
import { buildFeeCollection } from '../../dev/sampleData/feeCollections';
import { addMinutesToNow } from '../../dev/sampleData/time';
import { buildTimeEntry } from '../../dev/sampleData/timeEntryBuilders';
import { buildCarParkingRule, buildWalkIn, SAMPLE_CAR } from '../../dev/sampleData/visitBuilders';
import {
  createTestSite,
  fillFields,
  openMenuEntry,
  openSetting,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';
import { createScannerServices, scanQrCode } from '../support/scannerServices';
import { renderAtSite } from '../support/timeClockSteps';
import { searchVisits } from '../support/visitSteps';
import { waitUntil } from '../support/waitUntil';

let fixture, site, guard, supervisor, visit, clockOffsetMs;
beforeEach(async () => {
  fixture = await createTestSite({ guardsCollectFees: true });
  ({ site, guard, supervisor } = fixture);
  clockOffsetMs = 0;
  await supervisor.post('/parking-rules', buildCarParkingRule(site));
  const fields = { vehicle: SAMPLE_CAR, checkInAt: addMinutesToNow(-130) };
  visit = await guard.post('/visits', buildWalkIn(site, 'Kofi <Mensah>', fields));
});

/** Returns the services. */
async function openCheckOutDialog({ isOffline = false } = {}) {
  const services = await renderAtSite(fixture, guard, {
    ...createScannerServices(),
    getDeviceTime: () => Date.now() + clockOffsetMs,
  });
  fixture.server.switches.isOffline = isOffline;
  await searchVisits('kofi');
  await pressLabel(/^Kofi/);
  await pressButton('Check out');
  return services;
}

async function waitForFeeCollections() {
  await waitUntil(async () => (await guard.get(`/visits/${visit.id}`)).status === 'completed');
  return listSiteItems(guard, '/fee-collections');
}

async function createCashPayment(fields) {
  const completedVisit = await guard.post(`/visits/${visit.id}/check-out`);
  return guard.post('/fee-collections', buildFeeCollection(completedVisit, fields));
}

describe('check-out', () => {
  test('Card records the fee and checks out', async () => {
    await openCheckOutDialog();

    await pressButton('Card');

    expect(await waitForFeeCollections()).toMatchObject([
      { method: 'card', amountMinor: 6000, currency: 'MYR', guardId: guard.id, flags: [] },
    ]);
  });

  test('Waive requires a reason', async () => {
    await openCheckOutDialog();
    await pressButton('Waive');
    await pressDialogButton('Waive this fee?', 'Waive');
    await screen.findByText('Enter the reason');

    await fillFields({ Reason: 'Ambulance' });
    await pressDialogButton('Waive this fee?', 'Waive');

    expect(await waitForFeeCollections()).toMatchObject([
      { method: 'waived', amountMinor: 6000, waiverReason: 'Ambulance' },
    ]);
  });

  test('keeps the shown amount and requests the rest when the fee has risen', async () => {
    await openCheckOutDialog({ isOffline: true });
    await screen.findByText('Parking fee: MYR 60.00');
    clockOffsetMs = 60 * 60_000;

    await pressButton('Cash');

    expect(await screen.findByText('Still to pay: MYR 20.00')).toBeOnTheScreen();
  });

  test('requests no second payment after an interrupted check-out', async () => {
    const fields = { amountMinor: 6000, currency: 'MYR', collectedAt: addMinutesToNow(0) };
    await guard.post('/fee-collections', buildFeeCollection(visit, fields));
    await openCheckOutDialog();

    await pressDialogButton('Check out Kofi <Mensah>?', 'Check out');

    expect(await waitForFeeCollections()).toHaveLength(1);
  });

  test('prints a receipt with escaped text offline', async () => {
    const { printing } = await openCheckOutDialog({ isOffline: true });
    await pressButton('Cash');

    await pressButton('Print receipt');

    const [[{ html }]] = printing.printHtml.mock.calls;
    expect(html).toContain('Kofi &lt;Mensah&gt;');
    expect(html).toContain('<span>Paid</span><bdi>MYR 60.00</bdi>');
  });

  test('shares the receipt as a PDF', async () => {
    const { printing } = await openCheckOutDialog();
    await pressButton('Card');

    await pressButton('Share receipt');

    expect(printing.sharePdf.mock.calls).toMatchObject([
      [{ fileName: 'parking-receipt.pdf', html: expect.stringContaining('<bdi>Card</bdi>') }],
    ]);
  });
});

test('the scanner offers the receipt of the visitor who has just paid', async () => {
  await renderSignedIn(fixture.server, guard, createScannerServices());
  await pressButton('Check in');
  await pressButton('Scan');
  await scanQrCode(buildPassValue(visit));

  await pressButton('Cash');

  expect(await screen.findByText('Parking receipt: Kofi <Mensah>')).toBeOnTheScreen();
});

test("Clock out totals this shift's payments, including an unsent one", async () => {
  await guard.post('/time-entries', buildTimeEntry(site, 'in', { at: addMinutesToNow(-60) }));
  const otherVisit = await guard.post('/visits', buildWalkIn(site, 'Jonas Berg'));
  for (const minuteOffset of [-90, -30]) {
    const fields = {
      amountMinor: 500,
      currency: 'MYR',
      collectedAt: addMinutesToNow(minuteOffset),
    };
    await guard.post('/fee-collections', buildFeeCollection(otherVisit, fields));
  }
  await openCheckOutDialog({ isOffline: true });
  await pressButton('Cash');
  await screen.findByText(/checked out · waiting to send$/);

  await pressButton('Back');
  await pressButton('Back');
  await pressButton('Clock out');

  expect(await screen.findByText('Cash (2)')).toBeOnTheScreen();
  expect(screen.getByText('MYR 65.00')).toBeOnTheScreen();
});

describe('a supervisor', () => {
  test('sees the totals after turning the setting off', async () => {
    await createCashPayment();
    await renderSignedIn(fixture.server, supervisor);
    await openSetting('Parking rules');
    await pressLabel('Guards collect fees');
    await screen.findByRole('checkbox', { checked: false });

    await pressButton('Takings');

    expect(await screen.findByText('Cash (1)')).toBeOnTheScreen();
    expect(screen.getByText('MYR 60.00')).toBeOnTheScreen();
  });

  test("corrects a payment's method", async () => {
    await createCashPayment();
    await renderSignedIn(fixture.server, supervisor);
    await openMenuEntry('Takings');
    await pressButton('Payments');
    await pressLabel(/Cash, MYR 60.00$/);

    await pressButton('Change to card');
    await fillFields({ Reason: 'Wrong button' });
    await pressDialogButton('Change this payment to card?', 'Change');

    expect(await screen.findByRole('button', { name: 'Change to cash' })).toBeOnTheScreen();
  });

  test('opens a differing payment from the review list, beside the fee', async () => {
    await createCashPayment({ amountMinor: 4000 });
    await renderSignedIn(fixture.server, supervisor);
    await openMenuEntry(/^Review list/);

    await pressLabel(/^Kofi.*Payment differs from the fee/);

    expect(await screen.findByText('MYR 40.00')).toBeOnTheScreen();
    expect(await screen.findByText('MYR 60.00')).toBeOnTheScreen();
  });
});
