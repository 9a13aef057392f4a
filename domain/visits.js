import { calculateParkingFee, calculateStayMinutes } from './parking.js';
import { PASS_PROBLEM_LABELS } from './recurringPasses.js';
import { hasRole } from './roles.js';
import { clampEndTime, CLOCK_FLAG_LABELS } from './time.js';

export const VISIT_STATUS_LABELS = {
  expected: 'Expected',
  on_site: 'On site',
  completed: 'Left',
  cancelled: 'Cancelled',
};

export const VISIT_STATUSES = Object.keys(VISIT_STATUS_LABELS);

/** What a supervisor reviews when a guard's observation contradicts the server. */
export const VISIT_FLAG_LABELS = {
  booking_cancelled: 'Came on a cancelled booking',
  booking_deleted: 'Came on a deleted booking',
  ...PASS_PROBLEM_LABELS,
  replaced_edit: "Replaced a colleague's change",
  fee_mismatch: 'Fee differs from the one shown',
  fee_not_collected: 'Fee not collected',
  check_in_mismatch: 'Checked in twice, with different details',
  possible_duplicate: 'May be recorded twice',
  visitor_renamed: 'Visitor given a different name',
  visitor_replaced: 'Gate saw another name on the booking',
  check_out_mismatch: 'Checked out twice, at different times',
  ...CLOCK_FLAG_LABELS,
};

export const VISIT_FLAGS = Object.keys(VISIT_FLAG_LABELS);

const NEXT_STATUSES = {
  expected: ['on_site', 'cancelled'],
  on_site: ['completed'],
  completed: [],
  cancelled: [],
};

export function canTransitionVisit(visit, nextStatus) {
  return NEXT_STATUSES[visit.status].includes(nextStatus);
}

/** Whether `visit` already records the stay of someone who was seen entering at `checkInAt`. */
export function isSameStay(visit, checkInAt) {
  if (visit.status === 'completed') return new Date(checkInAt) <= new Date(visit.checkOutAt);
  return visit.status === 'on_site';
}

export function isOpenVisit({ status }) {
  return status === 'expected' || status === 'on_site';
}

export function isWalkIn({ status, bookingCode, bookingId, recurringPassId }) {
  return status !== 'expected' && !bookingCode && !bookingId && !recurringPassId;
}

export function canEditVisit(user, visit) {
  return visit.status !== 'completed' || hasRole(user, 'supervisor');
}

export function canCorrectVisit(user, visit) {
  return visit.status === 'completed' && hasRole(user, 'supervisor');
}

export function canDeleteVisit(user, visit) {
  return visit.status !== 'on_site' && canEditVisit(user, visit);
}

/** Returns the timestamp that determines the date and the sort order of `visit`. */
export function getVisitTimestamp(visit) {
  return visit.checkInAt ?? visit.scheduledAt ?? visit.createdAt;
}

/** Without an `order`, open visits are listed oldest first, and any other selection newest first. */
export function isListedOldestFirst({ status, order }) {
  return !order && isOpenVisit({ status });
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

/**
 * Returns the `parkingRule` of a completed `visit` whose vehicle has `vehicleType` after a
 * correction, and the `currency` of a fixed fee. Only another type takes one of `currentRules`.
 */
export function selectCorrectedPricing(visit, vehicleType, currentRules) {
  const currentRule = currentRules.find((rule) => rule.vehicleType === vehicleType) ?? null;
  const isSameType = [visit.vehicle?.type, visit.parkingRule?.vehicleType].includes(vehicleType);
  const parkingRule = isSameType ? visit.parkingRule : currentRule;
  const currency =
    parkingRule?.currency ?? visit.parkingCurrency ?? currentRule?.currency ?? visit.quotedCurrency;
  return { parkingRule, currency };
}

/** Returns the fee's fields for a completed `visit` after the corrected `changes`. */
export function calculateCorrectedFee(visit, changes, currentRules) {
  const { checkInAt, checkOutAt, vehicle, fixedFeeMinor } = { ...visit, ...changes };
  const { parkingRule, currency } = selectCorrectedPricing(visit, vehicle?.type, currentRules);
  return {
    ...calculateCheckOut({ checkInAt }, checkOutAt, parkingRule),
    ...(Number.isInteger(fixedFeeMinor) && {
      parkingFeeMinor: fixedFeeMinor,
      parkingCurrency: currency,
    }),
    parkingRule,
  };
}
