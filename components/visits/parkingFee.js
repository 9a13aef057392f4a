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

export function formatFee(feeMinor, currency) {
  if (currency) return formatMoney(feeMinor, currency);
  return feeMinor > 0 ? formatAmount(feeMinor, '') : 'No fee';
}

/** Returns the fee that the guard was shown at check-out, or null when it equals the stored one. */
export function formatDifferingQuote({ quotedFeeMinor, quotedCurrency, parkingFeeMinor }) {
  const isDifferent = (quotedFeeMinor ?? parkingFeeMinor) !== parkingFeeMinor;
  return isDifferent ? formatFee(quotedFeeMinor, quotedCurrency) : null;
}

/** Can be true without `vehicle`: removing a vehicle keeps its fee and its quote. */
export function hasParking(visit) {
  return Boolean(
    visit.checkInAt && (visit.vehicle || visit.parkingCurrency || formatDifferingQuote(visit))
  );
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
  const basisText = Number.isInteger(visit.fixedFeeMinor)
    ? 'set by a supervisor'
    : formatFeeBreakdown(rule, fee);
  return {
    amount: formatFee(
      visit.parkingFeeMinor ?? fee.feeMinor,
      visit.parkingCurrency ?? rule?.currency
    ),
    breakdown: joinParts(formatDuration(stayMinutes), basisText),
  };
}
