import { listExpectedArrivals, selectNextBookings } from '../../components/visits/expectedArrivals';

// UTC+8.
const SITE_TIME = { today: '2027-01-08', timezone: 'Asia/Kuala_Lumpur' };

/** A booking whose ID is its UTC `time`. */
function buildBooking(time) {
  return { id: time, scheduledAt: `2027-01-08T${time}:00.000Z` };
}

function listIds(records) {
  return records.map(({ id }) => id);
}

test.each([
  ['08:59', ['painters', '01:00']],
  ['09:01', ['01:00', 'painters']],
  [null, ['painters', '01:00']],
])('listExpectedArrivals orders a group with arrivalTime %j as %j', (arrivalTime, expectedIds) => {
  const group = { id: 'painters', arrivalTime };

  const arrivals = listExpectedArrivals([buildBooking('01:00')], [group], SITE_TIME);

  expect(listIds(arrivals)).toEqual(expectedIds);
});

test.each([
  ['02:30', ['02:00', '03:00', '04:00', '05:00', '06:00']],
  ['06:45', ['03:00', '04:00', '05:00', '06:00', '07:00']],
])('selectNextBookings at %s returns %j', (time, expectedIds) => {
  const bookings = [1, 2, 3, 4, 5, 6, 7].map((hour) => buildBooking(`0${hour}:00`));

  const nextBookings = selectNextBookings(bookings, `2027-01-08T${time}:00.000Z`);

  expect(listIds(nextBookings)).toEqual(expectedIds);
});
