import { getChanges, pickFields } from '@gatebook/domain/edits';
import { buildVisitSearchText, matchesVisitQuery, parseVisitQuery } from '@gatebook/domain/search';
import {
  CONTACT_REQUIRED_MESSAGE,
  createVisitFields,
  hasContact,
} from '@gatebook/domain/visitFields';
import { calculateCheckOut, canTransitionVisit, getVisitTimestamp } from '@gatebook/domain/visits';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';

import { addCollectionRoutes, isInDateRange } from './collection.js';
import { parseBody, throwApiError } from './errors.js';

const { visitorShape, visitShape } = createVisitFields(z);
const newVisitSchema = z.looseObject({ visitor: z.looseObject(visitorShape), ...visitShape });

const TRANSITION_ERRORS = {
  expected: ['visit_not_checked_in', 'This visitor has not checked in'],
  on_site: ['already_on_site', 'Already on site'],
  completed: ['visit_completed', 'This visitor has already left'],
  cancelled: ['visit_cancelled', 'This booking was cancelled'],
};

function getTimestamp() {
  return new Date().toISOString();
}

function transitionVisit(visit, status) {
  if (canTransitionVisit(visit, status)) return { status };
  const httpStatus = status === 'on_site' && visit.status !== 'on_site' ? 422 : 409;
  return throwApiError(httpStatus, ...TRANSITION_ERRORS[visit.status]);
}

/** The fake calls no access system, so every event of a linked site fails. */
function getAccessControlStatus(tables, { siteId }) {
  return tables.sites.get(siteId).accessControlRef ? 'failed' : 'not_configured';
}

function buildCheckIn(tables, visit, { body = {}, user }) {
  return {
    checkInAt: body.checkInAt ?? getTimestamp(),
    checkInBy: user.id,
    checkInByName: user.displayName,
    accessControlStatus: getAccessControlStatus(tables, visit),
    watchlistMatch: null,
  };
}

function requireUnusedBookingCode(tables, { siteId, bookingCode }) {
  const hasSameCode = (visit) =>
    visit.siteId === siteId && visit.bookingCode?.toUpperCase() === bookingCode.toUpperCase();
  if (bookingCode && [...tables.visits.values()].some(hasSameCode)) {
    throwApiError(409, 'booking_code_in_use', 'Another booking uses this code', 'bookingCode');
  }
}

function buildVisit(tables, request) {
  const { expectedValues, ...fields } = parseBody(newVisitSchema, request.body);
  const isWalkIn = fields.status === 'on_site';
  if (isWalkIn && !hasContact(fields.visitor))
    throwApiError(400, 'contact_required', CONTACT_REQUIRED_MESSAGE, 'contact');
  requireUnusedBookingCode(tables, fields);

  const createdAt = getTimestamp();
  const visitor = tables.visitors.get(fields.visitor.id) ?? {
    id: randomUUID(),
    siteId: fields.siteId,
    createdAt,
    ...fields.visitor,
  };
  const editedValues = expectedValues ? (expectedValues.visitor ?? {}) : fields.visitor;
  Object.assign(visitor, pickFields(fields.visitor, Object.keys(editedValues)));
  tables.visitors.set(visitor.id, visitor);
  const statusFields = isWalkIn
    ? buildCheckIn(tables, { ...fields, visitor }, request)
    : { bookingCode: fields.bookingCode ?? randomUUID().slice(0, 6).toUpperCase() };
  return { ...fields, ...statusFields, visitor, visitorId: visitor.id, createdAt };
}

function buildCheckOut(tables, visit, { body = {}, user }) {
  const isCurrentRule = (rule) =>
    rule.siteId === visit.siteId && rule.vehicleType === visit.vehicle?.type;
  const currentVersionId = [...tables.parkingRules.values()].find(isCurrentRule)?.versionId;
  const parkingRule =
    tables.parkingRuleVersions.get(body.parkingRuleVersionId ?? currentVersionId) ?? null;
  return {
    ...transitionVisit(visit, 'completed'),
    ...calculateCheckOut(visit, body.checkOutAt ?? getTimestamp(), parkingRule),
    parkingRule,
    checkOutBy: user.id,
    checkOutByName: user.displayName,
    accessControlStatus: getAccessControlStatus(tables, visit),
  };
}

function addParkingRuleVersion(tables, rule) {
  const version = { ...rule, versionId: randomUUID() };
  tables.parkingRuleVersions.set(version.versionId, version);
  return { ...version };
}

export function addVisitRoutes(app, tables) {
  Object.assign(tables, {
    visits: new Map(),
    visitors: new Map(),
    parkingRules: new Map(),
    parkingRuleVersions: new Map(),
  });

  const addVisitAction = addCollectionRoutes(app, '/visits', tables.visits, {
    matchesQuery: (visit, query) =>
      (!query.status || visit.status === query.status) &&
      (!query.visitorId || visit.visitorId === query.visitorId) &&
      (!query.q || matchesVisitQuery(buildVisitSearchText(visit), parseVisitQuery(query.q))) &&
      isInDateRange(getVisitTimestamp(visit), query, tables.sites.get(visit.siteId)),
    compareRecords(first, second, { status }) {
      const order =
        getVisitTimestamp(first).localeCompare(getVisitTimestamp(second)) ||
        first.id.localeCompare(second.id);
      return status === 'on_site' || status === 'expected' ? order : -order;
    },
    buildRecord: (request) => buildVisit(tables, request),
    buildChanges: (visit, { body }) => ({
      ...body,
      visitor: Object.assign(visit.visitor, body.visitor),
    }),
    checkDelete(visit) {
      if (visit.status === 'on_site')
        throwApiError(409, 'visit_on_site', 'Check the visitor out first');
    },
  });
  addVisitAction('check-in', (visit, request) => ({
    ...getChanges(request.body ?? {}),
    ...transitionVisit(visit, 'on_site'),
    ...buildCheckIn(tables, visit, request),
  }));
  addVisitAction('check-out', (visit, request) => buildCheckOut(tables, visit, request));
  addVisitAction('cancel', (visit) => transitionVisit(visit, 'cancelled'));

  addCollectionRoutes(app, '/parking-rules', tables.parkingRules, {
    writeRole: 'supervisor',
    buildRecord: ({ body }) => addParkingRuleVersion(tables, body),
    buildChanges: (rule, { body }) => addParkingRuleVersion(tables, { ...rule, ...body }),
  });
}
