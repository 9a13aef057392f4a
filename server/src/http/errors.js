import { LATE_OCCURRENCE_MESSAGE, PHOTO_LIMIT_MESSAGE } from '@gatebook/domain/incidents';
import {
  MAX_HOST_COUNT,
  MAX_PDF_ROW_COUNT,
  MAX_REPORT_TEXT_BYTES,
  MAX_SUMMARY_INCIDENT_COUNT,
  MAX_XLSX_ROW_COUNT,
  MAX_PHOTO_PIXELS,
  MAX_WORKBOOK_UNZIPPED_BYTES,
} from '@gatebook/domain/limits';
import { NOT_ON_ROUTE_MESSAGE } from '@gatebook/domain/patrols';
import { PASS_DATE_ORDER_MESSAGE } from '@gatebook/domain/recurringPasses';
import { NOT_SITE_MEMBER_MESSAGE } from '@gatebook/domain/roles';
import { CONTACT_REQUIRED_MESSAGE } from '@gatebook/domain/visitFields';
import { IDENTITY_REQUIRED_MESSAGE } from '@gatebook/domain/watchlistFields';

function describeReportLimits(fileLabel, maxRowCount) {
  const limits = `${maxRowCount.toLocaleString('en')} rows and ${MAX_REPORT_TEXT_BYTES / 1e6} MB of text`;
  return `${fileLabel} holds at most ${limits}. Choose fewer days or CSV.`;
}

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
  site_not_allowed: { status: 403, field: 'siteId', message: NOT_SITE_MEMBER_MESSAGE },
  delegation_not_allowed: { status: 403, message: 'You cannot send this for its author' },
  not_found: { status: 404, message: 'This record no longer exists' },
  duplicate_id: { status: 409, field: 'id', message: 'This record was already saved' },
  edit_conflict: { status: 409, message: 'Not saved: this was changed after you last saw it' },
  related_record_changed: { status: 409, message: 'A related record has just changed, try again' },
  body_too_large: { status: 413, message: 'The request is larger than 100 kB' },
  file_too_large: { status: 413, field: 'file', message: 'This file is too large' },
  idempotency_key_reused: {
    status: 422,
    message: 'This change was already sent with other details',
  },
  write_limit_reached: {
    status: 429,
    message: 'This account has made too many changes in the last hour. Try again later.',
  },
  uploads_busy: {
    status: 429,
    message: 'The server is busy with other uploads. Try again shortly.',
    headers: { 'Retry-After': 10 },
  },
  internal_error: { status: 500, message: 'Something went wrong on the server' },
  database_unavailable: { status: 503, message: 'The server is unavailable, try again shortly' },

  // Sign-in
  sign_in_failed: { status: 401, message: 'Sign-in failed, try again' },
  account_deactivated: {
    status: 401,
    message: 'Your account is deactivated, contact your supervisor',
  },
  sign_in_throttled: { status: 429, message: 'Too many failed sign-ins, try again in 15 minutes' },
  // Not a 401, which would end the app's session.
  current_password_incorrect: {
    status: 400,
    field: 'currentPassword',
    message: 'This is not your current password',
  },
  password_change_throttled: {
    status: 429,
    message: 'Too many wrong passwords, try again in 15 minutes',
  },

  // Staff and sites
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
  organisation_admin_required: {
    status: 403,
    message: 'Only an organisation admin can change this',
  },
  last_organisation_admin: {
    status: 409,
    message: 'Make someone else an organisation admin first',
  },
  site_name_in_use: { status: 409, field: 'name', message: 'Another site has this name' },
  site_has_records: { status: 409, message: 'This site has records and cannot be deleted' },

  // Devices
  device_mismatch: { status: 409, message: 'You signed in on another device. Sign in again.' },

  // Visitors and visits
  visitor_has_visits: { status: 409, message: "Delete this visitor's visits first" },
  visitor_has_aliases: {
    status: 409,
    message: 'A duplicate was merged into this visitor, so they cannot be deleted',
    constraint: 'visitors_merged_into_key',
  },
  visitor_erased: { status: 409, message: "This visitor's details were erased" },
  contact_required: { status: 400, field: 'contact', message: CONTACT_REQUIRED_MESSAGE },
  already_on_site: { status: 409, message: 'Already on site' },
  visit_not_checked_in: { status: 409, message: 'This visitor has not checked in' },
  visit_completed: { status: 409, message: 'This visitor has already left' },
  visit_cancelled: { status: 409, message: 'This booking was cancelled' },
  visit_on_site: { status: 409, message: 'Check the visitor out first' },
  visit_not_completed: { status: 409, message: 'Only a completed visit can be corrected' },
  visit_time_in_future: { status: 400, message: 'This time is in the future' },
  check_out_before_check_in: {
    status: 400,
    message: 'The check-out cannot be before the check-in',
  },
  fee_currency_unknown: {
    status: 400,
    field: 'fixedFeeMinor',
    message: 'A fee needs a vehicle whose type has a parking rule',
  },
  booking_code_in_use: {
    status: 409,
    field: 'bookingCode',
    message: 'Another booking uses this code',
    constraint: 'visits_booking_code_unique',
  },

  // Hosts
  host_limit_reached: {
    status: 409,
    message: `A site can have at most ${MAX_HOST_COUNT.toLocaleString('en')} hosts. Delete those who have left.`,
  },
  // Multi-day passes
  pass_dates_out_of_order: {
    status: 400,
    field: 'lastDate',
    message: PASS_DATE_ORDER_MESSAGE,
    constraint: 'recurring_passes_date_order',
  },
  visitor_has_passes: {
    status: 409,
    message: "Delete this visitor's multi-day passes first",
    constraint: 'recurring_passes_visitor_key',
  },
  pass_not_yet_valid: { status: 422, message: 'This pass is not valid yet' },
  pass_wrong_weekday: { status: 422, message: 'This pass is not valid on this day of the week' },
  pass_expired: { status: 422, message: 'This pass has expired' },
  pass_revoked: { status: 422, message: 'This pass was revoked' },
  pass_deleted: { status: 422, message: 'This pass was deleted' },

  // Parking
  parking_rule_exists: {
    status: 409,
    field: 'vehicleType',
    message: 'This vehicle type already has a rule',
    constraint: 'parking_rules_vehicle_type_unique',
  },
  fee_waived: { status: 409, message: 'This fee was waived, so no money was taken' },
  parking_rule_unknown: {
    status: 400,
    field: 'parkingRuleVersionId',
    message: 'This parking rule does not belong to the site',
  },

  // Patrols
  qr_value_in_use: {
    status: 409,
    field: 'qrValue',
    message: 'Another checkpoint uses this QR value',
    constraint: 'checkpoints_qr_value_unique',
  },
  checkpoint_name_in_use: {
    status: 409,
    field: 'name',
    message: 'Another checkpoint of this site has this name',
  },
  checkpoint_on_route: { status: 409, message: 'Remove this checkpoint from its routes first' },
  checkpoint_unknown: {
    status: 400,
    field: 'checkpointIds',
    message: 'One of these checkpoints no longer exists at this site',
  },
  route_version_unknown: {
    status: 400,
    field: 'routeVersionId',
    message: 'This version does not belong to the route',
  },
  checkpoint_not_on_route: { status: 400, field: 'qrValue', message: NOT_ON_ROUTE_MESSAGE },
  scan_outside_patrol: {
    status: 400,
    field: 'scannedAt',
    message: 'Enter a time between the start and the end of the patrol',
  },
  patrol_ended: { status: 409, message: 'This patrol had already ended' },
  checkpoint_scanned: { status: 409, message: 'This checkpoint already has a scan' },
  checkpoint_not_scanned: { status: 409, message: 'This checkpoint has no scan' },
  route_unknown: {
    status: 400,
    field: 'routeId',
    message: 'This route no longer exists at this site',
  },
  route_has_schedules: {
    status: 409,
    message: "Delete this route's schedules first",
    constraint: 'patrol_schedules_route_key',
  },
  scheduled_patrol_unknown: {
    status: 400,
    field: 'dueAt',
    message: 'No round of this route was due at that time',
  },
  missed_patrol_reason_not_own: {
    status: 403,
    message: "Only a supervisor can change a colleague's reason",
  },

  // Time clock
  override_reason_required: {
    status: 400,
    field: 'overrideReason',
    message: 'Your location is not confirmed inside the site zone. Enter a reason.',
  },
  already_clocked_in: { status: 409, message: 'You are already clocked in' },
  not_clocked_in: { status: 409, message: 'You are not clocked in' },
  shift_already_ended: { status: 409, message: 'This shift already has a clock-out' },
  shift_not_ended: { status: 409, message: 'Close this shift before you confirm it' },
  shift_changed: { status: 409, message: "This shift's times have changed. Check them again." },
  shift_not_confirmed: { status: 409, message: 'Open this shift to confirm or correct its hours' },
  own_hours_not_reviewable: {
    status: 403,
    message: 'Another supervisor or an administrator must review your own hours',
  },
  shift_user_unknown: { status: 400, field: 'userId', message: 'Choose someone from this site' },
  shift_overlaps: { status: 409, message: 'This person already has a shift at that time' },
  shift_ends_before_start: {
    status: 400,
    field: 'endedAt',
    message: 'Choose a time after the clock-in',
  },
  shift_end_required: {
    status: 400,
    field: 'endedAt',
    message: 'This person has a later shift, so enter when this one ended',
  },
  entry_in_future: { status: 400, field: 'at', message: 'This time is in the future' },
  entry_before_previous: {
    status: 400,
    field: 'at',
    message: "Choose a time after this person's previous entry",
  },
  entry_after_next: {
    status: 400,
    field: 'at',
    message: "Choose a time before this person's next entry",
  },

  // Incidents and photos
  incident_closed: { status: 409, message: 'This incident is closed and can no longer be changed' },
  occurrence_after_report: { status: 400, field: 'occurredAt', message: LATE_OCCURRENCE_MESSAGE },
  deletion_reason_required: {
    status: 400,
    field: 'reason',
    message:
      'This incident has been critical, or someone else has added to it. Give a reason to delete it.',
  },
  photo_unreadable: {
    status: 400,
    field: 'file',
    message: 'This file is not a JPEG, PNG or WebP photo, or it is damaged',
  },
  photo_limit_reached: { status: 409, field: 'file', message: PHOTO_LIMIT_MESSAGE },
  selfie_exists: {
    status: 409,
    field: 'file',
    message: 'This time entry already has its photo',
    constraint: 'media_time_entry_unique',
  },
  photo_resolution_too_high: {
    status: 413,
    field: 'file',
    message: `A photo can have at most ${MAX_PHOTO_PIXELS / 1_000_000} megapixels`,
  },

  // Site log
  site_note_not_own: { status: 403, message: "Only a supervisor can change a colleague's note" },
  standing_order_not_allowed: {
    status: 403,
    message: 'Only a supervisor can pin or change a standing order',
  },
  site_note_revision_unknown: {
    status: 400,
    field: 'revision',
    message: 'This standing order never had that wording',
  },

  // Daily reports
  daily_report_not_own: {
    status: 403,
    field: 'guardId',
    message: "Only a supervisor can read a colleague's reports",
  },

  // Access control
  access_control_not_configured: {
    status: 409,
    field: 'accessControlRef',
    message: "Save the access system's URL first",
  },

  // Alerts
  sos_not_own: { status: 403, message: 'Only the person who raised an SOS can add to it' },

  // Watchlist
  watchlist_identity_required: {
    status: 400,
    field: 'fullName',
    message: IDENTITY_REQUIRED_MESSAGE,
  },
  visitor_has_watchlist_matches: {
    status: 409,
    message: 'This visitor has a watchlist match on record and cannot be deleted',
    constraint: 'watchlist_matches_visitor_key',
  },

  // Imports
  import_not_utf8: {
    status: 400,
    field: 'file',
    message:
      'This is not an .xlsx or UTF-8 CSV file. In your spreadsheet, choose Save As, then CSV UTF-8, or .xlsx with no password.',
  },
  import_unreadable: { status: 400, field: 'file', message: 'This file could not be read' },
  import_empty: { status: 400, field: 'file', message: 'This file has no rows' },
  import_too_many_rows: { status: 413, field: 'file', message: 'This file has too many rows' },
  import_workbook_too_large: {
    status: 413,
    field: 'file',
    message: `A workbook can hold at most ${MAX_WORKBOOK_UNZIPPED_BYTES / 1024 ** 2} MB once unzipped. Copy the list into a new workbook, or save it as CSV UTF-8.`,
  },
  import_not_own: { status: 403, message: "Only a supervisor can undo a colleague's import" },
  imports_busy: {
    status: 429,
    message: 'The server is busy with other imports. Try again in a minute.',
    headers: { 'Retry-After': 60 },
  },
  date_order_required: {
    status: 400,
    field: 'dateOrder',
    message: 'Choose whether the day or the month comes first',
  },

  // Roll calls
  roll_call_not_own: { status: 403, message: 'Only the person who took a roll call can change it' },
  roll_call_finished: { status: 409, message: 'This roll call is already finished' },

  // Reports
  pdf_too_large: {
    status: 422,
    field: 'format',
    message: describeReportLimits('A PDF', MAX_PDF_ROW_COUNT),
  },
  xlsx_too_large: {
    status: 422,
    field: 'format',
    message: describeReportLimits('An Excel file', MAX_XLSX_ROW_COUNT),
  },
  summary_too_large: {
    status: 422,
    field: 'to',
    message: `A site summary holds at most ${MAX_SUMMARY_INCIDENT_COUNT.toLocaleString('en')} incidents. Choose fewer days.`,
  },
  exports_busy: {
    status: 429,
    message: 'The server is busy with other reports. Try again in a minute.',
    headers: { 'Retry-After': 60 },
  },
};

export class ApiError extends Error {
  /**
   * @param {keyof ERROR_CATALOGUE} code
   * @param {{status?, field?, message?, headers?, conflict?, mapping?}} [overrides]
   */
  constructor(code, overrides) {
    if (!ERROR_CATALOGUE[code]) throw new Error(`Unknown error code: "${code}"`);
    const { status, field, message, headers, conflict, mapping } = {
      ...ERROR_CATALOGUE[code],
      ...overrides,
    };
    super(message);
    this.code = code;
    this.status = status;
    this.field = field ?? null;
    this.headers = headers ?? {};
    this.conflict = conflict;
    this.mapping = mapping;
  }
}
