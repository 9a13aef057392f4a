import { describe, expect } from 'vitest';

import { getSuccessBody, selectLastAuditEntry } from '../support/fixtures.js';
import { test as siteTest } from '../support/siteTest.js';
import {
  createCompletedVisit,
  createParkingRule,
  createWalkIn,
  eraseVisitor,
} from '../support/visitFixtures.js';

const CAR = { plate: 'WXY 4821', type: 'car', colour: null };
const CHECK_IN_AT = '2026-03-02T01:00:00.000Z';
// 2 h 10 min after CHECK_IN_AT.
const DEPARTURE_AT = '2026-03-02T03:10:00.000Z';
const LATE_CHECK_OUT_AT = '2026-03-04T02:00:00.000Z';
const REASON = 'Check-out was forgotten';

/** `visit` was checked out on its third day, and costs 300.00. */
const test = siteTest
  .extend('rule', ({ supervisor }) => createParkingRule(supervisor))
  .extend('visit', async ({ guard, rule }) => {
    const { id } = await createWalkIn(guard, { vehicle: CAR, checkInAt: CHECK_IN_AT });
    const checkOut = { checkOutAt: LATE_CHECK_OUT_AT, parkingRuleVersionId: rule.versionId };
    return getSuccessBody(guard.post(`/visits/${id}/check-out`, checkOut));
  });

function postCorrection(user, { id }, fields) {
  return user.post(`/visits/${id}/correct`, { reason: REASON, ...fields });
}

function correctVisit(user, visit, fields) {
  return getSuccessBody(postCorrection(user, visit, fields));
}

describe('the fee', () => {
  test('follows corrected times, by the rule version that priced it', async ({
    supervisor,
    visit,
    rule,
  }) => {
    await supervisor.patch(`/parking-rules/${rule.id}`, { ratePerHourMinor: 3000 });

    const corrected = await correctVisit(supervisor, visit, { checkOutAt: DEPARTURE_AT });

    expect(corrected).toMatchObject({ checkOutAt: DEPARTURE_AT, parkingFeeMinor: 6000 });
  });

  test("follows another vehicle type's current rule", async ({ supervisor, visit }) => {
    await createParkingRule(supervisor, {
      vehicleType: 'van',
      dailyCapMinor: 700,
      currency: 'JPY',
    });

    const corrected = await correctVisit(supervisor, visit, { vehicle: { ...CAR, type: 'van' } });

    expect(corrected).toMatchObject({ parkingFeeMinor: 2100, parkingCurrency: 'JPY' });
  });

  test('is 0 once the vehicle is removed', async ({ supervisor, visit }) => {
    const corrected = await correctVisit(supervisor, visit, { vehicle: null });

    expect(corrected).toMatchObject({ parkingFeeMinor: 0, parkingRule: null });
  });

  test('ignores a rule that was added after the check-out', async ({ supervisor }) => {
    const visit = await createCompletedVisit(supervisor, { vehicle: CAR, checkInAt: CHECK_IN_AT });
    await createParkingRule(supervisor);

    const corrected = await correctVisit(supervisor, visit, { checkOutAt: DEPARTURE_AT });

    expect(corrected.parkingFeeMinor).toBe(0);
  });

  test('stays at fixedFeeMinor when the times are corrected later', async ({
    supervisor,
    visit,
  }) => {
    await correctVisit(supervisor, visit, { fixedFeeMinor: 0 });

    const corrected = await correctVisit(supervisor, visit, { checkOutAt: DEPARTURE_AT });

    expect(corrected).toMatchObject({ parkingFeeMinor: 0, parkingCurrency: 'MYR' });
  });

  test('is calculated again once fixedFeeMinor is null', async ({ supervisor, visit }) => {
    await correctVisit(supervisor, visit, { fixedFeeMinor: 500 });

    const corrected = await correctVisit(supervisor, visit, { fixedFeeMinor: null });

    expect(corrected.parkingFeeMinor).toBe(30000);
  });

  test('cannot be fixed when no rule gives its currency', async ({ supervisor }) => {
    const visit = await createCompletedVisit(supervisor);

    const response = await postCorrection(supervisor, visit, { fixedFeeMinor: 500 });

    expect(response).toMatchObject({ status: 400, body: { field: 'fixedFeeMinor' } });
  });
});

test.for([
  ['invalid_input', 'reason', ' '],
  ['invalid_input', 'fixedFeeMinor', -1],
  ['visit_time_in_future', 'checkInAt', '2999-01-01T00:00:00Z'],
  ['visit_time_in_future', 'checkOutAt', '2999-01-01T00:00:00Z'],
  ['check_out_before_check_in', 'checkInAt', '2026-03-05T00:00:00Z'],
  ['check_out_before_check_in', 'checkOutAt', '2026-03-01T00:00:00Z'],
])('returns %s for %s "%s"', async ([code, field, value], { supervisor, visit }) => {
  const response = await postCorrection(supervisor, visit, { [field]: value });

  expect(response).toMatchObject({ status: 400, body: { code, field } });
});

test('returns 409 for a visit that is on site', async ({ supervisor }) => {
  const visit = await createWalkIn(supervisor);

  const response = await postCorrection(supervisor, visit, { checkInAt: CHECK_IN_AT });

  expect(response).toMatchObject({ status: 409, body: { code: 'visit_not_completed' } });
});

test('returns edit_conflict for a time that a colleague has corrected', async ({
  supervisor,
  admin,
  visit,
}) => {
  await correctVisit(admin, visit, { checkOutAt: DEPARTURE_AT });

  const response = await postCorrection(supervisor, visit, {
    checkOutAt: '2026-03-02T09:00:00.000Z',
    expectedValues: { checkOutAt: LATE_CHECK_OUT_AT },
  });

  expect(response).toMatchObject({
    status: 409,
    body: { code: 'edit_conflict', conflict: { currentValues: { checkOutAt: DEPARTURE_AT } } },
  });
});

test('the visit names the supervisor and the reason', async ({ supervisor, visit }) => {
  const corrected = await correctVisit(supervisor, visit, { checkOutAt: DEPARTURE_AT });

  expect(corrected).toMatchObject({ correctedByName: 'Test supervisor', correctionReason: REASON });
});

test('a correction that changes nothing is not recorded', async ({ supervisor, visit }) => {
  expect(await correctVisit(supervisor, visit, { checkInAt: CHECK_IN_AT })).toEqual(visit);
});

test('the audit row has the reason and both fees', async ({ supervisor, visit }) => {
  await correctVisit(supervisor, visit, { checkOutAt: DEPARTURE_AT });

  expect(await selectLastAuditEntry(visit.id)).toMatchObject({
    actorId: supervisor.id,
    action: 'correct',
    reason: REASON,
    oldValues: { checkOutAt: LATE_CHECK_OUT_AT, parkingFeeMinor: 30000 },
    newValues: { checkOutAt: DEPARTURE_AT, parkingFeeMinor: 6000 },
  });
});

test("the audit log gives the correction's currency", async ({ supervisor, visit }) => {
  await correctVisit(supervisor, visit, { checkOutAt: DEPARTURE_AT });

  const { items } = await getSuccessBody(
    supervisor.get('/audit-entries', { siteId: visit.siteId })
  );

  expect(items[0]).toMatchObject({ action: 'correct', currency: 'MYR' });
});

test("an erased visitor's plate stays erased", async ({ admin, visit }) => {
  await eraseVisitor(admin, visit.visitorId);

  const corrected = await correctVisit(admin, visit, { vehicle: CAR });

  expect(corrected.vehicle.plate).toBe('ERASED');
});

test.for([
  [0, []],
  [500, ['fee_mismatch']],
])(
  'a fee corrected to %i after a quote of 0 leaves the flags %j',
  async ([fixedFeeMinor, expectedFlags], { guard, supervisor, rule }) => {
    const { id } = await createWalkIn(guard, { vehicle: CAR, checkInAt: CHECK_IN_AT });
    const checkOut = { parkingRuleVersionId: rule.versionId, quotedFeeMinor: 0 };
    const visit = await getSuccessBody(guard.post(`/visits/${id}/check-out`, checkOut));

    const corrected = await correctVisit(supervisor, visit, { fixedFeeMinor });

    expect(corrected.flags).toEqual(expectedFlags);
  }
);
