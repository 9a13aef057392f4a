import {
  getCompletionStatus,
  getPatrolDeadline,
  getUnscannedCheckpoints,
  isPatrolOverdue,
  PATROL_STATUS_LABELS,
} from '@gatebook/domain/patrols';
import { MINUTE_MS } from '@gatebook/domain/time';

import { formatDuration } from '../../utils/dates';
import { formatCount } from '../../utils/text';

export const PATROL_STATUS_TONES = {
  in_progress: 'indigo',
  completed_on_time: 'green',
  completed_late: 'amber',
  incomplete: 'red',
};

/** Rounds up to a minute, so that a late patrol's duration always exceeds `maxDurationMin`. */
export function formatInterval(startAt, endAt) {
  return formatDuration(Math.ceil((Date.parse(endAt) - Date.parse(startAt)) / MINUTE_MS));
}

/** Returns the props of a StatusBadge. */
export function getPatrolBadge(session, now) {
  const { status, isPending } = session;
  if (isPatrolOverdue(session, now)) return { label: 'Overdue', tone: 'red', isPending };
  const completionStatus = getCompletionStatus(session);
  if (status === 'in_progress' && completionStatus) {
    const label = completionStatus === 'completed_late' ? 'All scanned, late' : 'All scanned';
    return { label, tone: PATROL_STATUS_TONES[completionStatus], isPending };
  }
  return { label: PATROL_STATUS_LABELS[status], tone: PATROL_STATUS_TONES[status], isPending };
}

/**
 * Returns `{text, caption}`: the interval between `now` and the deadline, or the duration of
 * `session` once it has ended or is fully scanned.
 */
export function getPatrolFigure(session, now) {
  const { startedAt, endedAt, scans } = session;
  const isFullyScanned = getUnscannedCheckpoints(session).length === 0;
  const finishedAt = isFullyScanned ? scans.at(-1).scannedAt : endedAt;
  if (finishedAt) return { text: formatInterval(startedAt, finishedAt), caption: 'taken' };

  const deadline = getPatrolDeadline(session);
  if (isPatrolOverdue(session, now)) {
    return { text: formatInterval(deadline, now), caption: 'overdue', isWarning: true };
  }
  // `now` is updated periodically, so it can be earlier than a new session's start.
  return { text: formatInterval(now > startedAt ? now : startedAt, deadline), caption: 'left' };
}

export function formatScanProgress({ scans, checkpoints }) {
  return `${scans.length} of ${checkpoints.length} scanned`;
}

export function formatCheckpointCount(checkpoints) {
  return formatCount(checkpoints.length, 'checkpoint');
}
