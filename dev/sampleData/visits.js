import { addMinutesToNow } from './time.js';
import { buildBooking, buildCarParkingRule, SAMPLE_CAR } from './visitBuilders.js';

const SAMPLE_VAN = { plate: 'BKL 907', type: 'van', colour: 'Blue' };

// Name, company, host, purpose, destination, arrival and departure in minutes from now, vehicle.
// prettier-ignore
const SAMPLE_VISITS = [
  ['Siti Aminah', 'Pos Kilat', 'Omar Haddad', 'Delivery', 'Dock 2', -340, -325, SAMPLE_VAN],
  ['Mateusz Wójcik', 'Vertex Lifts', 'Lena Fischer', 'Maintenance', 'Roof', -300, -110, { plate: 'VDA 3310', type: 'car' }],
  ['Nguyễn Thị Lan', 'Lotus Audit', 'Priya Nair', 'Meeting', 'Level 9', -240, -150],
  ['Noemí Díaz', 'Brightline Electrical', 'Lena Fischer', 'Maintenance', 'Level 4', -129, null, SAMPLE_CAR],
  ['Tan Wei Ming', 'Straits Freight', 'Omar Haddad', 'Delivery', 'Dock 2', -85],
  ['Grace Okafor', 'Meridian Legal', 'Lena Fischer', 'Meeting', 'Level 4', -50],
  ['Hannah Lindqvist', null, 'Priya Nair', 'Interview', 'Level 9', 30],
  ['Kofi Mensah', 'Nordfrakt', 'Omar Haddad', 'Delivery', 'Dock 2', 60, null, SAMPLE_VAN],
  ['Yuki Tanaka', 'Hikari Design', 'Priya Nair', 'Meeting', 'Level 9', 150],
  ['Elif Yıldız', 'Anatolia Foods', 'Omar Haddad', 'Meeting', 'Level 2', 1500],
];

async function seedVisit({ site, guard }, sampleVisit, index) {
  const [fullName, company, hostName, purpose, destination, arrival, departure, vehicle] =
    sampleVisit;
  const visitor = { fullName, company, phone: `+60 12-555 01${40 + index}` };
  const scheduledAt = addMinutesToNow(arrival);
  const { id } = await guard.post(
    '/visits',
    buildBooking(site, fullName, { visitor, hostName, purpose, destination, scheduledAt, vehicle })
  );
  if (arrival < 0) await guard.post(`/visits/${id}/check-in`, { checkInAt: scheduledAt });
  if (departure)
    await guard.post(`/visits/${id}/check-out`, { checkOutAt: addMinutesToNow(departure) });
}

export async function seedVisits(staffedSite) {
  const { site, supervisor } = staffedSite;
  const { items: rules } = await supervisor.get('/parking-rules', { params: { siteId: site.id } });
  if (rules.length === 0) await supervisor.post('/parking-rules', buildCarParkingRule(site));
  for (const [index, sampleVisit] of SAMPLE_VISITS.entries())
    await seedVisit(staffedSite, sampleVisit, index);
}
