import { randomUUID } from 'node:crypto';

import { createUniqueName, getSuccessBody } from '../fixtures.js';
import * as fixtures from '../patrolFixtures.js';
import {
  buildDatedListRequest,
  buildListRequest,
  DATE_RANGE,
  defineRecordRequest,
  LATER_TIMESTAMP,
  REASON,
  TIMESTAMP,
} from './commonValues.js';

function createCheckpoint({ supervisor }) {
  return fixtures.createCheckpoint(supervisor, { name: createUniqueName('Main gate') });
}

function buildCheckpointFields() {
  return { name: 'Pump room', qrValue: `LABEL-${randomUUID()}` };
}

/** Returns the route with its only `checkpoint`. */
async function createRoute(staff) {
  const checkpoint = await createCheckpoint(staff);
  return { ...(await fixtures.createRoute(staff.supervisor, [checkpoint])), checkpoint };
}

/** Returns the guard's open session with its only `checkpoint`. */
async function createSession(staff) {
  const { checkpoint, ...route } = await createRoute(staff);
  return { ...(await fixtures.startPatrol(staff.guard, route, '10:00')), checkpoint };
}

async function createRouteAndSchedule(staff) {
  return fixtures.createPatrolSchedule(staff.supervisor, await createRoute(staff));
}

async function buildReason(staff) {
  const { siteId, routeId, validFrom } = await createRouteAndSchedule(staff);
  return { id: randomUUID(), siteId, routeId, dueAt: validFrom, reason: 'Attending an alarm' };
}

async function createReason(staff) {
  return getSuccessBody(staff.guard.post('/missed-patrol-reasons', await buildReason(staff)));
}

export const patrolRequests = {
  listCheckpoints: buildListRequest,
  createCheckpoint: ({ site }) => ({
    body: { id: randomUUID(), siteId: site.id, ...buildCheckpointFields() },
  }),
  getCheckpoint: defineRecordRequest(createCheckpoint),
  async updateCheckpoint(staff) {
    const { checkpoint } = await createRoute(staff);
    return { params: { id: checkpoint.id }, body: buildCheckpointFields() };
  },
  regenerateQrValue: defineRecordRequest(createCheckpoint),
  deleteCheckpoint: defineRecordRequest(createCheckpoint),

  listPatrolRoutes: buildListRequest,
  createPatrolRoute: async (staff) => ({
    body: fixtures.buildRoute([await createCheckpoint(staff)], { id: randomUUID() }),
  }),
  getPatrolRoute: defineRecordRequest(createRoute),
  async updatePatrolRoute(staff) {
    const { id } = await createRoute(staff);
    const { siteId, ...body } = fixtures.buildRoute([await createCheckpoint(staff)]);
    return { params: { id }, body };
  },
  deletePatrolRoute: defineRecordRequest(createRoute),

  listPatrolSessions: (staff) => buildDatedListRequest(staff, { status: 'in_progress' }),
  async startPatrol(staff) {
    const { id: routeId, versionId: routeVersionId } = await createRoute(staff);
    return { body: { id: randomUUID(), routeId, routeVersionId, startedAt: TIMESTAMP } };
  },
  getPatrolSession: defineRecordRequest(createSession),
  async scanCheckpoint(staff) {
    const { id, checkpoint } = await createSession(staff);
    return { params: { id }, body: { qrValue: checkpoint.qrValue, scannedAt: LATER_TIMESTAMP } };
  },
  endPatrol: defineRecordRequest(createSession, {
    body: { endedAt: LATER_TIMESTAMP, reason: REASON },
  }),
  async addPatrolScan(staff) {
    const { id, checkpoint } = await createSession(staff);
    const body = { checkpointId: checkpoint.id, scannedAt: LATER_TIMESTAMP, reason: REASON };
    return { params: { id }, body };
  },
  async removePatrolScan(staff) {
    const { id, checkpoint } = await createSession(staff);
    await fixtures.scanCheckpoints(staff.guard, { id }, [checkpoint], '10:05');
    return { params: { id }, body: { checkpointId: checkpoint.id, reason: REASON } };
  },
  deletePatrolSession: defineRecordRequest(createSession, { query: { reason: REASON } }),

  listPatrolSchedules: buildListRequest,
  createPatrolSchedule: async (staff) => ({
    body: fixtures.buildSchedule(await createRoute(staff), { id: randomUUID(), graceMin: 10 }),
  }),
  getPatrolSchedule: defineRecordRequest(createRouteAndSchedule),
  updatePatrolSchedule: defineRecordRequest(createRouteAndSchedule, {
    body: { weekdays: [6, 7], startTime: '20:00', endTime: '06:00', intervalMin: 90, graceMin: 5 },
  }),
  deletePatrolSchedule: defineRecordRequest(createRouteAndSchedule),

  listScheduledPatrols: (staff) => buildListRequest(staff, DATE_RANGE),
  createMissedPatrolReason: async (staff) => ({ body: await buildReason(staff) }),
  getMissedPatrolReason: defineRecordRequest(createReason),
  updateMissedPatrolReason: defineRecordRequest(createReason, { body: { reason: REASON } }),
  deleteMissedPatrolReason: defineRecordRequest(createReason),
};
