import { calculateParkingFee, calculateStayMinutes } from './parking.js';
import { hasRole } from './roles.js';
import { clampEndTime } from './time.js';

export const VISIT_STATUS_LABELS = {
  expected: 'Expected',
  on_site: 'On site',
  completed: 'Left',
  cancelled: 'Cancelled',
};

export const VISIT_STATUSES = Object.keys(VISIT_STATUS_LABELS);

const NEXT_STATUSES = {
  expected: ['on_site', 'cancelled'],
  on_site: ['completed'],
  completed: [],
  cancelled: [],
};

export function canTransitionVisit(visit, nextStatus) {
  return NEXT_STATUSES[visit.status].includes(nextStatus);
}

export function canEditVisit(user, visit) {
  return visit.status !== 'completed' || hasRole(user, 'supervisor');
}

export function canDeleteVisit(user, visit) {
  return visit.status !== 'on_site' && canEditVisit(user, visit);
}

/** Returns the timestamp that determines the date and the sort order of `visit`. */
export function getVisitTimestamp(visit) {
  return visit.checkInAt ?? visit.scheduledAt ?? visit.createdAt;
}

/** Returns the fields that a check-out sets. `parkingRule` is null when none applies. */
export function calculateCheckOut(visit, requestedCheckOutAt, parkingRule) {
  const checkOutAt = clampEndTime(visit.checkInAt, requestedCheckOutAt);
  const stayMinutes = calculateStayMinutes(visit.checkInAt, checkOutAt);
  return {
    checkOutAt,
    parkingFeeMinor: calculateParkingFee(parkingRule, stayMinutes).feeMinor,
    parkingCurrency: parkingRule?.currency ?? null,
    parkingRuleVersionId: parkingRule?.versionId ?? null,
  };
}
