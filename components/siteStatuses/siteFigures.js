import {
  countPatrolResults,
  isContactOverdue,
  RECENT_PATROL_HOUR_COUNT,
} from '@gatebook/domain/siteStatuses';
import { isUnderstaffed } from '@gatebook/domain/staffing';
import { MINUTE_MS } from '@gatebook/domain/time';

import { formatCount } from '../../utils/text';

/**
 * @typedef {object} FigureValue
 * @property {string} [text]
 * @property {{label: string, tone: string}} [badge] For a value that needs attention.
 * @property {string[]} [patrolStatuses]
 */

function describeGuards(status) {
  const { presentCount, requiredCount } = status;
  if (requiredCount === 0) return { text: String(presentCount) };
  const text = `${presentCount} of ${requiredCount}`;
  return isUnderstaffed(status) ? { badge: { label: text, tone: 'red' } } : { text };
}

function describePatrols(status) {
  const patrolStatuses = status.recentPatrolStatuses;
  if (patrolStatuses.length === 0) return { text: 'None due' };
  const { onTimeCount, lateCount, failedCount } = countPatrolResults(status);
  const resultCount = onTimeCount + lateCount + failedCount;
  const text = resultCount > 0 ? `${onTimeCount} of ${resultCount} on time` : 'None finished yet';
  return { text, patrolStatuses };
}

function describeReviewItems({ reviewItemCount, criticalItemCount }) {
  if (criticalItemCount === 0) return { text: String(reviewItemCount) };
  return {
    badge: { label: `${criticalItemCount} critical`, tone: 'red' },
    text: reviewItemCount > criticalItemCount ? `of ${reviewItemCount}` : undefined,
  };
}

function formatAge(timestamp, now) {
  const minuteCount = Math.floor((Date.parse(now) - Date.parse(timestamp)) / MINUTE_MS);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return 'Now';
  if (hourCount < 1) return `${minuteCount} min ago`;
  if (hourCount < 24) return `${hourCount} h ago`;
  return `${formatCount(Math.floor(hourCount / 24), 'day')} ago`;
}

function describeLastContact(status, now) {
  const text = status.lastContactAt ? formatAge(status.lastContactAt, now) : 'Never';
  return isContactOverdue(status, now) ? { badge: { label: text, tone: 'amber' } } : { text };
}

/**
 * In the order of the table's columns. `getValue(status, now)` returns a FigureValue, and `screen`
 * shows the figure's records.
 */
export const SITE_FIGURES = {
  guards: { label: 'Guards', getValue: describeGuards, screen: 'OnShift' },
  visitors: {
    label: 'Visitors',
    getValue: ({ onSiteVisitCount }) => ({ text: String(onSiteVisitCount) }),
    screen: 'OnSiteVisits',
  },
  patrols: {
    label: `Rounds, last ${RECENT_PATROL_HOUR_COUNT} hours`,
    getValue: describePatrols,
    textVariant: 'secondary',
    screen: 'ScheduledPatrols',
  },
  reviewItems: {
    label: 'To review',
    getValue: describeReviewItems,
    screen: 'ReviewList',
    // The list spans sites, and has its own filter.
    siteParameter: 'siteId',
  },
  lastContact: { label: 'Last contact', getValue: describeLastContact, screen: 'Devices' },
};
