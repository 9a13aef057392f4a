import { CONTACT_REQUIRED_MESSAGE } from '@gatebook/domain/visitFields';

/**
 * Every error of the API, by code. `message` is shown to the user. A violation of the database
 * constraint named by `constraint` is reported as that error.
 */
export const ERROR_CATALOGUE = {
  // General
  invalid_input: { status: 400, message: 'Check this value' },
  malformed_request: { status: 400, message: 'The request could not be read' },
  not_signed_in: { status: 401, message: 'Sign in to continue' },
  role_not_allowed: { status: 403, message: 'Your role does not allow this' },
  site_not_allowed: { status: 403, field: 'siteId', message: 'You are not assigned to this site' },
  not_found: { status: 404, message: 'This record no longer exists' },
  duplicate_id: { status: 409, field: 'id', message: 'This record was already saved' },
  related_record_changed: { status: 409, message: 'A related record has just changed, try again' },
  body_too_large: { status: 413, message: 'The request is larger than 100 kB' },
  idempotency_key_reused: {
    status: 422,
    message: 'This change was already sent with other details',
  },
  internal_error: { status: 500, message: 'Something went wrong on the server' },
  database_unavailable: { status: 503, message: 'The server is unavailable, try again shortly' },

  // Accounts and sites
  sign_in_failed: { status: 401, message: 'Sign-in failed, try again' },
  sign_in_throttled: { status: 429, message: 'Too many failed sign-ins, try again in 15 minutes' },
  email_in_use: {
    status: 409,
    field: 'email',
    message: 'Another account uses this email',
    constraint: 'users_email_unique',
  },
  account_not_administered: {
    status: 403,
    message: "Only an admin of all this person's sites can change this",
  },
  last_admin: { status: 409, message: 'Each site needs at least one active admin' },
  site_has_records: { status: 409, message: 'This site has records and cannot be deleted' },

  // Visits and parking
  contact_required: { status: 400, field: 'contact', message: CONTACT_REQUIRED_MESSAGE },
  already_on_site: { status: 409, message: 'Already on site' },
  visit_not_checked_in: { status: 409, message: 'This visitor has not checked in' },
  visit_completed: { status: 409, message: 'This visitor has already left' },
  visit_cancelled: { status: 409, message: 'This booking was cancelled' },
  visit_on_site: { status: 409, message: 'Check the visitor out first' },
  visitor_has_visits: { status: 409, message: "Delete this visitor's visits first" },
  booking_code_in_use: {
    status: 409,
    field: 'bookingCode',
    message: 'Another booking uses this code',
    constraint: 'visits_booking_code_unique',
  },
  parking_rule_exists: {
    status: 409,
    field: 'vehicleType',
    message: 'This vehicle type already has a rule',
    constraint: 'parking_rules_vehicle_type_unique',
  },
  parking_rule_unknown: {
    status: 400,
    field: 'parkingRuleVersionId',
    message: 'This parking rule does not belong to the site',
  },
};

export class ApiError extends Error {
  /**
   * @param {keyof ERROR_CATALOGUE} code
   * @param {{status?: number, field?: string, message?: string, headers?: object}} [overrides]
   */
  constructor(code, overrides) {
    if (!ERROR_CATALOGUE[code]) throw new Error(`Unknown error code: "${code}"`);
    const { status, field, message, headers } = { ...ERROR_CATALOGUE[code], ...overrides };
    super(message);
    this.code = code;
    this.status = status;
    this.field = field ?? null;
    this.headers = headers ?? {};
  }
}
