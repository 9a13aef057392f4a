import { assessDeviceTime } from '@gatebook/domain/time';
import { randomUUID } from 'node:crypto';

import { flagRecord } from '../review/service.js';
import { insertHostContactAttempt } from './hostContactQueries.js';
import { findArrivalId } from './stayQueries.js';
import { lockSiteVisit, recordVisitAudit } from './writeSteps.js';

/** An offline device names the booking, also when its delayed check-in created another visit. */
export async function resolveContactedVisitId(db, _user, id, { attemptedAt }) {
  return (await findArrivalId(db, id, assessDeviceTime(attemptedAt).at)) ?? id;
}

export async function recordHostContactAttempt(db, user, visitId, { id, outcome, attemptedAt }) {
  const visit = await lockSiteVisit(db, user, visitId);
  const attemptTime = assessDeviceTime(attemptedAt);
  await insertHostContactAttempt(db, {
    id: id ?? randomUUID(),
    visitId,
    guardId: user.id,
    outcome,
    attemptedAt: attemptTime.at,
  });
  await recordVisitAudit(db, user, {
    action: 'contact_host',
    oldValues: visit,
    newValues: { hostContactOutcome: outcome, observedAt: attemptTime.at },
  });
  await flagRecord(db, user, 'visit', visitId, attemptTime);
}
