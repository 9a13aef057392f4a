/** Most serious first. An item has the priority of its most serious cause. */
export const REVIEW_PRIORITIES = ['critical', 'high', 'normal', 'low'];

/** The priority of a cause that is not in PRIORITY_BY_CAUSE. */
export const DEFAULT_REVIEW_PRIORITY = 'normal';

export const PRIORITY_BY_CAUSE = {
  critical: 'critical',
  admitted: 'critical',
  admitted_unchecked: 'critical',

  high: 'high',
  overdue: 'high',
  turned_away: 'high',
  long_shift: 'high',
  mock_location: 'high',

  clock_skew: 'low',
  delayed_sync: 'low',
  low_accuracy: 'low',
  on_site_not_notified: 'low',
  completed_not_notified: 'low',
};

/** False for a long shift, whose hours a supervisor has to confirm or correct. */
export function canMarkInBulk(cause) {
  return cause !== 'long_shift';
}

/** @param {{itemCount: number}[]} counts */
export function sumItemCounts(counts) {
  return counts.reduce((sum, { itemCount }) => sum + itemCount, 0);
}
