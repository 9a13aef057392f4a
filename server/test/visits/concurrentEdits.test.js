import { expect } from 'vitest';

import { getSuccessBody } from '../support/fixtures.js';
import { test } from '../support/siteTest.js';
import {
  createBooking,
  createVisitor,
  createWalkIn,
  listReviewCauses,
} from '../support/visitFixtures.js';

const VISITOR_FIELDS = { fullName: 'Noemí Díaz', phone: '555 0100', email: null, company: null };

test('edits of different fields merge', async ({ guard, supervisor }) => {
  const { id } = await createBooking(guard);
  await getSuccessBody(supervisor.patch(`/visits/${id}`, { destination: 'Level 9' }));

  const response = await guard.patch(`/visits/${id}`, {
    purpose: 'Audit',
    expectedValues: { purpose: 'Delivery' },
  });

  expect(response.body).toMatchObject({ destination: 'Level 9', purpose: 'Audit' });
});

test("a conflict has the current value and its author's name", async ({ guard, supervisor }) => {
  const { id } = await createBooking(supervisor);
  await getSuccessBody(guard.patch(`/visits/${id}`, { destination: 'Level 9' }));
  await getSuccessBody(supervisor.patch(`/visits/${id}`, { purpose: 'Audit' }));

  const response = await supervisor.patch(`/visits/${id}`, {
    destination: 'Level 2',
    expectedValues: { destination: 'Lobby' },
  });

  expect(response.body.conflict).toMatchObject({
    currentValues: { destination: 'Level 9' },
    changedByName: 'Amir Rahman',
  });
});

test("a walk-in keeps a colleague's changes to visitor fields that it did not edit", async ({
  guard,
  supervisor,
}) => {
  const { id } = await createVisitor(guard, VISITOR_FIELDS);
  await getSuccessBody(
    supervisor.patch(`/visitors/${id}`, { phone: '555 0199', email: 'nd@example.com' })
  );

  const { visitor } = await createWalkIn(guard, {
    visitor: { ...VISITOR_FIELDS, id, company: 'Jurvik' },
    expectedValues: { visitor: { company: null } },
  });

  expect(visitor).toMatchObject({ phone: '555 0199', email: 'nd@example.com', company: 'Jurvik' });
});

test('a check-in that replaces an unseen edit succeeds and is on the review list', async ({
  guard,
  supervisor,
}) => {
  const booking = await createBooking(guard);
  await getSuccessBody(supervisor.patch(`/visits/${booking.id}`, { destination: 'Level 9' }));

  const response = await guard.post(`/visits/${booking.id}/check-in`, {
    destination: 'Level 2',
    expectedValues: { destination: 'Lobby' },
  });

  expect(response.body).toMatchObject({ status: 'on_site', destination: 'Level 2' });
  expect(await listReviewCauses(supervisor, booking)).toEqual(['replaced_edit']);
});
