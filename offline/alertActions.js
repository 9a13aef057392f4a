import { isAcknowledgementOutdated } from '@gatebook/domain/alerts';
import { hasRole } from '@gatebook/domain/roles';

import { postAlertStep, raiseSos } from '../api/alerts';
import { alertCollection } from '../caching/alertQueries';

/** @param {(alert: object, action: object) => object} options.getChanges */
function createStepType({ step, title, getChanges }) {
  return {
    collection: alertCollection,
    isUrgent: true,
    sendAction: (client, { recordId, payload }, options) =>
      postAlertStep(client, recordId, step, payload.body, options),
    applyAction: (alert, action) => alert && { ...alert, ...getChanges(alert, action) },
    describeAction: () => ({ title }),
  };
}

function getAcknowledgementChanges(alert, { userId, userName, payload }) {
  if (alert.acknowledgements.some((other) => other.userId === userId)) return {};
  if (isAcknowledgementOutdated(alert, payload.body)) return {};
  const { acknowledgedAt } = payload.body;
  const isFirstSupervisor = payload.isSupervisor && !alert.acknowledgedAt;
  return {
    acknowledgements: [...alert.acknowledgements, { userId, userName, acknowledgedAt }],
    ...(isFirstSupervisor && {
      acknowledgedAt,
      acknowledgedBy: userId,
      acknowledgedByName: userName,
    }),
  };
}

export const alertActionTypes = {
  'alert.raiseSos': {
    collection: alertCollection,
    isUrgent: true,
    createsRecord: true,
    sendAction: (client, { recordId: id, siteId, payload }, options) =>
      raiseSos(client, { ...payload.body, id, siteId }, options),
    // It has no `receivedAt` until the server's record replaces it.
    applyAction: (alert, { recordId, siteId, userId, userName, payload }) =>
      alert ?? {
        ...payload.body,
        id: recordId,
        siteId,
        siteName: payload.siteName,
        status: 'open',
        raisedBy: userId,
        raisedByName: userName,
        acknowledgements: [],
      },
    isReplayedWhenRejected: () => true,
    describeAction: () => ({ title: 'SOS' }),
  },

  'alert.addLocation': createStepType({
    step: 'location',
    title: 'Location for the SOS',
    getChanges: (alert, { payload: { body, checkpointName } }) =>
      body.position ?? { checkpointName, checkpointScannedAt: body.lastScan.scannedAt },
  }),

  'alert.reportSafe': createStepType({
    step: 'safe',
    title: 'I am safe now',
    getChanges: (alert, { payload }) => payload.body,
  }),

  'alert.acknowledge': createStepType({
    step: 'acknowledge',
    title: 'Acknowledge alert',
    getChanges: getAcknowledgementChanges,
  }),

  'alert.resolve': createStepType({
    step: 'resolve',
    title: 'Resolve alert',
    getChanges: (alert, { userName, payload }) =>
      alert.resolvedAt ? {} : { ...payload.body, status: 'resolved', resolvedByName: userName },
  }),
};

/** It has the alert's `siteId`, which need not be the selected site. */
function buildStepAction(type, alert, payload) {
  return { type, recordId: alert.id, siteId: alert.siteId, payload };
}

export function buildRaiseSosAction(alertId, site, { raisedAt, isFromLockedDevice }) {
  return {
    type: 'alert.raiseSos',
    recordId: alertId,
    siteId: site.id,
    payload: { siteName: site.name, body: { type: 'sos', raisedAt, isFromLockedDevice } },
  };
}

export function buildSosPositionAction(alert, { lat, lng, accuracyM }) {
  const body = { position: { lat, lng, accuracyM } };
  return buildStepAction('alert.addLocation', alert, { body });
}

export function buildSosLastScanAction(alert, { checkpointId, checkpointName, scannedAt }) {
  const body = { lastScan: { checkpointId, scannedAt } };
  return buildStepAction('alert.addLocation', alert, { checkpointName, body });
}

export function buildReportSafeAction(alert, safeAt) {
  return buildStepAction('alert.reportSafe', alert, { body: { safeAt } });
}

export function buildAcknowledgeAlertAction(alert, user, acknowledgedAt) {
  const body = { acknowledgedAt, renewalCount: alert.renewalCount };
  const payload = { isSupervisor: hasRole(user, 'supervisor'), body };
  return buildStepAction('alert.acknowledge', alert, payload);
}

export function buildResolveAlertAction(alert, resolvedAt) {
  return buildStepAction('alert.resolve', alert, { body: { resolvedAt } });
}
