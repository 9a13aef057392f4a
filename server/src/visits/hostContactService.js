import { assessDeviceTime } from '@gatebook/domain/time';
import { randomUUID } from 'node:crypto';

import { flagRecord } from '../review/service.js';
import { insertHostContactAttempt } from './hostContactQueries.js';
import { lockSiteVisit, recordVisitAudit } from './writeSteps.js';

export async function recordHostContactAttempt(db, user, visitId, { id, outcome, attemptedAt }) {
  const visit = await lockSiteVisit(db, user, visitId);
  const attemptTime = assessDeviceTime(attemptedAt);
  await insertHostContactAttempt(db, {
    id: id ?? randomUUID(),
    visitId: visit.id,
    guardId: user.id,
    outcome,
    attemptedAt: attemptTime.at,
  });
  await recordVisitAudit(db, user, {
    action: 'contact_host',
    oldValues: visit,
    newValues: { hostContactOutcome: outcome, observedAt: attemptTime.at },
  });
  await flagRecord(db, user, 'visit', visit.id, attemptTime);
}
