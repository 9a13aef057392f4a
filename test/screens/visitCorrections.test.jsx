import { screen } from '@testing-library/react-native';

import { buildCarParkingRule, buildWalkIn, SAMPLE_CAR } from '../../dev/sampleData/visitBuilders';
import {
  createTestSite,
  fillFields,
  pressButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';
import { searchVisits } from '../support/visitSteps';

let admin;
let visitPath;

// The visit lasts from 09:00:40 to 23:00, and costs the daily cap of 100.00.
beforeEach(async () => {
  const { server, site, supervisor, ...fixture } = await createTestSite({
    timezone: 'Asia/Kuala_Lumpur',
  });
  admin = fixture.admin;
  await supervisor.post('/parking-rules', buildCarParkingRule(site));
  const fields = { vehicle: SAMPLE_CAR, checkInAt: '2026-03-02T09:00:40+08:00' };
  const { id } = await supervisor.post('/visits', buildWalkIn(site, 'Kofi Mensah', fields));
  visitPath = `/visits/${id}`;
  await supervisor.post(`${visitPath}/check-out`, { checkOutAt: '2026-03-02T23:00:00+08:00' });
  await renderSignedIn(server, supervisor);
  await searchVisits('kofi');
  await pressLabel(/^Kofi Mensah/);
  await pressButton('Correct times, vehicle or fee');
});

async function submitCorrection(fields) {
  await fillFields({ Reason: 'Forgotten', ...fields });
  await pressButton('Save correction');
}

test('previews the fee of a corrected time', async () => {
  await fillFields({ 'Check-out time': '11:10' });

  expect(await screen.findByText('MYR 60.00')).toBeOnTheScreen();
});

test('the visit then shows the fee, the supervisor and the reason', async () => {
  await submitCorrection({ 'Check-out time': '11:10' });

  expect(
    await screen.findByText(/^Corrected \d\d:\d\d by Mei Lin Chong: Forgotten$/)
  ).toBeOnTheScreen();
  expect(screen.getByText('MYR 60.00')).toBeOnTheScreen();
});

test('saves an entered fee, and keeps the seconds of the untouched times', async () => {
  await submitCorrection({ Fee: '5' });

  await screen.findByText(/^Corrected /);
  expect(await admin.get(visitPath)).toMatchObject({
    parkingFeeMinor: 500,
    checkInAt: '2026-03-02T01:00:40.000Z',
  });
});

test('shows the error for a check-out before the check-in', async () => {
  await submitCorrection({ 'Check-out time': '08:00' });

  expect(await screen.findByText('The check-out cannot be before the check-in')).toBeOnTheScreen();
});

test("offers both versions after a colleague's correction of the same field", async () => {
  await fillFields({ Fee: '5' });
  await admin.post(`${visitPath}/correct`, { fixedFeeMinor: 700, reason: 'Contractor' });

  await submitCorrection();

  expect(await screen.findByText('Changed by someone else')).toBeOnTheScreen();
  expect(screen.getByText('MYR 7.00')).toBeOnTheScreen();
});

test('rejects a correction that has only a reason', async () => {
  await submitCorrection();

  expect(await screen.findByText(/^Nothing is changed/)).toBeOnTheScreen();
});
