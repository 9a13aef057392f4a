import { addMinutes } from '@gatebook/domain/time';

import { recordCompletedVisit } from './completedVisit.js';
import { buildFeeCollection } from '../feeCollections.js';

// Name, phone, plate, minutes since the check-in, fields of the fee collection.
// prettier-ignore
const SAMPLE_STAYS = [
  ['Rahul Mehta', '+60 12-555 0171', 'WPK 6120', 400, { method: 'card' }],
  ['Laura Jensen', '+60 12-555 0172', 'BMN 2208', 280, { method: 'waived', waiverReason: 'Fire inspector' }],
  // Less than the fee, which puts the payment on the review list.
  ['Hassan Ali', '+60 12-555 0173', 'VCE 915', 210, { amountMinor: 2000 }],
];

function recordCarVisit(staffedSite, { fullName, phone, plate }, times) {
  const fields = { visitor: { fullName, phone }, vehicle: { plate, type: 'car' } };
  return recordCompletedVisit(staffedSite, fields, times);
}

/** A check-out that was recorded a day late. Its corrected fee is not collected. */
async function seedCorrectedVisit(staffedSite) {
  const { id, checkInAt } = await recordCarVisit(
    staffedSite,
    { fullName: 'Jonas Berg', phone: '+60 12-555 0174', plate: 'JTR 3047' },
    { checkInMinutesAgo: 2900, stayMinutes: 1380 }
  );
  await staffedSite.supervisor.post(`/visits/${id}/correct`, {
    checkOutAt: addMinutes(checkInAt, 50),
    reason: 'The check-out was forgotten. The barrier log has the time.',
  });
}

export async function seedParking(staffedSite) {
  for (const [fullName, phone, plate, checkInMinutesAgo, paymentFields] of SAMPLE_STAYS) {
    const times = { checkInMinutesAgo, stayMinutes: 100 };
    const visit = await recordCarVisit(staffedSite, { fullName, phone, plate }, times);
    // A parking rule that the site had before the seed can make the stay free.
    if (visit.parkingFeeMinor === 0) continue;
    await staffedSite.guard.post('/fee-collections', buildFeeCollection(visit, paymentFields));
  }
  await seedCorrectedVisit(staffedSite);
}
