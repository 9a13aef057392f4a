import { accessControlErrors } from '../accessControl/errors.js';
import { authErrors } from '../auth/errors.js';
import { bookingImportErrors } from '../bookingImport/errors.js';
import { checkpointErrors } from '../checkpoints/errors.js';
import { dailyReportErrors } from '../dailyReports/errors.js';
import { incidentErrors } from '../incidents/errors.js';
import { mediaErrors } from '../media/errors.js';
import { parkingRuleErrors } from '../parkingRules/errors.js';
import { patrolRouteErrors } from '../patrolRoutes/errors.js';
import { patrolSessionErrors } from '../patrolSessions/errors.js';
import { reportErrors } from '../reports/errors.js';
import { rollCallErrors } from '../rollCalls/errors.js';
import { siteErrors } from '../sites/errors.js';
import { timeEntryErrors } from '../timeEntries/errors.js';
import { userErrors } from '../users/errors.js';
import { visitorErrors } from '../visitors/errors.js';
import { visitErrors } from '../visits/errors.js';
import { watchlistErrors } from '../watchlist/errors.js';

/**
 * Every error of the API, by code. `message` is shown to the user. A violation of the database
 * constraint named by `constraint` is reported as that error.
 */
export const ERROR_CATALOGUE = {
  invalid_input: { status: 400, message: 'Check this value' },
  malformed_request: { status: 400, message: 'The request could not be read' },
  file_required: { status: 400, field: 'file', message: 'Choose a file' },
  not_signed_in: { status: 401, message: 'Sign in to continue' },
  role_not_allowed: { status: 403, message: 'Your role does not allow this' },
  site_not_allowed: { status: 403, field: 'siteId', message: 'You are not assigned to this site' },
  not_found: { status: 404, message: 'This record no longer exists' },
  duplicate_id: { status: 409, field: 'id', message: 'This record was already saved' },
  related_record_changed: { status: 409, message: 'A related record has just changed, try again' },
  body_too_large: { status: 413, message: 'The request is larger than 100 kB' },
  file_too_large: { status: 413, field: 'file', message: 'This file is too large' },
  idempotency_key_reused: {
    status: 422,
    message: 'This change was already sent with other details',
  },
  internal_error: { status: 500, message: 'Something went wrong on the server' },
  database_unavailable: { status: 503, message: 'The server is unavailable, try again shortly' },

  ...authErrors,
  ...userErrors,
  ...siteErrors,
  ...visitorErrors,
  ...visitErrors,
  ...parkingRuleErrors,
  ...checkpointErrors,
  ...patrolRouteErrors,
  ...patrolSessionErrors,
  ...timeEntryErrors,
  ...incidentErrors,
  ...mediaErrors,
  ...dailyReportErrors,
  ...accessControlErrors,
  ...watchlistErrors,
  ...bookingImportErrors,
  ...rollCallErrors,
  ...reportErrors,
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
