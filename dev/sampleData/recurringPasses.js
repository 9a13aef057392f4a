import { getSiteDate } from './dailyReports.js';

const SAMPLE_GROUP_NAME = 'Lift service crew';

const GROUP_MEMBER_NAMES = ['Ana Costa', 'Bilal Karim', 'Chen Wei', 'Dmytro Koval'];

/** A pass that is valid from yesterday for three weeks. */
export function buildRecurringPass(site, fullName, fields) {
  return {
    siteId: site.id,
    visitor: { fullName, company: 'Apex Lifts' },
    hostName: 'Omar Haddad',
    purpose: 'Lift service',
    destination: 'Plant room',
    firstDate: getSiteDate(site, -1),
    lastDate: getSiteDate(site, 19),
    ...fields,
  };
}

export function buildPassEntry(pass, fields) {
  const { id: recurringPassId, siteId, visitorId, hostName, purpose, destination, vehicle } = pass;
  const details = { hostName, purpose, destination, vehicle };
  return { siteId, status: 'on_site', recurringPassId, visitorId, ...details, ...fields };
}

export async function seedRecurringPasses({ site, supervisor }) {
  const createPass = (fullName, fields) =>
    supervisor.post('/recurring-passes', buildRecurringPass(site, fullName, fields));
  const groupFields = { groupName: SAMPLE_GROUP_NAME, arrivalTime: '22:30' };
  for (const fullName of GROUP_MEMBER_NAMES) await createPass(fullName, groupFields);
  await createPass(null, {
    visitor: { fullName: 'Ingrid Solheim', phone: '+60 12-555 0177', company: 'Fernleaf Gardens' },
    hostName: 'Lena Fischer',
    purpose: 'Plant care',
    destination: 'Atrium',
    vehicle: { plate: 'VGR 2210', type: 'van' },
    weekdays: [1, 3, 5],
  });
}
