import { createParkingRuleShape } from '@gatebook/domain/parkingRuleFields';
import currencyCodes from 'currency-codes';
import { z } from 'zod';

import { formatAmount, parseAmount } from '../../utils/money';

const DEFAULT_GRACE_MINUTES = 15;

/** The inputs have the API's field names, but their amounts are strings in major units. */
function parseNumericInputs({ graceMinutes, ratePerHourMinor, dailyCapMinor, ...values }) {
  const currency = values.currency.trim();
  return {
    ...values,
    graceMinutes: graceMinutes.trim() ? Number(graceMinutes) : NaN,
    ratePerHourMinor: parseAmount(ratePerHourMinor, currency),
    dailyCapMinor: dailyCapMinor.trim() ? parseAmount(dailyCapMinor, currency) : null,
  };
}

export const parkingRuleFormSchema = z.preprocess(
  parseNumericInputs,
  z.object(createParkingRuleShape(z, currencyCodes.codes()))
);

export function getParkingRuleFormValues(rule) {
  const formatInput = (amountMinor) =>
    Number.isInteger(amountMinor) ? formatAmount(amountMinor, rule.currency) : '';
  return {
    vehicleType: rule.vehicleType,
    currency: rule.currency ?? '',
    graceMinutes: String(rule.graceMinutes ?? DEFAULT_GRACE_MINUTES),
    ratePerHourMinor: formatInput(rule.ratePerHourMinor),
    dailyCapMinor: formatInput(rule.dailyCapMinor),
  };
}
