import { WATCHLIST_FIELDS } from '@gatebook/domain/watchlist';

const FIELD_LABELS = { fullName: 'name', phone: 'phone', email: 'email', plate: 'plate' };

const OUTCOME_BADGES = {
  turned_away: { label: 'Turned away', tone: 'grey' },
  admitted: { label: 'Admitted with a reason', tone: 'violet' },
};
const FLAGGED_BADGE = { label: 'Admitted without a warning', tone: 'red' };

export function getMatchBadge({ outcome, isFlagged, isPending }) {
  return { ...(isFlagged ? FLAGGED_BADGE : OUTCOME_BADGES[outcome]), isPending };
}

export function describeMatchedFields(matchedFields) {
  return `Same ${matchedFields.map((field) => FIELD_LABELS[field]).join(' and ')}`;
}

/** Returns the non-empty values of `fullName`, `phone`, `email` and `plate`. */
export function getEntryValues(entry) {
  return WATCHLIST_FIELDS.map((field) => entry[field]).filter(Boolean);
}
