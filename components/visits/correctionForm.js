import { createAmountSchema } from '@gatebook/domain/parkingRuleFields';
import { createTextFields } from '@gatebook/domain/textFields';
import { selectCorrectedPricing } from '@gatebook/domain/visits';
import { z } from 'zod';

import { combineDateAndTime } from '../../utils/dates';
import { formatAmount, parseAmount } from '../../utils/money';
import { createSkippedTimeCheck, timeOfDaySchema } from '../common/timeSchemas';
import { checkInFormSchema } from '../visitForms/visitFormSchemas';
import { getVehicleFormValues } from '../visitForms/visitFormValues';

// The time and fee inputs have the API's field names, so that the server's `error.field` matches.
const inputsSchema = z.object({
  checkInDate: z.iso.date(),
  checkInAt: timeOfDaySchema,
  checkOutDate: z.iso.date(),
  checkOutAt: timeOfDaySchema,
  vehicle: checkInFormSchema.shape.vehicle,
  fixedFeeMinor: createAmountSchema(z).nullable(),
  reason: createTextFields(z).reason,
});

export function createCorrectionFormSchema(visit, parkingRules, timezone) {
  function parseFeeInput({ vehicle, fixedFeeMinor: text }) {
    const vehicleType = vehicle.plate.trim() ? vehicle.type : undefined;
    const { currency } = selectCorrectedPricing(visit, vehicleType, parkingRules);
    return text.trim() ? parseAmount(text, currency ?? '') : null;
  }

  return z.preprocess(
    (values) => ({ ...values, fixedFeeMinor: parseFeeInput(values) }),
    inputsSchema.check(
      createSkippedTimeCheck(timezone, 'checkInAt', 'checkInDate'),
      createSkippedTimeCheck(timezone, 'checkOutAt', 'checkOutDate')
    )
  );
}

/** @param siteTime The result of useSiteTime. */
export function getCorrectionFormValues(visit, siteTime) {
  const { checkInAt, checkOutAt, fixedFeeMinor, parkingCurrency } = visit;
  return {
    checkInDate: siteTime.getDate(checkInAt),
    checkInAt: siteTime.formatTime(checkInAt),
    checkOutDate: siteTime.getDate(checkOutAt),
    checkOutAt: siteTime.formatTime(checkOutAt),
    vehicle: getVehicleFormValues(visit.vehicle),
    fixedFeeMinor: Number.isInteger(fixedFeeMinor)
      ? formatAmount(fixedFeeMinor, parkingCurrency ?? '')
      : '',
    reason: '',
  };
}

/** Converts the schema's output to the visit's fields. An unchanged time keeps its seconds. */
export function getCorrectedFields(visit, values, siteTime) {
  function getTimestamp(storedAt, date, time) {
    const isUnchanged =
      date === siteTime.getDate(storedAt) && time === siteTime.formatTime(storedAt);
    return isUnchanged ? storedAt : combineDateAndTime(date, time, siteTime.timezone);
  }

  return {
    checkInAt: getTimestamp(visit.checkInAt, values.checkInDate, values.checkInAt),
    checkOutAt: getTimestamp(visit.checkOutAt, values.checkOutDate, values.checkOutAt),
    vehicle: values.vehicle,
    fixedFeeMinor: values.fixedFeeMinor,
  };
}
