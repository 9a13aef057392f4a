import { describe, expect } from 'vitest';

import { getSuccessBody } from '../support/fixtures.js';
import { test as siteTest } from '../support/siteTest.js';
import { addMinutesToNow } from '../support/time.js';
import { createParkingRule, createWalkIn, listReviewCauses } from '../support/visitFixtures.js';

const test = siteTest.extend('visit', async ({ supervisor }) => {
  await createParkingRule(supervisor);
  const vehicle = { plate: 'WW 77', type: 'car' };
  return createWalkIn(supervisor, { vehicle, checkInAt: addMinutesToNow(-130) });
});

function postCheckOut(user, visit, body) {
  return getSuccessBody(user.post(`/visits/${visit.id}/check-out`, body));
}

describe('a check-out after 130 minutes with a fee of 60.00', () => {
  test.for([
    [6000, []],
    [0, ['fee_mismatch']],
  ])(
    'and a quote of %i has the review causes %j',
    async ([quotedFeeMinor, causes], { guard, supervisor, visit }) => {
      const checkOutAt = addMinutesToNow(0);

      const completedVisit = await postCheckOut(guard, visit, { checkOutAt, quotedFeeMinor });

      expect(completedVisit).toMatchObject({ parkingFeeMinor: 6000, quotedFeeMinor });
      expect(await listReviewCauses(supervisor, visit)).toEqual(causes);
    }
  );

  test('dated a year ahead uses the time of receipt and is flagged', async ({ guard, visit }) => {
    const checkOutAt = addMinutesToNow(365 * 24 * 60);

    const completedVisit = await postCheckOut(guard, visit, { checkOutAt });

    expect(completedVisit).toMatchObject({ parkingFeeMinor: 6000, flags: ['clock_skew'] });
  });
});
