import { randomUUID } from 'node:crypto';

import * as fixtures from '../visitFixtures.js';
import { buildNameHit, createWatchlistEntry } from '../watchlistFixtures.js';
import {
  buildDatedListRequest,
  buildListRequest,
  defineRecordRequest,
  LATER_TIMESTAMP,
  REASON,
  TIMESTAMP,
} from './commonValues.js';

export const VISITOR_FIELDS = {
  fullName: 'Noemí Díaz',
  phone: '+60 12-555 0142',
  email: 'noemi@example.com',
  company: 'Vostrel Freight',
};

const VEHICLE = { plate: 'WXY 4821', type: 'van', colour: 'White' };

function createVisitor({ guard }) {
  return fixtures.createVisitor(guard, VISITOR_FIELDS);
}

function createBooking({ guard }) {
  return fixtures.createBooking(guard);
}

function createCompletedVisit({ guard }) {
  return fixtures.createCompletedVisit(guard);
}

function createParkingRule({ supervisor }) {
  return fixtures.createParkingRule(supervisor, { vehicleType: VEHICLE.type });
}

async function buildArrival({ supervisor }) {
  const hits = [buildNameHit(await createWatchlistEntry(supervisor))];
  return {
    checkInAt: TIMESTAMP,
    destination: 'Dock 2',
    vehicle: VEHICLE,
    watchlistAdmission: { reason: REASON, hits },
  };
}

async function buildSelectionRequest(staff) {
  const [{ id }, otherVisitor] = [await createVisitor(staff), await createVisitor(staff)];
  const body = {
    otherVisitorIds: [otherVisitor.id],
    watchlistEntryIds: [randomUUID()],
    mentionIds: [randomUUID()],
    possibleMentionIds: [randomUUID()],
  };
  return { params: { id }, body };
}

export const visitRequests = {
  listVisitors: buildListRequest,
  'listVisitors (search)': (staff) => buildListRequest(staff, { q: 'diaz' }),
  createVisitor: ({ site }) => ({ body: { id: randomUUID(), siteId: site.id, ...VISITOR_FIELDS } }),
  getVisitor: defineRecordRequest(createVisitor),
  updateVisitor: defineRecordRequest(createVisitor, {
    body: { ...VISITOR_FIELDS, company: 'Jurvik' },
  }),
  deleteVisitor: defineRecordRequest(createVisitor),
  async mergeVisitors({ guard }) {
    const { visitorId: id } = await fixtures.createWalkIn(guard);
    const duplicate = await fixtures.createWalkIn(guard, {
      visitor: VISITOR_FIELDS,
      vehicle: VEHICLE,
    });
    return { params: { id }, body: { duplicateId: duplicate.visitorId } };
  },
  async previewVisitorErasure(staff) {
    const { params, body } = await buildSelectionRequest(staff);
    return { params, query: { otherVisitorIds: body.otherVisitorIds.join() } };
  },
  eraseVisitor: buildSelectionRequest,
  exportVisitor: buildSelectionRequest,
  listMentions: () => ({ query: { q: VISITOR_FIELDS.fullName } }),
  async eraseMentions(staff) {
    const { id } = await createBooking(staff);
    return { body: { q: 'Ilse Varga', mentionIds: [id], possibleMentionIds: [id] } };
  },
  listLateTexts: buildListRequest,

  listVisits: buildDatedListRequest,
  'listVisits (search)': (staff) => buildDatedListRequest(staff, { q: 'diaz', status: 'on_site' }),
  getVisitSuggestions: ({ site }) => ({ query: { siteId: site.id } }),
  pullChanges: ({ site }) => ({ query: { siteId: site.id } }),
  async createVisit(staff) {
    const visitor = { id: randomUUID(), ...VISITOR_FIELDS };
    const fields = { id: randomUUID(), visitor, ...(await buildArrival(staff)) };
    return { body: fixtures.buildWalkIn(staff.guard, fields) };
  },
  async 'createVisit (booking)'(staff) {
    const { id: visitorId } = await createVisitor(staff);
    const { visitor, ...fields } = fixtures.buildWalkIn(staff.guard, { status: 'expected' });
    return { body: { ...fields, visitorId, scheduledAt: TIMESTAMP, bookingCode: 'K7M2QD' } };
  },
  getVisit: defineRecordRequest(createBooking),
  updateVisit: defineRecordRequest(createBooking, {
    body: {
      visitor: VISITOR_FIELDS,
      hostName: 'Omar Haddad',
      purpose: 'Interview',
      destination: 'Level 4',
      vehicle: VEHICLE,
      scheduledAt: TIMESTAMP,
      bookingCode: 'K7M2QD',
    },
  }),
  'updateVisit (completed)': defineRecordRequest(createCompletedVisit, {
    body: { vehicle: VEHICLE },
  }),
  deleteVisit: defineRecordRequest(createBooking),
  'deleteVisit (completed)': defineRecordRequest(createCompletedVisit),
  async checkInVisit(staff) {
    const { id } = await createBooking(staff);
    return { params: { id }, body: await buildArrival(staff) };
  },
  async recordDelayedCheckIn(staff) {
    const { id } = await createBooking(staff);
    const booking = await fixtures.cancelBooking(staff.guard, { id });
    return {
      body: {
        id: randomUUID(),
        ...fixtures.buildDelayedCheckIn(booking, await buildArrival(staff)),
      },
    };
  },
  async checkOutVisit(staff) {
    const { versionId: parkingRuleVersionId } = await createParkingRule(staff);
    const fields = { checkInAt: TIMESTAMP, vehicle: VEHICLE };
    const { id } = await fixtures.createWalkIn(staff.guard, fields);
    return { params: { id }, body: { checkOutAt: LATER_TIMESTAMP, parkingRuleVersionId } };
  },
  async correctVisit(staff) {
    const vehicle = { ...VEHICLE, type: 'truck' };
    await fixtures.createParkingRule(staff.supervisor, { vehicleType: vehicle.type });
    const { id } = await createCompletedVisit(staff);
    const times = { checkInAt: TIMESTAMP, checkOutAt: LATER_TIMESTAMP };
    return { params: { id }, body: { ...times, vehicle, fixedFeeMinor: 500, reason: REASON } };
  },
  cancelVisit: defineRecordRequest(createBooking),

  listParkingRules: buildListRequest,
  createParkingRule: ({ supervisor }) => ({
    body: fixtures.buildParkingRule(supervisor, { id: randomUUID() }),
  }),
  getParkingRule: defineRecordRequest(createParkingRule),
  async updateParkingRule(staff) {
    const { id } = await createParkingRule(staff);
    const { siteId, ...body } = fixtures.buildParkingRule(staff.supervisor);
    return { params: { id }, body };
  },
  deleteParkingRule: defineRecordRequest(createParkingRule),
};
