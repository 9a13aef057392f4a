import { ERASED_NAME } from '@gatebook/domain/erasure';
import { normalizeSearchText } from '@gatebook/domain/search';

import { logRecordChanges } from '../changeLog/writeTransaction.js';
import { clearRequestHashes } from '../http/idempotency.js';
import * as queries from './queries.js';

/** Keeps a device that was offline during an erasure from storing the values again. */
export async function redactErasedPeople(db, { id: rollCallId, siteId }, people) {
  const personIds = people.map(({ id }) => id);
  const visitors = await queries.lockVisitorsForShare(db, siteId, personIds);
  const hasUnlistedPerson = people.some(({ kind }) => kind === 'unlisted');
  const unlistedPeople = hasUnlistedPerson ? await queries.selectUnlistedPeople(db, siteId) : [];
  const erasedIds = [
    ...visitors.filter(({ erasedAt }) => erasedAt),
    ...unlistedPeople.filter(({ fullName }) => fullName === ERASED_NAME),
  ].map(({ id }) => id);
  if (personIds.some((id) => erasedIds.includes(id))) await clearRequestHashes(db, [rollCallId]);
  return people.map((person) =>
    erasedIds.includes(person.id) ? { ...person, fullName: ERASED_NAME, company: null } : person
  );
}

/**
 * A person whom a guard added to a roll call has no visitor ID, and so is matched by name.
 *
 * @param {import('../erasure/visitorHistory.js').VisitorHistory} history
 */
export async function listRollCallEntries(db, { visitor: { siteId }, visitorIds, identities }) {
  const names = identities
    .map(({ fullName }) => normalizeSearchText(fullName ?? ''))
    .filter(Boolean);
  const unlistedIds = (await queries.selectUnlistedPeople(db, siteId))
    .filter(({ fullName }) => names.includes(normalizeSearchText(fullName)))
    .map((person) => person.id);
  return queries.selectVisitorEntries(db, { siteId, visitorIds, unlistedIds });
}

/** With `cutoffAt`, it keeps a person of the same name whom a guard has added since. */
export async function eraseRollCallEntries(db, history, cutoffAt) {
  const isKept = ({ kind, startedAt }) => cutoffAt && kind === 'unlisted' && startedAt >= cutoffAt;
  const entries = (await listRollCallEntries(db, history)).filter((entry) => !isKept(entry));
  const entryIds = entries.map(({ id }) => id);
  const rollCallIds = entries.map(({ rollCallId }) => rollCallId);
  await queries.eraseEntries(db, entryIds);
  await clearRequestHashes(db, rollCallIds);
  logRecordChanges(db, history.visitor.siteId, 'roll-call-entries', entryIds);
}
