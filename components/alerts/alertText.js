import { ALERT_TYPES } from '@gatebook/domain/alerts';
import { MINUTE_MS } from '@gatebook/domain/time';

import { formatDuration } from '../../utils/dates';
import { humanizeIdentifier, joinParts } from '../../utils/text';

const MIN_LATE_DELAY_MS = MINUTE_MS;

export function getAlertTypeLabel({ type }) {
  return ALERT_TYPES[type]?.label ?? humanizeIdentifier(type);
}

export function getAlertTitle(alert) {
  if (alert.overduePatrols) return `${getAlertTypeLabel(alert)}: ${alert.overduePatrols.routeName}`;
  if (alert.type !== 'sos') return getAlertTypeLabel(alert);
  return `SOS from ${alert.isFromLockedDevice ? 'a locked device' : alert.raisedByName}`;
}

export function formatSeconds(seconds) {
  return seconds < 60 ? `${Math.floor(seconds)} s` : formatDuration(Math.floor(seconds / 60));
}

export function formatPosition({ lat, lng, accuracyM }) {
  if (typeof lat !== 'number') return null;
  const accuracyText = accuracyM ? ` (within ${Math.ceil(accuracyM)} m)` : '';
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}${accuracyText}`;
}

export function formatLastScan({ checkpointName, checkpointScannedAt }, formatTime) {
  return checkpointName ? `${checkpointName}, ${formatTime(checkpointScannedAt)}` : null;
}

function formatRaisedTime({ raisedAt, receivedAt }, formatTime) {
  const delayMs = Date.parse(receivedAt) - Date.parse(raisedAt);
  const isLate = delayMs >= MIN_LATE_DELAY_MS;
  const delayText = isLate ? `, arrived ${formatSeconds(delayMs / 1000)} later` : '';
  return `Raised ${formatTime(raisedAt)}${delayText}`;
}

export function formatUnstartedPatrols({ unstartedCount, firstDueAt }, formatTime) {
  if (unstartedCount === 0) return null;
  const dueTime = formatTime(firstDueAt);
  return unstartedCount === 1
    ? `The ${dueTime} round`
    : `${unstartedCount} rounds since ${dueTime}`;
}

function summarizeOverdueAlert({ overduePatrols, lastDeviceContactAt }, formatTime) {
  const unstartedText = formatUnstartedPatrols(overduePatrols, formatTime);
  return joinParts(
    ...overduePatrols.unfinishedPatrols.map(
      ({ guardName }) => `${guardName} did not finish in time`
    ),
    unstartedText && `${unstartedText} did not start`,
    lastDeviceContactAt
      ? `last device contact ${formatTime(lastDeviceContactAt)}`
      : 'no device contact'
  );
}

/** The `{name, phone}` of whoever raised the alert, or of the guard of an unfinished patrol. */
export function getAlertContact({ overduePatrols, raisedByName, raisedByPhone }) {
  const patrol = overduePatrols?.unfinishedPatrols.at(-1);
  return patrol
    ? { name: patrol.guardName, phone: patrol.guardPhone }
    : { name: raisedByName, phone: raisedByPhone };
}

export function summarizeAlert(alert, formatTime) {
  if (alert.overduePatrols) return summarizeOverdueAlert(alert, formatTime);
  const lastScanText = formatLastScan(alert, formatTime);
  return joinParts(
    formatRaisedTime(alert, formatTime),
    !alert.receivedAt && 'not delivered yet',
    alert.type !== 'sos' && alert.raisedByName,
    alert.isFromLockedDevice && `last used by ${alert.raisedByName}`,
    lastScanText && `last scan: ${lastScanText}`,
    alert.safeAt && `safe since ${formatTime(alert.safeAt)}`
  );
}

export function buildSosMessage(alert, formatTime) {
  const lastScanText = formatLastScan(alert, formatTime);
  const positionText = formatPosition(alert);
  return [
    `${getAlertTitle(alert)} at ${alert.siteName}, ${formatTime(alert.raisedAt)}. I need help.`,
    lastScanText && `Last scan: ${lastScanText}.`,
    positionText && `Position: ${positionText}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function getAlertBadge(alert) {
  if (alert.status === 'resolved') return { label: 'Resolved', tone: 'grey' };
  if (!alert.receivedAt) return { label: 'Not delivered yet', tone: 'red' };
  if (alert.safeAt) return { label: 'Reported safe', tone: 'green' };
  if (alert.acknowledgedAt) return { label: 'Acknowledged', tone: 'amber' };
  return { label: 'Needs a supervisor', tone: 'red' };
}

export function formatResponseTimes({ secondsToAcknowledge, secondsToResolve }) {
  return joinParts(
    secondsToAcknowledge === null
      ? 'Not acknowledged'
      : `Acknowledged in ${formatSeconds(secondsToAcknowledge)}`,
    secondsToResolve !== null && `resolved in ${formatSeconds(secondsToResolve)}`
  );
}
