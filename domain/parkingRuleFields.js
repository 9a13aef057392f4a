import { MAX_AMOUNT_MINOR, MAX_GRACE_MINUTES } from './limits.js';
import { createNumberRange } from './numberFields.js';
import { VEHICLE_TYPES } from './vehicles.js';

const CURRENCY_MESSAGE = 'Enter a 3-letter currency code, such as USD';
const AMOUNT_MESSAGE = 'Enter an amount, such as 20 or 20.00';

/** @param z The caller's zod module. */
export function createAmountSchema(z) {
  return z
    .int(AMOUNT_MESSAGE)
    .min(0, AMOUNT_MESSAGE)
    .max(MAX_AMOUNT_MINOR, 'This amount is too large');
}

/**
 * Returns the zod shape of a parking rule, for the app's form and the server's requests.
 *
 * @param z The caller's zod module.
 * @param {string[]} currencyCodes The ISO 4217 codes.
 */
export function createParkingRuleShape(z, currencyCodes) {
  const amountMinor = createAmountSchema(z);
  return {
    vehicleType: z.enum(VEHICLE_TYPES, 'Choose a vehicle type'),
    currency: z
      .string(CURRENCY_MESSAGE)
      .trim()
      .toUpperCase()
      .refine((code) => currencyCodes.includes(code), CURRENCY_MESSAGE),
    graceMinutes: createNumberRange(
      z.int,
      0,
      MAX_GRACE_MINUTES,
      `Enter 0 to ${MAX_GRACE_MINUTES} minutes`
    ),
    ratePerHourMinor: amountMinor,
    dailyCapMinor: amountMinor.nullish(),
  };
}
