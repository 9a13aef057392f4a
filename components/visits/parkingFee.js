import { calculateParkingFee, calculateStayMinutes } from '@gatebook/domain/parking';
import { useMemo } from 'react';

import { createParkingRulesQuery } from '../../caching/parkingRuleQueries';
import { useCachedRecords } from '../../hooks/useCachedRecords';
import { useSession } from '../../hooks/useSession';
import { formatDuration } from '../../utils/dates';
import { formatAmount, formatMoney } from '../../utils/money';
import { formatCount, joinParts } from '../../utils/text';

export function useParkingRules() {
  const { site } = useSession();
  return useCachedRecords(useMemo(() => createParkingRulesQuery(site), [site]));
}

/** The rule version that a completed visit was priced with, or else the current rule, or null. */
export function findParkingRule(rules, visit) {
  if (visit.status === 'completed') return visit.parkingRule;
  return rules.find((rule) => rule.vehicleType === visit.vehicle?.type) ?? null;
}

/** A completed visit keeps its fee when its vehicle is removed afterwards. */
export function hasParking(visit) {
  return Boolean(visit.checkInAt && (visit.vehicle || visit.parkingRule));
}

function describeArithmetic(rule, { basis, hourCount, dayCount }) {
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

/** The fee of a stay that ends at `endAt`, and its arithmetic. */
export function describeParkingFee(visit, rule, endAt) {
  const stayMinutes = calculateStayMinutes(visit.checkInAt, endAt);
  const fee = calculateParkingFee(rule, stayMinutes);
  return {
    amount: rule ? formatMoney(visit.parkingFeeMinor ?? fee.feeMinor, rule.currency) : 'No fee',
    arithmetic: joinParts(formatDuration(stayMinutes), describeArithmetic(rule, fee)),
  };
}
