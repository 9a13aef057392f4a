import { MINUTE_MS } from '@gatebook/domain/time';

import { sendDeviceReport } from '../api/devices';

export const REPORT_DELAY_MS = 5000;
export const HEARTBEAT_INTERVAL_MS = 5 * MINUTE_MS;

/** An unreadable entry counts as rejected, since it too needs a person's decision. */
function countActions({ actions, unreadableEntries }) {
  const unsentCount = actions.filter((action) => action.status !== 'rejected').length;
  return { unsentCount, rejectedCount: actions.length - unsentCount + unreadableEntries.length };
}

/**
 * Reports this device's site, version and queue: REPORT_DELAY_MS after they change, and at each
 * heartbeat. A report that is due while offline is sent at the reconnection, which can be shorter
 * than the delay. Returns the function that stops it.
 */
export function startDeviceReporter({ deviceInfo, appLifecycle }, stores) {
  const { deviceIdentity, session, credentials, queue, connection } = stores;
  let reportedJson = null;
  let reportTimer = null;
  let isReportDue = false;

  async function sendDueReport() {
    if (!isReportDue || !connection.getState().isOnline) return;
    isReportDue = false;
    const deviceId = deviceIdentity.getDeviceId();
    const { user, siteId } = session.getLastSession();
    const client = credentials.getClient(user?.id);
    if (!deviceId || !client || !siteId) return;

    const report = {
      siteId,
      defaultName: deviceInfo.modelName || 'Unnamed device',
      appVersion: deviceInfo.appVersion,
      ...countActions(queue.getState()),
    };
    if (JSON.stringify(report) === reportedJson) return;
    reportedJson = JSON.stringify(report);
    try {
      await sendDeviceReport(client, deviceId, report);
    } catch (error) {
      // The next reconnection repeats a report that got no response.
      if (!error.isRejection) reportedJson = null;
    }
  }

  function handleReportTimeout() {
    reportTimer = null;
    isReportDue = true;
    sendDueReport();
  }

  /** A running timer is not restarted, so a queue that keeps changing is still reported. */
  function scheduleReport() {
    reportTimer ??= setTimeout(handleReportTimeout, REPORT_DELAY_MS);
  }

  function scheduleHeartbeat() {
    reportedJson = null;
    scheduleReport();
  }

  const heartbeatTimer = setInterval(scheduleHeartbeat, HEARTBEAT_INTERVAL_MS);
  const unsubscribeFunctions = [
    queue.subscribe(scheduleReport),
    connection.subscribe(scheduleReport),
    connection.subscribe(sendDueReport),
    session.subscribe(scheduleHeartbeat),
    appLifecycle.subscribeToForeground(scheduleHeartbeat),
  ];
  scheduleReport();

  return function stopDeviceReporter() {
    clearInterval(heartbeatTimer);
    clearTimeout(reportTimer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
