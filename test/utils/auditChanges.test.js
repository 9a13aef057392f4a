import { describeChanges } from '../../components/audit/auditChanges';

const GUARD_ID = '0b9f6c1e-5a0d-4c53-9a55-3d1f3c1a7e01';
const UNNAMED_ID = '7c2d8e44-1f6b-4b7a-8c11-9e5a2b6d4f02';

function describeValues(values) {
  const entry = { namesById: { [GUARD_ID]: 'Amir Rahman' }, currency: 'MYR', ...values };
  return describeChanges(entry, { timezone: 'Asia/Kuala_Lumpur', today: '2027-01-08' });
}

function formatNewValues(newValues) {
  return describeValues({ newValues }).map(({ label, newText }) => `${label}: ${newText}`);
}

test.each([
  [{ status: 'on_site' }, 'Status: On site'],
  [{ role: 'admin' }, 'Role: Administrator'],
  [{ isActive: false }, 'Active: No'],
  [{ checkInAt: '2027-01-07T23:50:00.000Z' }, 'Checked in: Fri 8 Jan 2027, 07:50'],
  [{ date: '2026-12-31' }, 'Date: Thu 31 Dec 2026'],
  [{ checkInBy: GUARD_ID, checkInByName: 'Amir Rahman' }, 'Checked in by: Amir Rahman'],
  [{ ratePerHourMinor: 2000 }, 'Rate per hour: MYR 20.00'],
  [{ parkingFeeMinor: 900, parkingCurrency: 'JPY' }, 'Parking fee: JPY 900'],
  [{ quotedFeeMinor: 900, quotedCurrency: 'JPY' }, 'Fee shown at the gate: JPY 900'],
  [{ fixedFeeMinor: 500 }, 'Fee set by a supervisor: MYR 5.00'],
  [{ flags: ['booking_cancelled'] }, 'Flags: Came on a cancelled booking'],
  [{ referenceNumber: 87 }, 'Reference number: 0087'],
  [{ graceMinutes: 0 }, 'Grace: 0 min'],
  [{ distanceM: 12.34 }, 'Distance from the site: 12 m'],
  [{ flags: ['outside_zone', 'delayed_sync'] }, 'Flags: Outside zone, Sent late'],
  [{ vehicle: { plate: 'WXY 4821', type: 'car', colour: null } }, 'Vehicle: WXY 4821 · Car'],
  [{ photoPaths: [`/media/${UNNAMED_ID}`] }, 'Photos: 1 photo'],
  [{ reviewedCauses: ['outside_zone'] }, 'Reviewed for: Outside zone'],
  [{ destination: 'north_dock' }, 'Destination: north_dock'],
])('describes %j as "%s"', (newValues, expectedText) => {
  expect(formatNewValues(newValues)).toEqual([expectedText]);
});

test.each([
  [{ lockState: 'forced_open' }, 'Lock state: Forced open'],
  [{ deadline: '2027-01-07T23:50:00.000Z' }, 'Deadline: Fri 8 Jan 2027, 07:50'],
  [{ loan: { holderId: GUARD_ID, keyCount: 2 } }, 'Loan: Holder: Amir Rahman, Key count: 2'],
])('describes the unknown field %j as "%s"', (newValues, expectedText) => {
  expect(formatNewValues(newValues)).toEqual([expectedText]);
});

test('omits IDs, hashes and empty values', () => {
  expect(
    formatNewValues({
      id: GUARD_ID,
      visitorId: UNNAMED_ID,
      entryIds: [UNNAMED_ID],
      qrHash: 'ab12',
      phone: null,
    })
  ).toEqual([]);
});

test('formats the old and the new amount each in its own currency', () => {
  const changes = describeValues({
    oldValues: { currency: 'JPY', ratePerHourMinor: 300 },
    newValues: { currency: 'MYR', ratePerHourMinor: 2000 },
  });

  expect(changes[1]).toMatchObject({ oldText: 'JPY 300', newText: 'MYR 20.00' });
});
