import { MINUTES_PER_DAY } from '@gatebook/domain/time';

import { listSiteItems } from '../../localServer/apiSession.js';
import { getSiteDate } from '../dailyReports.js';
import { addMinutesToNow } from '../time.js';
import { buildBooking, buildDelayedCheckIn } from '../visitBuilders.js';

const IMPORTED_NAMES = ['Aiko Mori', 'Lucas Ferreira', 'Nadia Petrova'];

function createBooking({ site, guard }, fullName, minuteCount, fields) {
  const scheduledAt = addMinutesToNow(minuteCount);
  const details = { visitor: { fullName }, purpose: 'Meeting', scheduledAt, ...fields };
  return guard.post('/visits', buildBooking(site, fullName, details));
}

/** A booking with a listed host, edits by two users, and two attempts to reach the host. */
async function seedEditedBooking(staffedSite) {
  const { guard, supervisor } = staffedSite;
  const hosts = await listSiteItems(guard, '/hosts');
  const host = hosts.find(({ fullName }) => fullName === 'Lena Fischer');
  const { id } = await createBooking(staffedSite, 'Olivia Brandt', 15, {
    hostId: host.id,
    hostName: host.fullName,
  });
  const path = `/visits/${id}`;
  await guard.patch(path, { destination: host.destination });
  await supervisor.patch(path, { gateNote: 'Call the host before she goes up' });
  for (const outcome of ['no_answer', 'told']) {
    await guard.post(`${path}/host-contact-attempts`, { outcome });
  }
}

/** Two cancelled bookings, of which a device without a connection has checked one in. */
async function seedCancelledBookings(staffedSite) {
  const { guard, supervisor } = staffedSite;
  const unusedBooking = await createBooking(staffedSite, 'Samuel Adeyemi', 90);
  const usedBooking = await createBooking(staffedSite, 'Irene Castillo', -20);
  for (const { id } of [unusedBooking, usedBooking]) await supervisor.post(`/visits/${id}/cancel`);
  const checkIn = { checkInAt: usedBooking.scheduledAt };
  await guard.post('/visits/delayed-check-ins', buildDelayedCheckIn(usedBooking, checkIn));
}

/** Imports tomorrow's bookings. Nothing changes them afterwards, so an undo deletes them all. */
function importBookings({ site, guard }) {
  const rows = IMPORTED_NAMES.map(
    (fullName) => `${fullName},Priya Nair,Workshop,Level 9,${getSiteDate(site, 1)},09:30`
  );
  const csvText = ['Name,Host,Purpose,Destination,Date,Time', ...rows].join('\n');
  const formData = new FormData();
  formData.append('siteId', site.id);
  formData.append('file', new Blob([csvText]), 'workshop.csv');
  return guard.post('/visits/import', formData);
}

export async function seedBookings(staffedSite) {
  await seedEditedBooking(staffedSite);
  await seedCancelledBookings(staffedSite);
  // A no-show.
  await createBooking(staffedSite, 'Marco Bellini', -MINUTES_PER_DAY);
  await importBookings(staffedSite);
}
