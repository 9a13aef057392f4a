import { hasRole } from './roles.js';

/** Most serious first. An item has the priority of its most serious cause. */
export const REVIEW_PRIORITIES = ['critical', 'high', 'normal', 'low'];

/** The priority of a cause that is not in PRIORITY_BY_CAUSE. */
export const DEFAULT_REVIEW_PRIORITY = 'normal';

export const PRIORITY_BY_CAUSE = {
  critical: 'critical',
  admitted_unchecked: 'critical',
  matched_after_edit: 'critical',
  listed_on_site: 'critical',

  high: 'high',
  overdue: 'high',
  turned_away: 'high',
  admitted: 'high',
  long_shift: 'high',
  mock_location: 'high',
  link_down: 'high',

  clock_skew: 'low',
  delayed_sync: 'low',
  low_accuracy: 'low',
  on_site_not_notified: 'low',
  completed_not_notified: 'low',
};

// A long shift needs its hours confirmed, a change of hours a check by someone else, and a text
// that was sent after an erasure a check by an admin.
const INDIVIDUALLY_REVIEWED_CAUSES = ['long_shift', 'own_change', 'sent_after_erasure'];

export function canMarkInBulk(cause) {
  return !INDIVIDUALLY_REVIEWED_CAUSES.includes(cause);
}

/** `sent_after_erasure` requires an admin, since only that role can erase a name. */
export function canRoleMarkCauses(user, causes) {
  return !causes.includes('sent_after_erasure') || hasRole(user, 'admin');
}

/** @param {{itemCount: number}[]} counts */
export function sumItemCounts(counts) {
  return counts.reduce((sum, { itemCount }) => sum + itemCount, 0);
}
