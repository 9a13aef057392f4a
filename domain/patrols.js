import { hasRole } from './roles.js';
import { clampEndTime, CLOCK_FLAG_LABELS, getEpochMs, MINUTE_MS } from './time.js';

// A time is a Date on the server and an ISO string in the app.

const MIN_MEAN_SCAN_INTERVAL_MS = 10_000;

export const PATROL_STATUS_LABELS = {
  in_progress: 'In progress',
  completed_on_time: 'Completed on time',
  completed_late: 'Completed late',
  incomplete: 'Incomplete',
};

export const PATROL_STATUSES = Object.keys(PATROL_STATUS_LABELS);

export const PATROL_FLAG_LABELS = {
  ...CLOCK_FLAG_LABELS,
  replaced_label: 'Old label scanned',
  scan_after_end: 'Scanned after the end',
  too_fast: 'Scanned too fast',
};
export const PATROL_FLAGS = Object.keys(PATROL_FLAG_LABELS);

export const NOT_ON_ROUTE_MESSAGE = 'Checkpoint not on this route';

/** Returns the timestamp at which `fraction` of `maxDurationMin` has elapsed. */
function getTimestampAtFraction({ startedAt, maxDurationMin }, fraction) {
  const elapsedMs = Math.round(fraction * maxDurationMin * MINUTE_MS);
  return new Date(getEpochMs(startedAt) + elapsedMs).toISOString();
}

export function getPatrolDeadline(session) {
  return getTimestampAtFraction(session, 1);
}

/** Due windows divide `maxDurationMin` evenly. They do not affect `status`. */
export function getDueWindow(session, checkpointIndex) {
  const checkpointCount = session.checkpoints.length;
  return {
    startAt: getTimestampAtFraction(session, checkpointIndex / checkpointCount),
    endAt: getTimestampAtFraction(session, (checkpointIndex + 1) / checkpointCount),
  };
}

export function isAfterDeadline(session, time) {
  return getEpochMs(time) > getEpochMs(getPatrolDeadline(session));
}

export function isAfterPatrolEnd(session, time) {
  return Boolean(session.endedAt) && getEpochMs(time) > getEpochMs(session.endedAt);
}

export function isPatrolOverdue(session, now) {
  return getPatrolOutcome(session) === 'in_progress' && isAfterDeadline(session, now);
}

/** Truncates `startedAt` to the minute, because a correction's `time` has minute precision. */
export function isDuringPatrol(session, time, now) {
  const startMinuteMs = Math.floor(getEpochMs(session.startedAt) / MINUTE_MS) * MINUTE_MS;
  const timeMs = getEpochMs(time);
  return timeMs >= startMinuteMs && timeMs <= getEpochMs(session.endedAt ?? now);
}

export function canReadPatrolSession(user, session) {
  return session.guardId === user.id || hasRole(user, 'supervisor');
}

/** @param {{id: string, qrHash: string}[]} [laterVersions] Of checkpoints, since the session began. */
export function findCheckpointByHash(session, qrHash, laterVersions = []) {
  const versions = [...session.checkpoints, ...laterVersions];
  const checkpointId = versions.find((version) => version.qrHash === qrHash)?.id;
  return session.checkpoints.find((checkpoint) => checkpoint.id === checkpointId);
}

export function findScan(session, checkpointId) {
  return session.scans.find((scan) => scan.checkpointId === checkpointId);
}

export function getUnscannedCheckpoints(session) {
  return session.checkpoints.filter((checkpoint) => !findScan(session, checkpoint.id));
}

/** Compares `scannedAt`, not request order: an offline device can send the earliest scan last. */
export function isRepeatedScan(session, { checkpointId, scannedAt }) {
  const storedScan = findScan(session, checkpointId);
  return Boolean(storedScan) && getEpochMs(storedScan.scannedAt) <= getEpochMs(scannedAt);
}

/** Null until every checkpoint is scanned. Lateness depends on `scannedAt`, not on `endedAt`. */
export function getCompletionStatus(session) {
  if (getUnscannedCheckpoints(session).length > 0) return null;
  const isLate = session.scans.some((scan) => isAfterDeadline(session, scan.scannedAt));
  return isLate ? 'completed_late' : 'completed_on_time';
}

function getPatrolStatus(session) {
  if (!session.endedAt) return 'in_progress';
  return getCompletionStatus(session) ?? 'incomplete';
}

/** The session's status, except that a fully scanned session is completed before it has ended. */
export function getPatrolOutcome(session) {
  return getCompletionStatus(session) ?? getPatrolStatus(session);
}

/** Ignores the scans that a supervisor added, whose times are estimates. */
export function isPatrolTooFast({ scans }) {
  const times = scans.filter((scan) => !scan.addedByName).map((scan) => getEpochMs(scan.scannedAt));
  if (times.length < 2) return false;
  const meanIntervalMs = (Math.max(...times) - Math.min(...times)) / (times.length - 1);
  return meanIntervalMs < MIN_MEAN_SCAN_INTERVAL_MS;
}

function applyChanges(session, changes) {
  const changedSession = { ...session, ...changes };
  return { ...changedSession, status: getPatrolStatus(changedSession) };
}

/** @param route The route version whose fields are copied into the session. */
export function buildPatrolSession(route, { id, guardId, guardName, startedAt }) {
  return {
    id,
    siteId: route.siteId,
    routeId: route.id,
    routeVersionId: route.versionId,
    routeName: route.name,
    maxDurationMin: route.maxDurationMin,
    checkpoints: route.checkpoints,
    guardId,
    guardName,
    startedAt,
    endedAt: null,
    endedBy: null,
    endedByName: null,
    status: 'in_progress',
    scans: [],
  };
}

export function applyScanRemoval(session, checkpointId) {
  const scans = session.scans.filter((scan) => scan.checkpointId !== checkpointId);
  return applyChanges(session, { scans });
}

/** Returns `session` unchanged for a repeated scan. */
export function applyScan(session, requestedScan) {
  const scannedAt = clampEndTime(session.startedAt, requestedScan.scannedAt);
  const scan = { ...requestedScan, scannedAt };
  if (isRepeatedScan(session, scan)) return session;

  const scans = [...applyScanRemoval(session, scan.checkpointId).scans, scan];
  scans.sort((first, second) => getEpochMs(first.scannedAt) - getEpochMs(second.scannedAt));
  return applyChanges(session, { scans });
}

/**
 * Returns `session` unchanged when it has already ended, with one exception: the guard's own `end`
 * replaces an end by a supervisor or by a newer session, unless `end.endedAt` is later.
 *
 * @param {{endedAt, endedBy: ?string, endedByName?: string}} end
 */
export function applyEnd(session, end) {
  const endedAt = clampEndTime(session.startedAt, end.endedAt);
  const isFirstEndByGuard = end.endedBy === session.guardId && session.endedBy !== session.guardId;
  if (session.endedAt && !isFirstEndByGuard) return session;
  if (isAfterPatrolEnd(session, endedAt)) return session;
  return applyChanges(session, { ...end, endedAt });
}

/**
 * Ends the session with the earlier `startedAt` at the other's `startedAt`, since a guard can have
 * only one open session. It is `newSession` when an offline device sends its start late. Returns
 * `[openSession, newSession]`.
 */
export function endOlderSession(openSession, newSession) {
  const endSession = (older, newer) => applyEnd(older, { endedAt: newer.startedAt, endedBy: null });
  return getEpochMs(newSession.startedAt) < getEpochMs(openSession.startedAt)
    ? [openSession, endSession(newSession, openSession)]
    : [endSession(openSession, newSession), newSession];
}
