import { createTextFields } from './textFields.js';
import { createVisitFields } from './visitFields.js';
import { createTimeSchema, createWeekdaysSchema } from './weeklyWindows.js';

/** Devices keep an expired pass for this long, so that they can give the reason offline. */
export const EXPIRED_PASS_FEED_DAY_COUNT = 30;

/** The results of findPassProblem, and that of a pass which no longer exists. */
export const PASS_PROBLEM_LABELS = {
  pass_not_yet_valid: 'Came before the first day of the pass',
  pass_wrong_weekday: 'Came on a day that the pass excludes',
  pass_expired: 'Came on an expired pass',
  pass_revoked: 'Came on a pass that is now revoked',
  pass_deleted: 'Came on a pass that is now deleted',
};

export const PASS_PROBLEMS = Object.keys(PASS_PROBLEM_LABELS);

export const PASS_DATE_ORDER_MESSAGE = 'The last day cannot be before the first day';

/**
 * Returns the zod schemas of a pass's fields, without its visitor.
 *
 * @param z The caller's zod module.
 */
export function createRecurringPassShape(z) {
  const { visitShape, gateNote } = createVisitFields(z);
  const createDate = (message) => z.iso.date(message).regex(/^(19|2\d)/, message);
  return {
    ...visitShape,
    gateNote,
    firstDate: createDate('Choose the first day'),
    lastDate: createDate('Choose the last day'),
    weekdays: createWeekdaysSchema(z).nullish(),
    arrivalTime: createTimeSchema(z).nullish(),
    groupName: createTextFields(z).optionalLine,
  };
}

export function hasOrderedDates({ firstDate, lastDate }) {
  return firstDate <= lastDate;
}

function getIsoWeekday(date) {
  return new Date(date).getUTCDay() || 7;
}

/**
 * Returns why `pass` admits nobody on the site's `date` (YYYY-MM-DD), or null when it is valid. The
 * result is both an error code of the API and a flag of a visit.
 */
export function findPassProblem(pass, date) {
  if (pass.revokedAt) return 'pass_revoked';
  if (date > pass.lastDate) return 'pass_expired';
  if (date < pass.firstDate) return 'pass_not_yet_valid';
  if (pass.weekdays && !pass.weekdays.includes(getIsoWeekday(date))) return 'pass_wrong_weekday';
  return null;
}
