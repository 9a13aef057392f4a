import { ALERT_TYPES } from '@gatebook/domain/alerts';

/**
 * @typedef {object} Viewer
 * @property {object} user The active user, or the last user of a locked device.
 * @property {boolean} isLocked
 * @property {string[]} deviceSosIds
 * @property {string[]} deviceRollCallIds An evacuation has the ID of the roll call that began it.
 * @property {{alertId: string, userId: string}[]} deviceAcknowledgements
 */

// Everyone at the site must notice these, whoever last used the nearest device.
const SITE_WIDE_TYPES = ['sos', 'evacuation'];
// Without a limit, an SOS that nobody resolves would mute a shared device for every later shift.
const MAX_MUTE_DURATION_MS = 2 * 60 * 60 * 1000;

/** Whether the viewer raised the SOS on this device. */
export function isOwnSos(alert, { user, deviceSosIds }) {
  return alert.raisedBy === user.id && deviceSosIds.includes(alert.id);
}

export function isAcknowledgedOnDevice(alert, userId, { deviceAcknowledgements }) {
  return deviceAcknowledgements.some((item) => item.alertId === alert.id && item.userId === userId);
}

function isRaisedOnDevice({ id, causeId }, { deviceSosIds, deviceRollCallIds }) {
  return deviceSosIds.includes(id) || deviceRollCallIds.includes(causeId);
}

/** A guard's other device, such as a locked one at the desk, can be with somebody else. */
export function needsAcknowledgement(alert, viewer) {
  return (
    alert.status === 'open' &&
    !alert.acknowledgedAt &&
    !isAcknowledgedOnDevice(alert, viewer.user.id, viewer) &&
    !isOwnSos(alert, viewer)
  );
}

function isInterrupting(alert, viewer) {
  if (viewer.isLocked && !SITE_WIDE_TYPES.includes(alert.type)) return false;
  // A supervisor who dismissed their own evacuation would silence it on every other device.
  const isOwnAlert =
    !viewer.isLocked && alert.raisedBy === viewer.user.id && isRaisedOnDevice(alert, viewer);
  return !isOwnAlert && needsAcknowledgement(alert, viewer);
}

/** An unknown type has the lowest priority. */
function getPriority({ type }) {
  return Object.keys(ALERT_TYPES).reverse().indexOf(type);
}

/**
 * The alerts that show over the screen, most urgent first.
 *
 * @param {Viewer} viewer
 */
export function selectInterruptingAlerts(openAlerts, viewer) {
  return openAlerts
    .filter((alert) => isInterrupting(alert, viewer))
    .sort((first, second) => getPriority(second) - getPriority(first));
}

/** Any sound could reveal someone who has raised an SOS on this device and is hiding. */
export function isDeviceMuted(openAlerts, { deviceSosIds }, now) {
  return openAlerts.some(
    ({ id, safeAt, raisedAt }) =>
      deviceSosIds.includes(id) &&
      !safeAt &&
      Date.parse(now) - Date.parse(raisedAt) < MAX_MUTE_DURATION_MS
  );
}

export function isAudibleAlert(alert, viewer) {
  const isCausedByViewer = SITE_WIDE_TYPES.includes(alert.type)
    ? isRaisedOnDevice(alert, viewer)
    : alert.raisedBy === viewer.user.id;
  return Boolean(ALERT_TYPES[alert.type]?.isAudible) && !isCausedByViewer;
}
