import { buildPassValue } from '@gatebook/domain/passes';

import { expect, test } from './support/fixtures.js';
import { openPassScanner, readPrintedQrCode } from './support/scannerSteps.js';
import { listVisits, searchVisits } from './support/visitSteps.js';
import { addMinutesToNow } from '../dev/sampleData/time.js';
import { buildBooking, buildWalkIn } from '../dev/sampleData/visitBuilders.js';

async function readVisitQrCode(app, visitorName, buttonName) {
  await searchVisits(app, visitorName);
  await app.getCard(visitorName).click();
  return readPrintedQrCode(app, buttonName);
}

async function listStatuses(guard) {
  return (await listVisits(guard)).map((visit) => visit.status);
}

test('a shared pass is checked in with the scan and 1 tap', async ({ app, site, guard }) => {
  await guard.post('/visits', buildBooking(site, 'Kofi Mensah'));
  await app.signIn(guard);
  const qrValue = await readVisitQrCode(app, 'Kofi Mensah', 'Share pass');
  await openPassScanner(app);

  await app.scanQrCode(qrValue);
  await app.pressButton('Check in');

  await expect(app.getText('Point the camera at a pass or badge')).toBeVisible();
  await expect.poll(() => listStatuses(guard)).toEqual(['on_site']);
});

test('a printed badge is checked out offline with the scan and 1 tap', async ({
  app,
  site,
  guard,
}) => {
  await guard.post('/visits', buildWalkIn(site, 'Noemí Díaz', { checkInAt: addMinutesToNow(-30) }));
  await app.signIn(guard);
  const qrValue = await readVisitQrCode(app, 'Noemí Díaz', 'Print badge');
  await openPassScanner(app);
  await app.setAirplaneMode(true);

  await app.scanQrCode(qrValue);
  await app.pressDialogButton('Check out');

  await expect(app.getButton(/^Offline · 1 change waiting to send/)).toBeVisible();
  await app.setAirplaneMode(false);
  await expect.poll(() => listStatuses(guard)).toEqual(['completed']);
});

test('a pass that is still in view after its check-in opens no check-out dialog', async ({
  app,
  page,
  site,
  guard,
}) => {
  const booking = await guard.post('/visits', buildBooking(site, 'Kofi Mensah'));
  await app.signIn(guard);
  await openPassScanner(app);
  await app.setAirplaneMode(true);
  const firstScanTime = Date.now();
  await page.clock.setFixedTime(firstScanTime);
  await app.scanQrCode(buildPassValue(booking));
  await app.pressButton('Check in');
  await expect(app.getText('Point the camera at a pass or badge')).toBeVisible();
  await page.clock.setFixedTime(firstScanTime + 5000);

  await app.scanQrCode(buildPassValue(booking));

  await expect(app.getText('Kofi Mensah has just checked in. Scan the next pass.')).toBeVisible();
  await expect(page.getByRole('alertdialog')).toBeHidden();
});

test('40 passes are checked in offline in a row, and all 40 arrive', async ({
  app,
  site,
  guard,
}) => {
  test.slow();
  const bookings = await Promise.all(
    Array.from({ length: 40 }, (_, index) =>
      guard.post('/visits', buildBooking(site, `Guest ${index + 1}`))
    )
  );
  await app.signIn(guard);
  await openPassScanner(app);
  await app.setAirplaneMode(true);

  for (const booking of bookings) {
    await app.scanQrCode(buildPassValue(booking));
    await app.pressButton('Check in');
  }
  await expect(app.getButton(/^Offline · 40 changes waiting to send/)).toBeVisible();
  await app.setAirplaneMode(false);

  await expect.poll(() => listStatuses(guard)).toEqual(Array(40).fill('on_site'));
});
