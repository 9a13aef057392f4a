import { ERASED_NAME } from '@gatebook/domain/erasure';
import { normalizeSearchText } from '@gatebook/domain/search';

import { logRecordChanges } from '../changeLog/writeTransaction.js';
import * as queries from './queries.js';

/** Keeps a device that was offline during an erasure from storing the values again. */
export async function redactErasedPeople(db, siteId, people) {
  const personIds = people.map(({ id }) => id);
  const visitors = await queries.lockVisitors(db, siteId, personIds);
  const hasUnlistedPerson = people.some(({ kind }) => kind === 'unlisted');
  const unlistedPeople = hasUnlistedPerson ? await queries.selectUnlistedPeople(db, siteId) : [];
  const erasedIds = [
    ...visitors.filter(({ erasedAt }) => erasedAt),
    ...unlistedPeople.filter(({ fullName }) => fullName === ERASED_NAME),
  ].map(({ id }) => id);
  return people.map((person) =>
    erasedIds.includes(person.id) ? { ...person, fullName: ERASED_NAME, company: null } : person
  );
}

/**
 * A person whom a guard added to a roll call has no visitor ID, and so is matched by name.
 *
 * @param {{fullName?: string}[]} identities The visitor's current and earlier names.
 */
export async function eraseRollCallPeople(db, { id, siteId }, identities) {
  const names = identities
    .map(({ fullName }) => normalizeSearchText(fullName ?? ''))
    .filter(Boolean);
  const unlistedIds = (await queries.selectUnlistedPeople(db, siteId))
    .filter(({ fullName }) => names.includes(normalizeSearchText(fullName)))
    .map((person) => person.id);
  const entryIds = await queries.eraseEntries(db, { id, siteId }, unlistedIds);
  logRecordChanges(db, siteId, 'roll-call-entries', entryIds);
}
