import { describe, expect } from 'vitest';

import { getSuccessBody } from '../support/fixtures.js';
import { test } from '../support/siteTest.js';
import { addMinutesToNow } from '../support/time.js';
import {
  createShift,
  createTimeEntry,
  listShifts,
  postTimeEntry,
} from '../support/timeEntryFixtures.js';

const DELAYED_FLAGS = ['delayed_sync', 'out_of_sequence'];

function sendClockOut(guard, { at, sentAt }) {
  return getSuccessBody(postTimeEntry(guard, 'out', { at }).set('Sent-At', sentAt));
}

describe('a clock-out dated before the latest clock-in', () => {
  test('keeps its time and is flagged when it was made before it', async ({ guard }) => {
    await createTimeEntry(guard, 'in');
    const at = addMinutesToNow(-0.5);

    const entry = await sendClockOut(guard, { at, sentAt: addMinutesToNow(0) });

    expect(entry).toMatchObject({ at, flags: DELAYED_FLAGS });
  });

  test('leaves the newer shift open when it was made before it', async ({ guard }) => {
    await createTimeEntry(guard, 'in');

    await sendClockOut(guard, { at: addMinutesToNow(-3), sentAt: addMinutesToNow(0) });

    expect(await listShifts(guard)).toMatchObject([{ isOpen: true }]);
  });

  test("is moved to the clock-in when its device's clock is slow", async ({ guard }) => {
    const inEntry = await createTimeEntry(guard, 'in');
    const at = addMinutesToNow(-3);

    const entry = await sendClockOut(guard, { at, sentAt: at });

    expect(entry).toMatchObject({ at: inEntry.at, flags: [] });
  });

  test('without Sent-At is not moved by more than a minute', async ({ guard }) => {
    await createTimeEntry(guard, 'in');
    const at = addMinutesToNow(-2);

    expect(await createTimeEntry(guard, 'out', { at })).toMatchObject({ at, flags: DELAYED_FLAGS });
  });

  test('is not moved past two entries', async ({ guard }) => {
    const at = addMinutesToNow(-0.1);
    await createShift(guard, addMinutesToNow(-600), addMinutesToNow(0));
    await createTimeEntry(guard, 'in');

    expect(await createTimeEntry(guard, 'out', { at })).toMatchObject({ at, flags: DELAYED_FLAGS });
  });
});

test('isDelayed flags a recent entry that is out of sequence instead of rejecting it', async ({
  guard,
}) => {
  const entry = await createTimeEntry(guard, 'out', { isDelayed: true });

  expect(entry.flags).toEqual(DELAYED_FLAGS);
});

test('a retry with another Sent-At returns the first entry', async ({ guard }) => {
  const postClockIn = (sentAt) =>
    postTimeEntry(guard, 'in').set({ 'Idempotency-Key': 'key-1', 'Sent-At': sentAt });
  const { body } = await postClockIn(addMinutesToNow(-1));

  expect(await postClockIn(addMinutesToNow(0))).toMatchObject({ status: 201, body });
});
