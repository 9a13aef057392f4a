import {
  DISPLAY_STATUS_LABELS,
  getDisplayStatus,
  isScheduledPatrolOverdue,
} from '@gatebook/domain/scheduledPatrols';

import { formatInterval, PATROL_STATUS_TONES } from '../patrol/patrolText';

const STATUS_TONES = {
  ...PATROL_STATUS_TONES,
  upcoming: 'grey',
  due: 'amber',
  overdue: 'red',
  missed: 'red',
};

/** Returns the props of a StatusBadge. */
export function getScheduledPatrolBadge(scheduledPatrol, now) {
  const status = getDisplayStatus(scheduledPatrol, now);
  return { label: DISPLAY_STATUS_LABELS[status], tone: STATUS_TONES[status] };
}

/** Returns text such as "Due 22:00, in 6 min" for a scheduled patrol that can still start. */
export function formatDueTime(scheduledPatrol, now, formatTime) {
  const { dueAt } = scheduledPatrol;
  const dueText = `Due ${formatTime(dueAt)}`;
  if (now < dueAt) return `${dueText}, in ${formatInterval(now, dueAt)}`;
  if (!isScheduledPatrolOverdue(scheduledPatrol, now)) return `${dueText}, start now`;
  return `${dueText}, ${formatInterval(dueAt, now)} late`;
}
