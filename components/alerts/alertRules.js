import { ALERT_TYPES, isAcknowledgementOutdated } from '@gatebook/domain/alerts';

/**
 * @typedef {object} Viewer
 * @property {object} user The active user, or the last user of a locked device.
 * @property {boolean} isLocked
 * @property {string[]} deviceSosIds
 * @property {string[]} deviceRollCallIds An evacuation has the ID of the roll call that began it.
 * @property {{alertId: string, userId: string, renewalCount?: number}[]} deviceAcknowledgements
 */

// Everyone at the site must notice these, whoever last used the nearest device.
const SITE_WIDE_TYPES = ['sos', 'evacuation'];

/** Whether the viewer raised the SOS on this device. */
export function isOwnSos(alert, { user, deviceSosIds }) {
  return alert.raisedBy === user.id && deviceSosIds.includes(alert.id);
}

export function isAcknowledgedOnDevice(alert, userId, { deviceAcknowledgements }) {
  return deviceAcknowledgements.some(
    (item) =>
      item.alertId === alert.id && item.userId === userId && !isAcknowledgementOutdated(alert, item)
  );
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

export function isAudibleAlert(alert, viewer) {
  const isCausedByViewer = SITE_WIDE_TYPES.includes(alert.type)
    ? isRaisedOnDevice(alert, viewer)
    : alert.raisedBy === viewer.user.id;
  return Boolean(ALERT_TYPES[alert.type]?.isAudible) && !isCausedByViewer;
}
