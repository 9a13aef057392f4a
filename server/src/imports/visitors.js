import { normalizeSearchText } from '@gatebook/domain/search';
import { hasContact } from '@gatebook/domain/visitFields';
import { randomUUID } from 'node:crypto';

import { recordCreationAudits } from '../audit/recordAudit.js';
import { logRecordChanges } from '../changeLog/writeTransaction.js';
import { isDuplicatePhone, normalizePhone } from './cells/contacts.js';
import { buildNameMatchKey } from './cells/names.js';
import * as queries from './queries.js';

export function buildVisitorKey({ fullName, phone, email, company }) {
  return JSON.stringify([
    buildNameMatchKey(fullName),
    phone && normalizePhone(phone),
    email?.toLowerCase(),
    company && normalizeSearchText(company),
  ]);
}

export function buildNameAndHostKey({ visitor, hostName }) {
  return `${buildNameMatchKey(visitor.fullName)} ${buildNameMatchKey(hostName)}`;
}

/** Two people can share a name. A detail that both records have, and that differs, shows it. */
export function isPossiblySameVisitor({ visitor }, { visitor: otherVisitor }) {
  const isSameText = (first, second) => normalizeSearchText(first) === normalizeSearchText(second);
  const isCompatible = (first, second, isEqual) => !first || !second || isEqual(first, second);
  return (
    isCompatible(visitor.phone, otherVisitor.phone, isDuplicatePhone) &&
    isCompatible(visitor.email, otherVisitor.email, isSameText) &&
    isCompatible(visitor.company, otherVisitor.company, isSameText)
  );
}

/** Gives each booking or pass its values, and those of its visitor, before any edit as `original`. */
export async function addOriginalValues(db, records) {
  const recordIds = records.flatMap((record) => [record.id, record.visitorId]);
  const editedIds = await queries.selectEditedIds(db, recordIds);
  const valuesById = await queries.selectOriginalValues(db, editedIds);
  // An edit can have given a booking to a different visitor.
  const firstVisitorIds = [...valuesById.values()]
    .map(({ visitorId }) => visitorId)
    .filter(Boolean);
  const firstVisitorsById = await queries.selectOriginalValues(db, firstVisitorIds);
  return records.map((record) => {
    const values = valuesById.get(record.id) ?? record;
    const visitor = firstVisitorsById.get(values.visitorId) ?? valuesById.get(values.visitorId);
    return { ...record, original: { ...values, visitor: visitor ?? record.visitor } };
  });
}

/**
 * Returns the saved visitor for each of `fileVisitors`. A visitor is reused only when they have a
 * contact and their name, phone, email and company all match.
 */
export async function saveVisitors(db, user, siteId, fileVisitors) {
  const similarVisitors = await queries.lockSimilarVisitors(
    db,
    siteId,
    fileVisitors.filter(hasContact)
  );
  const visitorsByKey = new Map(
    similarVisitors.map((visitor) => [buildVisitorKey(visitor), visitor])
  );
  const newVisitors = [];
  const reusedIds = [];

  const visitors = fileVisitors.map((fields) => {
    const key = buildVisitorKey(fields);
    if (hasContact(fields) && visitorsByKey.has(key)) {
      reusedIds.push(visitorsByKey.get(key).id);
    } else {
      visitorsByKey.set(key, { ...fields, id: randomUUID(), siteId });
      newVisitors.push(visitorsByKey.get(key));
    }
    return visitorsByKey.get(key);
  });

  await queries.updateVisitorsLastUsedAt(db, reusedIds);
  logRecordChanges(db, siteId, 'visitors', reusedIds);
  await queries.insertVisitors(db, newVisitors);
  await recordCreationAudits(db, user, 'visitor', newVisitors);
  return visitors;
}
