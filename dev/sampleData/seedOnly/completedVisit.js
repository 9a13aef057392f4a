import { addMinutes } from '@gatebook/domain/time';

import { addMinutesToNow } from '../time.js';
import { buildWalkIn } from '../visitBuilders.js';

/**
 * Records a walk-in and its check-out through the API, and returns the visit.
 *
 * @param {object} fields Those of `POST /visits`, with a `visitor` who has a contact.
 * @param {{checkInMinutesAgo: number, stayMinutes: number}} times
 */
export async function recordCompletedVisit({ site, guard }, fields, times) {
  const checkInAt = addMinutesToNow(-times.checkInMinutesAgo);
  const checkOutAt = addMinutes(checkInAt, times.stayMinutes);
  const walkIn = buildWalkIn(site, fields.visitor.fullName, { ...fields, checkInAt });
  const { id } = await guard.post('/visits', walkIn);
  return guard.post(`/visits/${id}/check-out`, { checkOutAt });
}
