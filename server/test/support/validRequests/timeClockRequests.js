import { randomUUID } from 'node:crypto';

import { createTimeEntry } from '../timeEntryFixtures.js';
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
};
