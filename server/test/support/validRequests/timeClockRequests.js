import { randomUUID } from 'node:crypto';

import { createUser } from '../fixtures.js';
import { buildStaffingRule, createStaffingRule } from '../staffingFixtures.js';
import { createShift, createTimeEntry } from '../timeEntryFixtures.js';
import {
  buildDatedListRequest,
  buildEmptyRequest,
  buildListRequest,
  DATE_RANGE,
  defineRecordRequest,
  LATER_TIMESTAMP,
  REASON,
  TIMESTAMP,
} from './commonValues.js';

const CORRECTION = { at: LATER_TIMESTAMP, reason: REASON };

export function createClockIn({ guard }) {
  return createTimeEntry(guard, 'in', { at: TIMESTAMP });
}

/** It belongs to a new guard, because nobody can confirm their own shift. */
async function createLongShift({ site }) {
  const guard = await createUser('guard', [site]);
  const { inEntry } = await createShift(guard, TIMESTAMP, '2026-03-02T06:00:00Z');
  return inEntry;
}

function createSiteRule({ supervisor }) {
  return createStaffingRule(supervisor);
}

function buildGuardListRequest(staff) {
  return buildDatedListRequest(staff, { userId: staff.guard.id });
}

export const timeClockRequests = {
  listTimeEntries: (staff) => buildDatedListRequest(staff, { isFlagged: 'true' }),
  'listTimeEntries (by guard)': buildGuardListRequest,
  listLatestTimeEntries: buildEmptyRequest,
  createTimeEntry: ({ site }) => ({
    body: {
      id: randomUUID(),
      siteId: site.id,
      kind: 'in',
      at: TIMESTAMP,
      lat: 0,
      lng: 0,
      accuracyM: 12,
      isMockLocation: false,
      overrideReason: REASON,
    },
  }),
  getTimeEntry: defineRecordRequest(createClockIn),
  correctTimeEntry: defineRecordRequest(createClockIn, { body: CORRECTION }),
  deleteTimeEntry: defineRecordRequest(createClockIn, { query: { reason: REASON } }),

  listShifts: buildDatedListRequest,
  'listShifts (by guard)': buildGuardListRequest,
  listShiftTotals: (staff) => buildListRequest(staff, DATE_RANGE),
  getEntryShift: defineRecordRequest(createClockIn),
  closeShift: defineRecordRequest(createClockIn, { body: CORRECTION }),
  addShift: ({ site, guard }) => ({
    body: {
      id: randomUUID(),
      siteId: site.id,
      userId: guard.id,
      startedAt: TIMESTAMP,
      endedAt: LATER_TIMESTAMP,
      reason: REASON,
    },
  }),
  confirmShift: defineRecordRequest(createLongShift, { body: { durationMinutes: 1200 } }),

  listStaffingRules: buildListRequest,
  createStaffingRule: ({ site }) => ({ body: { id: randomUUID(), ...buildStaffingRule(site.id) } }),
  getStaffingRule: defineRecordRequest(createSiteRule),
  updateStaffingRule: defineRecordRequest(createSiteRule, {
    body: { guardCount: 2, weekdays: [6, 7], startTime: '19:00', endTime: '07:00' },
  }),
  deleteStaffingRule: defineRecordRequest(createSiteRule),
};
