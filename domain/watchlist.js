import { replaceLookAlikeLetters } from './characters.js';
import { buildPersonNameKeys, isSamePersonName, isSimilarPersonName } from './personNames.js';
import { buildPhoneKey } from './phoneNumbers.js';
import { normalizeSearchText } from './search.js';

/**
 * The fields on which a visitor is matched against a watchlist entry.
 *
 * @typedef {object} Identity
 * @property {?string} [fullName]
 * @property {?string} [phone]
 * @property {?string} [email]
 * @property {?string} [plate]
 * @property {string} [visitorId]
 */

/**
 * @typedef {object} Hit
 * @property {string} entryId
 * @property {string} reason
 * @property {string[]} matchedFields
 * @property {boolean} [isNameInexact] `fullName` is in `matchedFields`, but is only similar.
 */

export const WATCHLIST_FIELDS = ['fullName', 'phone', 'email', 'plate'];
export const WATCHLIST_OUTCOMES = ['turned_away', 'admitted'];
export const WATCHLIST_MATCH_KINDS = [
  'arrival',
  'not_this_person',
  'matched_after_edit',
  'listed_on_site',
];

function buildEmailKey(email) {
  return email.split('@').map(normalizeSearchText).join('@');
}

function buildPlateKey(plate) {
  return replaceLookAlikeLetters(normalizeSearchText(plate)).replace(/o/g, '0').replace(/i/g, '1');
}

const KEY_BUILDERS = {
  fullName: buildPersonNameKeys,
  phone: (phone) => [buildPhoneKey(phone)],
  email: (email) => [buildEmailKey(email)],
  plate: (plate) => [buildPlateKey(plate)],
};

/**
 * Two identities can match only if they share a key, so entries are indexed by their keys.
 *
 * @param {Identity} identity
 */
export function buildWatchlistKeys(identity) {
  return WATCHLIST_FIELDS.filter((field) => identity[field]).flatMap((field) => {
    const keys = new Set(KEY_BUILDERS[field](identity[field]));
    return [...keys].filter(Boolean).map((key) => `${field}:${key}`);
  });
}

/** `findCandidates(identity)` of the result returns the entries that share a key with `identity`. */
export function createWatchlistIndex(initialEntries) {
  const entriesByKey = new Map();

  function addEntries(entries) {
    for (const entry of entries) {
      for (const key of buildWatchlistKeys(entry)) {
        if (!entriesByKey.has(key)) entriesByKey.set(key, []);
        entriesByKey.get(key).push(entry);
      }
    }
  }

  function findCandidates(identity) {
    return [...new Set(buildWatchlistKeys(identity).flatMap((key) => entriesByKey.get(key) ?? []))];
  }

  addEntries(initialEntries);
  return { addEntries, findCandidates };
}

/** @returns {Identity} */
export function getVisitIdentity({ visitor: { id, fullName, phone, email }, vehicle }) {
  return { visitorId: id, fullName, phone, email, plate: vehicle?.plate };
}

export function isWatchlistEntryActive(entry, timestamp) {
  return !entry.expiresAt || new Date(timestamp) <= new Date(entry.expiresAt);
}

function compareByKey(buildKey) {
  return (first, second) => buildKey(first) !== '' && buildKey(first) === buildKey(second);
}

/**
 * Returns `findWatchlistHits(entries, identity, timestamp)`, which returns a Hit for each entry that
 * is active at `timestamp` and has any value of `identity`. It omits a possible match that a guard
 * has dismissed for this visitor.
 *
 * @param isSamePhoneNumber The result of createPhoneComparator.
 */
export function createWatchlistMatcher(isSamePhoneNumber) {
  const comparators = {
    fullName: (first, second) =>
      isSamePersonName(first, second) || isSimilarPersonName(first, second),
    phone: isSamePhoneNumber,
    email: compareByKey(buildEmailKey),
    plate: compareByKey(buildPlateKey),
  };

  function buildHit(entry, identity) {
    const matchedFields = WATCHLIST_FIELDS.filter(
      (field) =>
        entry[field] && identity[field] && comparators[field](entry[field], identity[field])
    );
    const isNameInexact =
      matchedFields.includes('fullName') && !isSamePersonName(entry.fullName, identity.fullName);
    const hit = { entryId: entry.id, reason: entry.reason, matchedFields };
    return isNameInexact ? { ...hit, isNameInexact } : hit;
  }

  return function findWatchlistHits(entries, identity, timestamp) {
    return entries
      .filter((entry) => isWatchlistEntryActive(entry, timestamp))
      .flatMap((entry) => {
        const hit = buildHit(entry, identity);
        const isDismissed =
          isPossibleMatch(hit) && entry.dismissedVisitorIds?.includes(identity.visitorId);
        return hit.matchedFields.length === 0 || isDismissed ? [] : [hit];
      });
  };
}

/** Whether a Hit, or a stored match, has nothing but a similar name. */
export function isPossibleMatch({ matchedFields, isNameInexact }) {
  return Boolean(isNameInexact) && matchedFields.length === 1;
}

/** Returns those of `hits` that match on a field in which the two identities differ. */
export function filterEditedHits(hits, oldIdentity, newIdentity) {
  const isEdited = (field) => (oldIdentity[field] || null) !== (newIdentity[field] || null);
  return hits.filter((hit) => hit.matchedFields.some(isEdited));
}

/** The `watchlistAdmission` of a check-in whose `hits` are all possible matches of someone else. */
export function buildNotThisPersonAdmission(hits) {
  return { reason: 'Not this person', hits, isNotThisPerson: true };
}

/** Returns the fields that a watchlist match stores of `hits` and `identity`. */
export function summarizeWatchlistHits(hits, identity) {
  const listFieldHits = (field) => hits.filter((hit) => hit.matchedFields.includes(field));
  const matchedFields = WATCHLIST_FIELDS.filter((field) => listFieldHits(field).length > 0);
  const nameHits = listFieldHits('fullName');
  return {
    entryIds: hits.map((hit) => hit.entryId),
    entryReasons: [...new Set(hits.map((hit) => hit.reason))],
    matchedFields,
    isNameInexact: nameHits.length > 0 && nameHits.every((hit) => hit.isNameInexact),
    plate: matchedFields.includes('plate') ? identity.plate : null,
  };
}
