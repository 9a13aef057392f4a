import { isSamePhoneNumber, parsePhoneCandidates } from './phoneNumbers.js';
import { normalizeSearchText } from './search.js';

/**
 * The fields on which a visitor is matched against a watchlist entry.
 *
 * @typedef {{fullName?: ?string, phone?: ?string, email?: ?string, plate?: ?string}} Identity
 */

export const WATCHLIST_FIELDS = ['fullName', 'phone', 'email', 'plate'];
export const WATCHLIST_OUTCOMES = ['turned_away', 'admitted'];

const WORD_SEPARATOR_PATTERN = /[^\p{L}\p{N}\p{M}]+/u;

/**
 * The sorted words match any word order. The rotations match a family name at either end when the
 * words are also divided differently, as in "Tan Wei Ming" and "Weiming Tan".
 */
function buildNameVariants(fullName) {
  const words = fullName.split(WORD_SEPARATOR_PATTERN).map(normalizeSearchText).filter(Boolean);
  const rotations = words.map((_word, index) => [...words.slice(index), ...words.slice(0, index)]);
  return [[...words].sort(), ...rotations].map((orderedWords) => orderedWords.join(''));
}

const VARIANT_BUILDERS = {
  fullName: buildNameVariants,
  phone: (phone) => parsePhoneCandidates(phone).map(({ nationalNumber }) => nationalNumber),
  email: (email) => [email.split('@').map(normalizeSearchText).join('@')],
  plate: (plate) => [normalizeSearchText(plate)],
};

function buildFieldKeys(identity, field) {
  const variants = identity[field] ? VARIANT_BUILDERS[field](identity[field]) : [];
  return [...new Set(variants)].filter(Boolean).map((variant) => `${field}:${variant}`);
}

/**
 * Two identities can match only if they share a key, so the server indexes entries by their keys.
 *
 * @param {Identity} identity
 */
export function buildWatchlistKeys(identity) {
  return WATCHLIST_FIELDS.flatMap((field) => buildFieldKeys(identity, field));
}

/** @returns {Identity} */
export function getVisitIdentity({ visitor: { fullName, phone, email }, vehicle }) {
  return { fullName, phone, email, plate: vehicle?.plate };
}

export function isWatchlistEntryActive(entry, timestamp) {
  return !entry.expiresAt || new Date(timestamp) <= new Date(entry.expiresAt);
}

/**
 * Returns a hit for each entry that is active at `timestamp` and has any value of `identity`.
 *
 * @param {Identity} identity
 * @returns {{entryId: string, reason: string, matchedFields: string[]}[]}
 */
export function findWatchlistHits(entries, identity, timestamp) {
  const identityKeys = new Set(buildWatchlistKeys(identity));
  const isFieldMatch = (entry, field) =>
    buildFieldKeys(entry, field).some((key) => identityKeys.has(key)) &&
    // A phone key omits the country code.
    (field !== 'phone' || isSamePhoneNumber(entry.phone, identity.phone));

  return entries
    .filter((entry) => isWatchlistEntryActive(entry, timestamp))
    .map((entry) => ({
      entryId: entry.id,
      reason: entry.reason,
      matchedFields: WATCHLIST_FIELDS.filter((field) => isFieldMatch(entry, field)),
    }))
    .filter((hit) => hit.matchedFields.length > 0);
}

/** Returns the fields that a watchlist match stores of `hits` and `identity`. */
export function summarizeWatchlistHits(hits, identity) {
  const matchedFields = WATCHLIST_FIELDS.filter((field) =>
    hits.some((hit) => hit.matchedFields.includes(field))
  );
  return {
    entryIds: hits.map((hit) => hit.entryId),
    entryReasons: [...new Set(hits.map((hit) => hit.reason))],
    matchedFields,
    plate: matchedFields.includes('plate') ? identity.plate : null,
  };
}
