import { isPossibleMatch, WATCHLIST_FIELDS } from '@gatebook/domain/watchlist';

const FIELD_LABELS = { fullName: 'name', phone: 'phone', email: 'email', plate: 'plate' };

const OUTCOME_BADGES = {
  turned_away: { label: 'Turned away', tone: 'grey' },
  admitted: { label: 'Admitted with a reason', tone: 'violet' },
};
const FLAGGED_BADGE = { label: 'Admitted without a warning', tone: 'red' };
const KIND_BADGES = {
  not_this_person: { label: 'Not this person', tone: 'grey' },
  matched_after_edit: { label: 'Matched after an edit', tone: 'red' },
  listed_on_site: { label: 'Listed while on site', tone: 'red' },
};

export function getMatchBadge({ outcome, kind, isFlagged, isPending }) {
  const badge = KIND_BADGES[kind] ?? (isFlagged ? FLAGGED_BADGE : OUTCOME_BADGES[outcome]);
  return { ...badge, isPending };
}

/** @param {object[]} hits Hits or stored matches. One that is exact decides the result. */
export function getMatchHeading(hits) {
  return hits.every(isPossibleMatch)
    ? { title: 'Possible match', tone: 'amber', icon: 'help-circle-outline' }
    : { title: 'Watchlist match', tone: 'red', icon: 'hand-left-outline' };
}

/** @param hit A hit or a stored match. */
export function describeMatchedFields({ matchedFields, isNameInexact }) {
  const sameFieldsText = matchedFields
    .filter((field) => field !== 'fullName' || !isNameInexact)
    .map((field) => FIELD_LABELS[field])
    .join(' and ');
  if (!isNameInexact) return `Same ${sameFieldsText}`;
  return sameFieldsText ? `Similar name, same ${sameFieldsText}` : 'Similar name';
}

/** Returns the non-empty values of `fullName`, `phone`, `email` and `plate`. */
export function getEntryValues(entry) {
  return WATCHLIST_FIELDS.map((field) => entry[field]).filter(Boolean);
}
