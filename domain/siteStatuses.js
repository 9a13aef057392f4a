import { ALERT_TYPES } from './alerts.js';
import { MINUTE_MS } from './time.js';

export const RECENT_PATROL_HOUR_COUNT = 12;

/** The types that sound, most urgent first. */
export const URGENT_ALERT_TYPES = Object.keys(ALERT_TYPES).filter(
  (type) => ALERT_TYPES[type].isAudible
);

// Six missed heartbeats.
const MAX_CONTACT_AGE_MS = 30 * MINUTE_MS;

const FAILED_PATROL_STATUSES = ['overdue', 'missed', 'incomplete'];

/** A scheduled patrol that is in progress, or within its grace, is in none of the counts. */
export function countPatrolResults({ recentPatrolStatuses }) {
  const countStatuses = (statuses) =>
    recentPatrolStatuses.filter((status) => statuses.includes(status)).length;
  return {
    onTimeCount: countStatuses(['completed_on_time']),
    lateCount: countStatuses(['completed_late']),
    failedCount: countStatuses(FAILED_PATROL_STATUSES),
  };
}

/** False while nobody is on shift or required, since the site's devices can then be off. */
export function isContactOverdue({ lastContactAt, presentCount, requiredCount }, now) {
  if (presentCount === 0 && requiredCount === 0) return false;
  return !lastContactAt || new Date(now) - new Date(lastContactAt) > MAX_CONTACT_AGE_MS;
}

/** In order of precedence. A higher value is worse. */
function getSortKeys(status, now) {
  const { urgentAlert, presentCount, requiredCount } = status;
  const { lateCount, failedCount } = countPatrolResults(status);
  return [
    urgentAlert ? URGENT_ALERT_TYPES.length - URGENT_ALERT_TYPES.indexOf(urgentAlert.type) : 0,
    status.criticalItemCount,
    Number(requiredCount > 0 && presentCount === 0),
    Math.max(0, requiredCount - presentCount),
    failedCount,
    Number(isContactOverdue(status, now)),
    lateCount,
    status.reviewItemCount,
  ];
}

function compareSortKeys(firstKeys, secondKeys) {
  const index = firstKeys.findIndex((key, keyIndex) => key !== secondKeys[keyIndex]);
  return index === -1 ? 0 : secondKeys[index] - firstKeys[index];
}

/** Returns `statuses` worst first. Equal ones keep their order. */
export function sortSiteStatuses(statuses, now) {
  return statuses
    .map((status) => ({ status, keys: getSortKeys(status, now) }))
    .sort((first, second) => compareSortKeys(first.keys, second.keys))
    .map(({ status }) => status);
}
