import { describe, expect } from 'vitest';

import { getSuccessBody } from '../support/fixtures.js';
import { test } from '../support/siteTest.js';
import { buildParkingRule, createParkingRule, createWalkIn } from '../support/visitFixtures.js';

/** Checks a vehicle out after a stay of 2 h 10 min. */
async function checkOutVehicle(user, vehicleType, parkingRuleVersionId) {
  const vehicle = { plate: 'WXY 4821', type: vehicleType };
  const visit = await createWalkIn(user, { vehicle, checkInAt: '2026-03-01T08:00:00Z' });
  return user.post(`/visits/${visit.id}/check-out`, {
    checkOutAt: '2026-03-01T10:10:00Z',
    parkingRuleVersionId,
  });
}

describe('the check-out fee', () => {
  test('uses the current rule', async ({ supervisor }) => {
    await createParkingRule(supervisor);

    const response = await checkOutVehicle(supervisor, 'car');

    expect(response.body).toMatchObject({ parkingFeeMinor: 6000, parkingCurrency: 'MYR' });
  });

  test('is 0 when no rule matches the vehicle type', async ({ supervisor }) => {
    await createParkingRule(supervisor);

    const response = await checkOutVehicle(supervisor, 'truck');

    expect(response.body.parkingFeeMinor).toBe(0);
  });

  test('uses parkingRuleVersionId after the rule is updated', async ({ supervisor }) => {
    const rule = await createParkingRule(supervisor);
    await getSuccessBody(supervisor.patch(`/parking-rules/${rule.id}`, { ratePerHourMinor: 3000 }));

    const response = await checkOutVehicle(supervisor, 'car', rule.versionId);

    expect(response.body.parkingFeeMinor).toBe(6000);
  });

  test('uses parkingRuleVersionId after the rule is deleted', async ({ supervisor }) => {
    const rule = await createParkingRule(supervisor);
    await getSuccessBody(supervisor.delete(`/parking-rules/${rule.id}`));

    const response = await checkOutVehicle(supervisor, 'car', rule.versionId);

    expect(response.body.parkingFeeMinor).toBe(6000);
  });

  test('ignores a parkingRuleVersionId of another vehicle type', async ({ supervisor }) => {
    await createParkingRule(supervisor);
    const motorcycleRule = await createParkingRule(supervisor, {
      vehicleType: 'motorcycle',
      ratePerHourMinor: 1,
    });

    const response = await checkOutVehicle(supervisor, 'car', motorcycleRule.versionId);

    expect(response.body.parkingFeeMinor).toBe(6000);
  });

  test("returns 400 for another site's version", async ({ guard, otherSiteAdmin }) => {
    const rule = await createParkingRule(otherSiteAdmin);

    const response = await checkOutVehicle(guard, 'car', rule.versionId);

    expect(response).toMatchObject({ status: 400, body: { field: 'parkingRuleVersionId' } });
  });

  test('does not change when the rule is updated after check-out', async ({ supervisor }) => {
    const rule = await createParkingRule(supervisor);
    const { body: visit } = await checkOutVehicle(supervisor, 'car');
    await getSuccessBody(
      supervisor.patch(`/parking-rules/${rule.id}`, { ratePerHourMinor: 300, currency: 'JPY' })
    );

    const response = await supervisor.get(`/visits/${visit.id}`);

    expect(response.body).toMatchObject({
      parkingFeeMinor: 6000,
      parkingCurrency: 'MYR',
      parkingRule: { ratePerHourMinor: 2000 },
    });
  });
});

describe('POST /parking-rules', () => {
  test('returns 409 for a second rule of one vehicle type', async ({ supervisor }) => {
    await createParkingRule(supervisor);

    const response = await supervisor.post('/parking-rules', buildParkingRule(supervisor));

    expect(response).toMatchObject({ status: 409, body: { field: 'vehicleType' } });
  });

  test('returns 403 to a guard', async ({ guard }) => {
    const response = await guard.post('/parking-rules', buildParkingRule(guard));

    expect(response.status).toBe(403);
  });

  test.for([
    ['currency', 'ABC'],
    ['graceMinutes', -1],
    ['ratePerHourMinor', 20.5],
    ['dailyCapMinor', 1e12],
  ])('returns 400 for %s %s', async ([field, value], { supervisor }) => {
    const response = await supervisor.post(
      '/parking-rules',
      buildParkingRule(supervisor, { [field]: value })
    );

    expect(response).toMatchObject({ status: 400, body: { field } });
  });
});
