import { applyEnd, applyScan, buildPatrolSession } from '@gatebook/domain/patrols';

import { createDelayedFollowUp } from './delayedFollowUp';
import { endPatrol, scanCheckpoint, startPatrol } from '../api/patrolSessions';
import { createMissedPatrolReason } from '../api/scheduledPatrols';
import { patrolSessionCollection } from '../caching/patrolQueries';
import { missedPatrolReasonCollection } from '../caching/scheduledPatrolQueries';

// Each payload has the request's `body`. A start also has the whole `route`, so that the queued
// session keeps that version when the cached route is edited or deleted.

const scanRequestFields = {
  collection: patrolSessionCollection,
  sendAction: (client, { recordId, payload }, options) =>
    scanCheckpoint(client, recordId, payload.body, options),
  getFollowUp: createDelayedFollowUp(['patrol_ended']),
};

export const patrolActionTypes = {
  'patrol.start': {
    collection: patrolSessionCollection,
    createsRecord: true,
    sendAction: (client, { recordId, payload }, options) =>
      startPatrol(client, { ...payload.body, id: recordId }, options),
    applyAction: (session, { recordId, userId, userName, payload }) =>
      session ??
      buildPatrolSession(payload.route, {
        id: recordId,
        guardId: userId,
        guardName: userName,
        startedAt: payload.body.startedAt,
      }),
    describeAction: ({ payload }) => ({ title: `Start patrol: ${payload.route.name}` }),
  },

  'patrol.scan': {
    ...scanRequestFields,
    applyAction: (session, { payload: { checkpointId, body } }) =>
      session && applyScan(session, { checkpointId, scannedAt: body.scannedAt }),
    describeAction: ({ payload }) => ({ title: `Scan: ${payload.checkpointName}` }),
  },

  'patrol.scanUnverified': {
    ...scanRequestFields,
    applyAction: (session) => session,
    describeAction: ({ payload }) => ({ title: `Check a scanned code: ${payload.routeName}` }),
  },

  'patrol.end': {
    collection: patrolSessionCollection,
    sendAction: (client, { recordId, payload }, options) =>
      endPatrol(client, recordId, payload.body, options),
    applyAction: (session, { userId, userName, payload }) =>
      session && applyEnd(session, { ...payload.body, endedBy: userId, endedByName: userName }),
    describeAction: ({ payload }) => ({ title: `End patrol: ${payload.routeName}` }),
  },

  'missedPatrolReason.create': {
    collection: missedPatrolReasonCollection,
    createsRecord: true,
    sendAction: (client, { recordId: id, siteId, payload }, options) =>
      createMissedPatrolReason(client, { ...payload.body, id, siteId }, options),
    applyAction: (record, { recordId, siteId, userId, userName, payload }) =>
      record ?? { ...payload.body, id: recordId, siteId, authorId: userId, authorName: userName },
    describeAction: ({ payload }) => ({
      title: `Reason for a round: ${payload.routeName}`,
      details: payload.body.reason,
    }),
  },
};

export function buildStartPatrolAction(patrolSessionId, route, startedAt) {
  const body = { routeId: route.id, routeVersionId: route.versionId, startedAt };
  return { type: 'patrol.start', recordId: patrolSessionId, payload: { route, body } };
}

/** @param {import('../api/schema').NewPatrolScan} body */
export function buildScanAction(session, checkpoint, body) {
  return {
    type: 'patrol.scan',
    recordId: session.id,
    payload: { checkpointId: checkpoint.id, checkpointName: checkpoint.name, body },
  };
}

/**
 * For a `qrValue` that matches no cached hash, since its label may have been replaced after the last
 * pull. The server adds the scan if `qrValue` is on the route, and otherwise ignores it.
 */
export function buildUnverifiedScanAction(session, { qrValue, scannedAt }) {
  return {
    type: 'patrol.scanUnverified',
    recordId: session.id,
    payload: { routeName: session.routeName, body: { qrValue, scannedAt, isUnverified: true } },
  };
}

/** The QR values of the unverified scans of `session` among `actions`. */
export function listUnverifiedQrValues(actions, session) {
  return actions
    .filter(({ type, recordId }) => type === 'patrol.scanUnverified' && recordId === session.id)
    .map(({ payload }) => payload.body.qrValue);
}

export function buildEndPatrolAction(session, endedAt) {
  return {
    type: 'patrol.end',
    recordId: session.id,
    payload: { routeName: session.routeName, body: { endedAt } },
  };
}

export function buildMissedPatrolReasonAction(reasonId, { routeId, routeName, dueAt }, reason) {
  const payload = { routeName, body: { routeId, dueAt, reason } };
  return { type: 'missedPatrolReason.create', recordId: reasonId, payload };
}
