import { calculateParkingFee, calculateStayMinutes } from '@gatebook/domain/parking';
import { useMemo } from 'react';

import { createParkingRulesQuery } from '../../caching/parkingRuleQueries';
import { useCachedRecords } from '../../hooks/useCachedRecords';
import { useSession } from '../../hooks/useSession';
import { formatDuration } from '../../utils/dates';
import { formatAmount, formatMoney } from '../../utils/money';
import { formatCount, joinParts } from '../../utils/text';

export const FEES_NOT_LOADED_MESSAGE =
  'Parking fees are not loaded on this device. A fee may be due.';

export function useParkingRules() {
  const { site } = useSession();
  return useCachedRecords(useMemo(() => createParkingRulesQuery(site), [site]));
}

/** Returns `visit.parkingRule` once `visit` is completed, or else the matching rule or null. */
export function findParkingRule(rules, visit) {
  if (visit.status === 'completed') return visit.parkingRule;
  return rules.find((rule) => rule.vehicleType === visit.vehicle?.type) ?? null;
}

/** Also true without `vehicle` when `parkingRule` is set: removing a vehicle keeps its fee. */
export function hasParking(visit) {
  return Boolean(visit.checkInAt && (visit.vehicle || visit.parkingRule));
}

function formatFeeBreakdown(rule, { basis, hourCount, dayCount }) {
  switch (basis) {
    case 'grace':
      return `within the ${rule.graceMinutes} min grace period`;
    case 'hourly':
      return `${hourCount} h × ${formatAmount(rule.ratePerHourMinor, rule.currency)}`;
    case 'daily_cap':
      return `${formatCount(dayCount, 'day')} × ${formatAmount(rule.dailyCapMinor, rule.currency)} daily cap`;
    default:
      return 'no parking rule';
  }
}

/** Returns the formatted `amount` and `breakdown` of the fee from `checkInAt` to `endAt`. */
export function describeParkingFee(visit, rule, endAt) {
  const stayMinutes = calculateStayMinutes(visit.checkInAt, endAt);
  const fee = calculateParkingFee(rule, stayMinutes);
  return {
    amount: rule ? formatMoney(visit.parkingFeeMinor ?? fee.feeMinor, rule.currency) : 'No fee',
    breakdown: joinParts(formatDuration(stayMinutes), formatFeeBreakdown(rule, fee)),
  };
}
