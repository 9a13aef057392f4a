import { formatIncidentReference } from '@gatebook/domain/incidents';
import { hasRole } from '@gatebook/domain/roles';
import { assessDeviceTime, clampEndTime } from '@gatebook/domain/time';
import { randomUUID } from 'node:crypto';

import { findDeletedRecord } from '../audit/deletedRecords.js';
import { requireSiteRecord } from '../http/authorization.js';
import { clearRequestHashes } from '../http/idempotency.js';
import { flagRecord } from '../review/service.js';
import { createNote } from '../siteLog/service.js';
import { findIncident, insertComment, lockIncident } from './queries.js';
import { flagLateAddition, saveIncidentChanges } from './service.js';

async function saveCommentAsNote(db, user, incidentId, { id, text, createdAt }) {
  const incident = requireSiteRecord(user, await findDeletedRecord(db, 'incident', incidentId));
  const noteText = `${formatIncidentReference(incident)} (deleted): ${text}`;
  await createNote(db, user, id, { siteId: incident.siteId, text: noteText, createdAt });
  // The request's hash is stored under `incidentId`, where a redaction of the note would miss it.
  await clearRequestHashes(db, [incidentId]);
}

/** An observation: a closed incident accepts it, and that of a deleted one goes to the site log. */
export async function addComment(db, user, incidentId, { id = randomUUID(), text, createdAt }) {
  const incident = await lockIncident(db, incidentId);
  if (!incident) {
    await saveCommentAsNote(db, user, incidentId, { id, text, createdAt });
    return;
  }
  requireSiteRecord(user, incident);
  const commentTime = assessDeviceTime(createdAt);
  const at = clampEndTime(incident.createdAt, commentTime.at);
  await insertComment(db, incident, { id, authorId: user.id, text, createdAt: at });
  const changes = { commentText: text, at };
  await saveIncidentChanges(db, user, { action: 'add_comment', incident, changes });
  await flagRecord(db, user, 'incident', incidentId, commentTime);
  if (incident.status === 'closed' && !hasRole(user, 'supervisor')) {
    await flagLateAddition(db, user, incidentId);
  }
}

export async function getIncidentUnlessDeleted(db, user, id) {
  const incident = await findIncident(db, id);
  return incident && requireSiteRecord(user, incident);
}
