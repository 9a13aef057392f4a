import { findPassProblem } from '@gatebook/domain/recurringPasses';
import { formatWeekdays } from '@gatebook/domain/weeklyWindows';

import { formatCount, joinParts } from '../../utils/text';

export const GROUP_BADGE = { label: 'Group', tone: 'violet' };

const VALID_BADGE = { label: 'Valid today', tone: 'indigo' };
const PROBLEM_BADGES = {
  pass_not_yet_valid: { label: 'Not valid yet', tone: 'amber' },
  pass_wrong_weekday: { label: 'Not valid today', tone: 'amber' },
  pass_expired: { label: 'Expired', tone: 'red' },
  pass_revoked: { label: 'Revoked', tone: 'red' },
};

export function getPassBadge(pass, today) {
  const badge = PROBLEM_BADGES[findPassProblem(pass, today)] ?? VALID_BADGE;
  return { ...badge, isPending: pass.isPending };
}

export function formatPersonCount(count) {
  return formatCount(count, 'person', 'people');
}

export function formatPassCount(count) {
  return formatCount(count, 'pass', 'passes');
}

/** @param siteTime The result of useSiteTime. */
export function describeValidity({ firstDate, lastDate, weekdays }, { formatDate }) {
  return joinParts(
    `${formatDate(firstDate)} to ${formatDate(lastDate)}`,
    weekdays && formatWeekdays(weekdays)
  );
}

/** Returns why `pass` does not admit its holder today, or null when it does. */
export function describePassProblem(pass, { today, getDate, formatDate }) {
  const subject = `The pass of ${pass.visitor.fullName}`;
  switch (findPassProblem(pass, today)) {
    case 'pass_revoked':
      return `${subject} was revoked on ${formatDate(getDate(pass.revokedAt))}`;
    case 'pass_expired':
      return `${subject} has expired. Its last day was ${formatDate(pass.lastDate)}`;
    case 'pass_not_yet_valid':
      return `${subject} is not valid until ${formatDate(pass.firstDate)}`;
    case 'pass_wrong_weekday':
      return `${subject} is not valid today, only ${formatWeekdays(pass.weekdays)}`;
    default:
      return null;
  }
}
