import { describe, expect } from 'vitest';

import { countSiteRows, getSuccessBody } from '../support/fixtures.js';
import { importFile, NEXT_YEAR } from '../support/importFixtures.js';
import { test } from '../support/siteTest.js';
import { createBooking, listVisitorNames } from '../support/visitFixtures.js';

function importBookings(user, names, date = `${NEXT_YEAR}-04-02`) {
  const lines = names.map((name) => `${name},Priya Nair,Audit,Lobby,${date},09:30`);
  return importFile(user, 'bookings', ['Name,Host,Purpose,Destination,Date,Time', ...lines]);
}

function undoImport(user, { importId }) {
  return getSuccessBody(user.post(`/booking-imports/${importId}/undo`));
}

async function listItems(user, path, filter) {
  const { items } = await getSuccessBody(user.get(path, { siteId: user.siteIds[0], ...filter }));
  return items;
}

describe('POST /booking-imports/:id/undo', () => {
  test('deletes only the bookings of that import', async ({ guard }) => {
    const result = await importBookings(guard, ['Jonas Berg', 'Tomas Ek']);
    await importBookings(guard, ['Jonas Berg', 'Aino Virtanen']);

    expect(await undoImport(guard, result)).toMatchObject({ bookingCount: 2, removedCount: 2 });
    expect(await listVisitorNames(guard)).toEqual(['Aino Virtanen']);
  });

  test.for(
    Object.entries({
      'a check-in': (user, visit) => user.post(`/visits/${visit.id}/check-in`),
      'a cancellation': (user, visit) => user.post(`/visits/${visit.id}/cancel`),
      'an edit': (user, visit) => user.patch(`/visits/${visit.id}`, { destination: 'Roof' }),
      'an edit of its visitor': (user, visit) =>
        user.patch(`/visitors/${visit.visitorId}`, { phone: '555 0100' }),
    })
  )('keeps a booking after %s', async ([, sendChange], { supervisor }) => {
    const result = await importBookings(supervisor, ['Jonas Berg', 'Tomas Ek']);
    const [visit] = await listItems(supervisor, '/visits', { q: 'jonas' });
    await getSuccessBody(sendChange(supervisor, visit));

    await undoImport(supervisor, result);

    expect(await listVisitorNames(supervisor)).toEqual(['Jonas Berg']);
  });

  test('does not delete the visitors', async ({ guard, site }) => {
    await undoImport(guard, await importBookings(guard, ['Jonas Berg']));

    expect(await countSiteRows('visitors', site)).toBe(1);
  });

  test('returns the first result when it is repeated', async ({ guard }) => {
    const result = await importBookings(guard, ['Jonas Berg']);
    await undoImport(guard, result);

    expect(await undoImport(guard, result)).toMatchObject({ removedCount: 1 });
  });

  test('classifies the rows as new in a later import', async ({ guard }) => {
    await undoImport(guard, await importBookings(guard, ['Jonas Berg']));

    const { rows } = await importBookings(guard, ['Jonas Berg']);

    expect(rows).toMatchObject([{ status: 'new', message: null }]);
  });
});

test('GET /booking-imports lists only imports that created a booking', async ({ guard }) => {
  const { importId } = await importBookings(guard, ['Jonas Berg']);
  await importBookings(guard, ['Jonas Berg']);

  expect(await listItems(guard, '/booking-imports')).toMatchObject([
    { id: importId, createdByName: 'Amir Rahman', bookingCount: 1, removedCount: null },
  ]);
});

describe('the warning about another open booking', () => {
  test('names the time that an earlier import booked', async ({ guard }) => {
    await importBookings(guard, ['Jonas Berg']);

    const { rows } = await importBookings(guard, ['JONAS BERG'], `${NEXT_YEAR}-02-04`);

    expect(rows).toMatchObject([
      {
        status: 'new',
        message: `An earlier import also booked this visitor and host for 2 Apr ${NEXT_YEAR}, 09:30`,
      },
    ]);
  });

  test('is absent for a booking that was not imported', async ({ guard }) => {
    await createBooking(guard, { visitor: { fullName: 'Jonas Berg' }, hostName: 'Priya Nair' });

    const { rows } = await importBookings(guard, ['Jonas Berg']);

    expect(rows[0].message).toBeNull();
  });
});
